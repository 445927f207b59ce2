import { createInstance } from "i18next";
import en from "./words/en.js";

export const LANGUAGES = ["en", "hi", "hinglish"];
export const WORDS = { en, hi: en, hinglish: en };

const i18n = createInstance();
i18n.init({
  resources: Object.fromEntries(LANGUAGES.map((lang) => [lang, { translation: WORDS[lang] }])),
  fallbackLng: "en",
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function wording(lang) {
  const t = i18n.getFixedT(lang);
  return { t, refusal: ({ code, params }) => t(`refusal.${code}`, params) };
}
