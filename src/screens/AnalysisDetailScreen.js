import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SAMPLE_ID, useAnalysis } from "../api/analyses";
import { useAnalysisCaption } from "../components/analysis/useAnalysisCaption";
import ClipChoice from "../components/detail/ClipChoice";
import DetailTabs, { isLocked } from "../components/detail/DetailTabs";
import KeyFramesTab from "../components/detail/KeyFramesTab";
import MeasurementsTab from "../components/detail/MeasurementsTab";
import { useTabScroll } from "../components/detail/useTabScroll";
import ErrorState from "../components/ErrorState";
import IconButton from "../components/IconButton";
import MedicalNote from "../components/MedicalNote";
import Notice from "../components/Notice";
import ClipStudy from "../components/player/ClipStudy";
import QueryState from "../components/QueryState";
import AnalysisActions from "../components/report/AnalysisActions";
import PlanTab from "../components/report/PlanTab";
import ReportTab from "../components/report/ReportTab";
import UpgradePrompt from "../components/report/UpgradePrompt";
import Screen from "../components/Screen";
import ProgressCard from "../components/status/ProgressCard";
import { deleteAnalysis } from "../state/analysisActions";
import { failureText } from "../utils/failureText";

function CorrectionNotice({ correction, unanswered }) {
  const { t } = useTranslation();
  if (!correction) return null;
  if (correction.status === "pending" && unanswered)
    return <Notice tone="warning" title={t("status.unreachable.title")} text={t("status.unreachable.text")} />;
  if (correction.status === "pending")
    return <Notice icon="hourglass" title={t("detail.updating")} text={t("detail.updatingText")} />;
  return <Notice tone="warning" title={t("detail.notMoved")} text={failureText({ code: correction.failCode })} />;
}

function OpenTab({ analysis, tab, cue, onCue, onShow, renewLinks, scrollToTop }) {
  const { clipIndex } = cue;
  if (tab === "measurements") return <MeasurementsTab analysis={analysis} onShow={onShow} />;
  if (tab === "video" || tab === "keyFrames") {
    return (
      <>
        <ClipChoice clips={analysis.clips} clipIndex={clipIndex} onChange={(chosen) => onCue({ clipIndex: chosen })} />
        {tab === "keyFrames" && <KeyFramesTab analysis={analysis} clipIndex={clipIndex} onShow={onShow} />}
        {tab === "video" && analysis.clips[clipIndex].overlayUrl && (
          <ClipStudy key={clipIndex} {...{ analysis, clipIndex, cue, renewLinks, scrollToTop }} />
        )}
      </>
    );
  }
  if (isLocked(tab, analysis)) return <UpgradePrompt analysis={analysis} tab={tab} />;
  return tab === "report" ? <ReportTab analysis={analysis} /> : <PlanTab analysis={analysis} />;
}

export default function AnalysisDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useAnalysis(id);
  const { scrollRef, scrollProps, switchTab } = useTabScroll();
  const [tab, setTab] = useState(route.params.tab ?? "video");
  const [cue, setCue] = useState({ clipIndex: 0 });
  const analysis = query.data;
  const caption = useAnalysisCaption(analysis);
  const unanswered = query.error?.temporary;
  const sample = id === SAMPLE_ID;

  function openTab(name) {
    if (name !== tab) switchTab(tab, name);
    setTab(name);
  }

  function show(wanted) {
    setCue(wanted);
    openTab("video");
  }

  function content() {
    if (analysis.status === "failed") return <ErrorState error={{ code: "no_result" }} onRetry={query.refetch} />;
    if (analysis.status !== "done" && unanswered)
      return <ProgressCard title={t("status.unreachable.title")} text={t("status.unreachable.text")} />;
    if (analysis.status !== "done")
      return <ProgressCard title={t("status.working.tracking")} text={t("status.mayLeave")} />;
    return (
      <>
        <CorrectionNotice correction={analysis.correction} unanswered={unanswered} />
        <OpenTab
          {...{ analysis, tab, cue }}
          onCue={setCue}
          onShow={show}
          renewLinks={query.refetch}
          scrollToTop={() => scrollRef.current.scrollTo({ y: 0 })}
        />
        {!sample && <AnalysisActions analysis={analysis} />}
        <MedicalNote />
      </>
    );
  }

  const remove = async () => (await deleteAnalysis(id)) && navigation.goBack();
  return (
    <Screen
      title={sample ? t("detail.sampleTitle") : t(analysis ? `analysis.tiers.${analysis.tier}` : "status.title")}
      subtitle={sample ? t("detail.sampleText") : caption}
      right={
        analysis?.canChange && (
          <IconButton icon="trash-outline" tone="hint" size={20} label={t("status.delete.confirm")} onPress={remove} />
        )
      }
      header={analysis?.status === "done" && <DetailTabs analysis={analysis} tab={tab} onChange={openTab} />}
      scrollRef={scrollRef}
      scrollProps={scrollProps}
      className="gap-3"
    >
      <QueryState query={query}>{content}</QueryState>
    </Screen>
  );
}
