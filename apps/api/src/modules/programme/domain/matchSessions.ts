import { getProgrammeDay, normalizeLabel } from "@rueda/shared/rules/programme";
import type { ProgrammeSession } from "@rueda/shared/schemas/programme";
import type { ImportMode } from "@rueda/shared/schemas/programmeImport";
import { sortBy, zip } from "es-toolkit";

import type { FileSession } from "./parseSessions.ts";

type Attribute = "title" | "start" | "day" | "room" | "teacher" | "level";
type Candidate<Session> = Record<Attribute, string> & { session: Session };

interface Match {
  row: Candidate<FileSession>;
  stored: Candidate<ProgrammeSession>;
}

const duplicateAttributes: Attribute[] = ["title", "start", "room"];

/** The attributes that a row shares with the stored session that it revises, from the most certain. */
const matchRules: Attribute[][] = [
  duplicateAttributes,
  ["title", "day", "room", "teacher", "level"],
  ["title", "start"],
  ["title", "day", "room"],
  ["title", "day"],
  ["title", "teacher", "level"],
  ["title"],
  ["start", "room"]
];

function buildCandidates<Session extends FileSession | ProgrammeSession>(
  sessions: Session[],
  timeZone: string
): Set<Candidate<Session>> {
  const candidates = sessions.map((session) => ({
    session,
    title: normalizeLabel(session.title),
    start: session.start,
    day: getProgrammeDay(session.start, timeZone),
    room: normalizeLabel(session.room),
    teacher: normalizeLabel(session.teacher ?? ""),
    level: normalizeLabel(session.level ?? "")
  }));
  return new Set(sortBy(candidates, ["start"]));
}

function hasEqualAttributes({ row, stored }: Match, attributes: Attribute[]): boolean {
  return attributes.every((attribute) => row[attribute] === stored[attribute]);
}

/** Another title with another teacher is a different class in the same slot, not a renamed one. */
function isDifferentClass({ row, stored }: Match): boolean {
  const hasBothTeachers = row.teacher !== "" && stored.teacher !== "";
  return row.title !== stored.title && hasBothTeachers && row.teacher !== stored.teacher;
}

/** Under each rule, equally many rows and stored sessions with the same attributes pair up in order of start. */
function listMatches(rows: FileSession[], storedSessions: ProgrammeSession[], timeZone: string): Match[] {
  const unmatchedRows = buildCandidates(rows, timeZone);
  const unmatchedStored = buildCandidates(storedSessions, timeZone);
  const matches: Match[] = [];

  for (const attributes of matchRules) {
    const getKey = (candidate: Candidate<unknown>) =>
      JSON.stringify(attributes.map((name) => candidate[name]));
    const storedByKey = Map.groupBy(unmatchedStored, getKey);
    for (const [key, rowGroup] of Map.groupBy(unmatchedRows, getKey)) {
      const storedGroup = storedByKey.get(key);
      if (storedGroup?.length !== rowGroup.length) continue;
      for (const [row, stored] of zip(rowGroup, storedGroup)) {
        if (isDifferentClass({ row, stored })) continue;
        matches.push({ row, stored });
        unmatchedRows.delete(row);
        unmatchedStored.delete(stored);
      }
    }
  }
  return matches;
}

/** An added file, such as a second room's or another day's timetable, can repeat a title without moving it. */
function filterAddModeMatches(matches: Match[], rowCount: number, storedCount: number): Match[] {
  const hasDuplicate = matches.some((match) => hasEqualAttributes(match, duplicateAttributes));
  const retimedMatches = matches.filter((match) => hasEqualAttributes(match, ["title", "day", "room"]));
  const isRevision = hasDuplicate || (rowCount > 1 && retimedMatches.length === rowCount);
  if (!isRevision) return [];
  const coversProgramme = matches.length === storedCount;
  return coversProgramme ? matches : matches.filter((match) => hasEqualAttributes(match, ["day"]));
}

/** The stored session that each row repeats, retimes, moves or renames. */
export function matchSessions(
  rows: FileSession[],
  storedSessions: ProgrammeSession[],
  { mode, timeZone }: { mode: ImportMode; timeZone: string }
): Map<FileSession, ProgrammeSession> {
  const allMatches = listMatches(rows, storedSessions, timeZone);
  const matches =
    mode === "add" ? filterAddModeMatches(allMatches, rows.length, storedSessions.length) : allMatches;
  return new Map(matches.map(({ row, stored }) => [row.session, stored.session]));
}
