import { translatorFor, wording } from "../rules/wording.js";
import en from "./words/en/index.js";
import hi from "./words/hi/index.js";
import hinglish from "./words/hinglish/index.js";

export const COACH_WORDS = { en, hi, hinglish };

const i18n = translatorFor(COACH_WORDS);

/** The coach's own sentences in one language as `t`, with the measurements' names, meanings and units beside it. */
export const coachWords = (lang) => ({ ...wording(lang), t: i18n.getFixedT(lang) });
