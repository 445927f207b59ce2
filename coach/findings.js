import { DRILLS_FOR_GAP } from "./drills.js";
import { weakestOf } from "./scorecard.js";

const MOST_GAPS = 3;
const STRONG_FROM = 8;

/** The bowler's own number in a sentence. Signed measurements have one sentence for each direction. */
function quote({ code, value, uncertainty, unit, variant }, words) {
  const context = variant === "past_straight" ? variant : value < 0 ? "negative" : undefined;
  return words.t(`quotes.${code}`, {
    context,
    value: words.value(Math.abs(value), unit),
    margin: words.value(uncertainty, unit),
  });
}

function aim({ band, row }, words) {
  if (band.full <= 0) return words.t(`aims.${band.code}`, { target: words.value(-band.full, row.unit) });
  return words.t(band.full > band.zero ? "aims.atLeast" : "aims.atMost", { target: words.value(band.full, row.unit) });
}

function strength({ id, checks: [{ row }] }, words) {
  const text = `${quote(row, words)} ${words.t(`categories.${id}.strength`)}`;
  return {
    kind: "strength",
    topic: id,
    title: words.t(`categories.${id}.name`),
    text,
    drillIds: [],
    codes: [row.code],
  };
}

function gap({ id, checks, high }, words) {
  const weakest = checks.find((check) => check.high === high);
  const text = [quote(weakest.row, words), words.t(`categories.${id}.gap`), aim(weakest, words)].join(" ");
  const title = words.t(`categories.${id}.name`);
  return { kind: "gap", topic: id, title, text, drillIds: DRILLS_FOR_GAP[id], codes: [weakest.row.code] };
}

/** One entry for each topic, as weak as the weakest of its categories. */
function byTopic(categories) {
  return [...new Set(categories.map(({ topic }) => topic))].map((id) => {
    const members = categories.filter(({ topic }) => topic === id);
    const checks = members.flatMap((category) => category.checks);
    return { id, weight: members[0].weight, checks, ...weakestOf(checks) };
  });
}

/**
 * Gaps in order of priority, then strengths. A topic is a gap only if it still falls short at the kind end of its
 * uncertainty, and a strength only if it is still strong at the harsh end. Anything between gets no finding.
 */
export function writeFindings(categories, words) {
  const topics = byTopic(categories);
  const cost = ({ weight, score }) => weight * (10 - score);
  const gaps = topics.filter(({ high }) => high < STRONG_FROM).sort((a, b) => cost(b) - cost(a));
  const strengths = topics.filter(({ low }) => low >= STRONG_FROM).sort((a, b) => b.weight - a.weight);
  return [
    ...gaps.slice(0, MOST_GAPS).map((each) => gap(each, words)),
    ...strengths.map((each) => strength(each, words)),
  ];
}

export const gapTopics = (findings) => findings.filter(({ kind }) => kind === "gap").map(({ topic }) => topic);
