import { availableParallelism } from "node:os";
import { resolve } from "node:path";
import { frameReports, rawInput, REPORT_FRAMES } from "../video/ffmpeg.js";
import { overlayCues } from "./overlayCues.js";
import { overlayFpsFor } from "./overlayFps.js";
import { DRAW_SCRIPT, runWithScript, subtitleScript } from "./subtitles.js";

// Below this the readouts would be too coarse to read, so a small clip is enlarged.
const LEAST_PIXELS = 960 * 540;

// The quickest preset at a fixed quantiser, which skips rate control's look at each frame, plus the two tools that do
// most for their cost. With no B-frames and frequent key frames, a phone can step to any frame at once.
const H264 = ["-c:v", "libx264", "-preset", "ultrafast", "-x264-params", "cabac=1:deblock=1", "-qp", 27, "-g", 30];
const BT709 = "setparams=range=tv:colorspace=bt709:color_primaries=bt709:color_trc=bt709";

function overlaySize({ width, height }) {
  const scale = Math.max(1, Math.sqrt(LEAST_PIXELS / (width * height)));
  return { width: 2 * Math.round((width * scale) / 2), height: 2 * Math.round((height * scale) / 2) };
}

/**
 * Writes the overlay as an H.264 MP4. It is made from raw frames, so none of the source's metadata can reach it.
 *
 * @param scene `{ clip, store, track, reading, view, words }`
 */
export async function renderOverlay(scene, path, { signal, onProgress } = {}) {
  const { clip, store } = scene;
  const fps = overlayFpsFor(clip.fps);
  const picture = overlaySize(store);
  const script = subtitleScript(overlayCues(scene, picture, fps), { ...picture, fps, onVideo: true });
  const filters = [BT709, `scale=${picture.width}:${picture.height}`, "setsar=1", DRAW_SCRIPT, REPORT_FRAMES];
  const encoding = [...H264, "-threads", Math.min(4, availableParallelism()), "-r", fps, "-movflags", "+faststart"];
  const args = [...rawInput(store, fps), "-vf", filters.join(","), ...encoding, "-f", "mp4", `file:${resolve(path)}`];
  let drawn = 0;
  const onReport = frameReports(() => onProgress?.(++drawn / store.frameCount));
  await runWithScript(script, args, { input: store.streamFd, signal, onReport });
}
