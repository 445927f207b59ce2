import { useState } from "react";
import { useTranslation } from "react-i18next";
import { clockTimeOf, dayOf } from "../../rules/calendarDays";
import { looksForgotten, pauseTimer, timedSession } from "../../rules/sessionTimer";
import Button from "../components/Button";
import IconButton from "../components/IconButton";
import Notice from "../components/Notice";
import Screen from "../components/Screen";
import BallCounter from "../components/training/BallCounter";
import PlannedWork from "../components/training/PlannedWork";
import Stopwatch from "../components/training/Stopwatch";
import { dayText, durationText } from "../components/training/trainingWords";
import TypePicker from "../components/training/TypePicker";
import WorkloadNotices from "../components/training/WorkloadNotices";
import { askToConfirm } from "../state/prompts";
import { beginSession, changeTimer, clearTimer, useTimer } from "../state/sessionTimer";
import { useSessions } from "../state/trainingLog";
import { formatClockTime } from "../utils/dates";
import { useToday } from "../utils/useClock";

function BeforeStart({ plan, navigation }) {
  const { t } = useTranslation();
  const log = { sessions: useSessions(), today: useToday() };
  const [type, setType] = useState(plan?.type ?? "bowling");
  const addPast = () => navigation.replace("SessionForm", { draft: { type, planSessionId: plan?.planSessionId } });
  return (
    <Screen
      title={t("training.timer.title")}
      footer={
        <>
          <Button icon="play" label={t("training.timer.start")} onPress={() => beginSession(type, plan)} />
          <Button variant="plain" label={t("training.timer.alreadyDone")} onPress={addPast} />
        </>
      }
    >
      <TypePicker large={!plan} value={type} onChange={setType} />
      {type === "bowling" && <WorkloadNotices {...log} />}
      {plan && <PlannedWork plan={plan} />}
    </Screen>
  );
}

function UnderWay({ timer, plan, navigation }) {
  const { t } = useTranslation();
  const today = useToday();
  const countsBalls = timer.type === "bowling" || timer.plan?.balls > 0;

  async function finish() {
    const now = Date.now();
    const draft = timedSession(timer, now);
    changeTimer((current) => pauseTimer(current, now));
    const wasForgotten =
      looksForgotten(timer, now) &&
      (await askToConfirm({
        icon: "moon",
        title: t("training.forgotten.title"),
        message: t("training.forgotten.message", { duration: durationText(draft.durationSec) }),
        confirmLabel: t("training.forgotten.correct"),
        cancelLabel: t("training.forgotten.keep"),
      }));
    navigation.navigate("SessionForm", { timed: true, draft: wasForgotten ? { ...draft, durationSec: null } : draft });
  }

  async function discard() {
    const confirmed = await askToConfirm({
      icon: "trash",
      tone: "error",
      title: t("training.timer.discardTitle"),
      message: t("training.timer.discardMessage"),
      confirmLabel: t("training.discard"),
    });
    if (confirmed) clearTimer(timer.id);
  }

  return (
    <Screen
      title={t(`training.types.${timer.type}`)}
      subtitle={`${dayText(dayOf(timer), today)}, ${formatClockTime(clockTimeOf(timer))}`}
      right={<IconButton icon="trash-outline" tone="error" label={t("training.timer.discard")} onPress={discard} />}
      className="gap-3 pb-1"
      footer={<Button icon="checkmark" tone="good" label={t("training.timer.finish")} onPress={finish} />}
    >
      {plan && plan.planSessionId !== timer.plan?.planSessionId && <Notice text={t("training.plan.timerBusy")} />}
      <Stopwatch timer={timer} large={!countsBalls && !timer.plan} />
      {countsBalls && <BallCounter timer={timer} />}
      {timer.plan && <PlannedWork plan={timer.plan} />}
    </Screen>
  );
}

/** `params.plan` is an optional plan session: `{ planSessionId, type, title, balls, exercises }`. */
export default function SessionLoggerScreen({ navigation, route }) {
  const timer = useTimer();
  const shared = { navigation, plan: route.params?.plan };
  return timer ? <UnderWay timer={timer} {...shared} /> : <BeforeStart {...shared} />;
}
