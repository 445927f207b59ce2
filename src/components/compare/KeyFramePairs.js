import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MOMENTS, VIEWS } from "../../../rules/measurementList";
import { useWords } from "../../utils/useWords";
import KeyFrameImage from "../analysis/KeyFrameImage";
import AppText from "../AppText";
import GlassCard from "../GlassCard";
import SegmentedControl from "../SegmentedControl";

const clipFrom = ({ clips }, view) => clips.find((clip) => clip.view === view && clip.keyFrames.length > 0);

/** Each moment of the two deliveries side by side, from a view that both have. */
export default function KeyFramePairs({ before, after }) {
  const { t } = useTranslation();
  const words = useWords();
  const views = VIEWS.filter((view) => clipFrom(before, view) && clipFrom(after, view));
  const [wanted, setWanted] = useState(null);
  const view = views.includes(wanted) ? wanted : views[0];
  if (!view) return null;

  const frame = (analysis, side, moment) => {
    const { keyFrames } = clipFrom(analysis, view);
    return (
      <View className="flex-1">
        <KeyFrameImage
          url={keyFrames.find(({ eventType }) => eventType === moment)?.imageUrl}
          label={`${t(`coach.compare.${side}`)}: ${words.moment(moment)}`}
          className="rounded-control"
        />
      </View>
    );
  };

  return (
    <GlassCard className="gap-2 p-3">
      {views.length > 1 && (
        <SegmentedControl
          hideLabel
          label={t("coach.compare.view")}
          options={views.map((value) => ({ value, label: words.view(value) }))}
          value={view}
          onChange={setWanted}
        />
      )}
      {MOMENTS.map((moment) => (
        <View key={moment} className="gap-1">
          <AppText variant="label">{words.moment(moment)}</AppText>
          <View className="flex-row gap-2">
            {frame(before, "before", moment)}
            {frame(after, "after", moment)}
          </View>
        </View>
      ))}
    </GlassCard>
  );
}
