import { getRemainingCapacity } from "@rueda/shared/rules/availability";
import { calculateBookingPrice } from "@rueda/shared/rules/bookingPrice";
import { buildInstalmentSchedule, getMaxInstalmentCount } from "@rueda/shared/rules/instalments";
import type { EventDetail } from "@rueda/shared/schemas/events";

import { priceExtraSelections } from "../../components/bookings/priceExtraSelections";
import type { BookingFormValues } from "./bookingFormSchema";

export type PriceQuote = NonNullable<ReturnType<typeof buildPriceQuote>>;

/** Prices `values` with the server's rules. Returns null until an available room option is selected. */
export function buildPriceQuote(event: EventDetail, values: BookingFormValues, now: Date) {
  const roomOption = event.roomOptions.find(({ id }) => id === values.roomOptionId);
  if (!roomOption || getRemainingCapacity(roomOption) === 0) return null;

  const extras = priceExtraSelections(values.extras, event.extras);
  const price = calculateBookingPrice({ roomPriceCents: roomOption.priceCents, extras });
  const instalmentCount = Math.min(values.instalmentCount, getMaxInstalmentCount(event, now));

  return {
    ...price,
    roomType: roomOption.type,
    roomOptionName: roomOption.name,
    busSeats: [],
    discountCode: null,
    extras,
    instalments: buildInstalmentSchedule({
      totalCents: price.totalCents,
      instalmentCount,
      method: values.method,
      terms: event,
      now
    })
  };
}
