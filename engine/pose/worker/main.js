// A pose process: takes one task at a time from the pool and answers it from the frame store it inherited.
import { readSync } from "node:fs";
import { loadModel } from "../models/loadModel.js";
import { cameraShift } from "./cameraShift.js";
import { detectPeople } from "./detectPeople.js";
import { findLandmarks } from "./findLandmarks.js";
import { pyramidOf } from "./followPatch.js";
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
    for (const [name, file] of Object.entries(files)) models[name] = await loadModel(file);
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
    let after = read(frames[0] - 1);
    return frames.map((frame) => {
      const before = after;
      after = read(frame);
      return pictureChange(before, after);
    });
  },
  /** Each step starts at the frame on which the one before it ends. */
  shifts(store, { steps, bounds }) {
    const pyramidAt = (frame) => pyramidOf(readFrame(store, frame, LUMA));
    let after = pyramidAt(steps[0].from);
    return steps.map(({ to, crop }) => {
      const before = after;
      after = pyramidAt(to);
      return cameraShift(before, after, { crop, bounds });
    });
  },
  bounds: (store, { frame }) => pictureBounds(readFrame(store, frame, LUMA)),
};

process.on("message", async ({ task, store, details }) => process.send({ result: await tasks[task](store, details) }));
process.on("disconnect", () => process.exit());
