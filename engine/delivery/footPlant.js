// One foot's stay on the ground. Starting from a stretch in which it is surely planted, contact is when heel or toe
// comes down to its resting place, and toe-off is when the toe leaves it. Distances are in leg lengths.
import { robustSlope } from "../maths/fitting.js";
import { distance } from "../maths/geometry.js";
import { clamp, mean, median, minBy } from "../maths/numbers.js";
import { ANKLES, HEELS, TOES } from "../pose/landmarks.js";
import { aheadOfHips, between, frameGapMs, isOutside, nearestPose, SIDES } from "./body.js";

// A real foot rolls and slides while it is planted, so a gap `along` the ground counts for less than one above it.
// Landmarks wander on a still foot, so the time is read where the gap passes FAR and `near`, and carried on.
const LANDING = { parts: ["heel", "toe"], along: 0.45, near: 0.045, carry: 0.2, lean: 0.2, sharpestMs: 3.5 };
const PUSH_OFF = { parts: ["toe"], along: 0.45, near: 0.05, carry: 0.35, lean: 0, sharpestMs: 10 };
// The delivery stride's feet peel off more slowly than a runner's. The back one lingers on tiptoe, where the model
// draws it too short, so its toe is up only by as much as its ankle is out of reach of the ground.
const LEAVING = {
  runUp: PUSH_OFF,
  back: { ...PUSH_OFF, sharpestMs: 14, onTiptoe: true },
  front: { ...PUSH_OFF, sharpestMs: 14 },
};
const TIPTOE_PLAY = 0.01;
// How much of the stay beside one of its ends, in swings' time, gives the foot's resting place there.
const BESIDE = 0.5;
const PARTS = { heel: HEELS, toe: TOES, ankle: ANKLES };
const OTHER_FOOT_HANDICAP = 2;
const MOST_CARRY_MS = 35;
const [FAR, GONE] = [0.22, 0.25];
// A foot that is away for less than this many swings' time was only mistaken for the other one.
const LONGEST_SLIP = 0.5;
// A planted foot that moves faster than this, in leg lengths a second, shows that the camera's movement is not known.
const MOST_DRIFT = 1.3;
const LEAST_SLIDE = 0.08;
const DRIFTING_ALONG = 0.1;
const [LEAST_CONFIDENCE, LEAST_PLANTED_CONFIDENCE] = [0.25, 0.4];
const LEAST_PUSH = 0.05;
const MOST_OUTSIDE = 0.4;

const groundTrack = (core, joint, axis) => core.map((pose) => pose.onGround(pose.points[joint])[axis]);

/** How fast a planted foot slides through the picture because the pan was not removed, in pixels a millisecond. */
function driftOf(core, side, leg) {
  const times = core.map(({ ms }) => ms);
  const slope = median(Object.values(PARTS).map((pair) => robustSlope(times, groundTrack(core, pair[side], 0))));
  const slide = Math.abs(slope) * (times.at(-1) - times[0]);
  return Math.abs(slope) * 1000 > MOST_DRIFT * leg && slide > LEAST_SLIDE * leg ? slope : 0;
}

/** Where heel, toe and ankle rest at the middle of `core`. */
function restingPlace(core, side, drift) {
  const ms = mean(core.map((pose) => pose.ms));
  const rest = (joint) => [
    median(groundTrack(core, joint, 0).map((x, i) => x - drift * (core[i].ms - ms))),
    median(groundTrack(core, joint, 1)),
  ];
  return {
    ms,
    drift,
    side,
    ...Object.fromEntries(Object.entries(PARTS).map(([part, pair]) => [part, rest(pair[side])])),
  };
}

/** The foot in each of `outward`, with its gap from the resting place. It is followed by nearness, not by its label. */
function feetAlong(outward, place, { parts, along, onTiptoe }, leg) {
  const ankleReach = distance(place.ankle, place.toe) + TIPTOE_PLAY * leg;
  let previous = place.ankle;
  return outward.map((pose) => {
    const spotOf = (joint) => {
      const [x, y] = pose.onGround(pose.points[joint]);
      return [x - place.drift * (pose.ms - place.ms), y];
    };
    const side = minBy(
      SIDES,
      (each) => distance(spotOf(ANKLES[each]), previous) * (each === place.side ? 1 : OTHER_FOOT_HANDICAP),
    );
    previous = spotOf(ANKLES[side]);
    const mostLift = onTiptoe ? place.toe[1] - previous[1] - ankleReach : Infinity;
    const gaps = parts.map((part) => {
      const [[x, y], rest] = [spotOf(PARTS[part][side]), place[part]];
      // A foot below its resting place is not in the air.
      const lift = Math.max(0, Math.min(rest[1] - y, mostLift));
      return Math.hypot((x - rest[0]) * (place.drift ? DRIFTING_ALONG : along), lift) / leg;
    });
    const landmarks = [HEELS, TOES].map((pair) => pose.points[pair[side]]);
    return { ms: pose.ms, gap: Math.min(...gaps), landmarks, side };
  });
}

/** `feet` lead away in time from the planted stretch. Returns the instant that ends the stay, or why it was not seen. */
function edgeOfStay(feet, { near, carry, lean, sharpestMs }, slipMs) {
  let [last, end] = [0, 0];
  for (; end < feet.length - 1; end++) {
    if (feet[end].gap <= near) last = end;
    if (feet[end].gap > GONE && Math.abs(feet[end].ms - feet[last].ms) > slipMs) break;
  }
  const away = feet.slice(last, end + 1);
  const furthest = Math.max(...away.map(({ gap }) => gap));
  if (away.length < 2 || away.at(-1).gap <= near || furthest < 1.8 * near) return { unseen: "timing" };

  const landmarks = away.slice(0, 2).flatMap((foot) => foot.landmarks);
  if (landmarks.filter(isOutside).length > 1) return { unseen: "outside" };
  const confidence = mean(landmarks.map((point) => point[2]));
  const stepMs = Math.abs(away[1].ms - away[0].ms);
  if (confidence < LEAST_CONFIDENCE || stepMs > 2.1 * frameGapMs(feet, feet[0].ms) + 40) return { unseen: "timing" };

  const crossing = (level) => {
    const past = Math.max(
      1,
      away.findIndex(({ gap }) => gap >= level),
    );
    const [from, to] = [away[past - 1], away[past]];
    return from.ms + (to.ms - from.ms) * clamp((level - from.gap) / (to.gap - from.gap), 0, 1);
  };
  const [nearMs, farMs] = [crossing(near), crossing(Math.min(FAR, furthest))];
  // A foot lands fast and stops between two pictures, but a straight line through them has it arrive at the second.
  const ms = nearMs - lean * stepMs + clamp(carry * (nearMs - farMs), -MOST_CARRY_MS, MOST_CARRY_MS);
  // The slower the foot, the less sharp the instant.
  return { ms, errorMs: Math.hypot(sharpestMs + 8 * (1 - confidence), 0.1 * (nearMs - farMs), stepMs / 3) };
}

/**
 * `side`'s foot is surely planted from `fromMs` to `toMs`, in the `role` "runUp", "back" or "front". Returns its resting
 * place, and its landing and leaving, each as { ms, errorMs } or { unseen: "outside" | "timing" }.
 */
export function footPlant(poses, { side, fromMs, toMs, role, ...stance }, { leg, spanMs, direction }) {
  const slackMs = frameGapMs(poses, fromMs) / 4;
  const within = between(poses, fromMs - slackMs, toMs + slackMs);
  const core = within.length ? within : [nearestPose(poses, (fromMs + toMs) / 2)];
  const place = { ...stance, ...restingPlace(core, side, driftOf(core, side, leg)) };
  const landmarks = core.flatMap(({ points }) => [points[HEELS[side]], points[TOES[side]]]);
  if (
    mean(landmarks.map((point) => point[2])) < LEAST_PLANTED_CONFIDENCE ||
    mean(landmarks.map(isOutside)) > MOST_OUTSIDE
  ) {
    const unseen = landmarks.some(isOutside) ? "outside" : "timing";
    return { ...place, unseen, landing: { unseen }, leaving: { unseen } };
  }

  function edge(way, settings) {
    const outwardFrom = (ms) =>
      way > 0 ? between(poses, ms, ms + 6 * spanMs) : between(poses, ms - 5 * spanMs, ms).reverse();
    const feet = feetAlong(outwardFrom(core[core.length >> 1].ms), place, settings, leg);
    const rough = edgeOfStay(feet, settings, LONGEST_SLIP * spanMs);
    if (rough.unseen === "outside") return rough;

    // A foot goes on settling after it lands, and rolls before it leaves, so the end is read again from just beside it.
    const endMs = rough.ms ?? feet.findLast(({ gap }) => gap <= settings.near)?.ms;
    const beside = feet.filter(({ ms }) => way * (endMs - ms) >= 0 && way * (endMs - ms) <= BESIDE * spanMs);
    if (beside.length < 2) return rough;
    const besidePoses = outwardFrom(beside[0].ms).slice(0, beside.length);
    const near = { ...place, ...restingPlace(besidePoses, beside[0].side, place.drift) };
    const fine = edgeOfStay(feetAlong(outwardFrom(beside[0].ms), near, settings, leg), settings, LONGEST_SLIP * spanMs);
    return fine.unseen ? rough : fine;
  }
  const [landing, leaving] = [edge(-1, LANDING), edge(1, LEAVING[role])];
  // A foot pushes off from behind the hips. One that seems to leave sooner was lost, or moved with the camera.
  const early =
    !leaving.unseen && aheadOfHips(nearestPose(poses, leaving.ms).points, side, direction) > -LEAST_PUSH * leg;
  return { ...place, landing, leaving: early ? { unseen: "timing" } : leaving };
}
