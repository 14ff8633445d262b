import type { Booking } from "@rueda/shared/schemas/bookings";
import type { RefundRequest } from "@rueda/shared/schemas/payments";

import { AppError } from "../../../appError.ts";
import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { createIdempotencyError, requireSameRequest } from "../../../idempotency.ts";
import {
  loadBookingView,
  lockBooking,
  recalculateBooking,
  recordBookingHistory,
  type BookingInput
} from "../../bookings/index.ts";
import { findRefund, insertRefund } from "../infrastructure/paymentRepository.ts";

/** Records money that staff have returned outside the app. */
export function recordRefund(
  { database, clock }: Dependencies,
  { user, bookingId, id, amountCents, note }: BookingInput & RefundRequest
): Promise<Booking> {
  const now = clock.now();
  const refund = { id, bookingId, amountCents, recordedBy: user.id };

  return runTransaction(database, async (transaction) => {
    const booking = await lockBooking(transaction, bookingId);
    const storedRefund = await findRefund(transaction, id);
    if (storedRefund) {
      requireSameRequest(storedRefund, refund);
      return loadBookingView(transaction, bookingId, now);
    }

    const { refundDueCents, refundedCents } = booking;
    if (amountCents > refundDueCents) {
      throw new AppError(
        "AMOUNT_ABOVE_REFUND_DUE",
        `amountCents ${amountCents} exceeds refundDueCents ${refundDueCents}`,
        { refundDueCents }
      );
    }
    if (!(await insertRefund(transaction, { ...refund, note, createdAt: now.toISOString() }))) {
      throw createIdempotencyError(id);
    }
    await recalculateBooking(transaction, booking, { refundedCents: refundedCents + amountCents }, now);
    await recordBookingHistory(
      transaction,
      { bookingId, action: "refunded", actorId: user.id, amountCents, note },
      now
    );
    return loadBookingView(transaction, bookingId, now);
  });
}
