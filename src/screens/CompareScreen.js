import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAnalysis, useAnalysisList } from "../api/analyses";
import AppText from "../components/AppText";
import AnalysisChoice from "../components/compare/AnalysisChoice";
import Differences from "../components/compare/Differences";
import KeyFramePairs from "../components/compare/KeyFramePairs";
import EmptyState from "../components/EmptyState";
import QueryState from "../components/QueryState";
import Screen from "../components/Screen";

const oldestFirst = (a, b) => a.createdAt.localeCompare(b.createdAt);

function Results({ before, after }) {
  const { t } = useTranslation();
  return (
    <>
      <KeyFramePairs {...{ before, after }} />
      <AppText variant="caption">{t("coach.compare.note")}</AppText>
      <Differences {...{ before, after }} />
    </>
  );
}

/** `candidates` are the bowler's finished analyses, newest first. It starts with `opened` and the one before it. */
function Comparison({ opened, candidates, list }) {
  const { t } = useTranslation();
  const others = candidates.filter(({ id }) => id !== opened.id);
  const [chosenIds, setChosenIds] = useState([]);
  const chosen = [opened, ...others].filter(({ id }) => chosenIds.includes(id));
  const previous = others.find((other) => oldestFirst(other, opened) < 0) ?? others.at(-1);
  const pair = (chosen.length === 2 ? chosen : [opened, previous]).sort(oldestFirst);
  const [before, after] = [useAnalysis(pair[0].id), useAnalysis(pair[1].id)];

  return (
    <>
      <View className="flex-row gap-2">
        {["before", "after"].map((side, index) => {
          const kept = pair[1 - index].id;
          return (
            <AnalysisChoice
              key={side}
              label={t(`coach.compare.${side}`)}
              chosen={pair[index]}
              options={candidates.filter(({ id }) => id !== kept)}
              list={list}
              onChoose={(id) => setChosenIds([kept, id])}
            />
          );
        })}
      </View>
      <QueryState query={before.data ? after : before}>
        {() => <Results before={before.data} after={after.data} />}
      </QueryState>
    </>
  );
}

function BowlersAnalyses({ opened, onFilm }) {
  const { t } = useTranslation();
  const list = useAnalysisList({ subjectUserId: opened.subjectUserId });
  return (
    <QueryState query={list}>
      {(analyses) => {
        const candidates = analyses.filter(({ status }) => status === "done");
        if (candidates.some(({ id }) => id !== opened.id)) return <Comparison {...{ opened, candidates, list }} />;
        return (
          <EmptyState
            icon="git-compare"
            title={t("coach.compare.emptyTitle")}
            text={t("coach.compare.emptyText")}
            action={{ label: t("coach.compare.film"), icon: "videocam", onPress: onFilm }}
          />
        );
      }}
    </QueryState>
  );
}

export default function CompareScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useAnalysis(route.params.analysisId);
  return (
    <Screen title={t("coach.compare.title")} subtitle={query.data?.subjectName} className="gap-3">
      <QueryState query={query}>
        {(opened) => <BowlersAnalyses opened={opened} onFilm={() => navigation.navigate("NewAnalysis")} />}
      </QueryState>
    </Screen>
  );
}
