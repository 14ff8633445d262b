import { getMinPaymentCents, getNetPaidCents, isBookingConfirmed } from "@rueda/shared/rules/bookingBalance";
import type { Booking } from "@rueda/shared/schemas/bookings";
import type { MinimumWaiverRequest } from "@rueda/shared/schemas/payments";

import { AppError } from "../../../appError.ts";
import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireExpectedOutstanding } from "../../../preconditions.ts";
import {
  loadBookingView,
  lockBooking,
  recalculateBooking,
  recordBookingHistory,
  requireActiveStatus,
  type BookingInput
} from "../../bookings/index.ts";
import { minimumWaivedTexts } from "../domain/bankPaymentTexts.ts";
import { notifyAmount } from "./notifyAmount.ts";

/** Confirms a `pending` booking by lowering its minimum first payment to the money that it holds. */
export function waiveMinimumPayment(
  dependencies: Dependencies,
  { user, bookingId, expectedOutstandingCents }: BookingInput & MinimumWaiverRequest
): Promise<Booking> {
  const now = dependencies.clock.now();
  return runTransaction(dependencies.database, async (transaction) => {
    const booking = await lockBooking(transaction, bookingId);
    requireActiveStatus(booking);
    if (isBookingConfirmed(booking)) return loadBookingView(transaction, bookingId, now);

    requireExpectedOutstanding(booking.outstandingCents, expectedOutstandingCents);
    const amountCents = getNetPaidCents(booking);
    if (amountCents === 0) {
      throw new AppError("AMOUNT_BELOW_MINIMUM", `booking ${bookingId} holds no money`, {
        minimumCents: getMinPaymentCents(booking)
      });
    }

    await recalculateBooking(transaction, booking, { minFirstPaymentCents: amountCents }, now);
    await recordBookingHistory(
      transaction,
      { bookingId, action: "minimum_waived", actorId: user.id, amountCents },
      now
    );
    await notifyAmount(transaction, dependencies, {
      booking,
      kind: "booking_changed",
      texts: minimumWaivedTexts,
      amountCents
    });
    return loadBookingView(transaction, bookingId, now);
  });
}
