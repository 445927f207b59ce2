import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { colours } from "../theme";

export default function LoadingState() {
  const { t } = useTranslation();
  return (
    <View className="items-center py-12">
      <ActivityIndicator size="large" color={colours.action.DEFAULT} aria-label={t("common.loading")} />
    </View>
  );
}
