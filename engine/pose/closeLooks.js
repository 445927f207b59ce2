// One look by the heavy model is off by several degrees, in a way that depends on how its crop was cut. Looks through
// slightly different crops err differently, so many are averaged: over neighbouring frames in slow motion, and over
// repeated looks at one frame in ordinary video.
import { minBy, range } from "../maths/numbers.js";
import { withHeadroom } from "./crop.js";
import { fits } from "./sighting.js";

const DEGREE = Math.PI / 180;

// The model leans the trunk toward its crop's tilt, so the tilts cancel out, in pairs.
const VARIATIONS = [
  { scale: 0.9, tilt: 3, mirrored: true },
  { scale: 1.05, tilt: -3, mirrored: false },
  { scale: 0.96, tilt: -6, mirrored: true },
  { scale: 0.92, tilt: 6, mirrored: false },
  { scale: 1.08, tilt: 2, mirrored: true },
  { scale: 0.86, tilt: -2, mirrored: false },
  { scale: 1, tilt: 0, mirrored: true },
];

function vary(crop, turn) {
  const { scale, tilt, mirrored } = VARIATIONS[turn % VARIATIONS.length];
  return { ...crop, size: crop.size * scale, angle: crop.angle + tilt * DEGREE, mirrored };
}

/** `count` times spread evenly over `reachMs` either side of `ms`. */
export const timesAround = (ms, reachMs, count) =>
  range(0, count - 1).map((i) => ms + reachMs * ((2 * i + 1) / count - 1));

/** Has the heavy model look once for each of `times`, at the nearest of `frames`. Returns the looks that saw the bowler. */
export async function lookClosely(viewer, frames, crops, times, { upMs, downMs }) {
  const nearest = (ms) => minBy(frames, (frame) => Math.abs(viewer.timesMs[frame] - ms));
  const chosen = times.map(nearest).sort((a, b) => a - b);
  // More looks at one frame than there are variations would only repeat them.
  const distinct = chosen.filter((frame, i) => frame !== chosen[i - VARIATIONS.length]);
  const armIsUp = (frame) => viewer.timesMs[frame] > upMs + 0.2 * (downMs - upMs) && viewer.timesMs[frame] < downMs;
  const cropAt = (frame) => (armIsUp(frame) ? withHeadroom(crops[frame], 1.06) : crops[frame]);
  const looks = await Promise.all(distinct.map((frame, i) => viewer.look(frame, vary(cropAt(frame), i), "heavy")));
  return looks.filter((look) => fits(look, crops[look.frame]));
}
