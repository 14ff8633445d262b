import { deriveBalance, getNetPaidCents } from "@rueda/shared/rules/bookingBalance";
import {
  addSoldUnits,
  applySoldPrices,
  calculateBookingChange,
  getExtraSelection
} from "@rueda/shared/rules/bookingChanges";
import { allocatePayment, getInstalmentState } from "@rueda/shared/rules/instalments";
import { typedAmountSchema } from "@rueda/shared/rules/money";
import { extraSelectionsSchema, type Booking } from "@rueda/shared/schemas/bookings";
import type { EventDetail } from "@rueda/shared/schemas/events";
import { createTextSchema, idSchema } from "@rueda/shared/schemas/fields";
import { z } from "zod";

import { priceExtraSelections } from "../../components/bookings/priceExtraSelections";

const fieldsSchema = z.object({
  roomOptionId: idSchema,
  extras: extraSelectionsSchema,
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
  return { roomOptionId: booking.roomOptionId, extras, discountCents: discountText, note: "" };
}

/** The event's items, with the booking's own bed and extras still available to it. */
export function listAvailableItems(event: EventDetail, booking: Booking) {
  return {
    roomOptions: event.roomOptions.map((option) =>
      option.id === booking.roomOptionId
        ? { ...option, booked: option.booked - 1, priceCents: booking.roomPriceCents }
        : option
    ),
    extras: event.extras.map((extra) => addSoldUnits(extra, booking.extras))
  };
}

/** The booking as the server would store it for `values`. `today` is the date in the event's time zone. */
export function previewChange(
  booking: Booking,
  items: Pick<EventDetail, "roomOptions" | "extras">,
  values: ChangeFormValues,
  today: string
) {
  const roomOption = items.roomOptions.find(({ id }) => id === values.roomOptionId);
  const extras = applySoldPrices(booking.extras, priceExtraSelections(values.extras, items.extras));
  const typedDiscountCents = fieldsSchema.shape.discountCents.safeParse(values.discountCents).data;
  const discountCents = typedDiscountCents === booking.discountCents ? undefined : typedDiscountCents;
  const { price, instalments } = calculateBookingChange(
    booking,
    { roomPriceCents: roomOption?.priceCents, extras, discountCents, changedBy: "staff" },
    today
  );

  const changedBooking = { ...booking, ...price, roomType: roomOption?.type ?? booking.roomType, extras };
  return {
    ...changedBooking,
    ...deriveBalance(changedBooking),
    instalments: allocatePayment(instalments, getNetPaidCents(booking)).map((instalment) => ({
      ...instalment,
      state: getInstalmentState(instalment, today)
    }))
  };
}
