import { useState } from "react";
import { useTranslation } from "react-i18next";
import { daysFrom, shiftDay } from "../../../rules/calendarDays";
import { PLAN_WEEKS, planPosition } from "../../../rules/planCalendar";
import { useToday } from "../../utils/useClock";
import AppText from "../AppText";
import GlassCard from "../GlassCard";
import ListRow from "../ListRow";
import Notice from "../Notice";
import SegmentedControl from "../SegmentedControl";
import Caution from "./Caution";
import PlanDay from "./PlanDay";

export default function PlanTab({ analysis }) {
  const { t } = useTranslation();
  const { plan } = analysis;
  const today = useToday();
  const now = planPosition(plan.startDate, today);
  const isRunning = now.week >= 1 && now.week <= PLAN_WEEKS;
  const [week, setWeek] = useState(isRunning ? now.week : 1);
  const [openDay, setOpenDay] = useState(isRunning ? now.day : 1);
  const { focus, adaptation } = plan.weeks[week - 1];

  return (
    <>
      {now.week > PLAN_WEEKS && <Notice text={t("coach.plan.over")} />}
      <SegmentedControl
        hideLabel
        label={t("coach.plan.weeks")}
        options={plan.weeks.map((each) => ({ value: each.week, label: t("coach.plan.week", { week: each.week }) }))}
        value={week}
        onChange={setWeek}
      />
      <AppText>{focus}</AppText>
      {adaptation && <Notice tone="pro" icon="sparkles" title={t("coach.plan.adapted")} text={adaptation} />}
      {daysFrom(shiftDay(plan.startDate, 7 * (week - 1)), 7).map((date, index) => {
        const day = index + 1;
        return (
          <PlanDay
            key={date}
            {...{ analysis, date }}
            sessions={plan.sessions.filter((session) => session.week === week && session.day === day)}
            isToday={date === today}
            open={day === openDay}
            onToggle={() => setOpenDay(day === openDay ? null : day)}
          />
        );
      })}
      <Notice tone="warning" title={t("coach.plan.limits")} text={plan.workload} />
      <GlassCard className="gap-2">
        <ListRow icon="restaurant" tone="good" title={t("coach.plan.nutrition")} />
        {plan.nutrition.split("\n").map((note) => (
          <AppText key={note}>{note}</AppText>
        ))}
      </GlassCard>
      <Caution />
    </>
  );
}
