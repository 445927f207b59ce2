import { startPosePool } from "./pose/posePool.js";
import { trackBowler } from "./pose/trackBowler.js";
import { decodeFrames } from "./video/frameStore.js";

// Up to this size a decoder fits in memory beside the pose processes, which can then load their models meanwhile.
const SMALL_DECODER_PIXELS = 1920 * 1440;

/**
 * Decodes a clip into the scratch `file` and tracks its bowler. The pose processes take most of the memory that an
 * analysis may use, so they are gone before anything is drawn.
 *
 * @param options.stage gives the `onProgress` for "decoding" or "tracking"
 */
export async function trackClip({ clip, view }, file, { signal, stage }) {
  let pool = clip.width * clip.height <= SMALL_DECODER_PIXELS ? startPosePool([file.fd]) : undefined;
  const stopPool = () => pool?.close();
  signal?.addEventListener("abort", stopPool);
  try {
    const store = await decodeFrames(clip, { file, signal, onProgress: stage("decoding") });
    pool ??= startPosePool([file.fd]);
    return { store, track: await trackBowler(pool, store, clip, { view, signal, onProgress: stage("tracking") }) };
  } finally {
    signal?.removeEventListener("abort", stopPool);
    await stopPool();
    signal?.throwIfAborted();
  }
}
