import { setTimeout as sleep } from "node:timers/promises";

const CHECK_EVERY_MS = 1000;

/**
 * Calls `work(signal)`, and aborts it once `isWanted()` says no, in which case this returns null.
 * A check that cannot be made, as when the database is away, stops nothing.
 */
export async function whileWanted(isWanted, signal, work) {
  const unwanted = new AbortController();
  const finished = new AbortController();
  const watching = (async () => {
    do await sleep(CHECK_EVERY_MS, null, { signal: finished.signal });
    while (await isWanted().catch(() => true));
    unwanted.abort();
  })().catch(() => {});
  try {
    return await work(AbortSignal.any([signal, unwanted.signal]));
  } catch (error) {
    if (unwanted.signal.aborted) return null;
    throw error;
  } finally {
    finished.abort();
    await watching;
  }
}
