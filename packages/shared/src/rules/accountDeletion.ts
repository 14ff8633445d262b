import type { Booking } from "../schemas/bookings.ts";
import type { EventStatus } from "../schemas/events.ts";
import { getNetPaidCents, isBookingActive } from "./bookingBalance.ts";

type BookingState = Pick<
  Booking,
  | "status"
  | "checkedInAt"
  | "cancellationRequestedAt"
  | "paidCents"
  | "refundedCents"
  | "retainedCents"
  | "refundDueCents"
  | "pendingPaymentId"
>;

/** What the deletion of its attendee's account does to a booking. Null leaves it unchanged. */
export function getDeletionEffect(
  booking: BookingState,
  eventStatus: EventStatus
): "cancelled" | "cancellation_requested" | null {
  if (!isBookingActive(booking) || booking.checkedInAt || eventStatus === "finished") return null;
  return getNetPaidCents(booking) > 0 || booking.pendingPaymentId ? "cancellation_requested" : "cancelled";
}

/** True when staff no longer need to contact the deleted attendee about the booking. */
export function isBookingSettled(booking: BookingState, eventStatus: EventStatus): boolean {
  if (booking.refundDueCents > 0 || booking.pendingPaymentId || booking.cancellationRequestedAt) return false;
  return getDeletionEffect(booking, eventStatus) === null;
}
