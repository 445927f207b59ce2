// Release first, from the arm's swing; then back to the front foot, the back foot and the steps before them.
import { minBy } from "../maths/numbers.js";
import { HIPS, middleOf } from "../pose/landmarks.js";
import { between, legLength } from "./body.js";
import { findRelease } from "./findRelease.js";
import { findStances } from "./findStances.js";
import { findSwings } from "./findSwings.js";
import { footPlant } from "./footPlant.js";

const RUN_UP_STEPS = 4;
// How far above the ground's line a planted foot may seem, in leg lengths: beside the back foot, and for each one away.
const [LEVEL_PLAY, SLOPE_PLAY] = [0.1, 0.08];
const SAME_DELIVERY = 4;
// Lengths of a bound, in swings: too short to hide a step, and the longest that a real flight could be.
const [SHORT_BOUND, LONGEST_BOUND] = [0.9, 2.8];
const LEAST_RISE = 0.06;
const UNSEEN = { unseen: "timing" };
// The back foot is planted within this many swings' time before the arm rises.
const LONGEST_STRIDE = 3.5;

const isSeen = (instant) => instant?.ms !== undefined;

/** `instant`, unless it is not before `next`, which means that it was misread. */
const before = (instant, next) =>
  isSeen(instant) && isSeen(next) && instant.ms >= next.ms ? UNSEEN : (instant ?? UNSEEN);

/** Whether an earlier foot lies on the line through the delivery stride's two, and was not just hanging in the air. */
function isOnGround(plant, back, front, leg) {
  if ([plant, back, front].some(({ unseen, drift }) => unseen || drift)) return true;
  const along = plant.toe[0] - back.toe[0];
  const slopes = [0, (front.toe[1] - back.toe[1]) / (front.toe[0] - back.toe[0])];
  const above = Math.min(...slopes.map((slope) => back.toe[1] + slope * along - plant.toe[1]));
  return above < LEVEL_PLAY * leg + SLOPE_PLAY * Math.abs(along);
}

/** Whether there can have been no step between two instants: they are close, or the hips rose and fell once. */
function isOneFlight(poses, from, to, { spanMs, leg }) {
  const swings = (to.ms - from.ms) / spanMs;
  const heights = between(poses, from.ms, to.ms).map((pose) => -pose.onGround(middleOf(pose.points, HIPS))[1] / leg);
  const rise = heights[heights.length >> 1] - (heights[0] + heights.at(-1)) / 2;
  return swings < SHORT_BOUND || (swings < LONGEST_BOUND && rise > LEAST_RISE);
}

function findFeet(poses, swing, release, leg) {
  const { side, upMs, spanMs, top } = swing;
  const releaseMs = release.ms ?? top.ms;
  const scale = { ...swing, leg };
  const front = footPlant(
    poses,
    { side: 1 - side, role: "front", fromMs: (upMs + releaseMs) / 2, toMs: releaseMs + spanMs / 4 },
    scale,
  );
  const stances = findStances(between(poses, 0, releaseMs), swing, leg)
    .filter(({ fromMs }) => fromMs < upMs)
    .slice(-RUN_UP_STEPS - 1);
  if (!(stances.at(-1)?.toMs > upMs - LONGEST_STRIDE * spanMs)) return { front, runUp: [] };
  const back = footPlant(poses, { ...stances.at(-1), role: "back" }, scale);
  const plants = stances.slice(0, -1).map((stance) => footPlant(poses, { ...stance, role: "runUp" }, scale));
  // The bound is from the other foot. The same one twice is a missed step, unless only its label is wrong.
  const missed = plants.at(-1)?.side === back.side && !isOneFlight(poses, plants.at(-1).leaving, back.landing, scale);
  const lastInAir = plants.findLastIndex((plant) => !isOnGround(plant, back, front, leg));
  return { front, back, runUp: missed ? [] : plants.slice(lastInAir + 1) };
}

/**
 * The delivery in `poses` (the one at `chosenFrame`, if given), or null.
 * Each of its `instants` is { ms, errorMs }, or { unseen } with the cause.
 * `plants` are the feet's stays: `front`, `back`, and `runUp`, which ends with the take-off foot's.
 */
export function findDelivery(poses, chosenFrame) {
  const chosenMs =
    chosenFrame === undefined ? undefined : minBy(poses, ({ frame }) => Math.abs(frame - chosenFrame))?.ms;
  const swing = findSwings(poses).find(({ top, spanMs }) => !(Math.abs(top.ms - chosenMs) > SAME_DELIVERY * spanMs));
  if (!swing) return null;
  const leg = legLength(between(poses, swing.upMs - 4 * swing.spanMs, swing.top.ms));
  const { release = UNSEEN, armLevel = UNSEEN } = findRelease(poses, swing);
  if (!swing.sideOn) return { swing, leg, instants: { release } };

  const plants = findFeet(poses, swing, release, leg);
  const hidden = plants.front.unseen ? plants.front.landing : UNSEEN;
  // The front foot is down well before the arm is upright.
  const ffc = before(before(plants.front.landing, { ms: (swing.upMs + 2 * swing.top.ms) / 3 }), release);
  const bfc = before(plants.back?.landing ?? hidden, ffc);
  const takeOff = before(plants.runUp.at(-1)?.leaving ?? hidden, bfc);
  const backToeOff = plants.back?.leaving ?? hidden;
  return {
    swing,
    leg,
    plants,
    instants: { takeOff, bfc, backToeOff, ffc, armLevel, release, frontToeOff: plants.front.leaving },
  };
}
