import { matchesName } from "@rueda/shared/rules/nameSearch";
import { chunk } from "es-toolkit";

import type { EntryQuote } from "./quoteEntry.ts";
import type { OrderQuote } from "./quoteOrder.ts";

/**
 * The booking ids of each room that the people of one order fill, in the order of their entries.
 * Whoever requests a roommate from outside the order is left for staff to pair.
 */
export function groupRoommates({ offer, order, entryQuotes }: OrderQuote): string[][] {
  const getName = ({ entry }: EntryQuote) => (entry.attendee ?? order.booker).name;

  return offer.roomOptions
    .filter((option) => option.type === "shared_double")
    .flatMap((option) => {
      const quotes = entryQuotes.filter((quote) => quote.roomOption.id === option.id);
      const sharesWithinOrder = ({ entry: { id, roommateName } }: EntryQuote) =>
        !roommateName ||
        quotes.some((other) => other.entry.id !== id && matchesName(getName(other), roommateName));
      return chunk(
        quotes.filter(sharesWithinOrder).map((quote) => quote.entry.id),
        option.bedsPerRoom
      );
    })
    .filter((bookingIds) => bookingIds.length > 1);
}
