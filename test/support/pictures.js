import { mean, minBy, range } from "../../engine/maths/numbers.js";
import { decodeFrames } from "../../engine/video/frameStore.js";
import { inspectClip } from "../../engine/video/inspectClip.js";
import { storedFrame } from "../../engine/video/stillFrames.js";
import { ffmpeg } from "./phoneFiles.js";

const [ACROSS, DOWN] = [40, 20];

function blockMeans(plane, width, height) {
  const [sums, counts] = [new Float64Array(ACROSS * DOWN), new Float64Array(ACROSS * DOWN)];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const block = Math.floor((y * DOWN) / height) * ACROSS + Math.floor((x * ACROSS) / width);
      sums[block] += plane[y * width + x];
      counts[block]++;
    }
  }
  return Array.from(sums, (sum, block) => sum / counts[block]);
}

/** A yuv420p frame as a coarse grid of Y, U and V, so that pictures of different sizes can be compared. */
export function thumbnail({ width, height, pixels }) {
  const chroma = (start) => blockMeans(pixels.subarray(start * width * height), width / 2, height / 2);
  return [...blockMeans(pixels, width, height), ...chroma(1), ...chroma(1.25)];
}

/** The mean difference between two thumbnails, in 8-bit levels. */
export const difference = (a, b) => mean(a.map((value, index) => Math.abs(value - b[index])));

export const likestOf = (thumbnails, picture) =>
  minBy(range(0, thumbnails.length - 1), (index) => difference(thumbnails[index], picture));

/** A file as the engine sees it: its Clip, its frames' size and times, and a thumbnail of each frame. */
export async function decoded(path, options) {
  const clip = await inspectClip(path, options);
  const store = await decodeFrames(clip);
  const thumbnails = range(0, store.frameCount - 1).map((frame) => thumbnail(storedFrame(store, frame)));
  store.close();
  return { clip, width: store.width, height: store.height, timesMs: store.timesMs, thumbnails };
}

/** One frame of a video or a JPEG as a player shows it: three bytes a pixel. `seek` are options before the input. */
export const rgbOf = (path, ...seek) =>
  ffmpeg(
    seek,
    "-i",
    path,
    "-frames:v",
    1,
    "-sws_flags",
    "accurate_rnd+full_chroma_int",
    "-pix_fmt",
    "rgb24",
    "-f",
    "rawvideo",
    "-",
  );

/** How many pixels are within `tolerance` of a "#rrggbb" colour in every channel. */
export function countColour(rgb, colour, tolerance = 14) {
  const wanted = Buffer.from(colour.slice(1), "hex");
  let count = 0;
  for (let at = 0; at < rgb.length; at += 3) {
    if (wanted.every((value, channel) => Math.abs(rgb[at + channel] - value) <= tolerance)) count++;
  }
  return count;
}
