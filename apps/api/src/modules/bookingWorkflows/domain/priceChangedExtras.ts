import { addSoldUnits, applySoldPrices } from "@rueda/shared/rules/bookingChanges";
import type { BookingExtra, ExtraSelection } from "@rueda/shared/schemas/bookings";
import type { Extra } from "@rueda/shared/schemas/events";
import { isEqual, pick } from "es-toolkit";

import { priceExtras } from "../../events/index.ts";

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
