// Only a planted foot moves backward under the hips: a foot in the air passes them going forward. That holds however
// the camera moves, so it is how each step is found.
import { interpolate } from "../maths/fitting.js";
import { ANKLES, HIPS, middleOf } from "../pose/landmarks.js";
import { aheadOfHips, SIDES } from "./body.js";

// The ankle's place ahead of the hips, in leg lengths. A step passes the first and gets at least to the second.
const [PASSING, LEAST_PUSH] = [-0.05, -0.1];
const RETURNING = 0.1;
// The foot is surely planted over this much of the hips' travel, up to this share of its way to its furthest behind.
const [PLANTED_TRAVEL, PLANTED_TO, MOST_AHEAD] = [0.36, 0.58, 0.1];
const LEAST_DROP = 0.6;
const MOST_ABOVE_OTHER = 0.08;

function stancesOf(poses, side, direction, leg) {
  const aheads = poses.map(({ points }) => aheadOfHips(points, side, direction) / leg);
  const bearsWeight = ({ points }) => {
    const y = points[ANKLES[side]][1];
    return y - middleOf(points, HIPS)[1] > LEAST_DROP * leg && y > points[ANKLES[1 - side]][1] - MOST_ABOVE_OTHER * leg;
  };
  const stances = [];
  for (let i = 1; i < poses.length; i++) {
    // A clip may open with the foot already past the hips.
    const passes = aheads[i] < PASSING && (i === 1 || aheads[i - 1] >= PASSING);
    if (!passes || !poses.slice(i - 1, i + 1).some(bearsWeight)) continue;
    let [first, last] = [i - 1, i];
    while (aheads[first] < MOST_AHEAD && aheads[first - 1] > aheads[first]) first--;
    for (let next = i; aheads[next] < Math.min(PASSING, aheads[last] + RETURNING); next++) {
      if (aheads[next] < aheads[last]) last = next;
    }
    if (aheads[last] > Math.min(LEAST_PUSH, aheads[first] + PASSING)) continue;

    const behinds = aheads.slice(first, last + 1).map((ahead) => -ahead);
    const times = poses.slice(first, last + 1).map(({ ms }) => ms);
    const to = PLANTED_TO * behinds.at(-1);
    const [fromMs, toMs] = [Math.max(-MOST_AHEAD, to - PLANTED_TRAVEL), to].map((behind) =>
      interpolate(behinds, times, behind),
    );
    const speed = (1000 * (interpolate(times, behinds, toMs) - interpolate(times, behinds, fromMs))) / (toMs - fromMs);
    stances.push({ side, fromMs, toMs, speed });
  }
  return stances;
}

/**
 * Each stretch in which a foot is surely planted, as { side, fromMs, toMs, speed }, in time order.
 * `speed` is the hips' over that foot, in leg lengths a second.
 */
export function findStances(poses, { direction, spanMs }, leg) {
  const stances = SIDES.flatMap((side) => stancesOf(poses, side, direction, leg)).sort((a, b) => a.fromMs - b.fromMs);
  // A landmark that wavers can pass under the hips twice in one step.
  const repeats = (stance, last) => stance.fromMs < last?.toMs + (stance.side === last?.side ? spanMs : 0);
  return stances.filter((stance, i) => !repeats(stance, stances[i - 1]));
}
