import type { User } from "../schemas/accounts.ts";
import type { Booking } from "../schemas/bookings.ts";

export type BookingOwnership = Pick<Booking, "userId" | "bookedBy" | "isAttendeeRegistered">;

/** The attendee, or the booker while the attendee has no account. Null when only staff control the booking. */
export function getBookingOwnerId(booking: BookingOwnership): string | null {
  return booking.isAttendeeRegistered ? booking.userId : booking.bookedBy;
}

/** True when `user` may act for the attendee: pay, add items and request a cancellation. */
export function canControlBooking(booking: BookingOwnership, user: Pick<User, "id" | "role">): boolean {
  return getBookingOwnerId(booking) === user.id || (user.role === "staff" && !booking.isAttendeeRegistered);
}
