// A pose process: takes one task at a time from the pool and answers it from the frame store it inherited.
import { readSync } from "node:fs";
import { range } from "../../maths/numbers.js";
import { loadModel } from "../models/loadModel.js";
import { cameraShift } from "./cameraShift.js";
import { detectPeople } from "./detectPeople.js";
import { findLandmarks } from "./findLandmarks.js";
import { pictureBounds } from "./pictureBounds.js";
import { pictureChange } from "./pictureChange.js";

const models = {};
const buffers = [];
const [LUMA, WITH_COLOUR] = [1, 1.5];

/** Reads a frame into one of two buffers, which the next read of that slot overwrites. */
function readFrame({ fd, width, height }, index, planes, slot = 0) {
  const size = width * height * WITH_COLOUR;
  if (buffers[slot]?.length !== size) buffers[slot] = new Uint8Array(size);
  readSync(fd, buffers[slot], 0, width * height * planes, index * size);
  return { pixels: buffers[slot], width, height };
}

const tasks = {
  async load(_, files) {
    // The largest goes first, so that the others reuse the memory that loading it needed.
    for (const [name, file] of Object.entries(files).reverse()) models[name] = await loadModel(file);
  },
  detect: (store, { frame, tile }) => detectPeople(models.detector, readFrame(store, frame, WITH_COLOUR), tile),
  async look(store, { requests }) {
    const found = [];
    for (const { frame, asked, using } of requests) {
      found.push(await findLandmarks(models[using], readFrame(store, frame, WITH_COLOUR), asked));
    }
    return found;
  },
  changes(store, { frames }) {
    const read = (frame) => readFrame(store, frame, LUMA, frame % 2);
    const pictures = [read(frames[0] - 1)];
    return range(0, frames.length - 1).map((i) => pictureChange(pictures[i], (pictures[i + 1] = read(frames[i]))));
  },
  shift: (store, { from, to, ...place }) =>
    cameraShift(readFrame(store, from, LUMA), readFrame(store, to, LUMA, 1), place),
  bounds: (store, { frame }) => pictureBounds(readFrame(store, frame, LUMA)),
};

process.on("message", async ({ task, store, details }) => process.send({ result: await tasks[task](store, details) }));
process.on("disconnect", () => process.exit());
