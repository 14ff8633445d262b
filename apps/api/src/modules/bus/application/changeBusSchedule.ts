import { runTransaction, type Database, type Transaction } from "../../../database/connection.ts";
import { selectRoutes, selectStops } from "../../busSchedule/index.ts";
import { lockEvent, setEventScheduleEnd } from "../../events/index.ts";
import { calculateBusEnd } from "../domain/busEnd.ts";

/** The caller holds the event's lock. */
export async function updateBusEnd(transaction: Transaction, eventId: string): Promise<void> {
  const stops = await selectStops(transaction, eventId);
  const routes = await selectRoutes(transaction, eventId);
  await setEventScheduleEnd(transaction, eventId, { busEndsAt: calculateBusEnd(stops, routes) });
}

/** Runs `applyChange` under the event's lock, then updates the event's `busEndsAt`. */
export function changeBusSchedule<Result>(
  database: Database,
  eventId: string,
  applyChange: (transaction: Transaction) => Promise<Result>
): Promise<Result> {
  return runTransaction(database, async (transaction) => {
    await lockEvent(transaction, eventId);
    const result = await applyChange(transaction);
    await updateBusEnd(transaction, eventId);
    return result;
  });
}
