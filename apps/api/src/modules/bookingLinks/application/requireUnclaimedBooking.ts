import type { User } from "@rueda/shared/schemas/accounts";

import { AppError } from "../../../appError.ts";
import { requireOwnerOrStaff, type BookingRow } from "../../bookings/index.ts";

/** Passes for staff and the booker, while the attendee is unregistered. */
export function requireUnclaimedBooking(booking: BookingRow, user: User): void {
  // The booker has no access after the claim, but is told why.
  if (booking.bookedBy !== user.id) requireOwnerOrStaff(booking, user);
  if (booking.isAttendeeRegistered) {
    throw new AppError("ATTENDEE_REGISTERED", `the attendee of booking ${booking.id} has an account`);
  }
}
