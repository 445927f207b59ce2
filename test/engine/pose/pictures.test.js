import assert from "node:assert/strict";
import { test } from "node:test";
import { findFreshFrames } from "../../../engine/pose/watchScene.js";
import { cameraShift } from "../../../engine/pose/worker/cameraShift.js";
import { cutPicture } from "../../../engine/pose/worker/cutPicture.js";
import { pyramidOf } from "../../../engine/pose/worker/followPatch.js";
import { pictureBounds } from "../../../engine/pose/worker/pictureBounds.js";
import { pictureChange } from "../../../engine/pose/worker/pictureChange.js";
import { assertNear } from "../../support/assertNear.js";

const [width, height] = [640, 360];

function frameOf(luma, [blue, red] = [128, 128]) {
  const area = width * height;
  const pixels = Uint8Array.from({ length: 1.5 * area }, (_, i) =>
    i < area ? luma(i % width, Math.floor(i / width)) : i < 1.25 * area ? blue : red,
  );
  return { pixels, width, height };
}

const grass = (x, y) =>
  120 +
  25 * Math.sin(x / 17 + 3 * Math.sin(y / 23)) +
  25 * Math.sin(y / 9 + 2 * Math.sin(x / 41)) +
  15 * Math.sin(x / 5.3) * Math.sin(y / 4.1);
const place = { crop: { x: 320, y: 180, size: 260 }, bounds: [0, 0, width, height] };

test("a crop has BT.709's colours, and is black beyond the frame", () => {
  // Pure red is Y 63, Cb 102, Cr 240.
  const red = frameOf(() => 63, [102, 240]);
  const [inside, outside] = [100, -100].map((x) =>
    cutPicture(red, { x, y: 100, size: 20, angle: 0 }, new Float32Array(3)),
  );
  inside.forEach((value, channel) => assertNear(value, channel ? 0 : 1, 0.01));
  assert.deepEqual([...outside], [0, 0, 0]);
});

test("a crop turns and mirrors", () => {
  const brightTopRight = frameOf((x, y) => (x >= 320 && y < 180 ? 235 : 16));
  const corners = (crop) => [
    ...cutPicture(brightTopRight, { x: 320, y: 180, size: 100, ...crop }, new Float32Array(12)).slice(0, 4),
  ];
  assert.deepEqual(corners({ angle: 0 }), [0, 1, 0, 0]);
  assert.deepEqual(corners({ angle: 0, mirrored: true }), [1, 0, 0, 0]);
  // A body leaning to the right has the frame's top right at its top left.
  assert.deepEqual(corners({ angle: Math.PI / 2 }), [1, 0, 0, 0]);
});

test("the ground's move is measured around a bowler who stays in the middle", () => {
  const bowler = (x, y) => Math.abs(x - 320) < 45 && Math.abs(y - 180) < 95;
  const scene = (dx, dy) => pyramidOf(frameOf((x, y) => (bowler(x, y) ? grass(3 * x, 3 * y) : grass(x - dx, y - dy))));
  for (const move of [
    [0, 0],
    [3.5, -1],
    [-46, 2],
  ]) {
    cameraShift(scene(0, 0), scene(...move), place).forEach((value, axis) => assertNear(value, move[axis], 0.3));
  }
});

test("ground with no texture gives no move, not a still one", () => {
  const blank = pyramidOf(frameOf(() => 90));
  assert.equal(cameraShift(blank, blank, place), null);
});

test("black bars are not part of the picture", () => {
  assert.deepEqual(pictureBounds(frameOf((x, y) => (x >= 200 && x < 440 && y < 300 ? 90 : 16))), [200, 0, 440, 300]);
});

test("a repeated picture is told from a small figure's move, through coding noise", async () => {
  const places = [0, 4, 4, 8, 12, 12, 12, 16];
  const pictures = places.map((left, i) =>
    frameOf((x, y) => (x - left >= 100 && x - left < 112 && y > 100 && y < 150 ? 235 : 60) + ((x + y + i) % 2)),
  );
  const run = async (_, { frames }) => frames.map((frame) => pictureChange(pictures[frame - 1], pictures[frame]));
  assert.deepEqual(await findFreshFrames({ timesMs: places, run }), [0, 1, 3, 4, 7]);
});
