/** Runs `jobs`, each given a signal, and returns their results. If one fails, the others are stopped and waited for. */
export async function together(jobs, signal) {
  const failed = new AbortController();
  const stop = signal ? AbortSignal.any([signal, failed.signal]) : failed.signal;
  const results = await Promise.all(jobs.map((job) => job(stop).catch((error) => failed.abort(error))));
  stop.throwIfAborted();
  return results;
}
