import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SAMPLE_ID, useAnalysis } from "../api/analyses";
import { useAnalysisCaption } from "../components/analysis/AnalysisRow";
import AppText from "../components/AppText";
import ClipChoice from "../components/detail/ClipChoice";
import DetailTabs, { isLocked } from "../components/detail/DetailTabs";
import KeyFramesTab from "../components/detail/KeyFramesTab";
import MeasurementsTab from "../components/detail/MeasurementsTab";
import { useTabScroll } from "../components/detail/useTabScroll";
import EmptyState from "../components/EmptyState";
import ErrorState from "../components/ErrorState";
import GlassCard from "../components/GlassCard";
import IconButton from "../components/IconButton";
import Notice from "../components/Notice";
import ClipStudy from "../components/player/ClipStudy";
import QueryState from "../components/QueryState";
import Screen from "../components/Screen";
import ProgressCard from "../components/status/ProgressCard";
import { DETAIL_ACTIONS, DETAIL_TABS } from "../slots";
import { deleteAnalysis } from "../state/analysisActions";
import { failureText } from "../utils/failureText";

function CorrectionNotice({ correction }) {
  const { t } = useTranslation();
  if (!correction) return null;
  if (correction.status === "pending")
    return <Notice icon="hourglass" title={t("detail.updating")} text={t("detail.updatingText")} />;
  return <Notice tone="warning" title={t("detail.notMoved")} text={failureText({ code: correction.failCode })} />;
}

function OpenTab({ analysis, tab, cue, onCue, onShow, renewLinks, onFilm }) {
  const { t } = useTranslation();
  const { clipIndex } = cue;
  if (tab === "measurements") return <MeasurementsTab analysis={analysis} onShow={onShow} />;
  if (tab === "video" || tab === "keyFrames") {
    return (
      <>
        <ClipChoice clips={analysis.clips} clipIndex={clipIndex} onChange={(chosen) => onCue({ clipIndex: chosen })} />
        {tab === "keyFrames" && <KeyFramesTab analysis={analysis} clipIndex={clipIndex} onShow={onShow} />}
        {tab === "video" && analysis.clips[clipIndex].overlayUrl && (
          <ClipStudy key={clipIndex} {...{ analysis, clipIndex, cue, renewLinks }} />
        )}
      </>
    );
  }
  if (analysis.sample && isLocked(tab, analysis)) {
    return (
      <GlassCard>
        <EmptyState
          icon="lock-closed"
          tone="pro"
          title={t("detail.locked")}
          text={t("newAnalysis.includes.full")}
          action={{ label: t("home.film"), icon: "videocam", onPress: onFilm }}
        />
      </GlassCard>
    );
  }
  const Tab = DETAIL_TABS[isLocked(tab, analysis) ? "locked" : tab];
  return <Tab analysis={analysis} tab={tab} />;
}

export default function AnalysisDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useAnalysis(id);
  const { scrollRef, scrollProps, switchTab } = useTabScroll();
  const [tab, setTab] = useState(route.params.tab ?? "video");
  const [cue, setCue] = useState({ clipIndex: 0 });
  const gone = query.error?.status === 404;
  const analysis = gone ? undefined : query.data;
  const caption = useAnalysisCaption(analysis);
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
    if (analysis.status !== "done")
      return <ProgressCard title={t("status.working.tracking")} text={t("status.mayLeave")} />;
    return (
      <>
        <CorrectionNotice correction={analysis.correction} />
        <OpenTab
          {...{ analysis, tab, cue }}
          onCue={setCue}
          onShow={show}
          renewLinks={query.refetch}
          onFilm={() => navigation.replace("NewAnalysis")}
        />
        {!sample && DETAIL_ACTIONS.map((Actions, position) => <Actions key={position} analysis={analysis} />)}
        <AppText variant="caption" className="px-2 text-center">
          {t("common.medical")}
        </AppText>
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
      <QueryState query={{ ...query, data: analysis }}>{content}</QueryState>
    </Screen>
  );
}
