import { getLocalTime } from "@rueda/shared/rules/eventTime";
import { localesByLanguage } from "@rueda/shared/rules/locales";
import { getProgrammeDay } from "@rueda/shared/rules/programme";
import type { Language } from "@rueda/shared/schemas/fields";
import type { ProgrammeSession } from "@rueda/shared/schemas/programme";
import { compact, upperFirst } from "es-toolkit";

import type { DocumentSection } from "../../bookingDocuments/index.ts";

const dayFormatOptions = { weekday: "long", day: "numeric", month: "long", timeZone: "UTC" } as const;

/** One section per programme day. `sessions` must be in order of their start. */
export function buildProgrammeDays(
  sessions: ProgrammeSession[],
  timeZone: string,
  language: Language
): DocumentSection[] {
  const formatTime = (instant: string) => getLocalTime(new Date(instant), timeZone);
  const sessionsByDay = Map.groupBy(sessions, (session) => getProgrammeDay(session.start, timeZone));

  return [...sessionsByDay].map(([day, daySessions]) => ({
    title: upperFirst(new Date(day).toLocaleDateString(localesByLanguage[language], dayFormatOptions)),
    blocks: daySessions.map(({ title, start, end, room, teacher, level }) => ({
      heading: title,
      text: compact([`${formatTime(start)}–${formatTime(end)}`, room, teacher, level]).join(" · ")
    }))
  }));
}
