import { openSettings } from "expo-linking";
import i18n from "../../i18n";
import { showToast } from "../../state/prompts";
import { saveToLibrary } from "./phoneLibrary";

/** Saves the file that `getFile` resolves with to the phone's library, and says how it went. */
export async function saveVideo(getFile) {
  try {
    await saveToLibrary(await getFile());
    showToast(i18n.t("film.saved"));
  } catch (error) {
    if (error.code !== "save_denied") showToast(i18n.t("film.notSaved"));
    else showToast(i18n.t("film.saveDenied"), { label: i18n.t("film.openSettings"), onPress: openSettings });
  }
}
