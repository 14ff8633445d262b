import type { UnregisteredAttendee, UpdateAttendeeRequest } from "@rueda/shared/schemas/bookingLinks";
import { isEqual } from "es-toolkit";

import { createNotFoundError } from "../../../appError.ts";
import { runTransaction, type Executor } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireExpectedVersion } from "../../../preconditions.ts";
import { findContact, updateUnregisteredUser } from "../../accounts/index.ts";
import {
  lockBooking,
  recordBookingHistory,
  requireBooking,
  updateBooking,
  type BookingInput,
  type BookingRow
} from "../../bookings/index.ts";
import { findAccessLink } from "../infrastructure/accessLinkRepository.ts";
import { requireUnclaimedBooking } from "./requireUnclaimedBooking.ts";

async function loadAttendee(
  executor: Executor,
  { id, userId, version }: BookingRow
): Promise<UnregisteredAttendee> {
  const contact = await findContact(executor, userId);
  if (!contact) throw createNotFoundError("user", userId);
  const link = await findAccessLink(executor, id);
  return { ...contact, phone: contact.phone || null, linkCreatedAt: link?.createdAt ?? null, version };
}

export async function getAttendee(
  { database }: Dependencies,
  { user, bookingId }: BookingInput
): Promise<UnregisteredAttendee> {
  const booking = await requireBooking(database, bookingId);
  requireUnclaimedBooking(booking, user);
  return loadAttendee(database, booking);
}

export function updateAttendee(
  { database, clock }: Dependencies,
  { user, bookingId, expectedVersion, ...changes }: BookingInput & UpdateAttendeeRequest
): Promise<UnregisteredAttendee> {
  return runTransaction(database, async (transaction) => {
    const booking = await lockBooking(transaction, bookingId);
    requireUnclaimedBooking(booking, user);
    const previous = await loadAttendee(transaction, booking);
    await updateUnregisteredUser(transaction, booking.userId, changes);
    const attendee = await loadAttendee(transaction, booking);
    // A repeat of a request whose response was lost changes nothing, so it is no conflict.
    if (isEqual(attendee, previous)) return attendee;
    requireExpectedVersion(booking.version, expectedVersion);

    if (attendee.name !== previous.name) {
      const note = `${previous.name} → ${attendee.name}`;
      await recordBookingHistory(
        transaction,
        { bookingId, action: "holder_renamed", actorId: user.id, note },
        clock.now()
      );
    }
    const { version } = await updateBooking(transaction, bookingId, { version: booking.version + 1 });
    return { ...attendee, version };
  });
}
