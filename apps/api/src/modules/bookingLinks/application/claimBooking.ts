import type { User } from "@rueda/shared/schemas/accounts";
import type { ClaimPreview, ClaimRequest } from "@rueda/shared/schemas/bookingLinks";
import type { Booking } from "@rueda/shared/schemas/bookings";

import { AppError } from "../../../appError.ts";
import { runTransaction, type Transaction } from "../../../database/connection.ts";
import { isUniqueViolation } from "../../../database/rows.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireActiveUser, updateUnregisteredUser, type ClientInput } from "../../accounts/index.ts";
import {
  findActiveBooking,
  loadBookingView,
  lockBooking,
  recordBookingHistory,
  requireAcceptedConditions,
  requireActiveStatus,
  type BookingRow
} from "../../bookings/index.ts";
import { replaceBookingHolder, withdrawBookingTransfer } from "../../bookingTransfers/index.ts";
import { recordReplacedCode } from "../../checkIn/index.ts";
import { notifyUsers } from "../../notifications/index.ts";
import { listReceipts, reassignPayments } from "../../payments/index.ts";
import { hashAccessCode } from "../domain/accessCode.ts";
import { bookingClaimedTexts } from "../domain/claimTexts.ts";
import { findAccessLinkByCodeHash } from "../infrastructure/accessLinkRepository.ts";
import { createInvalidCodeError, requireLinkedBooking } from "./requireLinkedBooking.ts";

type ClaimInput = ClaimRequest & ClientInput & { user: User };

function createAlreadyBookedError(userId: string): AppError {
  return new AppError("ALREADY_BOOKED", `user ${userId} already has an active booking for the event`);
}

/** Refuses what `claimBooking` would refuse, so that the user is not first asked to accept the conditions. */
export async function previewClaim(dependencies: Dependencies, input: ClaimInput): Promise<ClaimPreview> {
  const userId = input.user.id;
  const booking = await requireLinkedBooking(dependencies, { ...input, userId });
  requireActiveStatus(booking);
  if (await findActiveBooking(dependencies.database, booking.eventId, userId))
    throw createAlreadyBookedError(userId);
  return booking;
}

/** Staff see both names, because a claim can pass a booking to another person without a transfer. */
async function recordClaim(
  transaction: Transaction,
  { id, attendeeName }: Booking,
  claimant: User,
  now: Date
) {
  const entry = { bookingId: id, actorId: claimant.id };
  await recordBookingHistory(transaction, { ...entry, action: "claimed" }, now);
  if (attendeeName === claimant.name) return;
  const note = `${attendeeName} → ${claimant.name}`;
  await recordBookingHistory(transaction, { ...entry, action: "holder_renamed", note }, now);
}

/** The notification links to the booking only when the booker has receipts to open. */
async function notifyBooker(
  transaction: Transaction,
  dependencies: Dependencies,
  { id, bookedBy, attendeeName, event }: Booking,
  claimant: User
): Promise<void> {
  if (!bookedBy || bookedBy === claimant.id) return;
  const receipts = await listReceipts(transaction, { bookingId: id, partyIds: [bookedBy] });
  await notifyUsers(transaction, dependencies, {
    userIds: [bookedBy],
    target: { kind: "booking_claimed", eventId: event.id, bookingId: receipts.length > 0 ? id : null },
    getText: (language) =>
      bookingClaimedTexts[language]({ claimantName: claimant.name, attendeeName, eventName: event.name })
  });
}

/** Leaves no personal data in the unregistered row, where the claimant's account deletion would miss it. */
async function mergeUnregisteredUser(
  transaction: Transaction,
  { userId, qrToken }: BookingRow,
  claimantId: string
) {
  await recordReplacedCode(transaction, { qrToken, userId: claimantId });
  await reassignPayments(transaction, { fromUserId: userId, toUserId: claimantId });
  await updateUnregisteredUser(transaction, userId, { name: "", phone: null, email: null, city: null });
}

/** Moves an unregistered attendee's booking to `user`. A repeat by the same user returns the booking. */
export async function claimBooking(dependencies: Dependencies, input: ClaimInput): Promise<Booking> {
  const { user, code, acceptedConditions } = input;
  const now = dependencies.clock.now();
  const { id } = await requireLinkedBooking(dependencies, { ...input, userId: user.id });

  return runTransaction(dependencies.database, async (transaction) => {
    await requireActiveUser(transaction, user.id);
    const row = await lockBooking(transaction, id);
    const booking = await loadBookingView(transaction, id, now);
    if (booking.userId === user.id) return booking;

    const link = await findAccessLinkByCodeHash(transaction, hashAccessCode(code));
    if (!link || booking.isAttendeeRegistered) throw createInvalidCodeError();
    requireActiveStatus(booking);
    const acceptance = requireAcceptedConditions(booking.event, acceptedConditions, now);

    await withdrawBookingTransfer(transaction, dependencies, id);
    await mergeUnregisteredUser(transaction, row, user.id);
    await recordClaim(transaction, booking, user, now);
    await notifyBooker(transaction, dependencies, booking, user);
    try {
      await replaceBookingHolder(transaction, dependencies, row, { ...acceptance, userId: user.id });
    } catch (error) {
      throw isUniqueViolation(error) ? createAlreadyBookedError(user.id) : error;
    }
    return loadBookingView(transaction, id, now);
  });
}
