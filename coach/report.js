import { gapTopics, writeFindings } from "./findings.js";
import { removeForbiddenDeep } from "./forbidden.js";
import { adaptWeeks } from "./plan/adaptWeeks.js";
import { buildPlan } from "./plan/buildPlan.js";
import { coachWords } from "./say.js";
import { actionScore, scoreCategories } from "./scorecard.js";

/** The plan, and how to do every drill that it or a finding names. */
function planAndDrills({ findings, startDate, weeks }, t) {
  const plan = buildPlan({ gaps: gapTopics(findings), startDate, weeks }, t);
  const ids = new Set([
    ...findings.flatMap(({ drillIds }) => drillIds),
    ...plan.sessions.flatMap(({ exercises }) => exercises.map(({ id }) => id)),
  ]);
  return { plan, drills: [...ids].map((id) => ({ id, name: t(`drills.${id}.name`), how: t(`drills.${id}.how`) })) };
}

/** The score, scorecard and findings; null when no measurement can be scored. */
export function assess(measurements, words) {
  const categories = scoreCategories(measurements);
  if (categories.length === 0) return null;
  return {
    actionScore: actionScore(categories),
    scorecard: categories.map(({ id, score, low, high, basis, checks }) => ({
      category: id,
      name: words.t(`categories.${id}.name`),
      score,
      low,
      high,
      basis,
      codes: checks.map(({ band }) => band.code),
    })),
    scoreNote: words.t("report.scoreNote"),
    findings: writeFindings(categories, words),
  };
}

/** What a full analysis adds to a pose analysis, written in `lang`; null when no measurement can be scored. */
export function writeReport({ measurements, lang, startDate }) {
  const words = coachWords(lang);
  const assessment = assess(measurements, words);
  if (!assessment) return null;
  return removeForbiddenDeep({
    reportLang: lang,
    ...assessment,
    ...planAndDrills({ findings: assessment.findings, startDate }, words.t),
    disclaimers: ["mayBeWrong", "medical", "notAssessed"].map((key) => words.t(`disclaimers.${key}`)),
  });
}

/** A report with its plan fitted to the bowler's training log. */
export function adaptReport(report, { log, today }) {
  const { startDate } = report.plan;
  const weeks = adaptWeeks({ startDate, log, today });
  const { t } = coachWords(report.reportLang);
  const { plan, drills } = removeForbiddenDeep(planAndDrills({ findings: report.findings, startDate, weeks }, t));
  return { ...report, drills, plan: { ...report.plan, ...plan } };
}
