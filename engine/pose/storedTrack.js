// A track is what landmarks.json holds: everything that measuring needs, in upright source pixels and real time.
import { mean, ramp, range, roundTo } from "../maths/numbers.js";
import { LANDMARK_COUNT } from "./landmarks.js";

const TRACK_VERSION = 1;

// The model's own visibility stays near 1 on a wrong skeleton. Its heat-map peaks fall, so confidence comes from those.
// Zero is kept for a landmark outside the picture.
const confidenceOf = (heat) => Math.max(0.01, ramp(heat, 0.1, 0.8));

/**
 * `frames` has 33 [x, y, confidence] for each frame with the bowler in it, and `scatter` how far apart the looks at
 * each landmark were. `repeats` are frames that show the picture before again. `camera` has the ground's move in the
 * picture between pairs of frames, as [from, to, dx, dy], and `bounds` is the picture without black bars.
 * `deliveryFrame` is where the chosen delivery's arm is highest.
 */
export function storedTrack({ clip, store, poses, freshFrames, cameraMoves, bounds, swing, secondDelivery }) {
  const scale = mean([clip.width / store.width, clip.height / store.height]);
  const pixels = (value) => roundTo(value * scale, 1);
  const [left, top, right, bottom] = bounds;
  const inPicture = (x, y) => x >= left && x <= right && y >= top && y <= bottom;
  const fresh = new Set(freshFrames);
  const byFrame = new Map(poses.map(({ frame, points }) => [frame, points.slice(0, LANDMARK_COUNT)]));
  const allFrames = range(0, store.frameCount - 1);
  const repeats = allFrames.filter((frame) => !fresh.has(frame));
  for (const frame of repeats) byFrame.set(frame, byFrame.get(frame - 1));
  const eachLandmark = (describe) => allFrames.map((frame) => byFrame.get(frame)?.map(describe) ?? null);

  return {
    version: TRACK_VERSION,
    width: clip.width,
    height: clip.height,
    fps: clip.fps,
    fpsSource: clip.fpsSource,
    bounds: bounds.map(pixels),
    deliveryFrame: swing?.top.frame ?? null,
    secondDelivery,
    timesMs: store.timesMs,
    repeats,
    camera: cameraMoves.map(([from, to, ...shift]) => [from, to, ...shift.map(pixels)]),
    frames: eachLandmark(([x, y, heat]) => [
      pixels(x),
      pixels(y),
      inPicture(x, y) ? roundTo(confidenceOf(heat), 2) : 0,
    ]),
    scatter: eachLandmark((point) => pixels(point[3])),
  };
}
