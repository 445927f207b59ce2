import { batches, sum } from "../maths/numbers.js";
import { findFreshFrames } from "./watchScene.js";

// Enough to keep a process busy while the main one fuses sightings, and few enough not to hold up urgent work.
const LOOKS_PER_SPARE_TASK = 6;
// For progress, in units of one look by the lite model.
const WORK = { lite: 1, full: 2, heavy: 8 };
const [USUAL_DELIVERY_WORK, USUAL_FRAME_WORK] = [700, 1.2];

/** The pool's tasks on one frame store, with the store's size, its times and the frames that are not repeats. */
export async function viewerOf(pool, store, { signal, onProgress }) {
  const usualWork = USUAL_DELIVERY_WORK + USUAL_FRAME_WORK * store.frameCount;
  let work = 0;

  async function run(task, details, queue) {
    const result = await pool.run(task, store, details, queue);
    signal?.throwIfAborted();
    return result;
  }
  async function lookAt(requests, queue) {
    const found = await run("look", { requests }, queue);
    work += sum(requests.map(({ using }) => WORK[using]));
    // How many looks a clip needs is not known ahead, so the end is only approached.
    onProgress?.(Math.tanh((1.5 * work) / usualWork));
    return requests.map((request, i) => ({ ...request, ...found[i] }));
  }
  // A second search retraces much of the first.
  const looks = new Map();
  async function look(frame, asked, using) {
    const request = { frame, asked, using };
    const key = JSON.stringify(request);
    if (!looks.has(key)) looks.set(key, lookAt([request]));
    return { ...(await looks.get(key))[0] };
  }
  const viewer = {
    width: store.width,
    height: store.height,
    timesMs: store.timesMs,
    run,
    detect: (frame, tile) => run("detect", { frame, tile }),
    look,
    /** Sightings for many { frame, asked, using }, on whichever cores are free. */
    lookInSpareTime: async (requests) =>
      (await Promise.all(batches(requests, LOOKS_PER_SPARE_TASK).map((batch) => lookAt(batch, "spare")))).flat(),
  };
  return { ...viewer, freshFrames: await findFreshFrames(viewer) };
}
