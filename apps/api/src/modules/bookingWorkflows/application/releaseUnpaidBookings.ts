import { getNetPaidCents, isBookingActive } from "@rueda/shared/rules/bookingBalance";
import type { User } from "@rueda/shared/schemas/accounts";
import type { ReleaseBookingsRequest, ReleaseBookingsResult } from "@rueda/shared/schemas/bookingChanges";
import { uniq } from "es-toolkit";

import { createNotFoundError } from "../../../appError.ts";
import { runTransaction, type Executor } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { lockBooking, requireBooking, type BookingRow } from "../../bookings/index.ts";
import { resolvePendingPayment } from "../../payments/index.ts";
import { closeBooking } from "./closeBooking.ts";

type ReleaseInput = ReleaseBookingsRequest & { user: User; eventId: string };

async function requireEventBookings(
  executor: Executor,
  eventId: string,
  bookingIds: string[]
): Promise<BookingRow[]> {
  const bookings: BookingRow[] = [];
  for (const bookingId of uniq(bookingIds)) {
    const booking = await requireBooking(executor, bookingId);
    if (booking.eventId !== eventId) throw createNotFoundError("booking", bookingId);
    bookings.push(booking);
  }
  return bookings;
}

/** Returns false when the booking keeps its bed. */
async function releaseBooking(
  dependencies: Dependencies,
  { id, status }: BookingRow,
  { user, includeReported }: ReleaseInput
): Promise<boolean> {
  // An open checkout could otherwise take money for a released bed.
  if (status === "pending") await resolvePendingPayment(dependencies, id);

  return runTransaction(dependencies.database, async (transaction) => {
    const booking = await lockBooking(transaction, id);
    if (!isBookingActive(booking)) return true;
    const isUnpaid = booking.status === "pending" && getNetPaidCents(booking) === 0;
    if (!isUnpaid || booking.pendingPaymentId !== null) return false;
    if (booking.paymentReportedAt && !includeReported) return false;
    await closeBooking(transaction, dependencies, { booking, status: "expired", actorId: user.id });
    return true;
  });
}

/** Ends the holds of those bookings that are still unpaid. Each has its own transaction, so sales continue. */
export async function releaseUnpaidBookings(
  dependencies: Dependencies,
  input: ReleaseInput
): Promise<ReleaseBookingsResult> {
  const bookings = await requireEventBookings(dependencies.database, input.eventId, input.bookingIds);
  let releasedCount = 0;
  for (const booking of bookings) {
    if (await releaseBooking(dependencies, booking, input)) releasedCount += 1;
  }
  return { releasedCount, keptCount: bookings.length - releasedCount };
}
