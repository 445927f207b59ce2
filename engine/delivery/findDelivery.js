// Release first, from the arm's swing; then back to the front foot, the back foot and the steps before them.
import { between, legLength } from "./body.js";
import { findRelease } from "./findRelease.js";
import { findStances } from "./findStances.js";
import { findSwings } from "./findSwings.js";
import { footPlant } from "./footPlant.js";

const RUN_UP_STEPS = 4;
const UNSEEN = { unseen: "timing" };
// The back foot is planted within this many swings' time before the arm rises.
const LONGEST_STRIDE = 3.5;

const isSeen = (instant) => instant?.ms !== undefined;

/** `instant`, unless it is not before `next`, which means that it was misread. */
const before = (instant, next) =>
  isSeen(instant) && isSeen(next) && instant.ms >= next.ms ? UNSEEN : (instant ?? UNSEEN);

function findFeet(poses, swing, release, leg) {
  const { side, direction, upMs, spanMs, top } = swing;
  const releaseMs = release.ms ?? top.ms;
  const front = footPlant(poses, { side: 1 - side, fromMs: (upMs + releaseMs) / 2, toMs: releaseMs + spanMs / 4 }, leg);
  const stances = findStances(between(poses, 0, upMs), direction, leg).slice(-RUN_UP_STEPS - 1);
  if (!(stances.at(-1)?.toMs > upMs - LONGEST_STRIDE * spanMs)) return { front, runUp: [] };
  const plants = stances.map((stance) => footPlant(poses, stance, leg));
  return { front, back: plants.pop(), runUp: plants };
}

/**
 * The delivery in `poses`, or null. Each of its `instants` is { ms, errorMs }, or { unseen } with the cause.
 * `plants` are the feet's stays: `front`, `back`, and `runUp`, which ends with the take-off foot's.
 */
export function findDelivery(poses) {
  const [swing] = findSwings(poses);
  if (!swing) return null;
  const leg = legLength(between(poses, swing.upMs - 4 * swing.spanMs, swing.top.ms));
  const { release = UNSEEN, armLevel = UNSEEN } = findRelease(poses, swing);
  if (!swing.sideOn) return { swing, leg, instants: { release } };

  const plants = findFeet(poses, swing, release, leg);
  const hidden = plants.front.outside ? plants.front.landing : UNSEEN;
  const ffc = before(plants.front.landing, release);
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
