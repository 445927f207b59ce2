import { runFolder } from "../analyses/files.js";
import { changeAnalysis, lockAnalysis } from "../analyses/lifecycle.js";
import { tidyFiles } from "../analyses/tidyFiles.js";
import { NOW } from "../database/sql.js";
import { reportOn } from "../reports/reportOn.js";

// An analysis names the one job that may work on it, and the one run of that job. A worker that was thought dead, or
// whose analysis was cancelled, finds another run named there, and what it has made is thrown away.

/** Calls `act(trx, analysis)` with the row locked, if the job is still the analysis's. Returns what `act` does. */
export function withJobsAnalysis({ db }, analysisId, job, act) {
  return db.transaction().execute(async (trx) => {
    const analysis = await lockAnalysis(trx, analysisId);
    return analysis?.jobId === job.id ? act(trx, analysis) : null;
  });
}

/** Changes the analysis if the run is still its current one, and says whether it is. */
export async function changeIfCurrent({ db }, { id, runId }, changes = {}) {
  const { numUpdatedRows } = await db
    .updateTable("analyses")
    .set({ ...changes, updatedAt: NOW })
    .where("id", "=", id)
    .where("runId", "=", runId)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export function thumbnailOf({ clips }) {
  const frames = clips.flatMap((clip) => clip.keyFrames);
  return (frames.find(({ eventType }) => eventType === "release") ?? frames[0])?.imageUrl ?? null;
}

/** Makes a stored result the analysis's own, with its report if it is a full one. Returns a failure if it cannot. */
async function publish(trx, analysis, result) {
  const report = analysis.tier === "full" ? reportOn(analysis, result.measurements, analysis.planStartDate) : undefined;
  if (report === null) return { code: "nothing_to_score" };
  await changeAnalysis(trx, analysis.id, {
    status: "done",
    progress: 1,
    result: JSON.stringify(result),
    resultFolder: runFolder(analysis.id, analysis.runId),
    thumbnailKey: thumbnailOf(result),
    report: JSON.stringify(report),
    correction: null,
    jobId: null,
    runId: null,
  });
  return null;
}

/** Ends a run with its `{ result }`, or by calling `fail(trx, services, analysis, failure)`. */
export function finishRun(services, { id, runId }, outcome, fail) {
  return services.db.transaction().execute(async (trx) => {
    const analysis = await lockAnalysis(trx, id);
    if (analysis?.runId === runId) {
      const failure = outcome.failure ?? (await publish(trx, analysis, outcome.result));
      if (failure) await fail(trx, services, analysis, failure);
    }
    await tidyFiles(trx, services, id);
  });
}
