import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useUser } from "../../state/account";
import { useSessions } from "../../state/trainingLog";
import { formatDate } from "../../utils/dates";
import Button from "../Button";
import FoldingCard from "../FoldingCard";
import ListRow from "../ListRow";
import Pill from "../Pill";
import { SESSION_LOOKS } from "../training/sessionLooks";
import { exerciseText } from "../training/trainingWords";
import DrillRow from "./DrillRow";

function PlanSession({ analysis, session: { id, slot, type, title, balls, exercises } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwn = analysis.subjectUserId === useUser().id;
  const planSessionId = `${analysis.id}:${id}`;
  const done = useSessions().some((logged) => logged.planSessionId === planSessionId);
  const when = t(`coach.plan.${slot}`);
  const start = () => navigation.navigate("SessionLogger", { plan: { planSessionId, type, title, balls, exercises } });
  const action = done ? (
    <Pill tone="good" icon="checkmark" label={t("coach.plan.logged")} className="self-center" />
  ) : (
    <Button
      variant="tinted"
      label={t("coach.plan.start")}
      aria-label={t("coach.plan.startSession", { title })}
      onPress={start}
    />
  );

  return (
    <View className="rounded-button bg-white/70 px-3 pb-1 pt-2">
      <ListRow
        {...SESSION_LOOKS[type]}
        className="pb-2"
        title={title}
        subtitle={balls > 0 ? `${when} · ${t("coach.plan.balls", { balls })}` : when}
        right={isOwn && action}
      />
      {exercises.map((exercise) => (
        <DrillRow
          key={exercise.id}
          drill={analysis.drills.find((drill) => drill.id === exercise.id)}
          dose={exerciseText(exercise)}
        />
      ))}
    </View>
  );
}

export default function PlanDay({ analysis, sessions, date, isToday, ...folding }) {
  const { t } = useTranslation();
  const day = t("coach.plan.day", { day: sessions[0].day });
  return (
    <FoldingCard
      {...folding}
      title={`${day} · ${isToday ? t("coach.plan.today") : formatDate(date, "EEE d MMM")}`}
      subtitle={sessions.map(({ title }) => title).join(" + ")}
    >
      {sessions.map((session) => (
        <PlanSession key={session.id} {...{ analysis, session }} />
      ))}
    </FoldingCard>
  );
}
