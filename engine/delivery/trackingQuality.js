import { mean } from "../maths/numbers.js";
import { TRUNK_AND_LEGS } from "../pose/landmarks.js";
import { isOutside } from "./body.js";

const LEAST_CONFIDENCE = 0.5;
const MOST_POOR_SHARE = 0.3;

/** Joints outside the picture have their own reason, so they do not count against a frame. */
function isPoor(landmarks) {
  const inside = landmarks ? TRUNK_AND_LEGS.map((joint) => landmarks[joint]).filter((point) => !isOutside(point)) : [];
  return !(mean(inside.map((point) => point[2])) >= LEAST_CONFIDENCE);
}

/** False when confidence is low in too many of the frames from the bowler's first appearance to the last. */
export function isTrackingOk(frames) {
  const span = frames.slice(frames.findIndex(Boolean), frames.findLastIndex(Boolean) + 1);
  return mean(span.map(isPoor)) <= MOST_POOR_SHARE;
}
