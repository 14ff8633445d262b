import type { PublicProfile } from "@rueda/shared/schemas/accounts";
import type { ChooseCollaboratorRequest } from "@rueda/shared/schemas/bookingChanges";
import type { Booking } from "@rueda/shared/schemas/bookings";

import { AppError } from "../../../appError.ts";
import { runTransaction, type Executor } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import {
  reassignCollaboratorBookings,
  requireActiveStatus,
  requireOwnerOrStaff,
  saveBookingCollaborator,
  type BookingInput
} from "../../bookings/index.ts";
import { deleteDuty, findCollaborator } from "../../events/index.ts";
import { runWithBookingLock } from "./runWithBookingLock.ts";

export async function requireCollaborator(
  executor: Executor,
  eventId: string,
  collaboratorId: string | null | undefined
): Promise<PublicProfile> {
  const collaborator = collaboratorId && (await findCollaborator(executor, eventId, collaboratorId));
  if (!collaborator) {
    throw new AppError("COLLABORATOR_REQUIRED", `collaboratorId must be a collaborator of event ${eventId}`);
  }
  return collaborator;
}

export function chooseCollaborator(
  dependencies: Dependencies,
  { user, bookingId, collaboratorId }: BookingInput & ChooseCollaboratorRequest
): Promise<Booking> {
  return runWithBookingLock(dependencies, bookingId, async (transaction, booking, now) => {
    requireOwnerOrStaff(booking, user);
    requireActiveStatus(booking);
    const collaborator = await requireCollaborator(transaction, booking.eventId, collaboratorId);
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
