// Many sightings of one person, by different models on different crops, become one skeleton for each frame.
import { maxBy, median, minBy, range } from "../../maths/numbers.js";
import { ARM_PAIRS, BODY_TOP, skeletonHeat, wristLift } from "../landmarks.js";
import { fitJoint } from "./fitJoint.js";
import { matchSides, SIDED_JOINTS, untangleSides } from "./sideRepair.js";

const KERNEL_MS = 16;
const KERNEL_REACH = 2.6;
const LONGEST_BRIDGE_MS = 85;
const UNTANGLE_STEP_MS = 30;
const TOLERANCE_IN_CROPS = 0.022;
const MODEL_WEIGHTS = { heavy: 1, full: 0.15, lite: 0.04 };
const ALL_JOINTS = range(0, BODY_TOP);

const TILT_TOLERANCE = (5 * Math.PI) / 180;

/** A better model counts for more, and so does a look whose crop turned out to be tilted as the body is. */
const weightOf = ({ using, asked, crop }) =>
  MODEL_WEIGHTS[using] / (1 + ((asked.angle - crop.angle) / TILT_TOLERANCE) ** 2);
const trustIn = (sighting) => weightOf(sighting) * skeletonHeat(sighting.points) ** 2;

/** The most trusted sighting in each short stretch of time. */
function bestSightings(sightings, timesMs) {
  const stretches = [];
  for (const sighting of sightings) {
    const current = stretches.at(-1);
    if (current && timesMs[sighting.frame] - timesMs[current[0].frame] < UNTANGLE_STEP_MS) current.push(sighting);
    else stretches.push([sighting]);
  }
  return stretches.map((stretch) => maxBy(stretch, trustIn));
}

/** When a blurred arm escapes the model, it confidently draws one hanging down. Mid-swing that cannot be right. */
function doubtDroppedArm(points, ms, swing) {
  const midSwing = swing && ms > swing.upMs + 0.15 * swing.spanMs && ms < swing.downMs - 0.15 * swing.spanMs;
  if (!midSwing || wristLift(points, swing.side) > 0.1) return points;
  const arm = ARM_PAIRS.slice(1).map((pair) => pair[swing.side]);
  return points.map((point, joint) => (arm.includes(joint) ? [point[0], point[1], 0] : point));
}

/** A skeleton at each of `frames` that has a sighting, or lies in a short gap between two. */
function smooth(sightings, timesMs, frames, joints) {
  const times = sightings.map(({ frame }) => timesMs[frame]);
  const samples = joints.map((joint) => {
    const flat = new Float64Array(3 * sightings.length);
    sightings.forEach(({ points }, i) => flat.set(points[joint], 3 * i));
    return flat;
  });
  const skeletons = [];
  let next = 0;
  for (const frame of frames) {
    const now = timesMs[frame];
    while (times[next] < now) next++;
    const gap = times[next] === now ? 0 : times[next] - times[next - 1];
    if (!(gap <= LONGEST_BRIDGE_MS)) continue;
    const width = Math.max(KERNEL_MS, gap / 2);
    let [first, end] = [next, next];
    while (now - times[first - 1] < KERNEL_REACH * width) first--;
    while (times[end] - now < KERNEL_REACH * width) end++;
    const near = sightings.slice(first, end);
    const offsets = new Float64Array(near.map((_, i) => (times[first + i] - now) / width));
    const weights = offsets.map((offset, i) => weightOf(near[i]) * Math.exp(-(offset ** 2) / 2));
    const window = {
      first,
      offsets,
      weights,
      tolerance: TOLERANCE_IN_CROPS * median(near.map(({ crop }) => crop.size)),
    };
    skeletons[frame] = [];
    joints.forEach((joint, i) => (skeletons[frame][joint] = fitJoint(samples[i], window)));
  }
  return skeletons;
}

/**
 * Returns poses, { frame, ms, points }, with [x, y, heat, scatter] for each landmark: one for each of `frames`, or of
 * the frames that were looked at, unless it lies in a long gap.
 */
export function fuseSightings(sightings, timesMs, { frames, swing } = {}) {
  const inOrder = sightings.toSorted((a, b) => a.frame - b.frame);
  const outline = untangleSides(bestSightings(inOrder, timesMs), timesMs, swing);
  const lookedAt = [...new Set(inOrder.map(({ frame }) => frame))];
  const reference = smooth(outline, timesMs, lookedAt, SIDED_JOINTS);
  const matched = inOrder.map((sighting) => {
    const { points, frame } = sighting;
    const nearest = reference[frame] ?? minBy(outline, (other) => Math.abs(other.frame - frame)).points;
    return { ...sighting, points: doubtDroppedArm(matchSides(points, nearest), timesMs[frame], swing) };
  });
  const skeletons = smooth(matched, timesMs, frames ?? lookedAt, ALL_JOINTS);
  return skeletons.flatMap((points, frame) => [{ frame, ms: timesMs[frame], points }]);
}
