import { getSearchWords } from "@rueda/shared/rules/nameSearch";
import { joinLinks, splitRoommateNames } from "@rueda/shared/rules/roommates";
import { isSubset, memoize, minBy, uniq } from "es-toolkit";

/** A name that more guests share identifies none of them. */
const MAX_NAMESAKE_COUNT = 100;

interface SharingGuest {
  name: string;
  roommateName: string | null;
}

/** Returns a function that lists the guests whose name has every word of a text. */
function createGuestFinder<Guest extends SharingGuest>(guests: Guest[]): (text: string) => Guest[] {
  const entriesByWord = Map.groupBy(
    guests.flatMap((guest) => {
      const nameWords = uniq(getSearchWords(guest.name));
      return nameWords.map((word) => ({ word, nameWords, guest }));
    }),
    (entry) => entry.word
  );
  return (text) => {
    const words = getSearchWords(text);
    const entries =
      minBy(
        words.map((word) => entriesByWord.get(word) ?? []),
        ({ length }) => length
      ) ?? [];
    const matches = entries.filter(({ nameWords }) => isSubset(nameWords, words));
    return matches.length > MAX_NAMESAKE_COUNT ? [] : matches.map((entry) => entry.guest);
  };
}

/** The guests that each guest names. Of several namesakes, it is the one who names that guest in return. */
function resolveRequests<Guest extends SharingGuest>(guests: Guest[]): Map<Guest, Guest[]> {
  const findGuests = createGuestFinder(guests);

  /** A request can add a second surname that the roommate's own row lacks. */
  function findGuestsByLongerName(name: string): Guest[] {
    const matches = findGuests(name);
    if (matches.length > 0) return matches;
    const words = getSearchWords(name);
    return findGuests(words.slice(0, 2).join(" ")).filter((guest) =>
      isSubset(words, getSearchWords(guest.name))
    );
  }

  /** One list of namesakes per name in the cell. `Ruiz, Ana` is a single name. */
  const listNamesakes = memoize((guest: Guest): Guest[][] => {
    const text = guest.roommateName ?? "";
    const names = findGuests(text).length > 0 ? [text] : splitRoommateNames(text);
    return names.map((name) => findGuestsByLongerName(name).filter((candidate) => candidate !== guest));
  });

  function selectRoommate(guest: Guest, namesakes: Guest[]): Guest[] {
    if (namesakes.length === 1) return namesakes;
    const mutualGuests = namesakes.filter((candidate) => listNamesakes(candidate).flat().includes(guest));
    return mutualGuests.length === 1 ? mutualGuests : [];
  }

  return new Map(
    guests.map((guest) => [
      guest,
      listNamesakes(guest).flatMap((namesakes) => selectRoommate(guest, namesakes))
    ])
  );
}

/**
 * Groups the guests of one option into rooms. When the requests that link a group exceed `bedsPerRoom`, only
 * the mutual ones count. Guests that remain are left for staff.
 */
export function groupRoommates<Guest extends SharingGuest>(guests: Guest[], bedsPerRoom: number): Guest[][] {
  const requests = resolveRequests(guests);
  const listLinks = (group: Guest[]) =>
    group.flatMap((guest) =>
      (requests.get(guest) ?? []).map((roommate): [Guest, Guest] => [guest, roommate])
    );
  const isMutual = ([guest, roommate]: [Guest, Guest]) => requests.get(roommate)?.includes(guest) ?? false;
  // A guest who names somebody outside the file has declined everybody in it.
  const isAccepted = ([, roommate]: [Guest, Guest]) =>
    !roommate.roommateName || requests.get(roommate)?.length !== 0;

  return joinLinks(listLinks(guests).filter(isAccepted))
    .flatMap((group) =>
      group.length <= bedsPerRoom ? [group] : joinLinks(listLinks(group).filter(isMutual))
    )
    .filter((group) => group.length <= bedsPerRoom);
}
