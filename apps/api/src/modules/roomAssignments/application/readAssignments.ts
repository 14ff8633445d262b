import type { RoomAssignment, RoomSuggestion } from "@rueda/shared/schemas/roomAssignments";

import type { Dependencies } from "../../../dependencies.ts";
import { requireBooking, requireOwnerOrStaff, type BookingInput } from "../../bookings/index.ts";
import { suggestRooms } from "../domain/suggestRooms.ts";
import { listGuestsByIds, listRoomGuests } from "../infrastructure/roomGuestViews.ts";

export async function getRoomAssignment(
  { database }: Dependencies,
  { user, bookingId }: BookingInput
): Promise<RoomAssignment> {
  requireOwnerOrStaff(await requireBooking(database, bookingId), user);
  const [guest] = await listGuestsByIds(database, [bookingId]);
  return guest ?? { roomNumber: null, roommateName: null, version: 0 };
}

export async function listRoomSuggestions(
  { database }: Dependencies,
  eventId: string
): Promise<RoomSuggestion[]> {
  const groups = suggestRooms(await listRoomGuests(database, eventId, { filter: "unmatched" }));
  return groups.flatMap(([first, second, ...others]) => (first && second ? { first, second, others } : []));
}
