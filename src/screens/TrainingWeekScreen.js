import { useTranslation } from "react-i18next";
import IconButton from "../components/IconButton";
import Screen from "../components/Screen";
import FirstSession from "../components/training/FirstSession";
import RecentSessions from "../components/training/RecentSessions";
import StreakCard from "../components/training/StreakCard";
import TrainingCalendar from "../components/training/TrainingCalendar";
import WeekCard from "../components/training/WeekCard";
import WorkloadNotices from "../components/training/WorkloadNotices";
import { useSessions } from "../state/trainingLog";
import { syncTraining } from "../state/trainingSync";
import { useToday } from "../utils/useClock";

export default function TrainingWeekScreen({ navigation }) {
  const { t } = useTranslation();
  const log = { sessions: useSessions(), today: useToday() };
  const addPast = (
    <IconButton
      icon="add"
      tone="action"
      label={t("training.addPast")}
      onPress={() => navigation.navigate("SessionForm")}
    />
  );
  return (
    <Screen title={t("common.tabs.training")} right={log.sessions.length > 0 && addPast} onRefresh={syncTraining}>
      <StreakCard {...log} />
      {log.sessions.length === 0 ? (
        <FirstSession />
      ) : (
        <>
          <WorkloadNotices {...log} />
          <WeekCard {...log} />
          <RecentSessions {...log} />
          <TrainingCalendar {...log} />
        </>
      )}
    </Screen>
  );
}
