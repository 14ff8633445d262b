import { localesByLanguage } from "@rueda/shared/rules/locales";
import type { Language } from "@rueda/shared/schemas/fields";
import { sortBy } from "es-toolkit";

import type { NotificationText } from "../../notifications/index.ts";
import type { SessionChange } from "./sessionChange.ts";
import { sessionChangeTexts } from "./sessionChangeTexts.ts";

const MAX_LISTED_CHANGE_COUNT = 5;

/** Returns a function that describes one user's changes. Reuse it: `Intl.DateTimeFormat` is slow to construct. */
export function createChangeFormatter(language: Language, timeZone: string) {
  const texts = sessionChangeTexts[language];
  const startFormat = new Intl.DateTimeFormat(localesByLanguage[language], {
    weekday: "short",
    day: "numeric",
    month: "short",
    hour: "2-digit",
    minute: "2-digit",
    timeZone
  });

  function formatLine({ previous, current }: SessionChange): string {
    if (!current) return texts.deleted(previous.title);
    return texts.moved(current.title, startFormat.format(new Date(current.start)), current.room);
  }

  return function formatChanges(changes: SessionChange[]): NotificationText {
    const lines = sortBy(changes, [(change) => change.previous.start])
      .slice(0, MAX_LISTED_CHANGE_COUNT)
      .map(formatLine);
    if (changes.length > lines.length) lines.push(texts.remainder(changes.length - lines.length));
    return {
      title: changes.length === 1 ? texts.singleTitle : texts.multipleTitle(changes.length),
      body: lines.join("\n")
    };
  };
}
