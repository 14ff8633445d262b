import { normalizeLabel } from "@rueda/shared/rules/programme";
import type { SessionFields } from "@rueda/shared/schemas/programme";

/** Two sessions of an event with equal keys are duplicates. */
export function getSessionKey({
  title,
  start,
  room
}: Pick<SessionFields, "title" | "start" | "room">): string {
  return JSON.stringify([normalizeLabel(title), start, normalizeLabel(room)]);
}
