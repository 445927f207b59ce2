import { setTimeout as sleep } from "node:timers/promises";

/** Returns the first truthy value that `check` gives, asking again until `timeoutMs` has passed. */
export async function waitFor(check, what, { timeoutMs = 180_000, everyMs = 50 } = {}) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    const value = await check();
    if (value) return value;
    if (Date.now() > deadline) throw new Error(`Gave up waiting for ${what}`);
    await sleep(everyMs);
  }
}
