import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { mondayOf } from "../../../rules/calendarDays";
import { mainType, sessionsByDay } from "../../../rules/trainingWeek";
import { classes } from "../../utils/classes";
import { formatDate } from "../../utils/dates";
import AppText from "../AppText";
import Icon from "../Icon";
import { SESSION_LOOKS } from "./sessionLooks";

/** This week's seven days, each marked with its main type. */
export default function WeekDots({ sessions, today }) {
  const { t } = useTranslation();
  const days = sessionsByDay(sessions, mondayOf(today), 7);
  const trained = days.filter((day) => day.sessions.length > 0).length;
  return (
    <View accessible role="img" aria-label={t("training.week.daysTrained", { trained })} className="flex-row">
      {days.map((day) => {
        const look = SESSION_LOOKS[mainType(day.sessions)];
        return (
          <View key={day.date} className="flex-1 items-center gap-1">
            <View
              className={classes(
                "h-8 w-8 items-center justify-center rounded-full tablet:h-11 tablet:w-11",
                day.date > today ? "bg-night/5" : "bg-night/10",
                day.date === today && !look && "border-2 border-dashed border-action bg-transparent",
              )}
              style={look && { backgroundColor: look.colour }}
            >
              {look && <Icon name={look.icon} size={18} colour="white" />}
            </View>
            <AppText variant="caption" numberOfLines={1} className={day.date === today && "font-bold text-action-ink"}>
              {formatDate(day.date, "EEE")}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}
