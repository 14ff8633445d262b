import type {
  ImportedSession,
  ImportOptions,
  ImportPreview,
  ImportQuery
} from "@rueda/shared/schemas/programmeImport";
import { isEqual, pick } from "es-toolkit";

import type { Dependencies } from "../../../dependencies.ts";
import { requireExpectedVersion } from "../../../preconditions.ts";
import { requireEvent } from "../../events/index.ts";
import { requireValidTable } from "../../tableImport/index.ts";
import type { ImportEvent } from "../domain/parseSessionRow.ts";
import { calculateProgrammeVersion, planImport } from "../domain/planImport.ts";
import { deleteSessionRows, listSessions, upsertSessions } from "../infrastructure/sessionRepository.ts";
import { changeProgramme } from "./changeProgramme.ts";
import { notifySessionChanges } from "./notifySessionChanges.ts";
import parseProgrammeTask from "./parseProgrammeTask.ts";

type ImportInput = ImportOptions & { eventId: string; content: Buffer };

async function parseProgrammeFile(
  { database, worker }: Dependencies,
  { eventId, content, columnMapping, afterMidnight }: ImportInput
) {
  const programme = {
    event: await requireEvent(database, eventId),
    storedSessions: await listSessions(database, eventId)
  };
  const file = await worker.runTask(parseProgrammeTask, {
    ...programme,
    content,
    columnMapping,
    afterMidnight
  });
  return { programme, file };
}

export async function previewImport(dependencies: Dependencies, input: ImportInput): Promise<ImportPreview> {
  const { programme, file } = await parseProgrammeFile(dependencies, input);
  const { table, items, afterMidnight } = file;
  const plan =
    items.length > 0 ? planImport(items, programme, input.mode) : { sessions: [], absentSessions: [] };
  return { ...plan, table, afterMidnight, version: calculateProgrammeVersion(programme) };
}

function hasEventMoved(before: ImportEvent, after: ImportEvent): boolean {
  const fields = ["startDate", "endDate", "timeZone"] as const;
  return !isEqual(pick(before, fields), pick(after, fields));
}

/** Stores every row of the file or none. */
export async function importProgramme(
  dependencies: Dependencies,
  input: ImportInput & ImportQuery
): Promise<ImportedSession[]> {
  const { eventId, mode, dryRun, expectedVersion } = input;
  const { programme: parsedProgramme, file } = await parseProgrammeFile(dependencies, input);
  requireValidTable(file.table);
  if (dryRun) return planImport(file.items, parsedProgramme, mode).sessions;

  return changeProgramme(dependencies.database, eventId, async (transaction, event) => {
    const programme = { event, storedSessions: await listSessions(transaction, eventId) };
    const version = calculateProgrammeVersion(programme);
    // The file's dates and times were resolved against the event as it was before the lock.
    if (hasEventMoved(parsedProgramme.event, event)) {
      requireExpectedVersion(version, calculateProgrammeVersion(parsedProgramme));
    }

    const { sessions, absentSessions } = planImport(file.items, programme, mode);
    const changedSessions = sessions.filter((session) => session.change !== "unchanged");
    const deletedSessions = mode === "replace" ? absentSessions : [];
    const deletedIds = deletedSessions.map((session) => session.id);
    // The retry after a lost response changes nothing, and succeeds.
    if (changedSessions.length > 0 || deletedIds.length > 0) requireExpectedVersion(version, expectedVersion);

    await notifySessionChanges(transaction, dependencies, event, [
      ...changedSessions.flatMap((current) =>
        current.previous ? [{ previous: current.previous, current }] : []
      ),
      ...deletedSessions.map((previous) => ({ previous, current: null }))
    ]);
    await deleteSessionRows(transaction, deletedIds);
    await upsertSessions(transaction, changedSessions);
    return sessions;
  });
}
