import { isBookingConfirmed } from "@rueda/shared/rules/bookingBalance";
import type { GroupPosition } from "@rueda/shared/schemas/locations";

import type { Dependencies } from "../../../dependencies.ts";
import { listConnectedUserIds } from "../../attendees/index.ts";
import { findActiveBooking } from "../../bookings/index.ts";
import { requireEvent } from "../../events/index.ts";
import { isSharingAllowed } from "../domain/sharingWindow.ts";
import { selectPositions } from "../infrastructure/locationShareRepository.ts";

/** The positions of the viewer's accepted connections. No role grants access to any other position. */
export async function listGroupPositions(
  { database, clock }: Dependencies,
  { eventId, viewerId }: { eventId: string; viewerId: string }
): Promise<GroupPosition[]> {
  const booking = await findActiveBooking(database, eventId, viewerId);
  if (!booking || !isBookingConfirmed(booking)) return [];
  if (!isSharingAllowed(await requireEvent(database, eventId), clock.now())) return [];

  return selectPositions(database, eventId, await listConnectedUserIds(database, eventId, viewerId));
}
