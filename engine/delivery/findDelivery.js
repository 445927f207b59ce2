// Release first, from the arm's swing; then back to the front foot, the back foot and the steps before them.
import { between, legLength } from "./body.js";
import { findRelease } from "./findRelease.js";
import { findStances } from "./findStances.js";
import { findSwings } from "./findSwings.js";
import { footPlant } from "./footPlant.js";

const RUN_UP_STEPS = 4;
// A foot that the clip opens on counts as planted only if it is this close to the level of the back foot, in leg lengths.
const SAME_LEVEL = 0.05;
const UNSEEN = { unseen: "timing" };
// The back foot is planted within this many swings' time before the arm rises.
const LONGEST_STRIDE = 3.5;

const isSeen = (instant) => instant?.ms !== undefined;

/** `instant`, unless it is not before `next`, which means that it was misread. */
const before = (instant, next) =>
  isSeen(instant) && isSeen(next) && instant.ms >= next.ms ? UNSEEN : (instant ?? UNSEEN);

function findFeet(poses, swing, release, leg) {
  const { side, upMs, spanMs, top } = swing;
  const releaseMs = release.ms ?? top.ms;
  const scale = { ...swing, leg };
  const front = footPlant(
    poses,
    { side: 1 - side, fromMs: (upMs + releaseMs) / 2, toMs: releaseMs + spanMs / 4 },
    scale,
  );
  const stances = findStances(between(poses, 0, releaseMs), swing, leg)
    .filter(({ fromMs }) => fromMs < upMs)
    .slice(-RUN_UP_STEPS - 1);
  if (!(stances.at(-1)?.toMs > upMs - LONGEST_STRIDE * spanMs)) return { front, runUp: [] };
  const plants = stances.map((stance) => footPlant(poses, stance, scale));
  const back = plants.pop();
  // The bound is from the other foot. The same one twice means that a step was missed.
  const missed = plants.at(-1)?.side === back.side;
  const onGround = ({ partlySeen, toe }) => !partlySeen || Math.abs(toe[1] - back.toe[1]) < SAME_LEVEL * leg;
  return { front, back, runUp: missed ? [] : plants.filter(onGround) };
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
  const hidden = plants.front.unseen ? plants.front.landing : UNSEEN;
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
