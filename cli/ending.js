export const EXIT = { done: 0, failed: 1, refused: 2 };

export const STOP_SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"];

/** A file's name may hold line breaks or terminal codes, which become spaces. */
export const printable = (text) => text.replace(/\p{Cc}+/gu, " ");

/** A message for standard error. */
export const oneLine = (text) => `bowling: ${printable(text.trim())}\n`;

/**
 * Runs `work(signal)`. Ctrl-C or a kill aborts the signal, and once the work has cleaned up, this process ends by that
 * same signal, so that a shell loop over many clips stops too.
 */
export async function untilStopped(work) {
  const stopping = new AbortController();
  let stoppedBy;
  const stop = (name) => {
    stoppedBy = name;
    stopping.abort();
  };
  for (const name of STOP_SIGNALS) process.on(name, stop);
  try {
    return await work(stopping.signal);
  } finally {
    for (const name of STOP_SIGNALS) process.off(name, stop);
    if (stoppedBy) process.kill(process.pid, stoppedBy);
  }
}
