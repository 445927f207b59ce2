import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../AppText";
import { SESSION_LOOKS } from "./sessionLooks";

export default function TypeLegend() {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-2.5">
      {Object.entries(SESSION_LOOKS).map(([type, { colour }]) => (
        <View key={type} className="flex-row items-center gap-1">
          <View className="h-2 w-2 rounded-full" style={{ backgroundColor: colour }} />
          <AppText variant="caption">{t(`training.types.${type}`)}</AppText>
        </View>
      ))}
    </View>
  );
}
