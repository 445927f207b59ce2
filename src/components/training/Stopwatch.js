import { useIsFocused } from "@react-navigation/native";
import { useKeepAwake } from "expo-keep-awake";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { elapsedSec, isRunning, pauseTimer, resumeTimer } from "../../../rules/sessionTimer";
import { changeTimer } from "../../state/sessionTimer";
import { classes } from "../../utils/classes";
import { useClock } from "../../utils/useClock";
import AppText from "../AppText";
import IconButton from "../IconButton";
import NightCard from "../NightCard";
import { stopwatchText } from "./trainingWords";

function StayAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** The live timer. With `large` it has the screen to itself. */
export default function Stopwatch({ timer, large }) {
  const { t } = useTranslation();
  const focused = useIsFocused();
  const seconds = useClock((now) => elapsedSec(timer, now), 250);
  const running = isRunning(timer);
  return (
    <NightCard
      className={classes("items-center gap-3 px-5 py-3", large ? "grow justify-center gap-6 py-8" : "flex-row")}
    >
      {running && focused && <StayAwake />}
      <View className={large ? "items-center" : "flex-1"}>
        <AppText
          role="timer"
          variant="display"
          maxFontSizeMultiplier={1}
          className={classes(
            "text-white",
            large && "text-[56px] leading-[72px] tablet:text-[96px] tablet:leading-[120px]",
          )}
          style={{ fontVariant: ["tabular-nums"] }}
        >
          {stopwatchText(seconds)}
        </AppText>
        <View className="flex-row items-center gap-1.5">
          <View className={classes("h-2 w-2 rounded-full", running ? "bg-good" : "bg-warning")} />
          <AppText className="text-night-text">
            {t(running ? "training.timer.running" : "training.timer.paused")}
          </AppText>
        </View>
      </View>
      <IconButton
        icon={running ? "pause" : "play"}
        label={t(running ? "training.timer.pause" : "training.timer.resume")}
        size={large ? 40 : 28}
        onDark={running}
        className={classes(large ? "h-24 w-24" : "h-16 w-16", !running && "bg-warning")}
        onPress={() => changeTimer(running ? pauseTimer : resumeTimer)}
      />
    </NightCard>
  );
}
