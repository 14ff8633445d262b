import { eq } from "drizzle-orm";

import type { Executor } from "../../../database/connection.ts";
import { bookings } from "../../bookings/index.ts";
import { events } from "../../events/index.ts";

export function listUserBookings(executor: Executor, userId: string) {
  return executor
    .select({ booking: bookings, event: events })
    .from(bookings)
    .innerJoin(events, eq(events.id, bookings.eventId))
    .where(eq(bookings.userId, userId));
}
