import Ionicons from "@expo/vector-icons/Ionicons";
import { colours } from "../theme";

/** Always decorative: the control or text beside it carries the label. */
export default function Icon({ name, size = 22, tone, colour }) {
  return <Ionicons aria-hidden name={name} size={size} color={colour ?? colours[tone]?.ink ?? colours.ink.DEFAULT} />;
}
