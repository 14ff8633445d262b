import { matchesGuest } from "@rueda/shared/rules/nameSearch";
import type { Guest } from "@rueda/shared/schemas/checkIn";
import { deburr, sortBy } from "es-toolkit";
import { useMemo } from "react";

import { useDebouncedValue } from "../../hooks/useDebouncedValue";

function searchGuests(guests: Guest[], query: string): Guest[] {
  const matches = guests
    .filter((guest) => matchesGuest(guest, query))
    .map((guest) => ({ guest, sortKey: deburr(guest.name).toLowerCase() }));
  return sortBy(matches, ["sortKey"]).map(({ guest }) => guest);
}

/** The guests whose name, reference or phone number matches `searchText`, in alphabetical order. */
export function useGuestSearch(guests: Guest[] | undefined, searchText: string): Guest[] | undefined {
  const query = useDebouncedValue(searchText);
  return useMemo(() => guests && searchGuests(guests, query), [guests, query]);
}
