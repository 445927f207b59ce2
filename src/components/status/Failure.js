import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { usePaidAction } from "../../billing/usePaidAction";
import { retry } from "../../state/analysisActions";
import { allReceived } from "../../state/uploadQueue";
import { failureText, isAboutFootage } from "../../utils/failureText";
import { useWords } from "../../utils/useWords";
import Button from "../Button";
import EmptyState from "../EmptyState";
import ErrorNotice from "../ErrorNotice";
import GlassCard from "../GlassCard";
import ListRow from "../ListRow";
import Notice from "../Notice";

/** An analysis that failed, or an upload that the server refused. */
export default function Failure({ analysis, upload }) {
  const { t } = useTranslation();
  const words = useWords();
  const navigation = useNavigation();
  const again = usePaidAction(() => retry({ analysis, upload }));

  const failed = analysis?.status === "failed";
  const failure = failed ? { code: analysis.failCode, params: analysis.failParams } : upload.refusal;
  const clipAtFault = failed && analysis.clips.length > 1 && analysis.clips[analysis.failClipIndex];
  const hasClips = upload ? failure.code !== "clip_missing" : allReceived(analysis.clips);
  const canRetry = hasClips && analysis?.canChange !== false;
  const filmAgain = isAboutFootage(failure.code) || !canRetry;
  const cancelled = failure.code === "cancelled";

  return (
    <>
      <GlassCard className="gap-0 pt-0">
        <EmptyState
          icon={cancelled ? "stop-circle" : "alert-circle"}
          tone={cancelled ? "hint" : "error"}
          title={t(cancelled ? "analysis.statuses.cancelled" : failed ? "status.failedTitle" : "status.notSentTitle")}
          text={(clipAtFault ? `${words.view(clipAtFault.view)}: ` : "") + failureText(failure)}
        />
        {failed && <Notice tone="good" text={t(`status.refund.${analysis.paidBy}`)} />}
      </GlassCard>
      <ErrorNotice error={again.error} />
      {filmAgain && (
        <Button icon="videocam" label={t("status.filmAgain")} onPress={() => navigation.replace("NewAnalysis")} />
      )}
      {canRetry && (
        <Button
          variant={filmAgain ? "tinted" : "filled"}
          icon="refresh"
          label={t("common.retry")}
          busy={again.isPending}
          onPress={again.mutate}
        />
      )}
      {failure.status === 402 && (
        <Button
          variant="tinted"
          icon="cart"
          label={t("status.openStore")}
          onPress={() => navigation.navigate("Store", { reason: failure.code })}
        />
      )}
      {isAboutFootage(failure.code) && (
        <GlassCard>
          <ListRow
            icon="bulb"
            tone="warning"
            title={t("status.tipTitle")}
            subtitle={t("status.tip")}
            onPress={() => navigation.navigate("FilmingGuide")}
          />
        </GlassCard>
      )}
    </>
  );
}
