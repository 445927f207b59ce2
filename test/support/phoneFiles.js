// Files as phones and editors write them, made with ffmpeg from one small drawn delivery.
import { execFile } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { readFile, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after } from "node:test";
import { promisify } from "node:util";

/** Drawing options: 144 frames that hold take-off to front toe-off. */
export const SMALL_DELIVERY = { fps: 120, durationMs: 1200, width: 640, height: 360, size: 0.26 };

export const TAGGED_BT709 = ["-colorspace", "bt709", "-color_primaries", "bt709", "-color_trc", "bt709"];
export const H264 = ["-c:v", "libx264", "-preset", "ultrafast", "-crf", 16];
export const HEVC = ["-c:v", "libx265", "-preset", "ultrafast", "-crf", 16, "-x265-params", "log-level=none"];
export const SLOWED_TO_30 = ["-vf", "setpts=N/30/TB", "-r", 30, ...H264];
export const captureTag = (fps) => [
  "-movflags",
  "use_metadata_tags",
  "-metadata",
  `com.android.capture.fps=${fps}.000000`,
];

async function run(program, args) {
  const options = { encoding: "buffer", maxBuffer: Infinity };
  return (await promisify(execFile)(program, ["-v", "error", ...args.flat(2).map(String)], options)).stdout;
}
export const ffmpeg = (...args) => run("ffmpeg", ["-nostdin", "-y", ...args]);
export const ffprobe = async (...args) => JSON.parse(await run("ffprobe", ["-of", "json", ...args]));

/** A folder that goes when the test file ends. `at(name)` is a path in it; `make(name, ...args)` has ffmpeg write there. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), "bowling-test-"));
  after(() => rmSync(folder, { recursive: true, force: true }));
  const at = (...names) => join(folder, ...names);
  async function make(name, ...args) {
    await ffmpeg(...args, `file:${at(name)}`);
    return at(name);
  }
  return { folder, at, make };
}

/** Writes the turn into the first track's header, as a phone does; ffmpeg's options for that differ by version. */
export async function setDisplayMatrix(path, [a, b, c, d]) {
  const file = await readFile(path);
  const matrix = file.indexOf("tkhd", file.lastIndexOf("moov")) + 44;
  for (const [place, value] of Object.entries({ 0: a, 1: b, 3: c, 4: d })) {
    file.writeInt32BE(value * 0x10000, matrix + place * 4);
  }
  await writeFile(path, file);
  return path;
}
