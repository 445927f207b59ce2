// Only a planted foot moves backward under the hips: a foot in the air passes them going forward. That holds however
// the camera moves, so it is how each step is found.
import { interpolate } from "../maths/fitting.js";
import { ANKLES, HIPS, middleOf } from "../pose/landmarks.js";
import { SIDES } from "./body.js";

// The ankle's place ahead of the hips, in leg lengths, over which the foot is surely planted.
const [PLANTED_FROM, PLANTED_MIDDLE, PLANTED_TO] = [0.03, -0.12, -0.3];
const LEAST_DROP = 0.6;
const MOST_ABOVE_OTHER = 0.08;

function stancesOf(poses, side, direction, leg) {
  const aheads = poses.map(({ points }) => (direction * (points[ANKLES[side]][0] - middleOf(points, HIPS)[0])) / leg);
  const bearsWeight = ({ points }) => {
    const y = points[ANKLES[side]][1];
    return y - middleOf(points, HIPS)[1] > LEAST_DROP * leg && y > points[ANKLES[1 - side]][1] - MOST_ABOVE_OTHER * leg;
  };
  const stances = [];
  for (let i = 1; i < poses.length; i++) {
    if (aheads[i - 1] < PLANTED_MIDDLE || aheads[i] >= PLANTED_MIDDLE || !poses.slice(i - 1, i + 1).some(bearsWeight))
      continue;
    let [first, last] = [i - 1, i];
    while (aheads[first] < PLANTED_FROM && aheads[first - 1] > aheads[first]) first--;
    while (aheads[last] > PLANTED_TO && aheads[last + 1] < PLANTED_MIDDLE) last++;
    if (aheads[last] > PLANTED_TO) continue;
    const behinds = aheads.slice(first, last + 1).map((ahead) => -ahead);
    const msAt = (ahead) =>
      interpolate(
        behinds,
        poses.slice(first, last + 1).map(({ ms }) => ms),
        -ahead,
      );
    stances.push({
      side,
      fromMs: msAt(Math.min(PLANTED_FROM, (aheads[first] + PLANTED_MIDDLE) / 2)),
      toMs: msAt(PLANTED_TO),
    });
  }
  return stances;
}

/** Each stretch in which a foot is surely planted, as { side, fromMs, toMs }, in time order. */
export function findStances(poses, direction, leg) {
  const stances = SIDES.flatMap((side) => stancesOf(poses, side, direction, leg)).sort((a, b) => a.fromMs - b.fromMs);
  return stances.filter((stance, i) => !(stance.fromMs < stances[i - 1]?.toMs));
}
