import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GROUP_COLOURS } from "../../../rules/measurementList";
import { coverageOf, definitionOf } from "../../utils/measurementLook";
import { useWords } from "../../utils/useWords";
import AppText from "../AppText";
import GlassCard from "../GlassCard";
import IconBadge from "../IconBadge";
import AngleChart from "./AngleChart";
import MeasurementRow from "./MeasurementRow";

const GROUP_ICONS = { knee: "walk", trunk: "body", arm: "baseball", feet: "footsteps", runUp: "speedometer" };

export default function MeasurementsTab({ analysis, onShow }) {
  const { t } = useTranslation();
  const words = useWords();
  const { measurements, clips, arm } = analysis;

  const showing = ({ clipIndex, frameIndex, code }) =>
    frameIndex !== null && clips[clipIndex]?.overlayUrl
      ? () => onShow({ clipIndex, frame: frameIndex, code })
      : undefined;

  return (
    <>
      <AngleChart clips={clips} />
      <AppText variant="caption" className="px-1">
        {`${words.arm(arm)} · ${t("analysis.measured", coverageOf(analysis))} ${t("detail.readingNote")}`}
      </AppText>
      {Object.entries(GROUP_COLOURS).map(([group, colour]) => (
        <GlassCard key={group}>
          <View className="flex-row items-center gap-3">
            <IconBadge name={GROUP_ICONS[group]} colour={colour} size={36} />
            <AppText role="heading" variant="subheading" className="flex-1">
              {words.group(group)}
            </AppText>
          </View>
          {measurements
            .filter(({ code }) => definitionOf(code)?.group === group)
            .map((row) => (
              <MeasurementRow
                key={row.code}
                row={row}
                onPress={showing(row)}
                className="border-t border-hint/20 pt-3"
              />
            ))}
        </GlassCard>
      ))}
    </>
  );
}
