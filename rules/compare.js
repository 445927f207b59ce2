import { MEASUREMENTS } from "./measurementList.js";

const round = (number) => Math.round(number * 100) / 100;

/** The knee formula folds at 180: 170 past straight is 20 degrees from 170 bent, not the same position. */
const unfolded = ({ value, variant }) => (variant === "past_straight" ? 360 - value : value);

/** Why two analyses cannot be compared, or null when they can. */
export function compareRefusal(first, second) {
  if (first.id === second.id) return "same_analysis";
  if (first.subjectUserId !== second.subjectUserId) return "different_bowlers";
  if (first.status !== "done" || second.status !== "done") return "not_done";
  return null;
}

function compareRows(before, after) {
  const notComparable = (reason) => ({ status: "not_comparable", reason, difference: null, uncertainty: null });
  if (before?.status !== "valid" || after?.status !== "valid") return notComparable("not_measured");
  if (before.sourceView !== after.sourceView) return notComparable("different_views");
  const difference = round(unfolded(after) - unfolded(before));
  // The two clips' errors are independent, so they add in quadrature.
  const uncertainty = round(Math.hypot(before.uncertainty, after.uncertainty));
  const status = Math.abs(difference) > uncertainty ? "changed" : "no_clear_change";
  return { status, reason: null, difference, uncertainty };
}

/** One row for every measurement. `difference` is `after` minus `before`, or null when they are not comparable. */
export function compareMeasurements(beforeRows, afterRows) {
  return MEASUREMENTS.map(({ code, unit, group }) => {
    const [before, after] = [beforeRows, afterRows].map((rows) => rows.find((row) => row.code === code) ?? null);
    return { code, unit, group, before, after, ...compareRows(before, after) };
  });
}
