import { isBankMethod, isBankMethodConfigured } from "@rueda/shared/rules/bankDetails";
import type { Booking } from "@rueda/shared/schemas/bookings";
import { bankMethods } from "@rueda/shared/schemas/organiser";
import { addHours } from "date-fns/addHours";

import { AppError } from "../../../appError.ts";
import { runTransaction, type Executor } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import {
  loadBookingView,
  lockBooking,
  recordBookingHistory,
  requireActiveStatus,
  requireOwner,
  updateBooking,
  type BookingInput,
  type BookingRow
} from "../../bookings/index.ts";
import { getOrganiserSettings } from "../../organiser/index.ts";

const HOLD_EXTENSION_HOURS = 72;

async function requireBankAccount(executor: Executor, booking: BookingRow): Promise<void> {
  // The account may have been removed since the attendee paid into it.
  if (isBankMethod(booking.method)) return;
  const accounts = await getOrganiserSettings(executor);
  if (!bankMethods.some((method) => isBankMethodConfigured(accounts, method))) {
    throw new AppError("FEATURE_UNAVAILABLE", "the organiser settings have neither iban nor bizumPhone");
  }
}

/** Lists a `pending` booking for staff and extends its hold, once. It credits nothing. */
export function reportPayment(
  { database, clock }: Dependencies,
  { user, bookingId }: BookingInput
): Promise<Booking> {
  const now = clock.now();
  return runTransaction(database, async (transaction) => {
    const booking = await lockBooking(transaction, bookingId);
    requireOwner(booking, user);
    requireActiveStatus(booking);
    if (booking.paymentReportedAt) return loadBookingView(transaction, bookingId, now);
    if (booking.status !== "pending") {
      throw new AppError("BOOKING_NOT_PENDING", `booking ${bookingId} has status ${booking.status}`);
    }
    await requireBankAccount(transaction, booking);

    await updateBooking(transaction, bookingId, {
      paymentReportedAt: now.toISOString(),
      expiresAt: booking.expiresAt && addHours(booking.expiresAt, HOLD_EXTENSION_HOURS).toISOString()
    });
    await recordBookingHistory(transaction, { bookingId, action: "payment_reported", actorId: user.id }, now);
    return loadBookingView(transaction, bookingId, now);
  });
}
