import type { BookingExtra, ExtraSelection } from "@rueda/shared/schemas/bookings";
import type { Extra } from "@rueda/shared/schemas/events";

/** Adds each selection's current name and price. Omits a selection whose extra or size was removed. */
export function priceExtraSelections(selections: ExtraSelection[], extras: Extra[]): BookingExtra[] {
  return selections.flatMap(({ extraId, size = null, qty }) => {
    const extra = extras.find(({ id }) => id === extraId);
    const isOffered = size === null ? extra?.sizes.length === 0 : extra?.sizes.includes(size);
    return extra && isOffered ? [{ extraId, size, qty, name: extra.name, priceCents: extra.priceCents }] : [];
  });
}
