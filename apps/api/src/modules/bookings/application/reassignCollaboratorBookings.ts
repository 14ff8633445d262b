import type { PublicProfile } from "@rueda/shared/schemas/accounts";

import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { findContact } from "../../accounts/index.ts";
import { clearCodeCollaborator } from "../../discountCodes/index.ts";
import { listCollaborators } from "../../events/index.ts";
import { collaboratorRemovedTexts, collaboratorReplacedTexts } from "../domain/collaboratorTexts.ts";
import { clearCollaboratorAsBooker } from "../infrastructure/bookerRepository.ts";
import { lockActiveBookings, updateBooking } from "../infrastructure/bookingRepository.ts";
import { recordBookingHistory } from "../infrastructure/historyRepository.ts";
import type { BookingRow } from "../infrastructure/tables.ts";
import { notifyBookingOwner } from "./notifyBookingOwner.ts";

interface CollaboratorChange {
  bookingId: string;
  collaborator: PublicProfile | undefined;
  actorId: string | null;
}

const cityCollator = new Intl.Collator("en", { sensitivity: "base" });

export async function saveBookingCollaborator(
  transaction: Transaction,
  { bookingId, collaborator, actorId }: CollaboratorChange,
  now: Date
): Promise<void> {
  await updateBooking(transaction, bookingId, { collaboratorId: collaborator?.id ?? null });
  await recordBookingHistory(transaction, { bookingId, action: "collaborator_changed", actorId }, now);
}

/** Prefers a collaborator from the attendee's city. */
async function findReplacement(
  transaction: Transaction,
  booking: BookingRow
): Promise<PublicProfile | undefined> {
  const candidates = await listCollaborators(transaction, booking.eventId);
  const attendeeCity = (await findContact(transaction, booking.userId))?.city;
  const isInAttendeeCity = ({ city }: PublicProfile) =>
    city && attendeeCity && cityCollator.compare(city, attendeeCity) === 0;
  return candidates.find(isInAttendeeCity) ?? candidates[0];
}

/**
 * Gives the active bookings of a former collaborator to the remaining ones, and notifies the attendees
 * who still owe money. Staff take over the bookings that they made, and their codes lose their referrer.
 * Call it after the duty is removed. Without `eventId`, it applies to every event.
 */
export async function reassignCollaboratorBookings(
  transaction: Transaction,
  dependencies: Dependencies,
  { collaboratorId, eventId, actorId }: { collaboratorId: string; eventId?: string; actorId: string | null }
): Promise<void> {
  const now = dependencies.clock.now();
  await clearCodeCollaborator(transaction, { collaboratorId, eventId });
  await clearCollaboratorAsBooker(transaction, { collaboratorId, eventId });
  for (const booking of await lockActiveBookings(transaction, { collaboratorId, eventId })) {
    const collaborator = await findReplacement(transaction, booking);
    await saveBookingCollaborator(transaction, { bookingId: booking.id, collaborator, actorId }, now);
    if (booking.outstandingCents === 0) continue;

    await notifyBookingOwner(transaction, dependencies, {
      booking,
      kind: "booking_changed",
      getText: (language, eventName) =>
        collaborator
          ? collaboratorReplacedTexts[language]({ eventName, name: collaborator.name })
          : collaboratorRemovedTexts[language](eventName)
    });
  }
}
