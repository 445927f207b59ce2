import { findAnalysis } from "../analyses/access.js";
import { listSessions } from "../training/sessionStore.js";

const latestOwn = (db, userId, tiers) =>
  db
    .selectFrom("analyses")
    .select(["result", "report", "subjectUserId"])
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
  const planned = analysisId || analysis?.report ? analysis : await latestOwn(db, user.id, ["full"]);
  const isOwn = !analysis || analysis.subjectUserId === user.id;
  return {
    measurements: analysis?.result?.measurements ?? null,
    isFull: Boolean(analysis?.report),
    planned: planned?.report ?? null,
    planAdapts: isOwn && user.entitlement.proActive,
    log: isOwn ? await listSessions(db, user.id) : null,
    today,
  };
}
