import { and, desc, eq } from "drizzle-orm";

import type { Executor } from "../../../database/connection.ts";
import { listBlockedUsers } from "../../attendees/index.ts";
import { bookings, isActiveBooking } from "../../bookings/index.ts";
import { events } from "../../events/index.ts";

export async function isEventStored(executor: Executor, eventId: string): Promise<boolean> {
  return (await executor.$count(events, eq(events.id, eventId))) > 0;
}

/** The user's active booking for the event, or else the latest one. */
export async function findLatestBooking(executor: Executor, eventId: string, userId: string) {
  const [booking] = await executor
    .select({ id: bookings.id, status: bookings.status })
    .from(bookings)
    .where(and(eq(bookings.userId, userId), eq(bookings.eventId, eventId)))
    .orderBy(desc(isActiveBooking), desc(bookings.serialNumber))
    .limit(1);
  return booking;
}

export async function listBlockedIds(executor: Executor, blockerId: string): Promise<string[]> {
  return (await listBlockedUsers(executor, blockerId)).map((user) => user.id);
}
