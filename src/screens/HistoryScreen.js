import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import { isUnderWay, SAMPLE_ID } from "../api/analyses";
import AnalysisRow from "../components/analysis/AnalysisRow";
import Button from "../components/Button";
import EmptyState from "../components/EmptyState";
import IconButton from "../components/IconButton";
import LoadingState from "../components/LoadingState";
import QueryState from "../components/QueryState";
import Screen from "../components/Screen";
import { ScopePicker } from "../slots";
import { cancelAnalysis, deleteAnalysis, discardUpload } from "../state/analysisActions";
import { routeTo, useAnalysisFeed } from "../state/useAnalysisFeed";

function RowAction({ entry }) {
  const { t } = useTranslation();
  const look = { tone: "hint", className: "bg-transparent" };
  if (entry.uploadKey)
    return (
      <IconButton
        {...look}
        icon="trash-outline"
        label={t("status.discard.confirm")}
        onPress={() => discardUpload(entry.uploadKey)}
      />
    );
  if (isUnderWay(entry))
    return (
      <IconButton
        {...look}
        icon="close-circle-outline"
        label={t("status.cancel.confirm")}
        onPress={() => cancelAnalysis(entry.id)}
      />
    );
  return (
    <IconButton
      {...look}
      icon="trash-outline"
      label={t("status.delete.confirm")}
      onPress={() => deleteAnalysis(entry.id)}
    />
  );
}

export default function HistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const feed = useAnalysisFeed();
  const film = () => navigation.navigate("NewAnalysis");
  return (
    <Screen
      title={t("common.tabs.history")}
      header={<ScopePicker />}
      scroll={false}
      className="px-0"
      right={<IconButton icon="add" size={26} tone="action" label={t("newAnalysis.title")} onPress={film} />}
    >
      <QueryState query={feed}>
        {(entries) => (
          <FlatList
            data={entries}
            keyExtractor={(entry) => entry.id ?? entry.uploadKey}
            contentContainerClassName="gap-2 px-4 pb-6 pt-2"
            renderItem={({ item }) => (
              <AnalysisRow
                analysis={item}
                onPress={() => navigation.navigate(...routeTo(item))}
                right={item.canChange && <RowAction entry={item} />}
              />
            )}
            onEndReached={() => feed.hasNextPage && feed.fetchNextPage({ cancelRefetch: false })}
            ListEmptyComponent={
              <EmptyState
                icon="film"
                title={t("home.nothingYet")}
                text={t("home.historyEmpty")}
                action={{ label: t("home.filmFirst"), icon: "videocam", onPress: film }}
              />
            }
            ListFooterComponent={
              feed.isFetchingNextPage ? (
                <LoadingState />
              ) : (
                <Button
                  variant="plain"
                  label={t("home.sample")}
                  onPress={() => navigation.navigate("AnalysisDetail", { id: SAMPLE_ID })}
                />
              )
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
