import type { RoomGuest } from "@rueda/shared/schemas/roomAssignments";

export function countFreeBeds({ roomType, bedsPerRoom, roommates }: RoomGuest): number {
  return roomType === "shared_double" ? bedsPerRoom - roommates.length - 1 : 0;
}
