import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import i18n from "../i18n";
import { showToast } from "./prompts";

/** AsyncStorage as one account sees it. No key is shared with another account on the same phone. */
export function accountStorage(userId) {
  const prefix = `account:${userId}:`;
  return {
    getItem: (key) => AsyncStorage.getItem(prefix + key),
    setItem: (key, value) => AsyncStorage.setItem(prefix + key, value),
    removeItem: (key) => AsyncStorage.removeItem(prefix + key),
    keys: async () =>
      (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length)),
  };
}

const changeListeners = [];
const eraseListeners = [];

/** `listener(userId or null)` runs, and is awaited, before that account's screens are shown. Register on import. */
export const whenAccountChanges = (listener) => void changeListeners.push(listener);

/** `listener(userId)` removes what an account keeps outside accountStorage, such as files. */
export const whenAccountErased = (listener) => void eraseListeners.push(listener);

let lastOpening = Promise.resolve();

/** Switches every store to an account, or to none. One switch ends before the next begins. */
export function openAccountStores(userId) {
  const open = () => Promise.all(changeListeners.map((listener) => listener(userId)));
  lastOpening = lastOpening.then(open, open);
  return lastOpening;
}

export async function eraseAccountData(userId) {
  const storage = accountStorage(userId);
  await Promise.all((await storage.keys()).map(storage.removeItem));
  await Promise.all(eraseListeners.map((listener) => listener(userId)));
}

/** Makes a store's `await setState(...)` false, so that a form can stay open. */
function reportFailedSave() {
  showToast(i18n.t("common.errors.not_saved"));
  return false;
}

/**
 * A persisted zustand store that holds the signed-in account's state only.
 * `options` are those of zustand's persist: a `version`, and `migrate` and `partialize` where needed.
 */
export function createAccountStore(name, initialState, options) {
  let source = null;
  // Unset until the stored state is in, so that an empty store is never written over it.
  let target = null;

  const store = create(
    persist(initialState, {
      ...options,
      name,
      skipHydration: true,
      storage: createJSONStorage(() => ({
        getItem: async (key) => (await source?.getItem(key)) ?? null,
        setItem: (key, value) => target?.setItem(key, value).catch(reportFailedSave),
        removeItem: (key) => target?.removeItem(key),
      })),
    }),
  );

  whenAccountChanges(async (userId) => {
    target = null;
    source = userId ? accountStorage(userId) : null;
    store.setState(store.getInitialState(), true);
    await store.persist.rehydrate();
    if (!store.persist.hasHydrated()) throw new Error(`The stored "${name}" could not be read`);
    target = source;
  });
  return store;
}
