import { and, eq, gt, isNotNull, or } from "drizzle-orm";

import type { Executor } from "../../../database/connection.ts";
import { bookings, isActiveBooking } from "../../bookings/index.ts";
import { events } from "../../events/index.ts";

export function countActiveBookings(executor: Executor, eventId: string): Promise<number> {
  return executor.$count(bookings, and(eq(bookings.eventId, eventId), isActiveBooking));
}

/** Bookings of any status with a refund due or a pending card payment. */
export function countUnsettledBookings(executor: Executor, eventId: string): Promise<number> {
  return executor.$count(
    bookings,
    and(
      eq(bookings.eventId, eventId),
      or(gt(bookings.refundDueCents, 0), isNotNull(bookings.pendingPaymentId))
    )
  );
}

/** The active bookings of the cancelled event `eventId`, or of every cancelled event. */
export function listBookingsToClose(executor: Executor, eventId?: string) {
  return executor
    .select({ id: bookings.id, userId: bookings.userId, cancellationNote: events.cancellationNote })
    .from(bookings)
    .innerJoin(events, eq(events.id, bookings.eventId))
    .where(
      and(
        eq(events.publicationStatus, "cancelled"),
        eventId ? eq(events.id, eventId) : undefined,
        isActiveBooking
      )
    )
    .orderBy(bookings.serialNumber);
}
export type BookingToClose = Awaited<ReturnType<typeof listBookingsToClose>>[number];
