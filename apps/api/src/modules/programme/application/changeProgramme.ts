import { runTransaction, type Database, type Transaction } from "../../../database/connection.ts";
import { lockEvent, setEventScheduleEnd, type EventRow } from "../../events/index.ts";
import { getLastSessionEnd } from "../infrastructure/sessionRepository.ts";

export async function updateProgrammeEnd(transaction: Transaction, eventId: string): Promise<void> {
  const programmeEndsAt = await getLastSessionEnd(transaction, eventId);
  await setEventScheduleEnd(transaction, eventId, { programmeEndsAt });
}

/** Runs `applyChange` under the event's lock, then updates the event's `programmeEndsAt`. */
export function changeProgramme<Result>(
  database: Database,
  eventId: string,
  applyChange: (transaction: Transaction, event: EventRow) => Promise<Result>
): Promise<Result> {
  return runTransaction(database, async (transaction) => {
    const result = await applyChange(transaction, await lockEvent(transaction, eventId));
    await updateProgrammeEnd(transaction, eventId);
    return result;
  });
}
