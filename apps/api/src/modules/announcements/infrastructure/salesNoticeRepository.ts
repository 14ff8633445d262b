import { and, eq, exists, isNull, notExists } from "drizzle-orm";

import type { Executor, Transaction } from "../../../database/connection.ts";
import { users } from "../../accounts/index.ts";
import { bookings, isActiveBooking } from "../../bookings/index.ts";
import { events, roomOptions, type EventRow } from "../../events/index.ts";
import { salesNotices } from "./tables.ts";

/** The published events that have an option on sale and no sales notice. Some may have started. */
export function listUnannouncedEvents(executor: Executor): Promise<EventRow[]> {
  const notices = executor.select().from(salesNotices).where(eq(salesNotices.eventId, events.id));
  const optionsOnSale = executor
    .select()
    .from(roomOptions)
    .where(and(eq(roomOptions.eventId, events.id), eq(roomOptions.saleStatus, "on_sale")));
  return executor
    .select()
    .from(events)
    .where(and(eq(events.publicationStatus, "open"), notExists(notices), exists(optionsOnSale)));
}

/** Returns false when the event already has a notice. A concurrent call waits for this transaction. */
export async function insertSalesNotice(transaction: Transaction, eventId: string): Promise<boolean> {
  const rows = await transaction.insert(salesNotices).values({ eventId }).onConflictDoNothing().returning();
  return rows.length > 0;
}

/** The subscribers who have no active booking for the event. */
export async function listUnbookedSubscriberIds(executor: Executor, eventId: string): Promise<string[]> {
  const rows = await executor
    .select({ id: users.id })
    .from(users)
    .leftJoin(bookings, and(eq(bookings.userId, users.id), eq(bookings.eventId, eventId), isActiveBooking))
    .where(and(eq(users.isSubscribedToNewEvents, true), isNull(bookings.id)));
  return rows.map((row) => row.id);
}
