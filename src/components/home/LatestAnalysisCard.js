import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAnalysis } from "../../api/analyses";
import { coverageOf } from "../../utils/measurementLook";
import FigureRow from "../analysis/FigureRow";
import KeyFrameStrip from "../analysis/KeyFrameStrip";
import { useAnalysisCaption } from "../analysis/useAnalysisCaption";
import AppText from "../AppText";
import Icon from "../Icon";
import NightCard from "../NightCard";
import Touchable from "../Touchable";

const HEADLINE_CODES = ["front_knee_release", "front_knee_brace", "trunk_forward_release"];

export default function LatestAnalysisCard({ summary, onPress }) {
  const { t } = useTranslation();
  const caption = useAnalysisCaption(summary);
  const analysis = useAnalysis(summary.id).data;
  const headline = (analysis?.measurements ?? []).filter(
    ({ code, status }) => status === "valid" && HEADLINE_CODES.includes(code),
  );
  const coverage = coverageOf(analysis ?? { measurements: [] });
  return (
    <Touchable onPress={onPress}>
      <NightCard>
        <KeyFrameStrip analysis={analysis} />
        <View className="gap-3 p-4">
          <View className="flex-row items-center gap-3">
            <View className="flex-1">
              <AppText variant="subheading" className="text-white">
                {t("home.latest")}
              </AppText>
              <AppText variant="caption" numberOfLines={1} className="text-night-text">
                {caption}
              </AppText>
            </View>
            {Number.isFinite(summary.actionScore) && (
              <AppText variant="label" className="overflow-hidden rounded-full bg-pro px-3 py-1 text-white">
                {t("analysis.score", { score: summary.actionScore })}
              </AppText>
            )}
            <Icon name="chevron-forward" size={20} colour="white" />
          </View>
          {headline.length > 0 && (
            <View className="gap-1">
              <AppText variant="caption" className="font-semibold text-night-text">
                {t("home.atRelease")}
              </AppText>
              <FigureRow onNight rows={headline} />
            </View>
          )}
          {/* A score or a figure that rests on little should say so. */}
          {coverage.valid < coverage.total / 2 && (
            <AppText variant="caption" className="text-night-text">
              {t("analysis.measured", coverage)}
            </AppText>
          )}
        </View>
      </NightCard>
    </Touchable>
  );
}
