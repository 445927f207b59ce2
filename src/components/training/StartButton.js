import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { elapsedSec, isRunning } from "../../../rules/sessionTimer";
import { useTimer } from "../../state/sessionTimer";
import { useClock } from "../../utils/useClock";
import Button from "../Button";
import { stopwatchText } from "./trainingWords";

function BackToTimer({ timer, ...props }) {
  const { t } = useTranslation();
  const time = stopwatchText(useClock((now) => elapsedSec(timer, now), 250));
  const running = isRunning(timer);
  const label = t(running ? "training.timer.runningFor" : "training.timer.pausedAt", { time });
  return <Button label={label} icon={running ? "stopwatch" : "pause"} tone={running ? "good" : "warning"} {...props} />;
}

/** Opens the Session Logger. While a session is under way, it shows that session's time. */
export default function StartButton({ variant }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const timer = useTimer();
  const open = () => navigation.navigate("SessionLogger");
  if (timer) return <BackToTimer timer={timer} onPress={open} />;
  return <Button label={t("training.start")} icon="play" variant={variant} onPress={open} />;
}
