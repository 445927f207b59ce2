import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { closeSync, existsSync, openSync } from "node:fs";
import { copyFile, readFile, truncate, writeFile } from "node:fs/promises";
import { test } from "node:test";
import { drawClip } from "../../../drawn/index.js";
import { decodeFrames } from "../../../engine/video/frameStore.js";
import { inspectClip } from "../../../engine/video/inspectClip.js";
import { H264, scratchFolder, SMALL_DELIVERY } from "../../support/phoneFiles.js";

const { folder, at, make } = scratchFolder();
const { path: cleanPath } = await drawClip(SMALL_DELIVERY);
await copyFile(cleanPath, at("real.mp4"));

const grey = (name, source) => make(name, "-f", "lavfi", "-i", `color=gray:${source}`, H264);
const written = (name, content) => writeFile(at(name), content).then(() => at(name));
const firstPart = async (path, share) => readFile(path).then((file) => file.subarray(0, file.length * share));

async function oversized() {
  await copyFile(cleanPath, at("huge.mp4"));
  await truncate(at("huge.mp4"), 301 * 2 ** 20);
  return at("huge.mp4");
}

function namedPipe() {
  execFileSync("mkfifo", [at("pipe.mp4")]);
  return at("pipe.mp4");
}

async function playlist() {
  await make("part.ts", "-i", cleanPath, "-c", "copy");
  return written("hls.mp4", "#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXTINF:1.2,\npart.ts\n#EXT-X-ENDLIST\n");
}

for (const [name, code, file] of [
  ["a missing file", "missing_file", () => at("nowhere.mp4")],
  ["a folder", "not_a_file", () => folder],
  ["a named pipe", "not_a_file", namedPipe],
  ["an empty file", "empty_file", () => written("empty.mp4", "")],
  ["text", "not_video", () => written("notes.mp4", "Bowled well today.\n".repeat(200))],
  ["a photo", "not_video", () => make("photo.jpg", "-i", cleanPath, "-frames:v", 1)],
  ["sound alone", "not_video", () => make("sound.mp4", "-f", "lavfi", "-i", "sine=d=2")],
  // Each of these two names a good clip beside it, so it would be accepted if ffmpeg followed it.
  ["a playlist", "not_video", playlist],
  ["a concat script", "not_video", () => written("script.mp4", "ffconcat version 1.0\nfile real.mp4\n")],
  [
    "a recording cut off before its index",
    "damaged_file",
    async () => written("no-index.mp4", await firstPart(await make("end.mp4", "-i", cleanPath, "-c", "copy"), 0.8)),
  ],
  [
    "a file cut off after a few frames",
    "damaged_file",
    async () => written("few.mp4", await firstPart(cleanPath, 0.3)),
  ],
  ["one frame", "too_short", () => grey("still.mp4", "s=320x180:r=120:d=0.008")],
  ["half a second", "too_short", () => grey("short.mp4", "s=320x180:r=120:d=0.5")],
  ["sixteen seconds", "too_long", () => grey("long.mp4", "s=128x72:r=60:d=16")],
  ["a picture larger than 4K", "picture_too_large", () => grey("5k.mp4", "s=5120x2880:r=2:d=1")],
  ["a file over 300 MB", "too_big", oversized],
  ["more frames than 15 s can hold", "too_many_frames", () => grey("dense.mp4", "s=64x64:r=2000:d=10")],
]) {
  test(`${name} is refused as ${code}, before decoding`, async () => {
    await assert.rejects(inspectClip(await file()), { name: "ClipRefusal", code, message: /^[A-Z][^\n{]+\.$/ });
  });
}

test("a file whose index is whole but whose pictures are not is refused once decoding finds nothing", async () => {
  const file = await readFile(cleanPath);
  const path = await written("zeroed.mp4", file.fill(0, file.indexOf("mdat") + 4));
  await assert.rejects(inspectClip(path).then(decodeFrames), { name: "ClipRefusal", code: "damaged_file" });
});

test("a full disk is the machine's fault, not the clip's", { skip: !existsSync("/dev/full") }, async () => {
  const fd = openSync("/dev/full", "w");
  const file = { fd, close: () => closeSync(fd) };
  await assert.rejects(decodeFrames(await inspectClip(cleanPath), { file }), {
    name: "EngineFault",
    code: "disk_full",
  });
});
