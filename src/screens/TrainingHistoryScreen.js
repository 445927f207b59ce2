import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import { trainingCsv } from "../../rules/trainingCsv";
import { sessionsByWeek, totalsOf } from "../../rules/trainingWeek";
import AppText from "../components/AppText";
import EmptyState from "../components/EmptyState";
import Button from "../components/Button";
import GlassCard from "../components/GlassCard";
import Screen from "../components/Screen";
import SessionRow from "../components/training/SessionRow";
import { totalsText, weekName, weekRangeText } from "../components/training/trainingWords";
import { showToast } from "../state/prompts";
import { useSessions } from "../state/trainingLog";
import { shareFile } from "../utils/shareFile";
import { useToday } from "../utils/useClock";

function Week({ week: { monday, sessions }, today }) {
  return (
    <GlassCard className="mb-4">
      <View>
        <AppText role="heading" variant="subheading">
          {weekName(monday, today) ?? weekRangeText(monday, today)}
        </AppText>
        <AppText variant="caption">{totalsText(totalsOf(sessions))}</AppText>
      </View>
      {sessions.map((session) => (
        <SessionRow key={session.id} session={session} today={today} />
      ))}
    </GlassCard>
  );
}

export default function TrainingHistoryScreen() {
  const { t } = useTranslation();
  const sessions = useSessions();
  const today = useToday();
  const weeks = useMemo(() => sessionsByWeek(sessions), [sessions]);

  const exportLog = () =>
    shareFile({
      name: `training-log-${today}.csv`,
      mimeType: "text/csv",
      content: trainingCsv([...sessions].reverse()),
    }).catch(() => showToast(t("training.history.exportFailed")));

  return (
    <Screen
      title={t("training.history.all")}
      subtitle={t("training.units.sessions", { count: sessions.length })}
      scroll={false}
      className="px-0"
      footer={
        sessions.length > 0 && (
          <Button variant="tinted" icon="share-outline" label={t("training.history.export")} onPress={exportLog} />
        )
      }
    >
      <FlatList
        data={weeks}
        keyExtractor={(week) => week.monday}
        renderItem={({ item }) => <Week week={item} today={today} />}
        initialNumToRender={3}
        maxToRenderPerBatch={3}
        windowSize={7}
        contentContainerClassName="px-4 pt-2"
        ListEmptyComponent={
          <EmptyState icon="stopwatch" title={t("training.empty.title")} text={t("training.empty.text")} />
        }
      />
    </Screen>
  );
}
