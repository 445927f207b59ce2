import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { checkClip } from "../../../rules/clipLimits";
import { serverUrl } from "../../api/client";
import { useServerConfig } from "../../api/serverConfig";
import { offerClip, possibleRates, setIntake, useClipIntake } from "../../state/clipIntake";
import { clearSlot, restateRate, useClipOutbox } from "../../state/clipOutbox";
import { askToConfirm } from "../../state/prompts";
import { downloadClip } from "../../utils/clips/clipFiles";
import { pickFromLibrary } from "../../utils/clips/phoneLibrary";
import { megabytes } from "../../utils/megabytes";
import { useWords } from "../../utils/useWords";
import AppText from "../AppText";
import FilmingArt from "../art/FilmingArt";
import Button from "../Button";
import FoldingCard from "../FoldingCard";
import Notice from "../Notice";
import SegmentedControl from "../SegmentedControl";
import ClipPreview from "./ClipPreview";
import IntakeNotice from "./IntakeNotice";

function describe(t, { sizeBytes }, { fps, durationMs }) {
  const timing = fps
    ? [t("newAnalysis.fps", { fps }), t("newAnalysis.seconds", { seconds: (durationMs / 1000).toFixed(1) })]
    : [];
  return [...timing, t("newAnalysis.megabytes", { size: megabytes(sizeBytes) })].join(" · ");
}

function RateChoice({ slot, facts }) {
  const { t } = useTranslation();
  const rates = possibleRates(facts).map((fps) => ({ value: fps, label: `${fps}` }));
  if (rates.length === 0) return null;
  const asSaved = checkClip({ ...facts, statedFps: undefined }).refusal
    ? []
    : [{ value: 0, label: t("newAnalysis.notSlowed") }];
  return (
    <SegmentedControl
      label={t("newAnalysis.filmedAt")}
      options={[...asSaved, ...rates]}
      value={facts.statedFps ?? 0}
      onChange={(fps) => restateRate(slot, fps || undefined)}
    />
  );
}

export default function ClipSlot({ slot, open, onToggle }) {
  const { t } = useTranslation();
  const words = useWords();
  const navigation = useNavigation();
  const clip = useClipOutbox((outbox) => outbox.draft[slot]);
  const intake = useClipIntake((intakes) => intakes[slot]) ?? {};
  const sampleOffered = useServerConfig()?.local && slot === "side" && !clip;
  const checked = clip && checkClip(clip.facts);

  const takeSample = () =>
    offerClip(slot, async () => ({
      file: await downloadClip(serverUrl("/sample.mp4")),
      name: t("newAnalysis.sampleName"),
    }));

  async function remove() {
    const question = {
      title: t("newAnalysis.removeTitle"),
      message: t("newAnalysis.removeText"),
      confirmLabel: t("newAnalysis.remove"),
      icon: "trash",
      tone: "error",
    };
    if (!(await askToConfirm(question))) return;
    setIntake(slot, null);
    await clearSlot(slot);
  }

  return (
    <FoldingCard
      open={open}
      onToggle={onToggle}
      icon={clip ? "checkmark" : slot === "side" ? "videocam" : "add"}
      tone={clip ? "good" : "action"}
      title={t(`newAnalysis.slots.${slot}.title`)}
      subtitle={clip ? describe(t, clip.facts, checked) : t(`newAnalysis.slots.${slot}.gives`)}
      notices={
        <>
          <IntakeNotice slot={slot} intake={intake} />
          {checked?.notices.map((notice) => (
            <Notice key={notice.code} tone="warning" text={words.notice(notice)} />
          ))}
        </>
      }
    >
      {clip ? (
        <>
          <ClipPreview key={clip.fileKey} fileKey={clip.fileKey} />
          {clip.name ? (
            <AppText variant="caption" numberOfLines={1}>
              {clip.name}
            </AppText>
          ) : null}
          {!checked.fps && <AppText variant="caption">{t("newAnalysis.checkedLater")}</AppText>}
          <RateChoice slot={slot} facts={clip.facts} />
        </>
      ) : (
        !intake.unsure && (
          <>
            <FilmingArt slot={slot} label={t("guide.picture")} />
            <AppText>{t(`guide.views.${slot}`)}</AppText>
          </>
        )
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="tinted"
          className="grow"
          icon="videocam"
          label={t("newAnalysis.record")}
          disabled={intake.busy}
          onPress={() => navigation.navigate("FilmDelivery", { slot })}
        />
        <Button
          variant="tinted"
          className="grow"
          icon="images"
          label={t("newAnalysis.pick")}
          busy={intake.busy}
          onPress={() => offerClip(slot, pickFromLibrary)}
        />
      </View>
      {sampleOffered && (
        <Button variant="plain" label={t("newAnalysis.useSample")} disabled={intake.busy} onPress={takeSample} />
      )}
      {clip && <Button variant="plain" tone="error" label={t("newAnalysis.remove")} onPress={remove} />}
    </FoldingCard>
  );
}
