import { availableParallelism } from "node:os";
import { resolve } from "node:path";
import { batches, range } from "../maths/numbers.js";
import { together } from "../together.js";
import { runFfmpeg } from "../video/ffmpeg.js";
import { frameReports, rawFormat, REPORT_FRAMES } from "../video/ffmpegArguments.js";
import { overlayCues } from "./overlayCues.js";
import { overlayFpsFor } from "./overlayFps.js";
import { DRAW_SCRIPT, runWithScript, subtitleScript } from "./subtitles.js";

// Below this the readouts would be too coarse to read, so a small clip is enlarged.
const LEAST_PIXELS = 960 * 540;
// Starting ffmpeg costs as much as drawing about twenty frames.
const LEAST_PART_FRAMES = 60;

// The quickest preset at a fixed quantiser, which skips rate control's look at each frame, plus the two tools that do
// most for their cost. With no B-frames and frequent key frames, a phone can step to any frame at once.
const H264 = ["-c:v", "libx264", "-preset", "ultrafast", "-x264-params", "cabac=1:deblock=1", "-qp", 27, "-g", 30];
const BT709 = "setparams=range=tv:colorspace=bt709:color_primaries=bt709:color_trc=bt709";

function overlaySize({ width, height }) {
  const scale = Math.max(1, Math.sqrt(LEAST_PIXELS / (width * height)));
  return { width: 2 * Math.round((width * scale) / 2), height: 2 * Math.round((height * scale) / 2) };
}

/** The bare H.264 stream for the run of frames in `part`, which are read through `fd`. */
async function encodePart(scene, { part, fd, fps }, options) {
  const { store } = scene;
  const picture = overlaySize(store);
  const script = subtitleScript(overlayCues(scene, picture, fps, part), { ...picture, fps, onVideo: true });
  const input = [...rawFormat(store, fps), "-skip_initial_bytes", part[0] * store.frameBytes, "-i", "file:/dev/fd/0"];
  const sizing = [BT709, `scale=${picture.width}:${picture.height}`, "setsar=1"];
  // The script's times count from the start of the clip, and the stream's from the start of the part.
  const drawing = [`settb=1/${fps}`, `setpts=N+${part[0]}`, DRAW_SCRIPT, REPORT_FRAMES, "setpts=PTS-STARTPTS"];
  const output = ["-frames:v", part.length, ...H264, "-threads", 1, "-r", fps, "-f", "h264", "pipe:1"];
  return runWithScript(script, [...input, "-vf", [...sizing, ...drawing].join(","), ...output], {
    ...options,
    input: fd,
  });
}

/**
 * Writes the overlay as an H.264 MP4. It is made from raw frames, so none of the source's metadata can reach it.
 * ffmpeg draws subtitles on one core, so the clip is drawn in parts at once, which are then joined.
 */
export async function renderOverlay(scene, path, { signal, onProgress } = {}) {
  const { frameCount, readerFds } = scene.store;
  const fps = overlayFpsFor(scene.clip.fps);
  const partCount = Math.min(readerFds.length, availableParallelism(), Math.ceil(frameCount / LEAST_PART_FRAMES));
  const parts = batches(range(0, frameCount - 1), Math.ceil(frameCount / partCount));
  let drawn = 0;
  const onReport = frameReports(() => onProgress?.(Math.min(1, ++drawn / frameCount)));
  const streams = await together(
    parts.map((part, i) => (stop) => encodePart(scene, { part, fd: readerFds[i], fps }, { signal: stop, onReport })),
    signal,
  );
  const joining = ["-f", "h264", "-r", fps, "-i", "pipe:0", "-c", "copy", "-movflags", "+faststart"];
  await runFfmpeg([...joining, "-f", "mp4", `file:${resolve(path)}`], { input: Buffer.concat(streams), signal });
}
