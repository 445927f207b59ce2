import { NAME_MAX_LENGTH } from "../../rules/profile";
import i18n from "../i18n";

/** What is wrong with a typed name, in the app language, or undefined. */
export function nameProblem(name) {
  const { length } = name.trim();
  if (length === 0) return i18n.t("account.nameMissing");
  return length > NAME_MAX_LENGTH ? i18n.t("account.nameTooLong", { max: NAME_MAX_LENGTH }) : undefined;
}
