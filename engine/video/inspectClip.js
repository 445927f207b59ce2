import { createReadStream } from "node:fs";
import { access, constants, stat } from "node:fs/promises";
import { resolve } from "node:path";
import { text } from "node:stream/consumers";
import { checkClip, checkSize, CLIP_LIMITS } from "../../rules/clipLimits.js";
import { timingOfFrames } from "../../rules/frameTiming.js";
import { ClipRefusal } from "../errors.js";
import { runProgram } from "./ffmpeg.js";
import { sourceInput } from "./ffmpegArguments.js";
import { orientationOf } from "./pictureFilters.js";

const CAPTURE_RATE_TAG = "com.android.capture.fps";
// A file that plays this much less than its header promises has lost its end.
const CUT_OFF_MS = 100;
const ENTRIES = [
  "stream=index,width,height,sample_aspect_ratio,nb_frames,duration,time_base,color_range,color_space,color_transfer",
  "stream_side_data=displaymatrix",
  "stream_tags",
  "format_tags",
  "packet=pts,dts,flags",
].join(":");

function refuse(refusal) {
  if (refusal) throw new ClipRefusal(refusal);
}

async function sizeOfFile(path) {
  const stats = await access(path, constants.R_OK)
    .then(() => stat(path))
    .catch((error) => refuse({ code: error.code === "EACCES" ? "unreadable_file" : "missing_file" }));
  if (!stats.isFile()) refuse({ code: "not_a_file" });
  return stats.size;
}

/** Tells a recording that lost its index from another kind of file, for which ffmpeg has the same complaint. */
async function startsLikeMp4(path) {
  return (await text(createReadStream(path, { start: 4, end: 7 }))) === "ftyp";
}

/** The first moving picture ("V" leaves out cover art) and its packets, without reading on far past the frame limit. */
async function probe(path, signal) {
  const reading = ["-select_streams", "V:0", "-read_intervals", `%+#${2 * CLIP_LIMITS.maxFrames}`];
  const args = [...reading, "-show_entries", ENTRIES, "-of", "json=compact=1", ...sourceInput(path)];
  try {
    return JSON.parse(await runProgram("ffprobe", args, { signal }));
  } catch (error) {
    if (error.code !== "ffmpeg_failed") throw error;
    refuse({ code: (await startsLikeMp4(path)) ? "damaged_file" : "not_video" });
  }
}

function playedTiming(packets, stream) {
  const [ticks, perSecond] = stream.time_base.split("/").map(Number);
  const times = packets
    // An edit list (a trim that kept the whole file) marks the frames outside it as discarded.
    .filter((packet) => !packet.flags.includes("D"))
    .map((packet) => ((packet.pts ?? packet.dts) * 1000 * ticks) / perSecond)
    .filter(Number.isFinite);
  return timingOfFrames(times);
}

// Matroska keeps the tag, in capitals.
const taggedRate = (tags) => Number.parseFloat(tags[CAPTURE_RATE_TAG] ?? tags[CAPTURE_RATE_TAG.toUpperCase()]);

function uprightSize(stream, orientation) {
  const [across, down] = (stream.sample_aspect_ratio ?? "1:1").split(":").map(Number);
  const width = Math.round(stream.width * (across / down || 1));
  return orientation.swapsSides ? { width: stream.height, height: width } : { width, height: stream.height };
}

/**
 * Reads a clip's headers and timestamps, without decoding it, and holds it to the clip rules.
 *
 * @returns a Clip. `width` and `height` are upright, in square pixels. `fps` is the capture rate and `durationMs` is
 * real time; `timeScale` turns the file's timestamps into real time.
 * @throws {ClipRefusal}
 */
export async function inspectClip(path, { captureFps, allowLowFps = false, signal } = {}) {
  const sizeBytes = await sizeOfFile(path);
  refuse(checkSize({ sizeBytes }));

  const { streams: [stream] = [], packets = [], format } = await probe(path, signal);
  if (!stream) refuse({ code: "not_video" });
  if (!stream.width || packets.length === 0) refuse({ code: "damaged_file" });
  refuse(checkSize(stream));

  const orientation = orientationOf(stream.side_data_list?.find((data) => data.displaymatrix)?.displaymatrix);
  const size = uprightSize(stream, orientation);
  const timing = playedTiming(packets, stream);
  const facts = {
    ...size,
    ...timing,
    taggedFps: taggedRate({ ...stream.tags, ...format?.tags }),
    statedFps: captureFps,
  };
  const { refusal, notices, ...rate } = checkClip(facts, { allowLowFps });
  const cutOff = packets.length < Number(stream.nb_frames) && timing.playedMs < stream.duration * 1000 - CUT_OFF_MS;
  refuse(cutOff && refusal?.code === "too_short" ? { code: "damaged_file" } : refusal);

  return {
    path: resolve(path),
    ...size,
    ...rate,
    frameCount: timing.frameCount,
    notices: cutOff ? [...notices, { code: "cut_off", params: {} }] : notices,
    orientation,
    colour: { range: stream.color_range, matrix: stream.color_space, transfer: stream.color_transfer },
  };
}
