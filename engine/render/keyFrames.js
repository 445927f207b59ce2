import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { MOMENTS } from "../../rules/measurementList.js";
import { clamp } from "../maths/numbers.js";
import { together } from "../together.js";
import { rawFormat } from "../video/ffmpegArguments.js";
import { sharpFrames, storedFrame } from "../video/stillFrames.js";
import { keyFrameShapes } from "./keyFrameShapes.js";
import { DRAW_SCRIPT, runWithScript, subtitleScript } from "./subtitles.js";

const KEY_FRAME = { width: 864, height: 1080 };
const SHAPE = KEY_FRAME.width / KEY_FRAME.height;
// Room for the head, the hand and the labels beyond the outermost landmarks.
const MARGIN = 1.32;
const BLURRY_HEIGHT = 360;

/** Where a pose lies along one axis, within the picture's `[from, to]`. With no pose, that is all of the picture. */
function spanOf(points, axis, [from, to]) {
  const values = points?.map((point) => clamp(point[axis], from, to)) ?? [from, to];
  const [low, high] = [Math.min(...values), Math.max(...values)];
  return { centre: (low + high) / 2, length: high - low };
}

function startOf(centre, length, [from, to]) {
  return length > to - from ? (from + to - length) / 2 : clamp(centre - length / 2, from, to - length);
}

/**
 * One crop for each pose, in source pixels, all of one size so that the key frames can be compared.
 * The second argument is the picture without any black bars.
 */
export function cropsAround(poses, [left, top, right, bottom]) {
  const [across, down] = [
    [left, right],
    [top, bottom],
  ];
  const spans = poses.map((points) => ({ x: spanOf(points, 0, across), y: spanOf(points, 1, down) }));
  const needed = Math.max(32, ...spans.map(({ x, y }) => Math.max(y.length, x.length / SHAPE)));
  // The margin gives way before the crop leaves the picture; the bowler never does.
  const height = Math.max(needed * 1.08, Math.min(needed * MARGIN, bottom - top, (right - left) / SHAPE));
  const width = height * SHAPE;
  return spans.map(({ x, y }) => ({
    x: startOf(x.centre, width, across),
    // A little high, for the title.
    y: startOf(y.centre - height * 0.03, height, down),
    width,
    height,
  }));
}

async function drawKeyFrame(scene, { type, points, crop, still }, signal) {
  const { track } = scene;
  const [scaleX, scaleY] = [still.width / track.width, still.height / track.height];
  // Whole, even pixels of the still, since its colour has half the resolution.
  const even = (value) => 2 * Math.round(value / 2);
  const [x, width] = [crop.x, crop.width].map((value) => even(value * scaleX));
  const [y, height] = [crop.y, crop.height].map((value) => even(value * scaleY));
  const placed = points?.map(([pointX, pointY, confidence]) => [
    ((pointX * scaleX - x) * KEY_FRAME.width) / width,
    ((pointY * scaleY - y) * KEY_FRAME.height) / height,
    confidence,
  ]);

  const [left, top] = [Math.max(0, -x), Math.max(0, -y)];
  const filters = [
    `pad=${Math.max(still.width + left, x + left + width)}:${Math.max(still.height + top, y + top + height)}:${left}:${top}:0x1c1c1e`,
    `crop=${width}:${height}:${x + left}:${y + top}`,
    `scale=${KEY_FRAME.width}:${KEY_FRAME.height}:in_color_matrix=bt709:in_range=tv:flags=lanczos+accurate_rnd+full_chroma_int`,
    "format=rgb24",
    "setsar=1",
    DRAW_SCRIPT,
    "scale=out_color_matrix=bt601:out_range=pc",
    "format=yuvj420p",
  ];
  const shapes = keyFrameShapes(scene, type, placed, KEY_FRAME);
  const script = subtitleScript([{ first: 0, last: 0, shapes }], KEY_FRAME);
  const args = [...rawFormat(still), "-i", "pipe:0", "-vf", filters.join(","), "-q:v", 2, "-f", "mjpeg", "pipe:1"];
  return runWithScript(script, args, { input: still.pixels, signal });
}

/** Writes `bfc.jpg`, `ffc.jpg` and `release.jpg` into `folder`, for the moments that were seen. */
export async function renderKeyFrames(scene, folder, { signal } = {}) {
  const { clip, store, track, reading } = scene;
  const types = MOMENTS.filter((type) => reading.moments[type] !== undefined);
  if (types.length === 0) return;
  const frames = types.map((type) => reading.moments[type]);
  const poses = frames.map((frame) => track.frames[frame] ?? undefined);
  const crops = cropsAround(poses, track.bounds);

  // Decoding the source again takes a third as long as the first time, so it is done only for a clear gain.
  const storedHeight = (crops[0].height * store.height) / clip.height;
  const gain = Math.min(crops[0].height, KEY_FRAME.height) / storedHeight;
  const worthDecoding = gain > (storedHeight < BLURRY_HEIGHT ? 1.25 : 1.75);
  const stills = worthDecoding
    ? await sharpFrames(clip, store, frames, { signal })
    : frames.map((frame) => storedFrame(store, frame));
  const writing = types.map((type, i) => async (stop) => {
    const jpeg = await drawKeyFrame(scene, { type, points: poses[i], crop: crops[i], still: stills[i] }, stop);
    await writeFile(join(folder, `${type}.jpg`), jpeg);
  });
  await together(writing, signal);
}
