import { writeReport } from "../../coach/report.js";
import { localDay } from "../../rules/calendarDays.js";

/** The report for an analysis row, or null with nothing to score. A rewritten report keeps its plan's start date. */
export const reportOn = ({ reportLang, report }, measurements) =>
  writeReport({ measurements, lang: reportLang, startDate: report?.plan.startDate ?? localDay(new Date()) });
