// Whether the camera stood where the angles need it: square to the run, and level.
import { robustSlope } from "../maths/fitting.js";
import { distance, toDegrees } from "../maths/geometry.js";
import { median, sum } from "../maths/numbers.js";
import { HIPS, middleOf, trunkLength } from "../pose/landmarks.js";
import { between, legOf, SIDES, trunkLean } from "./body.js";

const MOST_TILT = 9;
const MOST_YAW = 33;
// A phone's main camera has a focal length of about this share of the picture's long side. Zoom only hides yaw.
const FOCAL_SHARE = 0.8;
const LEAST_TRAVEL = 1.2;
const LEAST_RUN_UP_MS = 350;
const MOST_SAMPLES = 60;

/** The slope of the ground under the last planted feet, in degrees. */
function groundSlope({ front, back, runUp }, leg) {
  const plants = [...runUp.slice(-1), back, front].filter((plant) => plant && !plant.unseen);
  if (plants.some(({ drift }) => drift)) return 0;
  const spots = plants.map(({ heel, toe }) => [(heel[0] + toe[0]) / 2, Math.max(heel[1], toe[1])]);
  if (spots.length < 2 || distance(spots[0], spots.at(-1)) < 0.7 * leg) return 0;
  return toDegrees(Math.atan(robustSlope(...[0, 1].map((axis) => spots.map((spot) => spot[axis])))));
}

/** Seen end-on, a runner stands upright, so their lean in the run-up is the camera's. */
function runUpLean(poses, { upMs, spanMs }) {
  const runUp = between(poses, 0, upMs - 4 * spanMs);
  if (!(runUp.at(-1)?.ms - runUp[0]?.ms > LEAST_RUN_UP_MS)) return 0;
  return median(runUp.map(({ points }) => trunkLean(points, 1)));
}

function bodySize(points) {
  const bones = SIDES.flatMap((side) => {
    const [hip, knee, ankle] = legOf(points, side);
    return [distance(hip, knee), distance(knee, ankle)];
  });
  return sum(bones) / 2 + trunkLength(points);
}

/** How far from square-on the run is, in degrees: a bowler who is not crossing squarely grows or shrinks as they go. */
function yawOf(poses, { swing, leg }, track) {
  const approach = between(poses, swing.upMs - 6 * swing.spanMs, swing.upMs);
  const sample = approach.filter((_, i) => i % Math.ceil(approach.length / MOST_SAMPLES) === 0);
  const places = sample.map((pose) => pose.onGround(middleOf(pose.points, HIPS))[0]);
  if (!(Math.abs(places.at(-1) - places[0]) > LEAST_TRAVEL * leg)) return 0;
  const growth = robustSlope(
    places,
    sample.map(({ points }) => Math.log(bodySize(points))),
  );
  return toDegrees(Math.atan(Math.abs(growth) * FOCAL_SHARE * Math.max(track.width, track.height)));
}

/** Returns the camera's tilt in degrees, and whether it is too tilted or too far from square-on to measure from. */
export function checkCamera(poses, delivery, track) {
  const { swing, plants, leg } = delivery;
  const tilt = Math.abs(plants ? groundSlope(plants, leg) : runUpLean(poses, swing));
  const steadyGround = plants && ![plants.front, plants.back].some((plant) => plant?.drift);
  const yaw = steadyGround ? yawOf(poses, delivery, track) : 0;
  return { tilt, yaw, tilted: tilt > MOST_TILT, notSquare: yaw > MOST_YAW };
}
