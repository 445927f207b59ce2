import { invalid, notFound } from "../http/errors.js";

const threadsOf = (db, userId) =>
  db.selectFrom("chatThreads").select(["id", "analysisId"]).where("userId", "=", userId);

/** The thread that a call names, by its id or its analysis. Its `id` is null until it has a message. */
export async function findThread(db, userId, { threadId, analysisId = null }) {
  if (!threadId) {
    const about = threadsOf(db, userId).where("analysisId", analysisId ? "=" : "is", analysisId);
    return (await about.executeTakeFirst()) ?? { id: null, analysisId };
  }
  const thread = await threadsOf(db, userId).where("id", "=", threadId).executeTakeFirst();
  if (!thread) throw notFound("thread");
  if (analysisId && analysisId !== thread.analysisId)
    throw invalid("analysisId", "This thread is about something else");
  return thread;
}

const messagesOf = (db, thread) =>
  db
    .selectFrom("chatMessages")
    .innerJoin("chatThreads", "chatThreads.id", "threadId")
    .select(["chatMessages.id", "threadId", "analysisId", "role", "text", "createdAt"])
    .where("threadId", "=", thread.id);

/** A thread's latest messages, oldest first. */
export const latestMessages = async (db, thread, count) =>
  (await messagesOf(db, thread).orderBy("position", "desc").limit(count).execute()).reverse();

/** The reply that was stored for a request with this idempotency key, if any. */
export const replyTo = (db, thread, requestKey = null) =>
  messagesOf(db, thread).where("requestKey", "=", requestKey).executeTakeFirst();

/** Stores a question with its reply, and returns the reply. The caller holds the user's lock. */
export async function storeExchange(trx, userId, { id, analysisId }, { question, answer, requestKey }) {
  const thread = id
    ? { id }
    : await trx.insertInto("chatThreads").values({ userId, analysisId }).returning("id").executeTakeFirstOrThrow();
  await trx
    .insertInto("chatMessages")
    .values([
      { threadId: thread.id, role: "user", text: question },
      { threadId: thread.id, role: "coach", text: answer, requestKey },
    ])
    .execute();
  const [reply] = await latestMessages(trx, thread, 1);
  return reply;
}
