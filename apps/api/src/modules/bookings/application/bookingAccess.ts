import { isBookingActive, isBookingConfirmed } from "@rueda/shared/rules/bookingBalance";
import { canControlBooking, type BookingOwnership } from "@rueda/shared/rules/bookingOwnership";
import type { User } from "@rueda/shared/schemas/accounts";
import type { Booking } from "@rueda/shared/schemas/bookings";

import { AppError, createNotFoundError } from "../../../appError.ts";
import type { Executor } from "../../../database/connection.ts";
import { findActiveBooking, findBooking } from "../infrastructure/bookingRepository.ts";
import type { BookingRow } from "../infrastructure/tables.ts";

/** The input of a use case in which `user` acts on one booking. */
export interface BookingInput {
  user: User;
  bookingId: string;
}

export async function requireBooking(executor: Executor, bookingId: string): Promise<BookingRow> {
  const booking = await findBooking(executor, bookingId);
  if (!booking) throw createNotFoundError("booking", bookingId);
  return booking;
}

type OwnedBooking = BookingOwnership & Pick<Booking, "id">;

export function requireOwner(booking: OwnedBooking, user: User): void {
  if (!canControlBooking(booking, user)) throw createNotFoundError("booking", booking.id);
}

export function requireOwnerOrStaff(booking: OwnedBooking, user: User): void {
  if (user.role !== "staff") requireOwner(booking, user);
}

export function requireActiveStatus(booking: Pick<Booking, "id" | "status">): void {
  if (!isBookingActive(booking)) {
    throw new AppError("BOOKING_INACTIVE", `booking ${booking.id} has status ${booking.status}`);
  }
}

/** Returns the user's `confirmed` or `paid` booking for the event. */
export async function requireConfirmedBooking(
  executor: Executor,
  eventId: string,
  userId: string
): Promise<BookingRow> {
  const booking = await findActiveBooking(executor, eventId, userId);
  if (!booking || !isBookingConfirmed(booking)) {
    throw new AppError("BOOKING_REQUIRED", `user ${userId} has no confirmed booking for event ${eventId}`);
  }
  return booking;
}

/** Passes for staff and for the holder of a `confirmed` or `paid` booking. */
export async function requireParticipant(executor: Executor, eventId: string, user: User): Promise<void> {
  if (user.role !== "staff") await requireConfirmedBooking(executor, eventId, user.id);
}
