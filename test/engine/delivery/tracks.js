// Tracks with exact landmarks from the drawn bowler, and ways to spoil them.
import { trackOf } from "../../../drawn/index.js";
import { readDelivery } from "../../../engine/delivery/readDelivery.js";

/** The track that a perfect tracker would store, with the camera's pan measured from frame to frame. */
export function perfectTrack(options = {}) {
  const { panPx, ...track } = trackOf(options);
  const camera = panPx.slice(1).map((pan, i) => [i, i + 1, panPx[i] - pan, 0]);
  return { ...track, camera, repeats: [] };
}

/** A reading with its rows by code. */
export function read(track, options = {}) {
  const reading = readDelivery(track, { view: "side", ...options });
  return { ...reading, row: Object.fromEntries(reading.rows.map((row) => [row.code, row])) };
}

export const mapLandmarks = (track, change) => ({
  ...track,
  frames: track.frames.map((points, frame) => points && points.map((point, joint) => change(point, joint, frame))),
});

/** The clip made of the listed source frames, played at `fps`. */
export function resampled(track, sourceFrames, fps) {
  const panAt = (frame) => track.camera.slice(0, frame).reduce((total, move) => total + move[2], 0);
  return {
    ...track,
    fps,
    fpsSource: "stated",
    frames: sourceFrames.map((frame) => track.frames[frame]),
    timesMs: sourceFrames.map((_, i) => (i * 1000) / fps),
    repeats: sourceFrames.flatMap((frame, i) => (frame === sourceFrames[i - 1] ? [i] : [])),
    camera: sourceFrames.slice(1).map((frame, i) => [i, i + 1, panAt(frame) - panAt(sourceFrames[i]), 0]),
  };
}
