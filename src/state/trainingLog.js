import { randomUUID } from "expo-crypto";
import { EMPTY_LOG, withDeleted, withSaved } from "../../rules/trainingSync";
import { createAccountStore } from "./accountStore";
import { LOG_VERSION, trainingLogEntries } from "./trainingLogEntries";

/** The signed-in account's log, as rules/trainingSync.js describes it. */
export const useTrainingLog = createAccountStore("training-log", () => EMPTY_LOG, {
  version: LOG_VERSION,
  layout: trainingLogEntries,
});

export const useSessions = () => useTrainingLog((log) => log.sessions);

/** Shows at once. Resolves with whether the phone could also store it. */
export async function saveSession(session) {
  return (await useTrainingLog.setState((log) => withSaved(log, session, Date.now()))) !== false;
}

export const deleteSession = (id) => useTrainingLog.setState((log) => withDeleted(log, id));

/** A deleted id stays deleted on every phone, so the session comes back under a new one. */
export const restoreSession = (session) => saveSession({ ...session, id: randomUUID() });
