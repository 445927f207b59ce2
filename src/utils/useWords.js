import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { wording } from "../../rules/wording";

/** The names, meanings and reasons of measurements, in the app language. */
export function useWords() {
  const { language } = useTranslation().i18n;
  return useMemo(() => wording(language), [language]);
}
