import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { STRINGS } from "./strings";

/** Each language under its own name, in the order of the lists in strings.js. */
export const LANGUAGES = [
  { value: "en", label: "English" },
  { value: "hi", label: "हिन्दी" },
  { value: "hinglish", label: "Hinglish" },
];

const stringsOf = (position) =>
  Object.fromEntries(Object.entries(STRINGS).map(([subject, files]) => [subject, files[position]]));

const i18n = createInstance();
i18n.use(initReactI18next).init({
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  resources: Object.fromEntries(LANGUAGES.map(({ value }, position) => [value, { translation: stringsOf(position) }])),
  // React shows text as text, so escaping here would show users their own apostrophes as entities.
  interpolation: { escapeValue: false },
});

export default i18n;
