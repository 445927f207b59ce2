import { readdir, rm, stat } from "node:fs/promises";
import path from "node:path";

// Longer than any upload or engine run is allowed to last.
const LEFTOVER_AGE_MS = 6 * 3600 * 1000;

/** Removes this user's old entries in `folder` whose names start with `prefix`: what a killed process left behind. */
export async function removeLeftovers(folder, prefix = "") {
  for (const name of await readdir(folder)) {
    if (!name.startsWith(prefix)) continue;
    const entry = path.join(folder, name);
    const facts = await stat(entry).catch(() => null);
    if (facts?.uid === process.getuid() && Date.now() - facts.mtimeMs > LEFTOVER_AGE_MS) {
      await rm(entry, { recursive: true, force: true });
    }
  }
}
