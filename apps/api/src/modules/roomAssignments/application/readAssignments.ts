import type { RoomAssignment, RoomSuggestion } from "@rueda/shared/schemas/roomAssignments";

import type { Dependencies } from "../../../dependencies.ts";
import { requireBooking, requireOwnerOrStaff, type BookingInput } from "../../bookings/index.ts";
import { suggestPairs } from "../domain/suggestPairs.ts";
import { findRoomGuest, listRoomGuests } from "../infrastructure/roomGuestViews.ts";

export async function getRoomAssignment(
  { database }: Dependencies,
  { user, bookingId }: BookingInput
): Promise<RoomAssignment> {
  requireOwnerOrStaff(await requireBooking(database, bookingId), user);
  return (await findRoomGuest(database, bookingId)) ?? { roomNumber: null, roommateName: null, version: 0 };
}

export async function listRoomSuggestions(
  { database }: Dependencies,
  eventId: string
): Promise<RoomSuggestion[]> {
  return suggestPairs(await listRoomGuests(database, eventId, "unmatched"));
}
