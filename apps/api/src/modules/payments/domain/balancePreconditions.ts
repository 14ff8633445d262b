import type { Booking } from "@rueda/shared/schemas/bookings";
import type { VoidRequest } from "@rueda/shared/schemas/payments";

import { AppError } from "../../../appError.ts";
import { requireExpectedOutstanding } from "../../../preconditions.ts";

export function requireExpectedRefundDue(
  refundDueCents: number,
  expectedRefundDueCents = refundDueCents
): void {
  if (refundDueCents === expectedRefundDueCents) return;
  const message = `refundDueCents ${refundDueCents} differs from expectedRefundDueCents ${expectedRefundDueCents}`;
  throw new AppError("REFUND_DUE_CHANGED", message, { refundDueCents, expectedRefundDueCents });
}

/** Keeps two staff members from each voiding one of two duplicate entries. */
export function requireExpectedBalance(
  booking: Pick<Booking, "outstandingCents" | "refundDueCents">,
  request: Omit<VoidRequest, "note">
): void {
  requireExpectedOutstanding(booking.outstandingCents, request.expectedOutstandingCents);
  requireExpectedRefundDue(booking.refundDueCents, request.expectedRefundDueCents);
}

export function requireExpectedHeld(heldCents: number, expectedHeldCents = heldCents): void {
  if (heldCents === expectedHeldCents) return;
  const message = `heldCents ${heldCents} differs from expectedHeldCents ${expectedHeldCents}`;
  throw new AppError("CASH_HELD_CHANGED", message, { heldCents, expectedHeldCents });
}
