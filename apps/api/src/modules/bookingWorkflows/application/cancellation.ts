import type { CancelBookingRequest } from "@rueda/shared/schemas/bookingChanges";
import type { BookingAction } from "@rueda/shared/schemas/bookingHistory";
import type { Booking } from "@rueda/shared/schemas/bookings";

import { AppError } from "../../../appError.ts";
import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireExpectedOutstanding } from "../../../preconditions.ts";
import {
  formatBookingReference,
  notifyBookingOwner,
  recordBookingHistory,
  requireActiveStatus,
  requireOwner,
  updateBooking,
  type BookingInput,
  type BookingRow
} from "../../bookings/index.ts";
import { requireEvent } from "../../events/index.ts";
import { notifyStaff } from "../../notifications/index.ts";
import { cancellationRequestTexts } from "../domain/cancellationRequestTexts.ts";
import { cancellationRejectedTexts } from "../domain/closureTexts.ts";
import { closeBooking } from "./closeBooking.ts";
import { runWithBookingLock } from "./runWithBookingLock.ts";

function requireCancellationRequest(booking: BookingRow): void {
  if (!booking.cancellationRequestedAt) {
    throw new AppError("CANCELLATION_NOT_REQUESTED", `booking ${booking.id} has no cancellation request`);
  }
}

async function clearCancellationRequest(
  transaction: Transaction,
  { user, bookingId }: BookingInput,
  action: BookingAction,
  now: Date
): Promise<void> {
  await updateBooking(transaction, bookingId, { cancellationRequestedAt: null });
  await recordBookingHistory(transaction, { bookingId, action, actorId: user.id }, now);
}

/** Requests the cancellation of a locked, active booking, unless one is requested. */
export async function saveCancellationRequest(
  transaction: Transaction,
  dependencies: Dependencies,
  booking: BookingRow,
  actorId = booking.userId
): Promise<void> {
  if (booking.cancellationRequestedAt) return;
  const now = dependencies.clock.now();
  await updateBooking(transaction, booking.id, { cancellationRequestedAt: now.toISOString() });
  await recordBookingHistory(
    transaction,
    { bookingId: booking.id, action: "cancellation_requested", actorId },
    now
  );

  const event = await requireEvent(transaction, booking.eventId);
  const reference = formatBookingReference(booking.serialNumber);
  await notifyStaff(transaction, dependencies, {
    actorId,
    target: { kind: "cancellation_requested", eventId: event.id, bookingId: booking.id },
    getText: (language) => cancellationRequestTexts[language]({ reference, eventName: event.name })
  });
}

export function requestCancellation(dependencies: Dependencies, input: BookingInput): Promise<Booking> {
  return runWithBookingLock(dependencies, input.bookingId, async (transaction, booking) => {
    requireOwner(booking, input.user);
    requireActiveStatus(booking);
    await saveCancellationRequest(transaction, dependencies, booking, input.user.id);
  });
}

export function withdrawCancellation(dependencies: Dependencies, input: BookingInput): Promise<Booking> {
  return runWithBookingLock(dependencies, input.bookingId, async (transaction, booking, now) => {
    requireOwner(booking, input.user);
    requireActiveStatus(booking);
    if (booking.cancellationRequestedAt)
      await clearCancellationRequest(transaction, input, "cancellation_withdrawn", now);
  });
}

export function rejectCancellation(dependencies: Dependencies, input: BookingInput): Promise<Booking> {
  return runWithBookingLock(dependencies, input.bookingId, async (transaction, booking, now) => {
    requireCancellationRequest(booking);
    await clearCancellationRequest(transaction, input, "cancellation_rejected", now);
    await notifyBookingOwner(transaction, dependencies, {
      booking,
      kind: "cancellation_rejected",
      getText: (language, eventName) => cancellationRejectedTexts[language](eventName)
    });
  });
}

/** Approving a booking that is already cancelled changes nothing. */
export function approveCancellation(
  dependencies: Dependencies,
  input: BookingInput & CancelBookingRequest
): Promise<Booking> {
  return runWithBookingLock(dependencies, input.bookingId, async (transaction, booking) => {
    if (booking.status === "cancelled") return;
    requireCancellationRequest(booking);
    requireExpectedOutstanding(booking.outstandingCents, input.expectedOutstandingCents);
    await closeBooking(transaction, dependencies, { booking, status: "cancelled", actorId: input.user.id });
  });
}

/** For an attendee who cannot or does not request it. Cancelling again changes nothing. */
export function cancelBooking(
  dependencies: Dependencies,
  input: BookingInput & CancelBookingRequest
): Promise<Booking> {
  return runWithBookingLock(dependencies, input.bookingId, async (transaction, booking) => {
    if (booking.status === "cancelled") return;
    requireActiveStatus(booking);
    requireExpectedOutstanding(booking.outstandingCents, input.expectedOutstandingCents);
    await closeBooking(transaction, dependencies, { booking, status: "cancelled", actorId: input.user.id });
  });
}
