// Whether the clip's times can be real time. Gravity and the arm are clocks that no export setting changes.
import { fitParabola, interpolate } from "../maths/fitting.js";
import { distance } from "../maths/geometry.js";
import { mean, range, sum } from "../maths/numbers.js";
import { ANKLES, EARS, ELBOWS, HIPS, KNEES, middleOf, SHOULDERS, WRISTS } from "../pose/landmarks.js";
import { between, nearestPose } from "./body.js";

// Gravity in leg lengths a second squared, for a hip-to-ankle length of 0.82 m.
const GRAVITY = 12;
// Between a stated rate that is only rough (1.3 times out) and one that is twice or half the true one.
const MOST_RATE_ERROR = 1.55;
const CENTRE_NOISE = 0.015;
const LEAST_FALL = 0.06;
const [QUICKEST_SWING_MS, USUAL_SWING_MS, SLOWEST_SWING_MS] = [85, 170, 380];
// A change of speed shows both in the bowler's travel and in their legs. Speeds are in leg lengths for each swing's time.
const [MOST_TRAVEL_JUMP, MOST_WORK_JUMP] = [1.7, 1.3];
const LEAST_SPEED = 0.2;

// Shares of the body's mass, gathered at the joints.
const MASSES = [
  [EARS, 0.08],
  [SHOULDERS, 0.27],
  [ELBOWS, 0.045],
  [WRISTS, 0.03],
  [HIPS, 0.38],
  [KNEES, 0.13],
  [ANKLES, 0.065],
];
const centreOfMass = (pose) =>
  pose.onGround([0, 1].map((axis) => sum(MASSES.map(([pair, share]) => share * middleOf(pose.points, pair)[axis]))));

/** The lowest and highest factor by which the clock may be running fast, going by the bound's fall. Null with no flight. */
function fallRates(poses, { instants: { takeOff, bfc }, swing, leg, plants }) {
  if (bfc.unseen || plants.back.drift) return null;
  const flight = between(poses, takeOff.ms ?? bfc.ms - swing.spanMs, bfc.ms);
  const heights = flight.map((pose) => centreOfMass(pose)[1] / leg);
  // A walk-in never leaves the ground, and its hips do not fall freely.
  if (flight.length < 4 || Math.max(...heights) - Math.min(...heights) < LEAST_FALL) return null;
  const { acceleration, looseness } = fitParabola(
    flight.map(({ ms }) => ms / 1000),
    heights,
  );
  // Neighbouring frames of slow motion share their errors, so many of them are worth little more than a few.
  const error = CENTRE_NOISE * looseness * Math.sqrt(Math.max(1, flight.length / 10));
  return acceleration > 3 * error
    ? [-1.5, 1.5].map((errors) => Math.sqrt((acceleration + errors * error) / GRAVITY))
    : null;
}

/** How far the legs move about the hips from one pose to another, whichever leg is called which. */
function legWork(from, to) {
  const about = ({ points }, joint) => [0, 1].map((axis) => points[joint][axis] - middleOf(points, HIPS)[axis]);
  const moved = (a, b) => distance(about(from, a), about(to, b));
  return sum(
    [KNEES, ANKLES].map(([left, right]) =>
      Math.min(moved(left, left) + moved(right, right), moved(left, right) + moved(right, left)),
    ),
  );
}

/** The times at which everything speeds up or slows down more than a runner can. Only the front foot brakes so hard. */
function speedJumps(poses, { instants: { ffc }, swing: { upMs, downMs, spanMs, direction }, leg }) {
  const stepMs = spanMs / 4;
  const [firstMs, lastMs] = [Math.max(poses[0].ms, upMs - 16 * spanMs), Math.min(poses.at(-1).ms, downMs + 4 * spanMs)];
  const marks = range(0, Math.floor((lastMs - firstMs) / stepMs)).map((i) => firstMs + i * stepMs);
  const [times, places] = [poses.map(({ ms }) => ms), poses.map((pose) => direction * centreOfMass(pose)[0])];
  const shown = marks.map((ms) => nearestPose(poses, ms));
  const steps = marks.slice(1).map((ms, i) => ({
    travel: (interpolate(times, places, ms) - interpolate(times, places, marks[i])) / leg,
    work: legWork(shown[i], shown[i + 1]) / leg,
  }));
  return range(4, steps.length - 4).flatMap((i) => {
    const over = (from, kind) => Math.max(LEAST_SPEED, sum(steps.slice(from, from + 4).map((step) => step[kind])));
    const [travel, work] = ["travel", "work"].map((kind) => over(i, kind) / over(i - 4, kind));
    const faster = travel > MOST_TRAVEL_JUMP && work > MOST_WORK_JUMP;
    const slower = travel < 1 / MOST_TRAVEL_JUMP && work < 1 / MOST_WORK_JUMP && marks[i + 2] < (ffc.ms ?? upMs);
    return faster || slower ? [marks[i]] : [];
  });
}

/** What to multiply a clip's times by to read its delivery: 1, unless no arm swings at that pace. */
export const stretchFor = ({ spanMs }) =>
  spanMs < QUICKEST_SWING_MS || spanMs > SLOWEST_SWING_MS ? USUAL_SWING_MS / spanMs : 1;

/** Returns a function that gives the reason not to trust the time between two instants, if there is one. */
export function checkClock({ poses, found: delivery, track: { fpsSource, fps } }) {
  const { swing, instants } = delivery;
  const rates = fallRates(poses, delivery);
  const wrongFall = rates && (rates[0] > MOST_RATE_ERROR || rates[1] < 1 / MOST_RATE_ERROR);
  const wrongSwing = stretchFor(swing) !== 1;
  // Only an export changes speed part-way. It either needs its rate stated, or plays at 60 fps and passes for real time.
  const mayChange = fpsSource !== "timestamps" || (fps > 50 && fps < 70);
  const jumps = mayChange ? speedJumps(poses, delivery) : [];
  // Whatever was checked above vouches for its own stretch of the clip, and no further than the next change of speed.
  const checkedMs = rates ? instants.bfc.ms : mean([swing.upMs, swing.downMs]);
  return (fromMs, toMs) => {
    const [first, last] = [Math.min(fromMs, checkedMs), Math.max(toMs, checkedMs)];
    if (jumps.some((ms) => ms >= first && ms <= last)) return "speed_changes";
    if (wrongFall || wrongSwing) return jumps.length ? "speed_changes" : "capture_rate_doubtful";
    return null;
  };
}
