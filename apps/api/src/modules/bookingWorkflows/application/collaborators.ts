import type { ChooseCollaboratorRequest } from "@rueda/shared/schemas/bookingChanges";
import type { Booking } from "@rueda/shared/schemas/bookings";

import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import {
  reassignCollaboratorBookings,
  requireActiveStatus,
  requireOwnerOrStaff,
  saveBookingCollaborator,
  type BookingInput
} from "../../bookings/index.ts";
import { deleteDuty, findCollaborator } from "../../events/index.ts";
import { createCollaboratorRequiredError } from "../domain/quoteEntry.ts";
import { runWithBookingLock } from "./runWithBookingLock.ts";

export function chooseCollaborator(
  dependencies: Dependencies,
  { user, bookingId, collaboratorId }: BookingInput & ChooseCollaboratorRequest
): Promise<Booking> {
  return runWithBookingLock(dependencies, bookingId, async (transaction, booking, now) => {
    requireOwnerOrStaff(booking, user);
    requireActiveStatus(booking);
    const collaborator = await findCollaborator(transaction, booking.eventId, collaboratorId);
    if (!collaborator) throw createCollaboratorRequiredError(booking.eventId);
    if (collaboratorId === booking.collaboratorId) return;
    await saveBookingCollaborator(transaction, { bookingId, collaborator, actorId: user.id }, now);
  });
}

export function removeCollaborator(
  dependencies: Dependencies,
  removal: { eventId: string; collaboratorId: string; actorId: string }
): Promise<void> {
  return runTransaction(dependencies.database, async (transaction) => {
    await deleteDuty(transaction, { eventId: removal.eventId, userId: removal.collaboratorId, duty: "cash" });
    await reassignCollaboratorBookings(transaction, dependencies, removal);
  });
}
