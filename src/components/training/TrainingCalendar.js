import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { mondayOf, shiftDay } from "../../../rules/calendarDays";
import { mainType, sessionsByDay } from "../../../rules/trainingWeek";
import { colours } from "../../theme";
import { formatDate } from "../../utils/dates";
import AppText from "../AppText";
import GlassCard from "../GlassCard";
import { SESSION_LOOKS } from "./sessionLooks";
import TypeLegend from "./TypeLegend";

const WEEKS = 12;
const ROW = 22;
const across = (weeks) => `${(weeks * 100) / WEEKS}%`;

/** The last twelve weeks, a column each, with every day in the colour of its main type. */
export default function TrainingCalendar({ sessions, today }) {
  const { t } = useTranslation();
  const days = useMemo(
    () => sessionsByDay(sessions, shiftDay(mondayOf(today), -7 * (WEEKS - 1)), 7 * WEEKS),
    [sessions, today],
  );
  const past = days.filter((day) => day.date <= today);
  const trained = past.filter((day) => day.sessions.length > 0).length;
  const summary = t("training.calendar.summary", { count: trained });

  return (
    <GlassCard>
      <View>
        <AppText variant="section">{t("training.calendar.title", { weeks: WEEKS })}</AppText>
        <AppText variant="caption">{summary}</AppText>
      </View>
      <View aria-hidden className="flex-row items-end gap-1.5">
        <View>
          {days.slice(0, 7).map(({ date }) => (
            <View key={date} className="justify-center" style={{ height: ROW }}>
              <AppText variant="micro">{formatDate(date, "EEE")}</AppText>
            </View>
          ))}
        </View>
        <View className="flex-1">
          <View className="h-5">
            {past.map(
              ({ date }, index) =>
                date.endsWith("-01") && (
                  <AppText
                    key={date}
                    variant="micro"
                    className="absolute w-12"
                    style={{ left: across(Math.floor(index / 7)) }}
                  >
                    {formatDate(date, "MMM")}
                  </AppText>
                ),
            )}
          </View>
          <Svg width="100%" height={7 * ROW}>
            {past.map((day, index) => {
              const look = SESSION_LOOKS[mainType(day.sessions)];
              return (
                <Rect
                  key={day.date}
                  x={across(Math.floor(index / 7) + 0.07)}
                  y={(index % 7) * ROW + 1.5}
                  width={across(0.86)}
                  height={ROW - 3}
                  rx={5}
                  fill={look?.colour ?? colours.night.DEFAULT}
                  fillOpacity={look ? 1 : 0.08}
                  stroke={day.date === today ? colours.night.DEFAULT : "none"}
                  strokeWidth={2}
                />
              );
            })}
          </Svg>
        </View>
      </View>
      <TypeLegend />
    </GlassCard>
  );
}
