import { writeReport } from "../../coach/report.js";

/** The report for an analysis row, or null with nothing to score. A rewritten report keeps its plan's start date. */
export function reportOn({ id, reportLang, report: earlier }, measurements, today) {
  const startDate = earlier?.plan.startDate ?? today;
  const report = writeReport({ measurements, lang: reportLang, startDate });
  // An analysis has one plan, which shares its id.
  return report && { ...report, plan: { id, analysisId: id, ...report.plan } };
}
