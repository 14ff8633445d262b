import type { AccessLink } from "@rueda/shared/schemas/bookingLinks";

import { AppError } from "../../../appError.ts";
import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import {
  generateQrToken,
  lockBooking,
  recordBookingHistory,
  requireActiveStatus,
  updateBooking,
  type BookingInput
} from "../../bookings/index.ts";
import { recordReplacedCode } from "../../checkIn/index.ts";
import { requireEvent } from "../../events/index.ts";
import { generateAccessCode, hashAccessCode, LINK_PATH_PREFIX } from "../domain/accessCode.ts";
import { deleteAccessLink, saveAccessLink } from "../infrastructure/accessLinkRepository.ts";
import { requireUnclaimedBooking } from "./requireUnclaimedBooking.ts";

/** Revokes the previous link. It takes no request id, because a repeat could not return the same code. */
export function createAccessLink(
  { database, clock, settings }: Dependencies,
  { user, bookingId }: BookingInput
): Promise<AccessLink> {
  const now = clock.now();
  return runTransaction(database, async (transaction) => {
    const booking = await lockBooking(transaction, bookingId);
    requireUnclaimedBooking(booking, user);
    requireActiveStatus(booking);
    const event = await requireEvent(transaction, booking.eventId);
    if (event.publicationStatus === "draft")
      throw new AppError("EVENT_NOT_PUBLISHED", `event ${event.id} is a draft`);

    const code = generateAccessCode();
    await saveAccessLink(transaction, {
      bookingId,
      codeHash: hashAccessCode(code),
      createdAt: now.toISOString()
    });
    await recordBookingHistory(
      transaction,
      { bookingId, action: "access_link_created", actorId: user.id },
      now
    );
    return { url: `${settings.publicUrl}${LINK_PATH_PREFIX}${code}`, code };
  });
}

/** Also replaces the QR token, which the link's holder may have copied. Without a link it does nothing. */
export function revokeAccessLink(
  { database, clock }: Dependencies,
  { user, bookingId }: BookingInput
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const booking = await lockBooking(transaction, bookingId);
    requireUnclaimedBooking(booking, user);
    if (!(await deleteAccessLink(transaction, bookingId))) return;

    await recordReplacedCode(transaction, booking);
    await updateBooking(transaction, bookingId, { qrToken: generateQrToken() });
    await recordBookingHistory(
      transaction,
      { bookingId, action: "access_link_revoked", actorId: user.id },
      clock.now()
    );
  });
}
