import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Bar } from "react-native-progress";
import { colours } from "../../theme";
import AppText from "../AppText";
import DeliveryArt from "../art/DeliveryArt";
import NightCard from "../NightCard";

/** `fraction` is left out when there is no way to tell how far along the step is. */
export default function ProgressCard({ title, text, fraction }) {
  const { t } = useTranslation();
  const percent = Math.floor(fraction * 100);
  return (
    <NightCard className="gap-2 p-5">
      <DeliveryArt height={130} />
      <AppText variant="heading" aria-live="polite" className="text-center text-white">
        {title}
      </AppText>
      {fraction !== undefined && (
        <View
          accessible
          role="progressbar"
          aria-label={t("status.progress")}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          className="flex-row items-center gap-3"
        >
          <View className="flex-1">
            <Bar
              progress={fraction}
              width={null}
              height={8}
              borderWidth={0}
              color={colours.accent.cyan}
              unfilledColor={`${colours.night.text}33`}
            />
          </View>
          <AppText variant="label" className="min-w-10 text-right text-white">{`${percent}%`}</AppText>
        </View>
      )}
      <AppText className="text-center text-night-text">{text}</AppText>
    </NightCard>
  );
}
