import { findFreshFrames } from "./watchScene.js";

/** The pool's tasks on one frame store, with the store's size, times and the frames that are not repeats. */
export async function viewerOf(pool, store, signal) {
  const run = async (task, details) => {
    const result = await pool.run(task, store, details);
    signal?.throwIfAborted();
    return result;
  };
  const viewer = {
    width: store.width,
    height: store.height,
    timesMs: store.timesMs,
    run,
    detect: (frame, tile) => run("detect", { frame, tile }),
    look: async (frame, crop, using) => ({ frame, using, asked: crop, ...(await run("look", { frame, crop, using })) }),
  };
  return { ...viewer, freshFrames: await findFreshFrames(viewer) };
}
