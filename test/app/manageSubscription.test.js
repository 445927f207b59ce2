import { renderHook } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { Platform } from "react-native";
import { useServerConfig } from "../../src/api/serverConfig";
import { useManageSubscription } from "../../src/billing/useManageSubscription";

const mockNavigate = jest.fn();
jest.mock("@react-navigation/native", () => ({ useNavigation: () => ({ navigate: mockNavigate }) }));
jest.mock("expo-linking", () => ({ openURL: jest.fn() }));
jest.mock("../../src/api/serverConfig", () => ({ useServerConfig: jest.fn() }));

test.each([
  ["ios", false, "https://apps.apple.com/account/subscriptions"],
  ["android", false, "https://play.google.com/store/account/subscriptions"],
  ["ios", true, "Store"],
  ["web", false, "Store"],
])("on %s, with local mode %s, Manage subscription opens %s", async (platform, local, opened) => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, "OS", platform);
  useServerConfig.mockReturnValue({ local });
  (await renderHook(useManageSubscription)).result.current();
  expect([...openURL.mock.calls, ...mockNavigate.mock.calls]).toEqual([[opened]]);
});
