import { hash, randomUUID } from "node:crypto";

import { listSessionWarnings } from "@rueda/shared/rules/programme";
import type { ProgrammeSession } from "@rueda/shared/schemas/programme";
import type { ImportedSession, ImportMode, ImportPreview } from "@rueda/shared/schemas/programmeImport";
import { difference } from "es-toolkit";

import { applyVersionedEdit } from "../../../applyVersionedEdit.ts";
import { matchSessions } from "./matchSessions.ts";
import type { ImportEvent } from "./parseSessionRow.ts";
import type { FileSession } from "./parseSessions.ts";

/** 48 bits of the hash, which a JSON number holds exactly. */
const VERSION_BYTE_COUNT = 6;

interface StoredProgramme {
  event: ImportEvent & { id: string };
  storedSessions: ProgrammeSession[];
}

export function calculateProgrammeVersion({ event, storedSessions }: StoredProgramme): number {
  const sessionVersions = storedSessions.map(({ id, version }) => [id, version]);
  const state = JSON.stringify([event.startDate, event.endDate, event.timeZone, sessionVersions]);
  return hash("sha256", state, "buffer").readUIntBE(0, VERSION_BYTE_COUNT);
}

function planSession(
  { isAfterMidnight, ...row }: FileSession,
  previous: ProgrammeSession | undefined,
  event: StoredProgramme["event"]
): ImportedSession {
  // A column that the file lacks keeps its stored value.
  const { teacher = previous?.teacher ?? null, level = previous?.level ?? null } = row;
  const fields = { ...row, teacher, level };
  const annotations = { isAfterMidnight, warnings: listSessionWarnings(row, event) };
  if (!previous) {
    return { ...fields, ...annotations, id: randomUUID(), eventId: event.id, version: 1, change: "added" };
  }

  const session = { ...applyVersionedEdit(previous, fields), ...annotations };
  return session.version === previous.version
    ? { ...session, change: "unchanged" }
    : { ...session, change: "updated", previous };
}

/** A row that matches a stored session takes its `id`, which keeps the attendees' favourites. */
export function planImport(
  rows: FileSession[],
  { event, storedSessions }: StoredProgramme,
  mode: ImportMode
): Pick<ImportPreview, "sessions" | "absentSessions"> {
  const matches = matchSessions(rows, storedSessions, { mode, timeZone: event.timeZone });
  return {
    sessions: rows.map((row) => planSession(row, matches.get(row), event)),
    absentSessions: difference(storedSessions, [...matches.values()])
  };
}
