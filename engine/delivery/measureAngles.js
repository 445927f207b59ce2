// The table's angles, and the live readouts that the overlay draws.
import { unwrap } from "../maths/geometry.js";
import { median, minBy, roundTo, sum } from "../maths/numbers.js";
import { HIPS, middleOf, SHOULDERS } from "../pose/landmarks.js";
import { between, frameGapMs, nearestPose } from "./body.js";
import { angleReader, bodyAngles, kneeBend } from "./bodyAngles.js";
import { firstUnsupported, unseenAt } from "./rows.js";

// Past this error from the joints alone, a reading could be 15 degrees out, and is not shown.
const MOST_ERROR = { frontKnee: 8, backKnee: 8, frontLegPlant: 6, trunk: 6, arm: 9, frontFoot: 12 };
const MOST_STRIKE_ERROR = 9;
const MOST_FLAT_SLOPE = 18;
const PAST_STRAIGHT = -3;
const [HEEL_STRIKE, FOREFOOT_STRIKE] = [8, -2];

/** End-on, the trunk's lean is positive away from the bowling shoulder, on whichever side of the picture that is. */
function awayFromArm(poses, { side, upMs, downMs }) {
  const offsets = between(poses, upMs, downMs).map(({ points }) => {
    const [hips, shoulders] = [middleOf(points, HIPS), middleOf(points, SHOULDERS)];
    const [x, y] = points[SHOULDERS[side]];
    return (x - shoulders[0]) * (hips[1] - shoulders[1]) + (y - shoulders[1]) * (shoulders[0] - hips[0]);
  });
  return sum(offsets) > 0 ? -1 : 1;
}

function difference(later, earlier) {
  // From the rounded values, so that the table adds up.
  const value = Math.round(later.value) - Math.round(earlier.value);
  return firstUnsupported(later, earlier) ?? { value, error: Math.hypot(later.error, earlier.error) };
}

/** Returns each angle's result by code, and `liveAngle(name, pose)`: a whole number, or null where none can be shown. */
export function measureAngles(poses, { swing, leg, instants, plants }, camera) {
  const stride = between(poses, swing.upMs - 2 * swing.spanMs, swing.downMs);
  const angles = bodyAngles(swing, swing.sideOn ? swing.direction : awayFromArm(poses, swing));
  const readers = Object.fromEntries(
    Object.entries(angles).map(([name, angle]) => [name, angleReader(angle, stride, leg)]),
  );

  function inPose(name, pose) {
    // The model squeezes a leg whose foot is cut off into the picture, and is then sure of it.
    if (angles[name].standsOn && plants?.front.unseen === "outside") return { reasonCode: "feet_out_of_frame" };
    const result = readers[name](pose.points);
    return result.error > MOST_ERROR[name] ? { reasonCode: "joints_unclear" } : result;
  }

  function at(name, moment) {
    const { pose, ms, errorMs } = instants[moment];
    const result = unseenAt(instants, moment) ?? (pose ? inPose(name, pose) : { reasonCode: "joints_unclear" });
    if (result.reasonCode) return result;
    // The frame is only near the instant, and the instant is only an estimate, so a moving angle is less sure.
    const reachMs = Math.max(12, frameGapMs(poses, ms));
    const [before, after] = [-reachMs, reachMs].map((offset) => nearestPose(poses, pose.ms + offset));
    const rate =
      unwrap(angles[name].read(after.points) - angles[name].read(before.points)) / (after.ms - before.ms || 1);
    return { value: result.value, error: Math.hypot(result.error, rate * errorMs, rate * (pose.ms - ms)), pose };
  }

  function fromVertical(result) {
    if (camera.tilted) return { reasonCode: "camera_tilted" };
    return result.reasonCode ? result : { ...result, error: Math.hypot(result.error, camera.leanError) };
  }

  const liveAngle = (name, pose) => {
    const { value } = angles[name].fromVertical ? fromVertical(inPose(name, pose)) : inPose(name, pose);
    return value === undefined ? null : roundTo(value, 0);
  };
  if (!swing.sideOn) return { results: { trunk_sideways_release: fromVertical(at("trunk", "release")) }, liveAngle };

  function knee(result, side = 1 - swing.side) {
    const pastStraight = result.pose && kneeBend(result.pose.points, side, swing.direction) < PAST_STRAIGHT;
    return pastStraight ? { ...result, variant: "past_straight" } : result;
  }

  function lowestKnee(first, last) {
    if (firstUnsupported(first, last)) return firstUnsupported(first, last);
    const all = between(poses, first.pose.ms, last.pose.ms).map((pose) => ({ ...inPose("frontKnee", pose), pose }));
    const seen = all.filter(({ reasonCode }) => !reasonCode);
    if (seen.length < 0.7 * all.length) return { reasonCode: "joints_unclear" };
    const lowest = minBy([first, last, ...seen], ({ value }) => value);
    return { ...knee(lowest), frameIndex: lowest.pose.frame };
  }

  function strike(result) {
    // The foot slaps flat within a frame of ordinary video, which then cannot show how it landed.
    if (result.error > MOST_STRIKE_ERROR) return { reasonCode: "too_few_frames" };
    // A flat shoe's heel and toe landmarks are rarely level, so flat is how this foot lies once it is planted.
    const planted = between(poses, swing.upMs + swing.spanMs / 4, swing.top.ms + swing.spanMs / 8);
    const flat = median(planted.flatMap((pose) => inPose("frontFoot", pose).value ?? []));
    const value = result.value - (Math.abs(flat) < MOST_FLAT_SLOPE ? flat : 0);
    const degrees = Math.round(value);
    return {
      ...result,
      value,
      variant: degrees > HEEL_STRIKE ? "heel" : degrees < FOREFOOT_STRIKE ? "forefoot" : "flat",
    };
  }

  const [kneeAtFfc, kneeAtRelease] = [at("frontKnee", "ffc"), at("frontKnee", "release")];
  const [trunkAtFfc, trunkAtRelease] = [at("trunk", "ffc"), at("trunk", "release")];
  const results = {
    front_knee_ffc: knee(kneeAtFfc),
    front_knee_release: knee(kneeAtRelease),
    front_knee_brace: difference(kneeAtRelease, kneeAtFfc),
    front_knee_lowest: lowestKnee(kneeAtFfc, kneeAtRelease),
    front_leg_plant: fromVertical(at("frontLegPlant", "ffc")),
    back_knee_bfc: knee(at("backKnee", "bfc"), swing.side),
    trunk_forward_bfc: fromVertical(at("trunk", "bfc")),
    trunk_forward_ffc: fromVertical(trunkAtFfc),
    trunk_forward_release: fromVertical(trunkAtRelease),
    trunk_flexion: difference(trunkAtRelease, trunkAtFfc),
    arm_angle_ffc: fromVertical(at("arm", "ffc")),
    arm_angle_release: fromVertical(at("arm", "release")),
    foot_strike: strike(fromVertical(at("frontFoot", "ffc"))),
  };
  return { results, liveAngle };
}
