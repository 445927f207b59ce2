// A pose process: takes one task at a time from the pool and answers it from the frame store it inherited.
import { readSync } from "node:fs";
import { range } from "../../maths/numbers.js";
import { loadModel } from "../models/loadModel.js";
import { detectPeople } from "./detectPeople.js";
import { cameraShift } from "./cameraShift.js";
import { findLandmarks } from "./findLandmarks.js";
import { pictureBounds } from "./pictureBounds.js";
import { pictureChange } from "./pictureChange.js";

const models = {};
const model = (name) => (models[name] ??= loadModel(name));

const buffers = [];
function readFrame({ fd, width, height }, index, slot = 0) {
  const size = width * height * 1.5;
  if (buffers[slot]?.length !== size) buffers[slot] = new Uint8Array(size);
  readSync(fd, buffers[slot], 0, size, index * size);
  return { pixels: buffers[slot], width, height };
}

const tasks = {
  detect: async (store, { frame, tile }) => detectPeople(await model("detector"), readFrame(store, frame), tile),
  look: async (store, { frame, crop, using }) => findLandmarks(await model(using), readFrame(store, frame), crop),
  changes(store, { first, last }) {
    const frames = [readFrame(store, first - 1, (first - 1) % 2)];
    return range(first, last).map((frame, i) => {
      frames.push(readFrame(store, frame, frame % 2));
      return pictureChange(frames[i], frames[i + 1]);
    });
  },
  shift: (store, { from, to, ...place }) => cameraShift(readFrame(store, from, 0), readFrame(store, to, 1), place),
  bounds: (store, { frame }) => pictureBounds(readFrame(store, frame)),
};

process.on("message", async ({ task, store, details }) => process.send({ result: await tasks[task](store, details) }));
process.on("disconnect", () => process.exit());
await Promise.all(["detector", "full"].map(model));
