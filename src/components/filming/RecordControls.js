import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { classes } from "../../utils/classes";
import AppText from "../AppText";
import Icon from "../Icon";
import IconButton from "../IconButton";
import Touchable from "../Touchable";

const DELAYS = [0, 5, 10, 20];

export default function RecordControls({ take, ready, onPick }) {
  const { t } = useTranslation();
  const [turns, setTurns] = useState(0);
  const delay = DELAYS[turns % DELAYS.length];
  const running = take.seconds !== null;
  const delayText = delay ? t("newAnalysis.seconds", { seconds: delay }) : t("film.off");
  return (
    <View className="flex-row items-center justify-evenly">
      <View className="w-20 items-center">
        <IconButton icon="images" onDark label={t("newAnalysis.pick")} disabled={running} onPress={onPick} />
      </View>
      <Touchable
        aria-label={t(running ? "film.stop" : "newAnalysis.record")}
        disabled={!ready}
        className="h-20 w-20 items-center rounded-full border-4 border-white"
        onPress={() => (running ? take.stop() : take.start(delay))}
      >
        <View className={classes("bg-error", running ? "h-8 w-8 rounded-md" : "h-16 w-16 rounded-full")} />
      </Touchable>
      <Touchable
        aria-label={`${t("film.countdown")}: ${delayText}`}
        disabled={running}
        className="w-20 flex-row items-center gap-1 rounded-full bg-white/15"
        onPress={() => setTurns(turns + 1)}
      >
        <Icon name="timer-outline" size={20} colour="white" />
        <AppText variant="label" className="text-white">
          {delayText}
        </AppText>
      </Touchable>
    </View>
  );
}
