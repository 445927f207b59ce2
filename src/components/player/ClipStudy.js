import { useIsFocused } from "@react-navigation/native";
import { focusManager, useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { serverUrl } from "../../api/client";
import { downloadClip } from "../../utils/clips/clipFiles";
import { saveVideo } from "../../utils/clips/saveVideo";
import { openingFrame, speedsFor } from "../../utils/playback";
import AppText from "../AppText";
import Button from "../Button";
import NightCard from "../NightCard";
import MomentButtons from "./MomentButtons";
import MomentCorrection from "./MomentCorrection";
import MomentNote from "./MomentNote";
import MomentSeekBar from "./MomentSeekBar";
import OverlayVideo from "./OverlayVideo";
import { createPlayhead } from "./playhead";
import TransportControls from "./TransportControls";

function Readout({ clip, playhead }) {
  const { t } = useTranslation();
  const frame = useStore(playhead, (state) => state.frame);
  return (
    <View className="-mb-2 flex-row justify-between px-1">
      <AppText variant="caption" className="text-night-text" style={{ fontVariant: ["tabular-nums"] }}>
        {t("detail.frameOf", { frame, last: clip.frameCount - 1 })}
      </AppText>
      <AppText variant="caption" className="text-night-text">
        {t("newAnalysis.fps", { fps: clip.fps })}
      </AppText>
    </View>
  );
}

/** One clip's overlay with its controls and notes. `cue` may name a `frame` to open on, and its measurement's `code`. */
export default function ClipStudy({ analysis, clipIndex, cue, renewLinks, scrollToTop }) {
  const { t } = useTranslation();
  const clip = analysis.clips[clipIndex];
  const [playhead] = useState(() =>
    createPlayhead(clip, { frame: cue.frame ?? openingFrame(clip), rate: speedsFor(clip)[0].rate }),
  );
  const [placing, setPlacing] = useState(null);
  const focused = useIsFocused();
  const save = useMutation({ mutationFn: () => saveVideo(() => downloadClip(serverUrl(clip.overlayUrl))) });

  useEffect(() => playhead.setClip(clip), [playhead, clip]);
  useEffect(() => (focused ? focusManager.subscribe(playhead.pause) : playhead.pause()), [playhead, focused]);

  function startPlacing(type) {
    setPlacing(type);
    // A frame cannot be chosen with the picture out of sight.
    scrollToTop();
  }

  const correctable = analysis.canChange && clip.trackingOk && analysis.correction?.status !== "pending";
  const onPlace = correctable ? startPlacing : undefined;
  return (
    <>
      <NightCard>
        <OverlayVideo clip={clip} playhead={playhead} renewLinks={renewLinks} />
        <View className="px-3 pb-3 pt-2">
          <Readout clip={clip} playhead={playhead} />
          <MomentSeekBar clip={clip} playhead={playhead} />
          <View className="gap-3">
            <MomentButtons clip={clip} playhead={playhead} onPlace={onPlace} />
            <TransportControls clip={clip} playhead={playhead} />
          </View>
        </View>
      </NightCard>
      {placing ? (
        <MomentCorrection key={placing} clip={clip} type={placing} playhead={playhead} onEnd={() => setPlacing(null)} />
      ) : (
        clip.events.length > 0 && (
          <MomentNote analysis={analysis} clipIndex={clipIndex} cue={cue} playhead={playhead} onPlace={onPlace} />
        )
      )}
      <Button
        variant="plain"
        icon="download-outline"
        label={t("detail.saveVideo")}
        busy={save.isPending}
        onPress={save.mutate}
      />
    </>
  );
}
