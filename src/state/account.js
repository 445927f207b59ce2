import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { api, authorise } from "../api/client";
import i18n from "../i18n";
import { eraseToken, readToken, writeToken } from "../utils/tokenVault";
import { openAccountStores } from "./accountStorage";

/**
 * Who is signed in. `phase` is "opening", "signedOut", "signedIn" or "unreadable" (the phone's storage failed).
 * `expiredEmail` is set when the server ended the sign-in.
 */
export const useAccount = create(
  persist(
    () => ({
      phase: "opening",
      user: null,
      expiredEmail: null,
      appLang: getLocales()[0]?.languageCode === "hi" ? "hi" : "en",
    }),
    {
      name: "account",
      version: 1,
      skipHydration: true,
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ user, expiredEmail, appLang }) => ({ user, expiredEmail, appLang }),
    },
  ),
);

/** GET /me as last seen. It stays set while the signed-in screens are on show. */
export const useUser = () => useAccount((account) => account.user);
export const setUser = (user) => void useAccount.setState({ user });

function showLanguage(appLang) {
  useAccount.setState({ appLang });
  i18n.changeLanguage(appLang);
}

async function enter(token, user) {
  await openAccountStores(user.id);
  authorise({ token, onRejected: () => signOut({ expiredEmail: user.email ?? "" }) });
  useAccount.setState({ phase: "signedIn", user, expiredEmail: null });
}

/** Picks up where the last launch left off. It needs no network. */
export async function resumeAccount() {
  await useAccount.persist.rehydrate();
  const { user, appLang } = useAccount.getState();
  i18n.changeLanguage(appLang);
  try {
    const token = user && (await readToken());
    if (token) await enter(token, user);
    else useAccount.setState({ phase: "signedOut" });
  } catch {
    useAccount.setState({ phase: "unreadable" });
  }
}

export const requestCode = (email) => api("/auth/email-code", { method: "POST", body: { email: email.trim() } });

/** Takes the server's answer to a sign-in. A new user keeps the language that they chose on the Sign-in screen. */
export async function signIn({ token, user }) {
  await writeToken(token);
  if (user.profileComplete) showLanguage(user.appLang);
  await enter(token, user);
}

/** Returns to Sign-in. What the account stored on the phone stays, so queued work resumes when it signs in again. */
export async function signOut({ expiredEmail = null } = {}) {
  // Ends the token on the server too, when it can be reached.
  if (expiredEmail === null) api("/auth/sign-out", { method: "POST" }).catch(() => {});
  authorise(null);
  useAccount.setState({ phase: "signedOut", user: null, expiredEmail });
  await Promise.all([eraseToken(), openAccountStores(null)]);
}

/** Fetches the balances again. Offline, the last known ones stay. */
export const refreshUser = () => api("/me").then(setUser, () => {});

export const updateProfile = (changes) => api("/me", { method: "PATCH", body: changes }).then(setUser);

/** Takes effect at once, offline too. The server's copy only sets the language on the next phone. */
export function setAppLanguage(appLang) {
  showLanguage(appLang);
  if (useAccount.getState().phase === "signedIn") updateProfile({ appLang }).catch(() => {});
}
