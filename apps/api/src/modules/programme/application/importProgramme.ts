import type { ImportedSession } from "@rueda/shared/schemas/programme";

import type { Dependencies } from "../../../dependencies.ts";
import { requireEvent } from "../../events/index.ts";
import { parseSessions } from "../domain/parseSessions.ts";
import { planImport } from "../domain/planImport.ts";
import { readSheets } from "../infrastructure/readSheets.ts";
import { listSessions, upsertSessions } from "../infrastructure/sessionRepository.ts";
import { changeProgramme } from "./changeProgramme.ts";

/** Stores every row of the file or none. Stored sessions that the file omits are kept. */
export async function importProgramme(
  { database }: Dependencies,
  { eventId, content, dryRun }: { eventId: string; content: Buffer; dryRun: boolean }
): Promise<ImportedSession[]> {
  const event = await requireEvent(database, eventId);
  const rows = parseSessions(await readSheets(content), event);
  if (dryRun) return planImport(rows, await listSessions(database, eventId), event);

  return changeProgramme(database, eventId, async (transaction) => {
    const sessions = planImport(rows, await listSessions(transaction, eventId), event);
    await upsertSessions(transaction, sessions);
    return sessions;
  });
}
