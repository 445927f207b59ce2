import { startPosePool } from "./pose/posePool.js";
import { trackBowler } from "./pose/trackBowler.js";
import { decodeFrames, hasSmallDecoder } from "./video/frameStore.js";

/**
 * Decodes a clip into the scratch `file` and tracks its bowler. The pose processes take most of the memory that an
 * analysis may use, so they are gone before anything is drawn.
 *
 * @param options.stage gives the `onProgress` for "decoding" or "tracking"
 */
export async function trackClip(clip, file, { signal, stage }) {
  // The pose processes load their models during decoding, if there is memory for both.
  let pool = hasSmallDecoder(clip) ? startPosePool(file.fd) : undefined;
  const stopPool = () => pool?.close();
  signal?.addEventListener("abort", stopPool);
  try {
    const store = await decodeFrames(clip, { file, signal, onProgress: stage("decoding") });
    pool ??= startPosePool(file.fd);
    return { store, track: await trackBowler(pool, store, clip, { signal, onProgress: stage("tracking") }) };
  } finally {
    signal?.removeEventListener("abort", stopPool);
    await stopPool();
    signal?.throwIfAborted();
  }
}
