import { countFreePlaces } from "@rueda/shared/rules/availability";
import { calculateTotalCents } from "@rueda/shared/rules/bookingBalance";
import { buildInstalmentSchedule, getMaxInstalmentCount } from "@rueda/shared/rules/instalments";
import type { EventDetail } from "@rueda/shared/schemas/events";

import { priceExtraSelections } from "../../components/booking/priceExtraSelections";
import type { BookingFormValues } from "./bookingFormSchema";

export type Quote = NonNullable<ReturnType<typeof buildQuote>>;

/** Prices `values` with the server's rules. Returns null until an available room option is selected. */
export function buildQuote(event: EventDetail, values: BookingFormValues, now: Date) {
  const roomOption = event.roomOptions.find(({ id }) => id === values.roomOptionId);
  if (!roomOption || countFreePlaces(roomOption) === 0) return null;

  const extras = priceExtraSelections(values.extras, event.extras);
  const totalCents = calculateTotalCents(roomOption.priceCents, extras);
  const instalmentCount = Math.min(values.instalmentCount, getMaxInstalmentCount(event, now));

  return {
    roomType: roomOption.type,
    roomPriceCents: roomOption.priceCents,
    extras,
    totalCents,
    instalments: buildInstalmentSchedule({
      totalCents,
      instalmentCount,
      method: values.method,
      terms: event,
      now
    })
  };
}
