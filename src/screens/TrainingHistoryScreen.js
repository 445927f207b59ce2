import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { trainingCsv } from "../../rules/trainingCsv";
import { sessionsByWeek, totalsOf } from "../../rules/trainingWeek";
import AppText from "../components/AppText";
import Button from "../components/Button";
import EmptyState from "../components/EmptyState";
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
    <GlassCard>
      <View>
        <AppText variant="section">{weekName(monday, today) ?? weekRangeText(monday, today)}</AppText>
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
      className="gap-4"
      list={{
        data: weeks,
        keyExtractor: (week) => week.monday,
        renderItem: ({ item }) => <Week week={item} today={today} />,
        initialNumToRender: 2,
        maxToRenderPerBatch: 2,
        ListEmptyComponent: (
          <EmptyState icon="stopwatch" title={t("training.empty.title")} text={t("training.empty.text")} />
        ),
      }}
      footer={
        sessions.length > 0 && (
          <Button variant="tinted" icon="share-outline" label={t("training.history.export")} onPress={exportLog} />
        )
      }
    />
  );
}
