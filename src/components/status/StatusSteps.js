import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { colours } from "../../theme";
import AppText from "../AppText";
import GlassCard from "../GlassCard";
import Icon from "../Icon";

const STEPS = ["uploading", "queued", "tracking", "reporting", "done"];

/** While `outOfTouch`, `status` is only the last that was heard, so nothing spins. */
export default function StatusSteps({ status, tier, outOfTouch }) {
  const { t } = useTranslation();
  const reached = status === "done" ? STEPS.length : STEPS.indexOf(status);
  return (
    <GlassCard role="list" className="gap-4">
      {STEPS.map((step, position) => {
        if (step === "reporting" && tier !== "full") return null;
        const past = position < reached;
        return (
          <View key={step} role="listitem" className="flex-row items-center gap-3">
            <View className="h-6 w-6 items-center justify-center">
              {position === reached && outOfTouch ? (
                <Icon name="cloud-offline" size={24} tone="warning" />
              ) : position === reached ? (
                <ActivityIndicator aria-label={t("status.now")} color={colours.action.DEFAULT} />
              ) : (
                <Icon
                  name={past ? "checkmark-circle" : "ellipse-outline"}
                  size={24}
                  colour={colours[past ? "good" : "hint"].DEFAULT}
                />
              )}
            </View>
            <AppText variant="label" tone={position > reached ? "hint" : undefined} className="flex-1">
              {t(`analysis.statuses.${step}`)}
            </AppText>
          </View>
        );
      })}
    </GlassCard>
  );
}
