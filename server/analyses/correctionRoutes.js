import { z } from "zod";
import { checkCorrection } from "../../rules/corrections.js";
import { MOMENTS } from "../../rules/measurementList.js";
import { ApiError, refused } from "../http/errors.js";
import { id } from "../http/fields.js";
import { limitRate } from "../http/rateLimit.js";
import { correctJob } from "../tracking/correctJob.js";
import { findOwnClip } from "./access.js";
import { changeAnalysis } from "./lifecycle.js";
import { showAnalysis } from "./present.js";

const CORRECT = {
  summary: "Move a moment to another frame. The measurements, key frames and overlay follow",
  params: z.object({ id, type: z.enum(MOMENTS) }),
  body: z.object({ frameIndex: z.int() }),
};

export async function correctionRoutes(app, services) {
  app.put("/clips/:id/events/:type", { schema: CORRECT }, async (request, reply) => {
    await limitRate(services, { name: "corrections", key: request.userId, max: 120, perSeconds: 3600 });
    const correction = { clipId: request.params.id, type: request.params.type, frameIndex: request.body.frameIndex };

    const analysisId = await services.db.transaction().execute(async (trx) => {
      const { analysis, clip } = await findOwnClip(trx, request.userId, correction.clipId, { lock: true });
      if (analysis.status !== "done") throw new ApiError(409, "not_done", "This analysis has no result to correct.");
      if (analysis.correction && !analysis.correction.failCode) {
        if (JSON.stringify(analysis.correction) === JSON.stringify(correction)) return analysis.id;
        throw new ApiError(409, "correction_pending", "Another correction is being made. Wait for it to finish.");
      }
      const refusal = checkCorrection(analysis.result.clips[clip.position], correction.type, correction.frameIndex);
      if (refusal) throw refused(refusal);
      const jobId = await services.jobs.send(trx, correctJob.name, { analysisId: analysis.id });
      await changeAnalysis(trx, analysis.id, { correction: JSON.stringify(correction), jobId });
      return analysis.id;
    });
    return reply.code(202).send(await showAnalysis(services, request, analysisId));
  });
}
