import { errorText } from "../i18n/errorText";
import Notice from "./Notice";

/** Why an action failed. With no `error` it shows nothing. */
export default function ErrorNotice({ error }) {
  return error ? <Notice tone="error" text={errorText(error)} /> : null;
}
