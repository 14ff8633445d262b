import type { RoomGuest } from "@rueda/shared/schemas/roomAssignments";

/** Sorts "Álvaro" before "Bea", and room "9" before room "10". */
export const { compare: compareText } = new Intl.Collator("es", { numeric: true });

/** Equal for the guests of one room. */
function getRoomKey(guest: RoomGuest): string {
  return [guest, ...guest.roommates]
    .map(({ name, bookingId }) => `${name} ${bookingId}`)
    .sort(compareText)
    .join();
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
