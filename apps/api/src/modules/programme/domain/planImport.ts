import { randomUUID } from "node:crypto";

import type { Event } from "@rueda/shared/schemas/events";
import type { ImportedSession, ProgrammeSession, SessionFields } from "@rueda/shared/schemas/programme";
import { difference, isEqual } from "es-toolkit";

import { applyVersionedEdit } from "../../../applyVersionedEdit.ts";
import { getSessionKey, getTitleAndDayKey } from "./sessionKeys.ts";

type Matches = Map<SessionFields, ProgrammeSession>;

/** Pairs a row with a stored session when each is the only one with its key. */
function matchByKey(
  rows: SessionFields[],
  storedSessions: ProgrammeSession[],
  getKey: (session: SessionFields) => string
): Matches {
  const storedByKey = Map.groupBy(storedSessions, getKey);
  const matches: Matches = new Map();
  for (const [key, [row, secondRow]] of Map.groupBy(rows, getKey)) {
    const [stored, secondStored] = storedByKey.get(key) ?? [];
    if (row && stored && !secondRow && !secondStored) matches.set(row, stored);
  }
  return matches;
}

function matchStoredSessions(
  rows: SessionFields[],
  storedSessions: ProgrammeSession[],
  timeZone: string
): Matches {
  const exactMatches = matchByKey(rows, storedSessions, getSessionKey);
  const movedMatches = matchByKey(
    difference(rows, [...exactMatches.keys()]),
    difference(storedSessions, [...exactMatches.values()]),
    (session) => getTitleAndDayKey(session, timeZone)
  );
  const isRetimed = rows.length > 1 && rows.every((row) => movedMatches.get(row)?.room === row.room);
  // Any other file is an addition, such as a second room's timetable, and moves nothing.
  const isRevision = exactMatches.size > 0 || isRetimed;
  return new Map(isRevision ? [...exactMatches, ...movedMatches] : []);
}

/** A row that matches a stored session takes its `id`, which keeps the attendees' favourites. */
export function planImport(
  rows: SessionFields[],
  storedSessions: ProgrammeSession[],
  event: Pick<Event, "id" | "timeZone">
): ImportedSession[] {
  const matches = matchStoredSessions(rows, storedSessions, event.timeZone);
  return rows.map((row) => {
    const previous = matches.get(row);
    if (!previous) return { ...row, id: randomUUID(), eventId: event.id, version: 1, change: "added" };
    const session = applyVersionedEdit(previous, row);
    return isEqual(session, previous)
      ? { ...session, change: "unchanged" }
      : { ...session, change: "updated", previous };
  });
}
