import { deriveBalance, getNetPaidCents } from "@rueda/shared/rules/bookingBalance";
import {
  addSoldUnits,
  applySoldPrices,
  calculateBookingChange,
  getExtraSelection,
  getRoomPriceAfterChange
} from "@rueda/shared/rules/bookingChanges";
import { allocatePayment, getInstalmentState } from "@rueda/shared/rules/instalments";
import { typedAmountSchema } from "@rueda/shared/rules/money";
import { extraSelectionsSchema, type Booking } from "@rueda/shared/schemas/bookings";
import { busStopIdsSchema } from "@rueda/shared/schemas/busSeats";
import type { EventDetail } from "@rueda/shared/schemas/events";
import { createTextSchema, idSchema } from "@rueda/shared/schemas/fields";
import { compact } from "es-toolkit";
import { z } from "zod";

import { priceBusStops } from "../../components/bookings/priceBusStops";
import { priceExtraSelections } from "../../components/bookings/priceExtraSelections";

const fieldsSchema = z.object({
  roomOptionId: idSchema,
  extras: extraSelectionsSchema,
  busStopIds: busStopIdsSchema,
  // A blank field means no discount.
  discountCents: z
    .string()
    .overwrite((text) => text.trim() || "0")
    .pipe(typedAmountSchema),
  note: createTextSchema(500)
});

export type ChangeFormValues = z.input<typeof fieldsSchema>;

export function createChangeFormSchema(booking: Booking) {
  return fieldsSchema.superRefine(({ discountCents, note }, context) => {
    if (discountCents === booking.discountCents || note !== "") return;
    context.addIssue({ code: "too_small", origin: "string", minimum: 1, input: note, path: ["note"] });
  });
}

export function getDefaultValues(booking: Booking, discountText: string): ChangeFormValues {
  // The picker has one line per extra and size, whatever prices its units were sold at.
  const lines = applySoldPrices(
    [],
    booking.extras.map((line) => ({ ...line, priceCents: 0 }))
  );
  const extras = lines.map(getExtraSelection);
  const busStopIds = compact(booking.busSeats.map((seat) => seat.stop?.id));
  return { roomOptionId: booking.roomOptionId, extras, busStopIds, discountCents: discountText, note: "" };
}

/** The event's items, with the booking's own bed, extras and seats still available to it at their prices. */
export function listAvailableItems(event: EventDetail, booking: Booking) {
  return {
    roomOptions: event.roomOptions.map((option) => ({
      ...option,
      booked: option.id === booking.roomOptionId ? option.booked - 1 : option.booked,
      priceCents: getRoomPriceAfterChange(booking, option)
    })),
    extras: event.extras.map((extra) => addSoldUnits(extra, booking.extras)),
    busRoutes: event.busRoutes.map((route) => {
      const seat = booking.busSeats.find(({ routeId }) => routeId === route.id);
      return seat ? { ...route, booked: route.booked - 1, priceCents: seat.priceCents } : route;
    })
  };
}

/** The booking as the server would store it for `values`. `today` is the date in the event's time zone. */
export function previewChange(
  booking: Booking,
  items: Pick<EventDetail, "roomOptions" | "extras" | "busRoutes">,
  values: ChangeFormValues,
  today: string
) {
  const roomOption = items.roomOptions.find(({ id }) => id === values.roomOptionId);
  const extras = applySoldPrices(booking.extras, priceExtraSelections(values.extras, items.extras));
  const busSeats = priceBusStops(values.busStopIds, items.busRoutes);
  const typedDiscountCents = fieldsSchema.shape.discountCents.safeParse(values.discountCents).data;
  const discountCents = typedDiscountCents === booking.discountCents ? undefined : typedDiscountCents;
  const { price, instalments } = calculateBookingChange(
    booking,
    { roomPriceCents: roomOption?.priceCents, extras, busSeats, discountCents, changedBy: "staff" },
    today
  );

  const optionFields = roomOption && { roomType: roomOption.type, roomOptionName: roomOption.name };
  const changedBooking = { ...booking, ...price, ...optionFields, extras, busSeats };
  return {
    ...changedBooking,
    ...deriveBalance(changedBooking),
    instalments: allocatePayment(instalments, getNetPaidCents(booking)).map((instalment) => ({
      ...instalment,
      state: getInstalmentState(instalment, today)
    }))
  };
}
