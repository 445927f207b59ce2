import { randomUUID } from "node:crypto";
import path from "node:path";
import { runFolder } from "../analyses/files.js";
import { changeAnalysis, clipsOf } from "../analyses/lifecycle.js";
import { tidyFiles } from "../analyses/tidyFiles.js";
import { runEngine } from "./runEngine.js";
import { changeIfCurrent, finishRun, withJobsAnalysis } from "./runs.js";
import { fetchClips, fetchResult, storeResult } from "./transfer.js";
import { whileWanted } from "./whileWanted.js";
import { inWorkFolder } from "./workFolder.js";

/** The analysis keeps the result that it had, so a correction can neither cost nor refund. */
async function failCorrection(trx, services, { id, correction }, { code }) {
  const failed = JSON.stringify({ ...correction, failCode: code });
  await changeAnalysis(trx, id, { correction: failed, jobId: null, runId: null });
  await tidyFiles(trx, services, id);
}

async function startRun(trx, analysis) {
  const runId = randomUUID();
  await changeAnalysis(trx, analysis.id, { runId });
  return { ...analysis, runId, clips: await clipsOf(trx, analysis.id) };
}

function correct(services, run, jobSignal) {
  const { clipId, type, frameIndex } = run.correction;
  const isCurrent = () => changeIfCurrent(services, run);

  return whileWanted(isCurrent, jobSignal, (signal) =>
    inWorkFolder(async (folder) => {
      const outDir = path.join(folder, "out");
      const input = {
        analysis: await fetchResult(services, run.result, outDir, run.resultFolder),
        clips: await fetchClips(services, run.clips, folder, signal),
        clipIndex: run.clips.findIndex(({ id }) => id === clipId),
        lang: run.reportLang,
        outDir,
        type,
        frameIndex,
      };
      const { result, failure } = await runEngine(services, { task: "correctMoment", input, folder, signal });
      if (failure) return { failure };
      return { result: await storeResult(services, result, outDir, runFolder(run.id, run.runId)) };
    }),
  );
}

export const correctJob = {
  name: "correct-moment",
  queue: { retryLimit: 3, expireInSeconds: 5 * 3600 },

  async run({ analysisId }, services, job) {
    const run = await withJobsAnalysis(services, analysisId, job, startRun);
    if (run) await finishRun(services, run, await correct(services, run, job.signal), failCorrection);
  },

  giveUp: ({ analysisId }, services, job) =>
    withJobsAnalysis(services, analysisId, job, (trx, analysis) =>
      failCorrection(trx, services, analysis, { code: "server_fault" }),
    ),
};
