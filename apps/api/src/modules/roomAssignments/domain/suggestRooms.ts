import { getSearchWords, matchesName } from "@rueda/shared/rules/nameSearch";
import { joinLinks, splitRoommateNames } from "@rueda/shared/rules/roommates";
import { MIN_BEDS_PER_ROOM } from "@rueda/shared/schemas/events";
import type { RoomGuest } from "@rueda/shared/schemas/roomAssignments";
import { isNotNil, sortBy, uniq } from "es-toolkit";

/** A request for a double is one name, even if it has a comma. */
function listRequestedNames({ requestedRoommateName, bedsPerRoom }: RoomGuest): string[] {
  const text = requestedRoommateName ?? "";
  const names = bedsPerRoom > MIN_BEDS_PER_ROOM ? splitRoommateNames(text) : [text];
  return names.filter((name) => getSearchWords(name).length > 0);
}

/** The typed name may be shorter or longer than the name of the account. */
function hasName({ name }: RoomGuest, requestedName: string): boolean {
  return matchesName(name, requestedName) || matchesName(requestedName, name);
}

/** One key for each combination of a word of `firstName` and a word of `secondName`. */
function listIndexKeys(roomOptionId: string, firstName: string | null, secondName: string | null): string[] {
  const secondWords = getSearchWords(secondName ?? "");
  return getSearchWords(firstName ?? "").flatMap((firstWord) =>
    secondWords.map((secondWord) => `${roomOptionId} ${firstWord} ${secondWord}`)
  );
}

/** For each guest, those of the same option who name the guest in return. A name that fits several is skipped. */
function findMutualRequests(guests: RoomGuest[]): Map<RoomGuest, RoomGuest[]> {
  // The index avoids comparing every guest with every other.
  const index = Map.groupBy(
    guests.flatMap((guest) =>
      listIndexKeys(guest.roomOptionId, guest.name, guest.requestedRoommateName).map((key) => ({
        key,
        guest
      }))
    ),
    (entry) => entry.key
  );

  function listMatches(guest: RoomGuest): RoomGuest[] {
    const keys = listIndexKeys(guest.roomOptionId, guest.requestedRoommateName, guest.name);
    const candidates = uniq(keys.flatMap((key) => index.get(key) ?? []).map((entry) => entry.guest)).filter(
      (candidate) => candidate !== guest && listRequestedNames(candidate).some((name) => hasName(guest, name))
    );
    return listRequestedNames(guest)
      .map((name) => candidates.filter((candidate) => hasName(candidate, name)))
      .flatMap((namesakes) => (namesakes.length === 1 ? namesakes : []));
  }
  return new Map(guests.map((guest) => [guest, listMatches(guest)]));
}

/** Groups the guests who name each other, with their current roommates. A group that exceeds a room is omitted. */
export function suggestRooms<Guest extends RoomGuest>(guests: Guest[]): Guest[][] {
  const matches = findMutualRequests(guests);
  const links = guests.flatMap((guest) => {
    const mutualMatches = (matches.get(guest) ?? []).filter((match) => matches.get(match)?.includes(guest));
    return [...mutualMatches, ...guest.roommates].map(({ bookingId }): [string, string] => [
      guest.bookingId,
      bookingId
    ]);
  });

  const guestsById = new Map(guests.map((guest) => [guest.bookingId, guest]));
  return joinLinks(links)
    .map((bookingIds) => bookingIds.map((bookingId) => guestsById.get(bookingId)))
    .filter((group) => group.every(isNotNil))
    .filter((group) => uniq(group.map((guest) => guest.roomOptionId)).length === 1)
    .filter((group) => group.every(({ bedsPerRoom }) => group.length <= bedsPerRoom))
    .filter((group) => group.some(({ roommates }) => roommates.length + 1 < group.length))
    .map((group) => sortBy(group, ["reference"]));
}
