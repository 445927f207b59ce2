// One look by the heavy model is off by several degrees in a way that depends on how its crop was cut. Looks through
// slightly different crops err differently, so many of them are averaged: over neighbouring frames in slow motion,
// and over repeated looks at one frame in ordinary video.
import { range } from "../maths/numbers.js";
import { thinOut } from "./guide.js";
import { fits } from "./sighting.js";

const DEGREE = Math.PI / 180;

// The model leans the trunk toward its crop's tilt, so the tilts cancel out. Tighter crops see the knees better.
const VARIATIONS = [
  [1.0, 0],
  [0.88, 4],
  [0.88, -4],
  [1.06, -7],
  [0.95, 7],
  [0.82, 0],
  [1.04, 4],
  [0.94, -4],
].map(([scale, tilt], i) => ({ scale, tilt: tilt * DEGREE, mirrored: [1, 3, 4, 6].includes(i) }));

const vary = (crop, { scale, tilt, mirrored }) => ({
  ...crop,
  size: crop.size * scale,
  angle: crop.angle + tilt,
  mirrored,
});

/** Has the heavy model look about `perSecond` times a second at those of `frames` within any of `windows` (in ms). */
export async function lookClosely(viewer, frames, crops, windows, perSecond, firstVariation = 0) {
  const { timesMs } = viewer;
  const stepMs = 1000 / perSecond;
  const inside = frames.filter((frame) => windows.some(([from, to]) => timesMs[frame] >= from && timesMs[frame] <= to));
  const frameMs = (timesMs[frames.at(-1)] - timesMs[frames[0]]) / (frames.length - 1);
  const each = Math.min(VARIATIONS.length, Math.max(1, Math.round(frameMs / stepMs)));
  const looks = await Promise.all(
    thinOut(inside, timesMs, 0.9 * stepMs)
      .flatMap((frame) => range(1, each).map(() => frame))
      .map((frame, i) =>
        viewer.look(frame, vary(crops[frame], VARIATIONS[(firstVariation + i) % VARIATIONS.length]), "heavy"),
      ),
  );
  return looks.filter((look) => fits(look, crops[look.frame]));
}
