// How the training log lies in storage. Android cannot read an entry over 2 MB, so synced sessions go in an entry for
// each month. Each unsent change has an entry of its own, which another browser tab has no cause to write over.
import { randomUUID } from "expo-crypto";
import { newestFirst, replacesStored } from "../../rules/trainingSession";

export const LOG_VERSION = 2;

const isUnsentKey = (key) => key.includes(":unsent:");
const unsentFirst = (a, b) => isUnsentKey(b) - isUnsentKey(a);

/** By key, lists of sessions and of the ids of deleted ones. */
function entriesOf(name, { sessions, pendingDeletes }) {
  const entries = new Map(pendingDeletes.map((id) => [`${name}:unsent:${id}`, [id]]));
  for (const session of sessions) {
    const place = session.syncState === "local" ? `unsent:${session.id}` : `month:${session.startedAt.slice(0, 7)}`;
    const key = `${name}:${place}`;
    if (!entries.has(key)) entries.set(key, []);
    entries.get(key).push(session);
  }
  return entries;
}

/** Of two items for one session a delete stands, or else the later edit, or else the later in the list. */
function logOf(items, cursor) {
  const deleted = new Set(items.filter((item) => !item.id));
  const standing = new Map();
  for (const session of items.filter(({ id }) => id && !deleted.has(id))) {
    const other = standing.get(session.id);
    if (!other || !replacesStored(other, session)) standing.set(session.id, session);
  }
  return { sessions: [...standing.values()].sort(newestFirst), pendingDeletes: [...deleted], cursor };
}

const sameItems = (a, b) => a.length === b?.length && a.every((item, position) => item === b[position]);

/** A storage for zustand's persist. The entry `name` itself holds the sync's cursor; in version 1 it held everything. */
export function trainingLogEntries(storage) {
  let stored = new Map();
  let storedCursor = null;
  let lastWrite = Promise.resolve();

  // In this order a write can stop anywhere: a session is in its new place before it leaves its old one, and the cursor
  // moves, or version 1's entry goes, only once all the rest is stored.
  async function write(name, log) {
    const entries = entriesOf(name, log);
    const changed = [...entries.keys()].filter((key) => !sameItems(entries.get(key), stored.get(key)));
    const emptied = [...stored.keys()].filter((key) => !entries.has(key));
    if (changed.length + emptied.length === 0 && log.cursor === storedCursor) return;

    storedCursor = null;
    for (const key of changed.sort(unsentFirst)) {
      await storage.setItem(key, JSON.stringify(entries.get(key)));
      stored.set(key, entries.get(key));
    }
    for (const key of emptied.sort(unsentFirst).reverse()) {
      await storage.removeItem(key);
      stored.delete(key);
    }
    // Other tabs watch this entry, and hear of a write only if its text differs.
    const head = { state: { cursor: log.cursor }, version: LOG_VERSION, write: randomUUID() };
    await storage.setItem(name, JSON.stringify(head));
    storedCursor = log.cursor;
  }

  function setItem(name, { state }) {
    const next = () => write(name, state);
    lastWrite = lastWrite.then(next, next);
    return lastWrite;
  }

  async function getItem(name) {
    const read = async (key) => JSON.parse(await storage.getItem(key));
    const { state: head, version } = (await read(name)) ?? { state: { cursor: 0 } };
    const keys = (await storage.keys()).filter((key) => key.startsWith(`${name}:`));
    keys.sort(unsentFirst).reverse();
    stored = new Map(await Promise.all(keys.map(async (key) => [key, (await read(key)) ?? []])));
    storedCursor = version === 1 ? null : head.cursor;

    // Version 1's cursor goes with its own sessions. Months beside it may be stale: a tab that was left open through the
    // upgrade goes on writing version 1.
    const unsent = keys.filter(isUnsentKey).map((key) => stored.get(key));
    const lists = version === 1 ? [head.sessions, head.pendingDeletes, ...unsent] : [...stored.values()];
    const state = logOf(lists.flat(), head.cursor);
    // If this fails the log still opens, and the next save tries again.
    if (version === 1) await setItem(name, { state }).catch(() => {});
    return { state, version: LOG_VERSION };
  }

  return { getItem, setItem };
}
