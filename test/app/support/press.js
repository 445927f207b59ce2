import { fireEvent, screen } from "@testing-library/react-native";

export const press = async (name, role = "button") => fireEvent.press(await screen.findByRole(role, { name }));
