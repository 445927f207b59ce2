import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { streakSummary, weekTotals } from "../../../rules/trainingWeek";
import { useSessions } from "../../state/trainingLog";
import { useToday } from "../../utils/useClock";
import AppText from "../AppText";
import GlassCard from "../GlassCard";
import Icon from "../Icon";
import Pill from "../Pill";
import Touchable from "../Touchable";
import StartButton from "./StartButton";
import { totalsText } from "./trainingWords";
import WeekDots from "./WeekDots";

/** This week and the streak, for Home. */
export default function HomeWeekCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sessions = useSessions();
  const today = useToday();
  const [week, { days, state }] = useMemo(
    () => [weekTotals(sessions, today), streakSummary(sessions, today)],
    [sessions, today],
  );
  return (
    <GlassCard>
      <Touchable className="gap-3" onPress={() => navigation.navigate("Training")}>
        <View>
          <View className="flex-row items-center gap-1">
            <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
              <AppText variant="subheading">{t("training.week.this")}</AppText>
              <Pill
                icon="flame"
                tone={days ? "warning" : "hint"}
                label={days ? t("training.streak.days", { count: days }) : t("training.streak.notYet")}
                className="self-center"
              />
            </View>
            <Icon name="chevron-forward" size={18} tone="hint" />
          </View>
          <AppText>{week.sessions ? totalsText(week) : t("training.week.nothingYet")}</AppText>
        </View>
        <WeekDots sessions={sessions} today={today} />
        {state === "open" && <AppText variant="caption">{t("training.streak.open")}</AppText>}
      </Touchable>
      <StartButton variant="tinted" />
    </GlassCard>
  );
}
