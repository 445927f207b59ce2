import { api } from "../api/client";
import i18n from "../i18n";
import { signOut, useAccount } from "./account";
import { eraseAccountData } from "./accountStorage";
import { showToast } from "./prompts";

/** Deletes the account on the server, then everything that it stored on this phone. */
export async function deleteAccount() {
  const { id } = useAccount.getState().user;
  let message = "settings.deleted";
  try {
    await api("/me", { method: "DELETE" });
  } catch (error) {
    // Another request can meet the deletion's 401 first, and a second try meets it when the first answer was lost.
    if (error.status !== 401 && error.code !== "signed_out") throw error;
    message = "settings.phoneCleared";
  }
  await signOut();
  await eraseAccountData(id);
  showToast(i18n.t(message));
}
