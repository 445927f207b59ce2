import { wording, WORDS } from "../../rules/wording";
import i18n from "../i18n";
import { errorText } from "../i18n/errorText";

const NOT_THE_CLIPS_FAULT = ["cancelled", "upload_abandoned", "server_fault"];

const hasWording = (code) => code in WORDS.en.reason || code in WORDS.en.refusal;

/** Whether filming again is the cure for a failure. */
export const isAboutFootage = (code) => hasWording(code) && !NOT_THE_CLIPS_FAULT.includes(code);

/** Why a clip was refused or an analysis failed, in the app language. Takes `{ code, params }` or an ApiError. */
export const failureText = (failure) =>
  hasWording(failure.code)
    ? wording(i18n.language).reason(failure.code, failure.params ?? failure.details?.params)
    : errorText(failure);
