import type { Language } from "../schemas/fields.ts";

/** The locale whose date and money formats each language uses. */
export const localesByLanguage: Record<Language, string> = {
  es: "es-ES",
  en: "en-GB",
  fr: "fr-FR",
  de: "de-DE",
  it: "it-IT",
  pt: "pt-PT"
};
