import { writeReport } from "../../coach/report.js";
import { localDay } from "../../rules/calendarDays.js";

/** What a full analysis holds as its report until that is written: the user's date, which a worker cannot know. */
export const unwrittenReport = (tier, today) =>
  tier === "full" ? JSON.stringify({ plan: { startDate: today } }) : null;

/** The report for an analysis row, or null with nothing to score. A rewritten report keeps its plan's start date. */
export function reportOn({ id, reportLang, report: earlier }, measurements, today = localDay(new Date())) {
  const startDate = earlier?.plan.startDate ?? today;
  const report = writeReport({ measurements, lang: reportLang, startDate });
  // An analysis has one plan, which shares its id.
  return report && { ...report, plan: { id, analysisId: id, ...report.plan } };
}
