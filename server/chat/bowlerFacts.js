import { findAnalysis } from "../analyses/access.js";
import { listSessions } from "../training/sessionStore.js";

const latestOwn = (db, userId, tiers) =>
  db
    .selectFrom("analyses")
    .select(["status", "result", "report", "subjectUserId"])
    .where("subjectUserId", "=", userId)
    .where("status", "=", "done")
    .where("tier", "in", tiers)
    .orderBy("createdAt", "desc")
    .limit(1)
    .executeTakeFirst();

/**
 * What the coach may know, as coach/chat/briefing.js describes it. The general thread is about the user's latest analysis
 * and the plan of their latest full one. An academy's owner asking about a member gets no training log.
 */
export async function bowlerFacts(db, user, analysisId, today) {
  const analysis = await (analysisId
    ? findAnalysis(db, user.id, analysisId)
    : latestOwn(db, user.id, ["pose", "full"]));
  const report = analysis?.status === "done" ? analysis.report : null;
  const planned = analysisId || report ? report : (await latestOwn(db, user.id, ["full"]))?.report;
  const isOwn = !analysis || analysis.subjectUserId === user.id;
  return {
    measurements: analysis?.result?.measurements ?? null,
    isFull: Boolean(report),
    planned: planned ?? null,
    planAdapts: isOwn && user.entitlement.proActive,
    log: isOwn ? await listSessions(db, user.id) : null,
    today,
  };
}
