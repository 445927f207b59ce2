import i18n from ".";
import { STRINGS } from "./strings";

/** An error in the app language: any subject's `errors.<code>`, else the server's own words, else a general line. */
export function errorText(error) {
  const key = Object.keys(STRINGS)
    .map((subject) => `${subject}.errors.${error?.code}`)
    .find((candidate) => i18n.exists(candidate));
  if (key) return i18n.t(key, { replace: error.details });
  return error?.status >= 400 && error.status < 500 && error.message ? error.message : i18n.t("common.errors.unknown");
}
