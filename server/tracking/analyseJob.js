import { randomUUID } from "node:crypto";
import path from "node:path";
import { runFolder } from "../analyses/files.js";
import { ANALYSE_QUEUE, changeAnalysis, clipsOf, failAnalysis } from "../analyses/lifecycle.js";
import { EngineCrash, runEngine } from "./runEngine.js";
import { changeIfCurrent, finishRun, withJobsAnalysis } from "./runs.js";
import { fetchClips, storeResult } from "./transfer.js";
import { whileWanted } from "./whileWanted.js";
import { inWorkFolder } from "./workFolder.js";

const MAX_CRASHES = 3;
const OUR_FAULT = { code: "server_fault" };

/** Starts a run. An analysis that is not "queued" was left by a run that crashed, and only a few of those are allowed. */
async function startRun(trx, services, analysis) {
  const crashes = analysis.crashes + (analysis.status === "queued" ? 0 : 1);
  if (crashes >= MAX_CRASHES) return failAnalysis(trx, services, analysis, OUR_FAULT);
  const runId = randomUUID();
  await changeAnalysis(trx, analysis.id, { status: "tracking", progress: 0, runId, crashes });
  const subject = trx.selectFrom("users").select("bowlingArm").where("id", "=", analysis.subjectUserId);
  const { bowlingArm } = await subject.executeTakeFirstOrThrow();
  const clips = await clipsOf(trx, analysis.id);
  return { id: analysis.id, runId, clips, arm: bowlingArm ?? undefined, lang: analysis.reportLang };
}

function track(services, run, jobSignal) {
  let progress = 0;
  const onProgress = (fraction) => (progress = Math.round(fraction * 100) / 100);
  const saveProgress = () => changeIfCurrent(services, run, { progress });

  return whileWanted(saveProgress, jobSignal, (signal) =>
    inWorkFolder(async (folder) => {
      const outDir = path.join(folder, "out");
      const clips = await fetchClips(services, run.clips, folder, signal);
      const input = { clips, outDir, arm: run.arm, lang: run.lang, strict: true };
      const { result, failure } = await runEngine(services, {
        task: "analyseClips",
        input,
        folder,
        signal,
        onProgress,
      });
      if (failure) return { failure };
      if (!(await changeIfCurrent(services, run, { status: "reporting" }))) return null;
      return { result: await storeResult(services, result, outDir, runFolder(run.id, run.runId)) };
    }),
  );
}

export const analyseJob = {
  name: ANALYSE_QUEUE,
  // About ten minutes of retries, for a store or a disk that may come back. The engine has a time limit of its own.
  queue: { retryLimit: 40, expireInSeconds: 5 * 3600 },

  async run({ analysisId }, services, job) {
    const run = await withJobsAnalysis(services, analysisId, job, (trx, analysis) => startRun(trx, services, analysis));
    if (!run) return;
    try {
      await finishRun(services, run, await track(services, run, job.signal), failAnalysis);
    } catch (error) {
      // A shutdown or an outage is not the clip's doing, so it is not left to count as a crash.
      if (!(error instanceof EngineCrash)) await changeIfCurrent(services, run, { status: "queued", progress: 0 });
      throw error;
    }
  },

  giveUp: ({ analysisId }, services, job) =>
    withJobsAnalysis(services, analysisId, job, (trx, analysis) => failAnalysis(trx, services, analysis, OUR_FAULT)),
};
