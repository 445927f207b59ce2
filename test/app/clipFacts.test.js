import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { checkClip } from "../../rules/clipLimits";
import { readClipFacts } from "../../src/utils/clips/clipFacts";

const folder = mkdtempSync(join(tmpdir(), "clip-facts-"));
// mp4box logs each QuickTime text tag as an invalid box, and then skips it.
beforeAll(() => jest.spyOn(console, "error").mockImplementation(() => {}));
afterAll(() => rmSync(folder, { recursive: true }));

function ffmpeg(name, options) {
  execFileSync("ffmpeg", ["-v", "error", ...options.split(" "), name], { cwd: folder });
  return readFileSync(join(folder, name));
}
const video = (name, fps, seconds, options = "-an") =>
  ffmpeg(name, `-f lavfi -i color=s=96x64:r=${fps}:d=${seconds} ${options}`);
const factsOf = (bytes) =>
  readClipFacts(bytes.length, async (start, end) => new Uint8Array(bytes.subarray(start, end)));
const judged = async (bytes) => checkClip(await factsOf(bytes));

test.each([
  ["index-last.mp4", 240, "-an"],
  ["index-first.mp4", 120, "-movflags +faststart"],
  ["quicktime.mov", 240, "-an"],
  ["hevc.mov", 120, "-c:v libx265 -tag:v hvc1 -x265-params log-level=none"],
  ["dropped-frames.mp4", 240, "-vf select=mod(n+1\\,7) -fps_mode passthrough"],
])("%s reads as %d fps and 2 seconds", async (name, fps, options) => {
  expect(await judged(video(name, fps, 2, options))).toMatchObject({ refusal: null, fps, durationMs: 2000 });
});

test("a slowed Android clip is read at its tagged rate, as text or as the float that cameras write", async () => {
  const tagged = video("tagged.mp4", 30, 24, "-metadata com.android.capture.fps=240. -movflags use_metadata_tags");
  const expected = { refusal: null, fps: 240, fpsSource: "tag", durationMs: 3000 };
  expect(await judged(tagged)).toMatchObject(expected);

  const value = tagged.indexOf("240.", tagged.indexOf("ilst"));
  const FLOAT_TYPE = 23;
  tagged.writeUInt32BE(FLOAT_TYPE, value - 8);
  tagged.writeFloatBE(240, value);
  expect(await judged(tagged)).toMatchObject(expected);
});

test("a place of filming stored ahead of the tracks, as Android cameras store it, does not hide them", async () => {
  const plain = video("plain.mp4", 240, 2);
  const place = Buffer.from("\0\0\0\x1audta\0\0\0\x12\xa9xyz\0\x06\x15\xc7+1+2/ ", "latin1");
  const [moov, trak] = ["moov", "trak"].map((box) => plain.lastIndexOf(box) - 4);
  const located = Buffer.concat([plain.subarray(0, trak), place, plain.subarray(trak)]);
  located.writeUInt32BE(plain.readUInt32BE(moov) + place.length, moov);
  expect(await judged(located)).toMatchObject({ refusal: null, fps: 240 });
});

test("a trim that kept the whole file counts only the part that plays", async () => {
  video("long.mp4", 120, 20, "-g 9999 -sc_threshold 0");
  expect(await judged(ffmpeg("trimmed.mp4", "-ss 17 -i long.mp4 -c copy"))).toMatchObject({
    refusal: null,
    durationMs: 3000,
  });
});

test("of a large file, only the index is read", async () => {
  const bytes = video("large.mp4", 240, 2, "-vf scale=320:180,noise=alls=100:allf=t -preset ultrafast -qp 20");
  let readInAll = 0;
  const facts = await readClipFacts(bytes.length, async (start, end) => {
    readInAll += end - start;
    return new Uint8Array(bytes.subarray(start, end));
  });
  expect(facts).toMatchObject({ frameCount: 480, width: 320, height: 180 });
  expect(bytes.length).toBeGreaterThan(5_000_000);
  expect(readInAll).toBeLessThan(200_000);
});

test.each([
  ["a Matroska file", () => video("other.mkv", 120, 2)],
  ["a fragmented MP4", () => video("fragments.mp4", 120, 2, "-g 30 -movflags frag_keyframe")],
  ["an MP4 cut off before its index", () => video("whole.mp4", 120, 2).subarray(0, 2000)],
])("%s is left for the server to judge", async (_name, make) => {
  const bytes = make();
  expect(await factsOf(bytes)).toEqual({ sizeBytes: bytes.length });
});
