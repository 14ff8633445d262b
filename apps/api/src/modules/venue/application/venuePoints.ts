import type { User } from "@rueda/shared/schemas/accounts";
import type { VenuePoint } from "@rueda/shared/schemas/venue";

import type { Dependencies } from "../../../dependencies.ts";
import { requireParticipant } from "../../bookings/index.ts";
import { requireEvent } from "../../events/index.ts";
import { insertVenuePoint, selectVenuePoints } from "../infrastructure/venuePointRepository.ts";

export async function listVenuePoints(
  { database }: Dependencies,
  { user, eventId }: { user: User; eventId: string }
): Promise<VenuePoint[]> {
  await requireParticipant(database, eventId, user);
  await requireEvent(database, eventId);
  return selectVenuePoints(database, eventId);
}

export async function createVenuePoint(
  { database }: Dependencies,
  point: Omit<VenuePoint, "id">
): Promise<VenuePoint> {
  await requireEvent(database, point.eventId);
  return insertVenuePoint(database, point);
}
