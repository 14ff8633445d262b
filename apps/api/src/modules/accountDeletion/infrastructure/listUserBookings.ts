import { and, eq, type SQL } from "drizzle-orm";

import type { Executor } from "../../../database/connection.ts";
import { bookings, isActiveBooking } from "../../bookings/index.ts";
import { events } from "../../events/index.ts";

function selectBookings(executor: Executor, condition: SQL | undefined) {
  return executor
    .select({ booking: bookings, event: events })
    .from(bookings)
    .innerJoin(events, eq(events.id, bookings.eventId))
    .where(condition);
}

export function listUserBookings(executor: Executor, userId: string) {
  return selectBookings(executor, eq(bookings.userId, userId));
}

/** The active bookings that `bookerId` manages for unregistered attendees. */
export function listUnclaimedBookings(executor: Executor, bookerId: string) {
  return selectBookings(
    executor,
    and(eq(bookings.bookedBy, bookerId), eq(bookings.isAttendeeRegistered, false), isActiveBooking)
  );
}
