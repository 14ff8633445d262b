import { applySoldPrices } from "@rueda/shared/rules/bookingChanges";
import type { BookingExtra, ExtraSelection } from "@rueda/shared/schemas/bookings";
import type { Extra } from "@rueda/shared/schemas/events";
import { compact, isEqual, pick, sumBy, union } from "es-toolkit";

import { priceExtras } from "../../events/index.ts";

/** What the booking already holds stays available to it, even when sold out or no longer offered in that size. */
function addSoldUnits(extra: Extra, sold: BookingExtra[]): Extra {
  const lines = sold.filter((line) => line.extraId === extra.id);
  return {
    ...extra,
    stock: extra.stock + sumBy(lines, (line) => line.qty),
    sizes: union(extra.sizes, compact(lines.map((line) => line.size)))
  };
}

/** Prices the `selections` that replace `sold`. Returns undefined when they are the same. */
export function priceChangedExtras(
  eventExtras: Extra[],
  sold: BookingExtra[],
  selections: ExtraSelection[]
): BookingExtra[] | undefined {
  const availableExtras = eventExtras.map((extra) => addSoldUnits(extra, sold));
  const lines = applySoldPrices(sold, priceExtras(availableExtras, selections));
  const getSelection = (line: BookingExtra) => pick(line, ["extraId", "size", "qty"]);
  return isEqual(lines.map(getSelection), sold.map(getSelection)) ? undefined : lines;
}
