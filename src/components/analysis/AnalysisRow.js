import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../AppText";
import GlassCard from "../GlassCard";
import Icon from "../Icon";
import IconBadge from "../IconBadge";
import Pill from "../Pill";
import Touchable from "../Touchable";
import KeyFrameImage from "./KeyFrameImage";
import { useAnalysisCaption } from "./useAnalysisCaption";

const LOOKS = {
  waiting: { tone: "warning", icon: "cloud-upload" },
  uploading: { tone: "action", icon: "cloud-upload" },
  failed: { tone: "error", icon: "alert-circle" },
  cancelled: { tone: "hint", icon: "stop-circle" },
};
const WORKING = { tone: "action", icon: "hourglass" };

/** An analysis's summary in a list. `right` replaces the chevron, and sits outside the row's own button. */
export default function AnalysisRow({ analysis, onPress, right }) {
  const { t } = useTranslation();
  const caption = useAnalysisCaption(analysis);
  const status = analysis.failCode === "cancelled" ? "cancelled" : analysis.status;
  const { tone, icon } = LOOKS[status] ?? WORKING;
  return (
    <GlassCard className="flex-row items-center gap-1 p-2">
      <Touchable className="flex-1 flex-row items-center gap-3" onPress={onPress}>
        <View className="h-16 w-16 items-center justify-center">
          {status === "done" ? (
            <KeyFrameImage url={analysis.thumbnailUrl} aspectRatio={1} fit="cover" className="rounded-button" />
          ) : (
            <IconBadge name={icon} tone={tone} size={52} />
          )}
        </View>
        <View className="flex-1 gap-0.5">
          <AppText variant="label">{t(`analysis.tiers.${analysis.tier}`)}</AppText>
          <AppText variant="caption" numberOfLines={2}>
            {caption}
          </AppText>
          {status !== "done" && <Pill tone={tone} label={t(`analysis.statuses.${status}`)} />}
          {Number.isFinite(analysis.actionScore) && (
            <Pill tone="pro" label={t("analysis.score", { score: analysis.actionScore })} />
          )}
          {analysis.scoredCategories > 0 && (
            <AppText variant="caption">{t("coach.report.outOf", { count: analysis.scoredCategories })}</AppText>
          )}
        </View>
        {!right && <Icon name="chevron-forward" size={18} tone="hint" />}
      </Touchable>
      {right}
    </GlassCard>
  );
}
