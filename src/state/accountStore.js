import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import i18n from "../i18n";
import { watchOtherTabs } from "../utils/watchOtherTabs";
import { accountStorage, whenAccountChanges } from "./accountStorage";
import { showToast } from "./prompts";

const inOneEntry = (storage) => createJSONStorage(() => storage);

/** Makes a store's `await setState(...)` false, so that a form can stay open. */
function reportFailedSave() {
  showToast(i18n.t("common.errors.not_saved"));
  return false;
}

/**
 * A persisted zustand store that holds the signed-in account's state only, and follows what other browser tabs store.
 * `options` are those of zustand's persist: a `version`, and `migrate` and `partialize` where needed.
 * `layout(storage)` may give persist a storage that spreads the state over several entries.
 */
export function createAccountStore(name, initialState, { layout = inOneEntry, ...options }) {
  let source = null;
  // Unset until the stored state is in, so that an empty store is never written over it.
  let target = null;
  let storedKey = null;

  const store = create(
    persist(initialState, {
      ...options,
      name,
      skipHydration: true,
      storage: {
        getItem: async (key) => (await source?.getItem(key)) ?? null,
        setItem: (key, value) => target?.setItem(key, value).catch(reportFailedSave),
      },
    }),
  );

  whenAccountChanges(async (userId) => {
    const storage = userId ? accountStorage(userId) : null;
    target = null;
    source = storage && layout(storage);
    storedKey = storage?.fullKey(name);
    store.setState(store.getInitialState(), true);
    await store.persist.rehydrate();
    if (!store.persist.hasHydrated()) throw new Error(`The stored "${name}" could not be read`);
    target = source;
  });

  watchOtherTabs((key) => target && key === storedKey && store.persist.rehydrate());
  return store;
}
