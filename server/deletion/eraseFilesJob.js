import { analysisFolder } from "../analyses/files.js";
import { LATE_WRITE_SECONDS } from "../analyses/tidyFiles.js";

/** Removes the files of a deleted account's analyses. It is the only record of them, so it is not let expire. */
export const eraseFilesJob = {
  name: "erase-files",
  queue: { retryLimit: 100_000, retryDelayMax: 3600, retentionSeconds: 10 * 365 * 86_400 },
  async run({ analysisIds }, { storage }) {
    for (const id of analysisIds) await storage.remove(analysisFolder(id));
  },
};

/** Once now, and once more for a file that was still being written. */
export async function eraseFiles(trx, { jobs }, analysisIds) {
  for (const startAfter of [0, LATE_WRITE_SECONDS]) {
    await jobs.send(trx, eraseFilesJob.name, { analysisIds }, { startAfter });
  }
}
