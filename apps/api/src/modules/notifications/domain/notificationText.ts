import { localesByLanguage } from "@rueda/shared/rules/locales";
import type { EventDates } from "@rueda/shared/schemas/events";
import type { Language } from "@rueda/shared/schemas/fields";

export interface NotificationText {
  title: string;
  body: string;
}

/** The title and body of one notification, in every language. */
export type NotificationTemplates<Values> = Record<Language, (values: Values) => NotificationText>;

export function formatEuros(cents: number, language: Language): string {
  return (cents / 100).toLocaleString(localesByLanguage[language], { style: "currency", currency: "EUR" });
}

/** Formats a `YYYY-MM-DD` date as its day and month. */
export function formatDayAndMonth(date: string, language: Language): string {
  return new Date(date).toLocaleDateString(localesByLanguage[language], {
    day: "numeric",
    month: "long",
    timeZone: "UTC"
  });
}

export function formatEventDays({ startDate, endDate }: EventDates, language: Language): string {
  const format = new Intl.DateTimeFormat(localesByLanguage[language], { dateStyle: "long", timeZone: "UTC" });
  return format.formatRange(new Date(startDate), new Date(endDate));
}
