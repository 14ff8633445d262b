import { normalizeLabel } from "@rueda/shared/rules/programme";
import type { ProgrammeSession } from "@rueda/shared/schemas/programme";

export type SessionFilter = "all" | "favourites" | `level:${string}`;

/** Spellings of a level that differ only in case or accents share one filter. */
export function getLevelFilter(level: string): SessionFilter {
  return `level:${normalizeLabel(level)}`;
}

export function filterSessions(
  sessions: ProgrammeSession[],
  filter: SessionFilter,
  favourites: ProgrammeSession[]
): ProgrammeSession[] {
  if (filter === "all") return sessions;
  if (filter === "favourites") return sessions.filter((session) => favourites.includes(session));
  return sessions.filter(({ level }) => level !== null && getLevelFilter(level) === filter);
}
