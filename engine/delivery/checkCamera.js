// Whether the camera stood where the angles need it: at the view that the user named, square to it, and level.
import { robustSlope } from "../maths/fitting.js";
import { distance, toDegrees } from "../maths/geometry.js";
import { mean, median } from "../maths/numbers.js";
import { HIPS, middleOf, SHOULDERS, trunkLength, WRISTS } from "../pose/landmarks.js";
import { armAngle, between, legLengthsIn, trunkLean } from "./body.js";

// Uneven ground and a stride off line give a level camera the first of these slopes.
const [USUAL_TILT, MOST_TILT] = [3, 9];
// The cosine of 35 degrees from square-on.
const LEAST_WIDTH = 0.82;
const ARM_IN_LEGS = 0.7;
const LEAST_WRIST_CONFIDENCE = 0.5;
// A phone's main camera has a focal length of about this share of the picture's long side. Zoom only hides yaw.
const FOCAL_SHARE = 0.8;
const LEAST_TRAVEL = 1.2;
const LEAST_RUN_UP_MS = 350;
const MOST_SAMPLES = 60;
// A stride narrower than this in the picture, in leg lengths, is seen from nearer an end than the side.
const FULL_STRIDE = 0.75;

function wrongView({ sideOn, stride }, view) {
  if (view === "side") return sideOn ? null : "end_on_in_side_slot";
  if (!sideOn) return null;
  return stride < FULL_STRIDE ? "not_in_line" : "side_on_in_end_slot";
}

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

const bodySize = (points) => mean(legLengthsIn(points)) + trunkLength(points);

/** The cosine of the run's angle from square-on: a bowler who is not crossing squarely grows or shrinks as they go. */
function widthFromGrowth(poses, { swing, leg }, track) {
  const approach = between(poses, swing.upMs - 6 * swing.spanMs, swing.upMs);
  const sample = approach.filter((_, i) => i % Math.ceil(approach.length / MOST_SAMPLES) === 0);
  const places = sample.map((pose) => pose.onGround(middleOf(pose.points, HIPS))[0]);
  if (!(Math.abs(places.at(-1) - places[0]) > LEAST_TRAVEL * leg)) return 1;
  const growth = robustSlope(
    places,
    sample.map(({ points }) => Math.log(bodySize(points))),
  );
  return Math.cos(Math.atan(growth * FOCAL_SHARE * Math.max(track.width, track.height)));
}

/** The share of its width that the arm's circle keeps in the picture: 1 when square-on, or when too little of it shows. */
function circleWidth(poses, { swing: { side, direction, upMs, downMs, spanMs }, leg }) {
  const arms = between(poses, upMs - spanMs / 2, downMs + spanMs / 2)
    .filter(({ points }) => points[WRISTS[side]][2] > LEAST_WRIST_CONFIDENCE)
    .map(({ points }) => ({
      angle: armAngle(points, side, direction),
      length: distance(points[SHOULDERS[side]], points[WRISTS[side]]),
    }));
  const reachNear = (angle) =>
    Math.max(0, ...arms.filter((arm) => Math.abs(arm.angle - angle) < 32).map(({ length }) => length));
  const [behind, up, inFront] = [90, 180, 270].map(reachNear);
  return behind && up && inFront ? Math.min(1, Math.max(behind, inFront) / Math.min(up, ARM_IN_LEGS * leg)) : 1;
}

/** The share of their true length that lengths along the run keep in the picture: at best, and at worst. */
function widthsOf(poses, delivery, track) {
  const steadyGround = ![delivery.plants.front, delivery.plants.back].some((plant) => plant?.drift);
  const [circle, growth] = [circleWidth(poses, delivery), steadyGround ? widthFromGrowth(poses, delivery, track) : 1];
  // A zoom makes the bowler grow too, so growth counts for less than the arm does.
  return [Math.min(circle, (circle + growth) / 2), Math.min(circle, growth)];
}

/**
 * Returns the reason why this is not the `view` named, if there is one; whether the camera is too far from square-on or
 * too tilted to measure from; the `leanError` that a slighter tilt adds to an angle from vertical; and the share by
 * which lengths along the run may be squeezed.
 */
export function checkCamera(poses, delivery, track, view) {
  const { swing, plants, leg } = delivery;
  const tilt = Math.abs(swing.sideOn ? groundSlope(plants, leg) : runUpLean(poses, swing));
  const [best, worst] = swing.sideOn ? widthsOf(poses, delivery, track) : [1, 1];
  return {
    wrongView: wrongView(swing, view),
    notSquare: best < LEAST_WIDTH,
    tilted: tilt > MOST_TILT,
    leanError: Math.max(0, tilt - USUAL_TILT),
    squeeze: 1 - worst,
  };
}
