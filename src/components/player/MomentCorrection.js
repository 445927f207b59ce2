import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { moveMoment } from "../../api/analyses";
import { failureText } from "../../utils/failureText";
import { useWords } from "../../utils/useWords";
import AppText from "../AppText";
import Button from "../Button";
import GlassCard from "../GlassCard";
import Notice from "../Notice";

/** Moves one moment to the frame on screen. */
export default function MomentCorrection({ clip, type, playhead, onEnd }) {
  const { t } = useTranslation();
  const words = useWords();
  const frameIndex = useStore(playhead, (state) => state.frame);
  const playing = useStore(playhead, (state) => state.playing);
  const move = useMutation({ mutationFn: moveMoment, onSuccess: onEnd });
  const offset = frameIndex - clip.events.find((event) => event.type === type)?.frameIndex;

  return (
    <GlassCard className="border-action">
      <AppText variant="subheading">{words.moment(type)}</AppText>
      <AppText>{t(`detail.find.${type}`)}</AppText>
      {Math.abs(offset) > 0 && (
        <AppText variant="label" tone="action">
          {t(offset > 0 ? "detail.later" : "detail.earlier", { count: Math.abs(offset) })}
        </AppText>
      )}
      {move.error && move.variables.frameIndex === frameIndex && <Notice tone="error" text={failureText(move.error)} />}
      <View className="flex-row flex-wrap gap-2">
        <Button variant="tinted" tone="hint" label={t("common.cancel")} onPress={onEnd} />
        <Button
          className="grow"
          label={t("detail.useFrame")}
          disabled={offset === 0 || playing}
          busy={move.isPending}
          onPress={() => move.mutate({ clipId: clip.id, type, frameIndex })}
        />
      </View>
    </GlassCard>
  );
}
