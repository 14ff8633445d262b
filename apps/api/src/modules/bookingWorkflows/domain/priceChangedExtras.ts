import { addSoldUnits, applySoldPrices, getExtraSelection } from "@rueda/shared/rules/bookingChanges";
import type { BookingExtra, ExtraSelection } from "@rueda/shared/schemas/bookings";
import type { Extra } from "@rueda/shared/schemas/events";
import { isEqual } from "es-toolkit";

import { priceExtras } from "../../events/index.ts";

/** Prices the `selections` that replace `sold`. Returns undefined when they are the same. */
export function priceChangedExtras(
  eventExtras: Extra[],
  sold: BookingExtra[],
  selections: ExtraSelection[]
): BookingExtra[] | undefined {
  const availableExtras = eventExtras.map((extra) => addSoldUnits(extra, sold));
  const lines = applySoldPrices(sold, priceExtras(availableExtras, selections));
  return isEqual(lines.map(getExtraSelection), sold.map(getExtraSelection)) ? undefined : lines;
}
