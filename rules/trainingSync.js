// One account's log on one phone, and how it comes to agree with the server. Each function returns a new log.
import { newestFirst, replacesStored } from "./trainingSession.js";

const PAGE_SIZE = 500;

/** `sessions` are newest first. `pendingDeletes` are ids that the server has yet to hear of. */
export const EMPTY_LOG = { sessions: [], pendingDeletes: [], cursor: 0 };

const without = (sessions, id) => sessions.filter((session) => session.id !== id);
const isUnsent = (session) => session.syncState === "local";

export const unsentCount = (log) => log.sessions.filter(isUnsent).length + log.pendingDeletes.length;

/** Whether the user saved or deleted something between two states of a log. A sync's own updates do not count. */
export function hasNewChanges(log, before) {
  const known = new Set(before.sessions.filter(isUnsent));
  return (
    log.pendingDeletes.length > before.pendingDeletes.length ||
    log.sessions.some((session) => isUnsent(session) && !session.refused && !known.has(session))
  );
}

/** Adds or edits a session. An edit is stamped after the version it changes, even on a phone whose clock is behind. */
export function withSaved(log, { refused, ...fields }, now) {
  const previous = log.sessions.find((session) => session.id === fields.id);
  const stamp = previous ? Math.max(now, Date.parse(previous.updatedAt) + 1) : now;
  const saved = { ...fields, updatedAt: new Date(stamp).toISOString(), syncState: "local" };
  const sessions = without(log.sessions, saved.id);
  const older = sessions.findIndex((session) => newestFirst(saved, session) < 0);
  sessions.splice(older === -1 ? sessions.length : older, 0, saved);
  return { ...log, sessions };
}

/** The server is told even of a session that looks unsent, since it may have arrived and only its answer been lost. */
export const withDeleted = (log, id) => ({
  ...log,
  sessions: without(log.sessions, id),
  pendingDeletes: [...log.pendingDeletes, id],
});

/** Takes in what the server holds: sessions, and `{ id, deleted: true }` for deleted ones. */
function withServerVersions(log, versions) {
  const byId = new Map(log.sessions.map((session) => [session.id, session]));
  for (const { userId, ...version } of versions) {
    const mine = byId.get(version.id);
    if (version.deleted || log.pendingDeletes.includes(version.id)) byId.delete(version.id);
    else if (!mine || !isUnsent(mine) || !replacesStored(mine, version)) byId.set(version.id, version);
  }
  return { ...log, sessions: [...byId.values()].sort(newestFirst) };
}

const withRefusal = (log, sent) => ({
  ...log,
  sessions: log.sessions.map((session) => (session === sent ? { ...session, refused: true } : session)),
});

const withDeleteSent = (log, id) => ({ ...log, pendingDeletes: log.pendingDeletes.filter((other) => other !== id) });

const REFUSALS = [400, 404, 413, 422];
const SERVER_FAULT = 500;

/**
 * Sends what is unsent, then fetches what changed. Any request may be lost or repeated, and the user may edit
 * meanwhile; run one sync of a log at a time. Rejects if there is reason to try again.
 *
 * `read()` gives the log and `update(log => log)` changes it. `server` has `put(session)`, `remove(id)` and
 * `changes({ since, limit })`, which reject with the HTTP `status` when there was an answer.
 */
export async function syncLog({ read, update, server }) {
  let fault;
  // Trouble with one entry must not hold up the others. With no connection or no sign-in, none can go.
  async function send(request, onRefusal) {
    try {
      await request();
    } catch (error) {
      if (REFUSALS.includes(error.status)) onRefusal();
      else if (error.status === SERVER_FAULT) fault = error;
      else throw error;
    }
  }

  for (const id of read().pendingDeletes) {
    const settle = () => update((log) => withDeleteSent(log, id));
    await send(() => server.remove(id).then(settle), settle);
  }

  for (const session of read().sessions.filter(isUnsent)) {
    await send(
      () => server.put(session).then((held) => update((log) => withServerVersions(log, [held]))),
      () => session.refused || update((log) => withRefusal(log, session)),
    );
  }

  for (let more = true; more;) {
    const page = await server.changes({ since: read().cursor, limit: PAGE_SIZE });
    if (page.sessions.length > 0) update((log) => ({ ...withServerVersions(log, page.sessions), cursor: page.cursor }));
    more = page.more;
  }

  if (fault) throw fault;
}
