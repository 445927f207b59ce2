import { CATEGORIES } from "./bands.js";

const isPastStraight = (row) => row?.variant === "past_straight";

/** The value to hold against a band, or null when this row must not be scored. */
function scoredValue(row, rows) {
  if (row?.status !== "valid") return null;
  if (isPastStraight(row)) return 180;
  // The knee formula folds at 180, so a knee that goes on past straight would read as one that bends.
  if (row.code === "front_knee_brace" && isPastStraight(rows.get("front_knee_release"))) return null;
  // An arm still in front of the hip has not started its swing: it is late, not early.
  if (row.code === "arm_angle_ffc" && row.value > 270) return row.value - 360;
  return row.value;
}

const onBand = ({ full, zero }, value) => Math.round(10 * Math.min(1, Math.max(0, (value - zero) / (full - zero))));

function check(band, rows) {
  const row = rows.get(band.code);
  const value = scoredValue(row, rows);
  if (value === null) return [];
  const ends = [onBand(band, value - row.uncertainty), onBand(band, value + row.uncertainty)];
  return [{ band, row, score: onBand(band, value), low: Math.min(...ends), high: Math.max(...ends) }];
}

export function weakestOf(checks) {
  const least = (key) => Math.min(...checks.map((each) => each[key]));
  return { score: least("score"), low: least("low"), high: least("high") };
}

/**
 * Scores each category that has a valid measurement. A category is as good as its weakest measurement, since brace alone
 * is perfect for a knee that is bent throughout. `low` and `high` are the scores at the ends of the uncertainty.
 */
export function scoreCategories(measurements) {
  const rows = new Map(measurements.map((row) => [row.code, row]));
  return CATEGORIES.flatMap(({ id, topic = id, weight, bands }) => {
    const checks = bands.flatMap((band) => check(band, rows));
    if (checks.length === 0) return [];
    const weakest = weakestOf(checks);
    const { basis } = checks.find(({ score }) => score === weakest.score).band;
    return [{ id, topic, weight, checks, basis, ...weakest }];
  });
}

export const actionScore = (categories) =>
  Math.round((10 * categories.reduce((sum, { score }) => sum + score, 0)) / categories.length);
