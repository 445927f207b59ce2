import { sql } from "kysely";
import { z } from "zod";
import { invalid, notFound } from "../http/errors.js";

const isGuid = (text) => z.regexes.guid.test(text);

/** What callers know a thread by: the id that it was given, or one that they chose. */
export const threadIdSchema = z
  .string()
  .min(1)
  .max(200)
  .overwrite((text) => (isGuid(text) ? text.toLowerCase() : text));

const THREAD_ID = sql`coalesce(chosen_id, chat_threads.id::text)`.as("threadId");

const threads = (db) => db.selectFrom("chatThreads").select(["id", "userId", "analysisId", THREAD_ID]);

/** A GUID names one thread among everyone's. Any other id is the user's own. */
const threadNamed = (db, userId, threadId) =>
  isGuid(threadId)
    ? threads(db).where("id", "=", threadId)
    : threads(db).where("userId", "=", userId).where("chosenId", "=", threadId);

const usualThread = (db, userId, analysisId) =>
  threads(db)
    .where("userId", "=", userId)
    .where("chosenId", "is", null)
    .where("analysisId", analysisId ? "=" : "is", analysisId);

/** The thread that a call names, by `threadId` or else its analysis. The row's `id` is null until it has a message. */
export async function findThread(db, userId, { threadId = null, analysisId = null }) {
  const query = threadId ? threadNamed(db, userId, threadId) : usualThread(db, userId, analysisId);
  const thread = await query.executeTakeFirst();
  if (!thread) return { id: null, userId, analysisId, threadId };
  if (thread.userId !== userId) throw notFound("thread");
  if (analysisId && analysisId !== thread.analysisId) {
    throw invalid("analysisId", "This thread is about something else");
  }
  return thread;
}

const messagesOf = (db, thread) =>
  db
    .selectFrom("chatMessages")
    .innerJoin("chatThreads", "chatThreads.id", "threadId")
    .select(["chatMessages.id", THREAD_ID, "analysisId", "role", "text", "createdAt"])
    .where("threadId", "=", thread.id);

/** A thread's latest messages, oldest first. */
export const latestMessages = async (db, thread, count) =>
  (await messagesOf(db, thread).orderBy("position", "desc").limit(count).execute()).reverse();

/** The reply that was stored for a request with this idempotency key, if any. */
export const replyTo = async (db, thread, requestKey) =>
  requestKey && messagesOf(db, thread).where("requestKey", "=", requestKey).executeTakeFirst();

/** Another user may have taken the GUID since it was looked up. */
const startThread = (trx, { userId, analysisId, threadId }) =>
  trx
    .insertInto("chatThreads")
    .values({ userId, analysisId, chosenId: threadId, ...(isGuid(threadId) && { id: threadId }) })
    .onConflict((conflict) => conflict.column("id").doNothing())
    .returning("id")
    .executeTakeFirstOrThrow(() => notFound("thread"));

/** Stores a question with its reply, and returns the reply. The caller holds the user's lock. */
export async function storeExchange(trx, found, { question, answer, requestKey }) {
  const thread = found.id ? found : await startThread(trx, found);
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
