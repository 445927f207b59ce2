import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { removeLeftovers } from "../storage/leftovers.js";

const PREFIX = "bowling-work-";

export const REMOVE_WHOLE = { recursive: true, force: true, maxRetries: 3 };

/** Calls `work` with a new temporary folder, which is gone when it returns or throws. */
export async function inWorkFolder(work) {
  const folder = await mkdtemp(path.join(tmpdir(), PREFIX));
  try {
    return await work(folder);
  } finally {
    await rm(folder, REMOVE_WHOLE);
  }
}

export const sweepWorkFolders = () => removeLeftovers(tmpdir(), PREFIX);
