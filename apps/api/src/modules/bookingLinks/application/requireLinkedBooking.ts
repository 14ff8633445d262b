import type { Booking } from "@rueda/shared/schemas/bookings";

import { AppError } from "../../../appError.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { throttleGuess, type ClientInput } from "../../accounts/index.ts";
import { loadBookingView } from "../../bookings/index.ts";
import { hashAccessCode } from "../domain/accessCode.ts";
import { findAccessLinkByCodeHash } from "../infrastructure/accessLinkRepository.ts";

interface AccessCodeInput extends ClientInput {
  code: string;
  /** A signed-in user, whose code still identifies the booking after their own claim. */
  userId?: string;
}

/** The same for an unknown, a revoked and a used code. It never quotes the code. */
export function createInvalidCodeError(): AppError {
  return new AppError("ACCESS_CODE_INVALID", "code does not belong to an active access link");
}

/** Returns the one booking that `code` opens. Wrong codes are throttled. */
export async function requireLinkedBooking(
  dependencies: Dependencies,
  { code, userId, clientAddress }: AccessCodeInput
): Promise<Booking> {
  const { database, clock } = dependencies;

  async function findLinkedBooking() {
    const link = await findAccessLinkByCodeHash(database, hashAccessCode(code));
    if (!link) return undefined;
    // Checked on the returned view, so that a concurrent claim cannot disclose the claimant's QR token.
    const booking = await loadBookingView(database, link.bookingId, clock.now());
    return !booking.isAttendeeRegistered || booking.userId === userId ? booking : undefined;
  }

  const kind = userId ? "claimCode" : "accessLink";
  const booking = await throttleGuess(dependencies, { kind, userId, clientAddress }, findLinkedBooking);
  if (!booking) throw createInvalidCodeError();
  return booking;
}
