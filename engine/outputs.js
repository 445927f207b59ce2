import { mkdir, mkdtemp, readdir, rename, rm } from "node:fs/promises";
import { join } from "node:path";
import { MOMENTS } from "../rules/measurementList.js";
import { rethrowPlainly } from "./errors.js";

const DRAWN_FILES = ["overlay.mp4", ...MOMENTS.map((type) => `${type}.jpg`)];

async function moveInto(outDir, staging) {
  for (const folder of await readdir(staging)) {
    const [from, to] = [join(staging, folder), join(outDir, folder)];
    await mkdir(to, { recursive: true });
    const names = await readdir(from);
    for (const name of names) await rename(join(from, name), join(to, name));
    // An earlier run's picture of a moment that this run did not see must not pass for this run's.
    for (const name of DRAWN_FILES) if (!names.includes(name)) await rm(join(to, name), { force: true });
  }
}

/**
 * Runs `work(openFolder)`, whose files reach `outDir` only if all of it succeeds. So a run that fails or is stopped
 * leaves no half-written file, and an earlier result stays whole.
 */
export async function withOutputs(outDir, work) {
  let staging;
  try {
    await mkdir(outDir, { recursive: true });
    staging = await mkdtemp(join(outDir, ".unfinished-"));
    const result = await work(async (folder) => {
      await mkdir(join(staging, folder));
      return join(staging, folder);
    });
    await moveInto(outDir, staging);
    return result;
  } catch (error) {
    rethrowPlainly(error);
  } finally {
    if (staging) await rm(staging, { recursive: true, force: true });
  }
}
