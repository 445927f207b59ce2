import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { hasNewChanges, syncLog } from "../../rules/trainingSync";
import { api } from "../api/client";
import { queryClient } from "../api/queryClient";
import { useTrainingLog } from "./trainingLog";

const RETRY_MS = 15_000;
const REFRESH_MS = 5 * 60_000;

const serverUntil = (signal) => ({
  put: (session) => api(`/training-sessions/${session.id}`, { method: "PUT", body: session, signal }),
  remove: (id) => api(`/training-sessions/${id}`, { method: "DELETE", signal }),
  changes: (query) => api("/training-sessions", { query, signal }),
});

// As a query, a sync runs one at a time, and again when the connection returns or the app comes to the front.
const SYNC = {
  queryKey: ["training-sync"],
  persister: undefined,
  queryFn: async ({ signal }) => {
    await syncLog({ read: useTrainingLog.getState, update: useTrainingLog.setState, server: serverUntil(signal) });
    return true;
  },
};

/** Starts afresh, since a sync under way may already be past what has just changed. */
export async function syncTraining() {
  await queryClient.cancelQueries({ queryKey: SYNC.queryKey });
  await queryClient.refetchQueries({ queryKey: SYNC.queryKey });
}

/** Keeps the log in step with the server while it is mounted. */
export function useTrainingSync() {
  useQuery({
    ...SYNC,
    notifyOnChangeProps: [],
    refetchInterval: (query) => (query.state.status === "error" ? RETRY_MS : REFRESH_MS),
  });
  useEffect(() => useTrainingLog.subscribe((log, before) => hasNewChanges(log, before) && syncTraining()), []);
}

/** Whether the server has answered since the app opened, and whether the last try failed. */
export function useSyncProgress() {
  const { data, errorUpdatedAt, dataUpdatedAt } = useQuery(SYNC);
  return { heard: Boolean(data), failing: errorUpdatedAt > dataUpdatedAt };
}
