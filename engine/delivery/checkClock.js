// Whether the clip's times can be real time. Gravity and the arm are clocks that no export setting changes.
import { fitParabola, interpolate } from "../maths/fitting.js";
import { mean, range, sum } from "../maths/numbers.js";
import { ANKLES, EARS, ELBOWS, HIPS, KNEES, middleOf, SHOULDERS, WRISTS } from "../pose/landmarks.js";
import { between } from "./body.js";

// Gravity in leg lengths a second squared, for a hip-to-ankle length of 0.82 m.
const GRAVITY = 12;
// Midway, as a ratio, between a stated rate that is only rough (1.3 out) and one that is twice or half the true one.
const MOST_RATE_ERROR = 1.6;
const CENTRE_NOISE = 0.012;
const [QUICKEST_SWING_MS, SLOWEST_SWING_MS] = [75, 400];
const MOST_SPEED_JUMP = 1.75;
const LEAST_SPEED = 1.5;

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

/** How many times too fast the clock makes the bound's fall, or undefined when the flight is too short to tell. */
function fallRate(poses, { instants: { takeOff, bfc }, swing, leg, plants }) {
  if (bfc.unseen || plants.back.drift) return undefined;
  const flight = between(poses, takeOff.ms ?? bfc.ms - swing.spanMs, bfc.ms);
  const heights = flight.map((pose) => centreOfMass(pose)[1] / leg);
  // A walk-in never leaves the ground, and its hips do not fall freely.
  if (flight.length < 4 || Math.max(...heights) - Math.min(...heights) < 0.07) return undefined;
  const { acceleration, looseness } = fitParabola(
    flight.map(({ ms }) => ms / 1000),
    heights,
  );
  // Neighbouring frames of slow motion share their errors, so many of them are worth little more than a few.
  const error = CENTRE_NOISE * looseness * Math.sqrt(Math.max(1, flight.length / 10));
  return acceleration > 4 * error ? Math.sqrt(acceleration / GRAVITY) : undefined;
}

/** The times at which the bowler's speed jumps more than a runner's can. Only the front foot's landing brakes so hard. */
function speedJumps(poses, { instants: { ffc }, swing, leg, plants }) {
  if ([plants.front, plants.back, ...plants.runUp].some((plant) => plant?.drift)) return [];
  const times = poses.map(({ ms }) => ms);
  const places = poses.map((pose) => (swing.direction * centreOfMass(pose)[0]) / leg);
  const stepMs = 0.6 * swing.spanMs;
  const speed = (fromMs) =>
    ((interpolate(times, places, fromMs + stepMs) - interpolate(times, places, fromMs)) * 1000) / stepMs;
  const [firstMs, lastMs] = [
    Math.max(times[0], swing.upMs - 14 * swing.spanMs) + stepMs,
    Math.min(times.at(-1), swing.downMs + 2 * swing.spanMs) - stepMs,
  ];
  return range(0, Math.floor((4 * (lastMs - firstMs)) / stepMs))
    .map((i) => firstMs + (i * stepMs) / 4)
    .filter((ms) => {
      const [earlier, later] = [ms - stepMs, ms].map((fromMs) => Math.max(LEAST_SPEED, speed(fromMs)));
      return (
        later > MOST_SPEED_JUMP * earlier || (ms + stepMs < (ffc.ms ?? swing.upMs) && earlier > MOST_SPEED_JUMP * later)
      );
    });
}

/** Returns a function that gives the reason not to trust the time between two instants, if there is one. */
export function checkClock(poses, delivery, track) {
  const { swing, instants } = delivery;
  const rate = fallRate(poses, delivery);
  const wrongFall = rate > MOST_RATE_ERROR || rate < 1 / MOST_RATE_ERROR;
  const wrongSwing = swing.spanMs < QUICKEST_SWING_MS || swing.spanMs > SLOWEST_SWING_MS;
  // A camera's own high-rate timestamps do not change speed; only an export does.
  const jumps = track.fpsSource === "timestamps" && track.fps > 100 ? [] : speedJumps(poses, delivery);
  // Whatever was checked above vouches for its own stretch of the clip, and no further than the next change of speed.
  const checkedMs = rate ? instants.bfc.ms : mean([swing.upMs, swing.downMs]);
  globalThis.CK?.({
    rate,
    span: swing.spanMs,
    jumps: speedJumps(poses, delivery).map((j) => Math.round(j - swing.top.ms)),
  });
  return (fromMs, toMs) => {
    const [first, last] = [Math.min(fromMs, checkedMs), Math.max(toMs, checkedMs)];
    if (jumps.some((ms) => ms >= first && ms <= last)) return "speed_changes";
    if (wrongFall || wrongSwing) return jumps.length ? "speed_changes" : "capture_rate_doubtful";
    return null;
  };
}
