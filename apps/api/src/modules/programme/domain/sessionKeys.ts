import { getProgrammeDay, normalizeLabel } from "@rueda/shared/rules/programme";
import type { SessionFields } from "@rueda/shared/schemas/programme";

/** Two sessions of an event with equal keys are duplicates. */
export function getSessionKey({ title, start, room }: SessionFields): string {
  return JSON.stringify([normalizeLabel(title), Date.parse(start), normalizeLabel(room)]);
}

/** Stays equal when a session moves to another time or room within its programme day. */
export function getTitleAndDayKey({ title, start }: SessionFields, timeZone: string): string {
  return JSON.stringify([normalizeLabel(title), getProgrammeDay(start, timeZone)]);
}
