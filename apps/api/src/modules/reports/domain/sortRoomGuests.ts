import type { RoomGuest } from "@rueda/shared/schemas/roomAssignments";

/** Sorts "Álvaro" before "Bea", and room "9" before room "10". */
export const { compare: compareText } = new Intl.Collator("es", { numeric: true });

/** Equal for the two guests of a pair. */
function getRoomKey({ name, bookingId, roommateName, roommateBookingId }: RoomGuest): string {
  const ownKey = `${name} ${bookingId}`;
  const roommateKey = roommateBookingId ? `${roommateName} ${roommateBookingId}` : ownKey;
  return compareText(ownKey, roommateKey) < 0 ? ownKey : roommateKey;
}

/** Numbered rooms come first, and roommates are adjacent with or without a number. */
export function sortRoomGuests(guests: RoomGuest[]): RoomGuest[] {
  return guests.toSorted(
    (first, second) =>
      Number(first.roomNumber === null) - Number(second.roomNumber === null) ||
      compareText(first.roomNumber ?? "", second.roomNumber ?? "") ||
      compareText(getRoomKey(first), getRoomKey(second)) ||
      compareText(first.name, second.name)
  );
}
