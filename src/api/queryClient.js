import { experimental_createQueryPersister as createQueryPersister } from "@tanstack/query-persist-client-core";
import { focusManager, onlineManager, QueryClient } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { accountStorage, whenAccountChanges } from "../state/accountStorage";
import { watchConnection } from "../utils/watchConnection";

onlineManager.setEventListener(watchConnection);
AppState.addEventListener("change", (state) => focusManager.setFocused(state === "active"));

export const isOnline = () => onlineManager.isOnline();
export const onConnectionChange = (listener) => onlineManager.subscribe(listener);
export const useOnline = () => useSyncExternalStore(onConnectionChange, isOnline);

let storage = null;

// One entry per query, since Android cannot read an entry larger than 2 MB. A cache that fails to save loses nothing.
const persister = createQueryPersister({
  prefix: "cache",
  buster: "1",
  maxAge: Infinity,
  storage: {
    getItem: async (key) => storage?.getItem(key),
    setItem: async (key, value) => storage?.setItem(key, value).catch(() => {}),
    removeItem: async (key) => storage?.removeItem(key),
  },
});

export const queryClient = new QueryClient({
  defaultOptions: {
    // "always" makes a request fail at once when offline, so that the screen can say so in place of spinning.
    queries: { persister: persister.persisterFn, networkMode: "always", retry: false, refetchOnReconnect: true },
    mutations: { networkMode: "always" },
  },
});

/** Puts a server's answer in the cache, and on the phone for offline use. */
export function keepAnswer(queryKey, data) {
  queryClient.setQueryData(queryKey, data);
  return persister.persistQueryByKey(queryKey, queryClient);
}

/** Drops one query from the cache and from the phone. */
export async function forgetAnswer(queryKey) {
  const { queryHash } = queryClient.defaultQueryOptions({ queryKey });
  queryClient.removeQueries({ queryKey, exact: true });
  await storage?.removeItem(`cache-${queryHash}`);
}

whenAccountChanges((userId) => {
  storage = userId ? accountStorage(userId) : null;
  queryClient.clear();
});
