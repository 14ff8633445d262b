import type { ScheduleMove } from "@rueda/shared/rules/eventTime";
import { moveSessionPeriod } from "@rueda/shared/rules/programme";

import { applyVersionedEdit } from "../../../applyVersionedEdit.ts";
import type { Transaction } from "../../../database/connection.ts";
import { listSessions, upsertSessions } from "../infrastructure/sessionRepository.ts";
import { updateProgrammeEnd } from "./changeProgramme.ts";

/** Moves every session of the event at its local time. The caller holds the event's lock. */
export async function moveProgrammeSessions(
  transaction: Transaction,
  eventId: string,
  move: ScheduleMove
): Promise<void> {
  const sessions = await listSessions(transaction, eventId);
  const movedSessions = sessions.map((session) =>
    applyVersionedEdit(session, moveSessionPeriod(session, move))
  );
  await upsertSessions(transaction, movedSessions);
  await updateProgrammeEnd(transaction, eventId);
}
