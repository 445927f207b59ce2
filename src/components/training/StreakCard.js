import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { streakSummary } from "../../../rules/trainingWeek";
import { colours } from "../../theme";
import { classes } from "../../utils/classes";
import AppText from "../AppText";
import Icon from "../Icon";
import NightCard from "../NightCard";
import StartButton from "./StartButton";

export default function StreakCard({ sessions, today }) {
  const { t } = useTranslation();
  const { days, longest, state } = useMemo(() => streakSummary(sessions, today), [sessions, today]);
  const done = state === "done";
  return (
    <NightCard className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <View
          className={classes("h-14 w-14 items-center justify-center rounded-full", done ? "bg-warning" : "bg-white/10")}
        >
          <Icon
            name={days ? "flame" : "flame-outline"}
            size={32}
            colour={state === "open" ? colours.warning.DEFAULT : "white"}
          />
        </View>
        <View accessible aria-label={t("training.streak.days", { count: days })} className="flex-1">
          <AppText variant="title" className="text-white">
            {days}
          </AppText>
          <AppText variant="label" className="-mt-1 text-night-text">
            {t("training.streak.label")}
          </AppText>
        </View>
        {longest > 0 && (
          <View accessible className="items-end">
            <AppText variant="subheading" className="text-white">
              {t("training.units.days", { count: longest })}
            </AppText>
            <AppText variant="caption" className="text-night-text">
              {t("training.streak.longest")}
            </AppText>
          </View>
        )}
      </View>
      <AppText className="text-white">{t(`training.streak.${state}`)}</AppText>
      <StartButton />
    </NightCard>
  );
}
