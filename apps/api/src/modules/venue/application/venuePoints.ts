import { randomUUID } from "node:crypto";

import type { User } from "@rueda/shared/schemas/accounts";
import type { ExpectedVersionQuery } from "@rueda/shared/schemas/preconditions";
import type {
  CreateVenuePointRequest,
  UpdateVenuePointRequest,
  VenuePoint
} from "@rueda/shared/schemas/venue";

import { applyVersionedEdit } from "../../../applyVersionedEdit.ts";
import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireSameRequest } from "../../../idempotency.ts";
import { requireExpectedVersion } from "../../../preconditions.ts";
import { requireParticipant } from "../../bookings/index.ts";
import { lockEvent, requireEvent } from "../../events/index.ts";
import {
  deleteVenuePointRow,
  insertVenuePoint,
  lockVenuePoint,
  selectVenuePoints,
  updateVenuePointRow
} from "../infrastructure/venuePointRepository.ts";

export async function listVenuePoints(
  { database }: Dependencies,
  { user, eventId }: { user: User; eventId: string }
): Promise<VenuePoint[]> {
  await requireParticipant(database, eventId, user);
  await requireEvent(database, eventId);
  return selectVenuePoints(database, eventId);
}

export function createVenuePoint(
  { database }: Dependencies,
  { id = randomUUID(), ...fields }: CreateVenuePointRequest & { eventId: string }
): Promise<VenuePoint> {
  return runTransaction(database, async (transaction) => {
    await lockEvent(transaction, fields.eventId);
    const point = await insertVenuePoint(transaction, { ...fields, id });
    requireSameRequest(point, fields);
    return point;
  });
}

export function updateVenuePoint(
  { database }: Dependencies,
  { pointId, expectedVersion, ...fields }: UpdateVenuePointRequest & { pointId: string }
): Promise<VenuePoint> {
  return runTransaction(database, async (transaction) => {
    const point = applyVersionedEdit(await lockVenuePoint(transaction, pointId), fields, expectedVersion);
    await updateVenuePointRow(transaction, point);
    return point;
  });
}

export function deleteVenuePoint(
  { database }: Dependencies,
  { pointId, expectedVersion }: ExpectedVersionQuery & { pointId: string }
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const point = await deleteVenuePointRow(transaction, pointId);
    if (point) requireExpectedVersion(point.version, expectedVersion);
  });
}
