import type { Coordinates } from "@rueda/shared/schemas/coordinates";
import type { LocationShare, LocationShareRequest } from "@rueda/shared/schemas/locations";

import { AppError } from "../../../appError.ts";
import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { lockBooking, requireConfirmedBooking } from "../../bookings/index.ts";
import { requireEvent } from "../../events/index.ts";
import { isSharingAllowed, requireSharingAllowed } from "../domain/sharingWindow.ts";
import {
  deleteLocationShare,
  selectUserShares,
  updateLocationShare,
  upsertLocationShare
} from "../infrastructure/locationShareRepository.ts";
import type { LocationShareKey, LocationShareRow } from "../infrastructure/tables.ts";

const NO_POSITION = { lat: null, lng: null, at: null };

function buildEnabledShare({ eventId, userId, position }: LocationShareRow): LocationShare {
  return { eventId, userId, enabled: true, ...(position ?? NO_POSITION) };
}

export function enableSharing(
  { database, clock }: Dependencies,
  { eventId, userId, lat = null, lng = null }: LocationShareKey & LocationShareRequest
): Promise<LocationShare> {
  return runTransaction(database, async (transaction) => {
    const booking = await requireConfirmedBooking(transaction, eventId, userId);
    await lockBooking(transaction, booking.id);
    // A cancellation or transfer can commit before the lock is acquired.
    await requireConfirmedBooking(transaction, eventId, userId);
    requireSharingAllowed(await requireEvent(transaction, eventId), clock.now());

    const position = lat === null || lng === null ? null : { lat, lng, at: clock.now().toISOString() };
    const share = { eventId, userId, position };
    await upsertLocationShare(transaction, share);
    return buildEnabledShare(share);
  });
}

/** Always succeeds, so that a phone can complete a queued switch-off after the event or the booking has ended. */
export async function disableSharing(
  { database }: Dependencies,
  key: LocationShareKey
): Promise<LocationShare> {
  await deleteLocationShare(database, key);
  return { ...key, enabled: false, ...NO_POSITION };
}

/** Never enables sharing, so a request that arrives after the switch-off stores nothing. */
export async function updateSharedPosition(
  { database, clock }: Dependencies,
  { eventId, userId, lat, lng }: LocationShareKey & Coordinates
): Promise<LocationShare> {
  await requireConfirmedBooking(database, eventId, userId);
  requireSharingAllowed(await requireEvent(database, eventId), clock.now());

  const share = { eventId, userId, position: { lat, lng, at: clock.now().toISOString() } };
  if (!(await updateLocationShare(database, share))) {
    throw new AppError(
      "LOCATION_SHARING_DISABLED",
      `user ${userId} has not enabled sharing for event ${eventId}`
    );
  }
  return buildEnabledShare(share);
}

export async function listEnabledShares(
  { database, clock }: Dependencies,
  userId: string
): Promise<LocationShare[]> {
  const rows = await selectUserShares(database, userId);
  return rows
    .filter(({ event }) => isSharingAllowed(event, clock.now()))
    .map(({ share }) => buildEnabledShare(share));
}
