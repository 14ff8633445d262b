import { localesByLanguage } from "@rueda/shared/rules/locales";
import type { Language } from "@rueda/shared/schemas/fields";

export function formatDateTime(instant: string, timeZone: string, language: Language): string {
  return new Date(instant).toLocaleString(localesByLanguage[language], {
    dateStyle: "long",
    timeStyle: "short",
    timeZone
  });
}
