import { join } from "node:path";
import { hasOverlay } from "../describeAnalysis.js";
import { together } from "../together.js";
import { renderKeyFrames } from "./keyFrames.js";
import { renderOverlay } from "./overlay.js";

/**
 * Draws one clip's overlay and key frames into `folder`.
 *
 * @param scene `{ clip, store, track, reading, view, words }`
 */
export async function drawOutputs(scene, folder, { signal, onProgress }) {
  if (!hasOverlay(scene.track)) return;
  const overlay = (stop) => renderOverlay(scene, join(folder, "overlay.mp4"), { signal: stop, onProgress });
  const keyFrames = (stop) => renderKeyFrames(scene, folder, { signal: stop });
  await together([overlay, keyFrames], signal);
}
