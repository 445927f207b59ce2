// One foot's stay on the ground. Starting from a stretch in which it is surely planted, contact is when heel or toe
// arrives at its planted spot, and toe-off is when the toe leaves it. Distances are in leg lengths.
import { robustSlope } from "../maths/fitting.js";
import { clamp, maxBy, mean, median, minBy } from "../maths/numbers.js";
import { ANKLES, HEELS, TOES } from "../pose/landmarks.js";
import { between, frameGapMs, isOutside, nearestPose, SIDES } from "./body.js";

// Landmarks wander by about NEAR on a foot that is still, so the time is read between NEAR and FAR and carried on.
const [NEAR, FAR, GONE] = [0.055, 0.12, 0.3];
const CARRY = { landing: 0.5, leaving: 0.4 };
const MOST_CARRY_MS = 18;
// A foot that is away for less than this was only mistaken for the other one.
const LONGEST_SLIP_MS = 75;
// A planted foot that moves faster than this, in leg lengths a second, shows that the camera's movement is not known.
const MOST_DRIFT = 1.3;
const LEAST_CONFIDENCE = 0.25;

/** Where heel, toe and ankle rest, and how fast that spot slides through the picture if the pan was not removed. */
function restingPlace(core, side, leg) {
  const times = core.map(({ ms }) => ms);
  const along = (pair, axis) => core.map((pose) => pose.onGround(pose.points[pair[side]])[axis]);
  const slope = median([HEELS, TOES, ANKLES].map((pair) => robustSlope(times, along(pair, 0))));
  const slide = Math.abs(slope) * (times.at(-1) - times[0]);
  const drift = Math.abs(slope) * 1000 > MOST_DRIFT * leg && slide > NEAR * leg ? slope : 0;
  const ms = mean(times);
  const rest = (pair) => [median(along(pair, 0).map((x, i) => x - drift * (times[i] - ms))), median(along(pair, 1))];
  return { ms, drift, heel: rest(HEELS), toe: rest(TOES), ankle: rest(ANKLES) };
}

/** How far a pose's nearer foot is from the resting place, and which foot that is. */
function gapOf(pose, place, parts, leg) {
  const gaps = SIDES.flatMap((side) =>
    parts.map(([pair, rest]) => {
      const [x, y] = pose.onGround(pose.points[pair[side]]);
      const across = (x - rest[0] - place.drift * (pose.ms - place.ms)) * (place.drift ? 0.25 : 1);
      // A foot cannot be in the air below its resting place.
      return { pose, side, gap: Math.hypot(across, Math.max(0, rest[1] - y)) / leg };
    }),
  );
  return minBy(gaps, ({ gap }) => gap);
}

/** Walks away in time from the planted stretch, and returns the instant that the foot is last at rest, or why not. */
function edgeOfStay(outward, measure, carry) {
  const steps = [];
  let lastNear = 0;
  for (const pose of outward) {
    steps.push(measure(pose));
    if (steps.at(-1).gap <= NEAR) lastNear = steps.length - 1;
    if (steps.at(-1).gap > GONE && Math.abs(pose.ms - steps[lastNear].pose.ms) > LONGEST_SLIP_MS) break;
  }
  const away = steps.slice(lastNear);
  const furthest = maxBy(away, ({ gap }) => gap).gap;
  if (away.length < 2 || furthest < 1.3 * NEAR) return { unseen: "timing" };

  const feet = away.slice(0, 2).flatMap(({ pose, side }) => [HEELS, TOES].map((pair) => pose.points[pair[side]]));
  if (feet.filter(isOutside).length > 1) return { unseen: "outside" };
  const confidence = mean(feet.map((point) => point[2]));
  const stepMs = Math.abs(away[1].pose.ms - away[0].pose.ms);
  if (confidence < LEAST_CONFIDENCE || stepMs > 2.1 * frameGapMs(outward, outward[0].ms) + 40)
    return { unseen: "timing" };

  const crossing = (level) => {
    const past = Math.max(
      1,
      away.findIndex(({ gap }) => gap >= level),
    );
    const [from, to] = [away[past - 1], away[past]];
    return from.pose.ms + (to.pose.ms - from.pose.ms) * clamp((level - from.gap) / (to.gap - from.gap), 0, 1);
  };
  const [nearMs, farMs] = [crossing(NEAR), crossing(Math.min(FAR, furthest))];
  const ms = nearMs + clamp(carry * (nearMs - farMs), -MOST_CARRY_MS, MOST_CARRY_MS);
  // The slower the foot, the less sharp the instant.
  return { ms, errorMs: Math.hypot(4 + 6 * (1 - confidence), 0.25 * (nearMs - farMs), stepMs / 3.5) };
}

/**
 * `side`'s foot is surely planted from `fromMs` to `toMs`. Returns its resting place, and its landing and leaving, each
 * as { ms, errorMs } or { unseen: "outside" | "timing" }.
 */
export function footPlant(poses, { side, fromMs, toMs }, leg) {
  const within = between(poses, fromMs, toMs);
  const core = within.length ? within : [nearestPose(poses, (fromMs + toMs) / 2)];
  const place = restingPlace(core, side, leg);
  const edge = (outward, parts, carry) => edgeOfStay(outward, (pose) => gapOf(pose, place, parts, leg), carry);
  const middle = poses.indexOf(nearestPose(core, place.ms));
  const [heel, toe] = [
    [HEELS, place.heel],
    [TOES, place.toe],
  ];
  const outside = mean(core.map(({ points }) => isOutside(points[HEELS[side]]) && isOutside(points[TOES[side]]))) > 0.3;
  if (outside) return { ...place, outside, landing: { unseen: "outside" }, leaving: { unseen: "outside" } };
  return {
    ...place,
    landing: edge(poses.slice(0, middle + 1).reverse(), [heel, toe], CARRY.landing),
    leaving: edge(poses.slice(middle), [toe], CARRY.leaving),
  };
}
