import { useNavigation } from "@react-navigation/native";
import { openURL } from "expo-linking";
import { Platform } from "react-native";
import { useServerConfig } from "../api/serverConfig";

const SUBSCRIPTION_PAGES = {
  ios: "https://apps.apple.com/account/subscriptions",
  android: "https://play.google.com/store/account/subscriptions",
};

/** Only the store that sold a subscription can change it. Where there is none, the Store screen shows its state. */
export function useManageSubscription() {
  const navigation = useNavigation();
  const page = !useServerConfig()?.local && SUBSCRIPTION_PAGES[Platform.OS];
  return () => (page ? openURL(page) : navigation.navigate("Store"));
}
