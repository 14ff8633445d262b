import { getSearchWords, matchesName } from "@rueda/shared/rules/nameSearch";
import type { RoomGuest, RoomSuggestion } from "@rueda/shared/schemas/roomAssignments";
import { uniq } from "es-toolkit";

/** The typed name may be shorter or longer than the name of the account. */
function hasRequested(guest: RoomGuest, candidate: RoomGuest): boolean {
  const requestedName = guest.requestedRoommateName ?? "";
  return matchesName(candidate.name, requestedName) || matchesName(requestedName, candidate.name);
}

/** Every combination of a word of `firstName` and a word of `secondName`. */
function listWordPairs(firstName: string | null, secondName: string | null): string[] {
  const secondWords = getSearchWords(secondName ?? "");
  return getSearchWords(firstName ?? "").flatMap((firstWord) =>
    secondWords.map((secondWord) => `${firstWord} ${secondWord}`)
  );
}

/** Pairs the guests who name each other. A guest with several such matches is left for staff to match. */
export function suggestPairs(guests: RoomGuest[]): RoomSuggestion[] {
  // The index avoids comparing every guest with every other.
  const index = Map.groupBy(
    guests.flatMap((guest) =>
      listWordPairs(guest.name, guest.requestedRoommateName).map((key) => ({ key, guest }))
    ),
    (entry) => entry.key
  );

  const onlyMatches = new Map<RoomGuest, RoomGuest>();
  for (const guest of guests) {
    const entries = listWordPairs(guest.requestedRoommateName, guest.name).flatMap(
      (key) => index.get(key) ?? []
    );
    const [match, secondMatch] = uniq(entries.map((entry) => entry.guest)).filter(
      (candidate) => candidate !== guest && hasRequested(guest, candidate) && hasRequested(candidate, guest)
    );
    if (match && !secondMatch) onlyMatches.set(guest, match);
  }

  return [...onlyMatches]
    .filter(([first, second]) => onlyMatches.get(second) === first && first.reference < second.reference)
    .map(([first, second]) => ({ first, second }));
}
