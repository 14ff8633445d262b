import { runTransaction, type Database, type Transaction } from "../../../database/connection.ts";
import { lockEvent, setEventScheduleEnd } from "../../events/index.ts";
import { getLastSessionEnd } from "../infrastructure/sessionRepository.ts";

/** Runs `work` under the event's lock, then reports the programme's new end to the event. */
export function changeProgramme<Result>(
  database: Database,
  eventId: string,
  work: (transaction: Transaction) => Promise<Result>
): Promise<Result> {
  return runTransaction(database, async (transaction) => {
    await lockEvent(transaction, eventId);
    const result = await work(transaction);
    const programmeEndsAt = await getLastSessionEnd(transaction, eventId);
    await setEventScheduleEnd(transaction, eventId, { programmeEndsAt });
    return result;
  });
}
