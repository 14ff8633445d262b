import { getRemainingCapacity, isOptionOnSale } from "@rueda/shared/rules/availability";
import { typedAmountSchema } from "@rueda/shared/rules/money";
import { attendeeDetailsSchema } from "@rueda/shared/schemas/accounts";
import { staffNoteTextSchema } from "@rueda/shared/schemas/bookings";
import type { EventDetail } from "@rueda/shared/schemas/events";
import { phoneSchema, priceCentsSchema } from "@rueda/shared/schemas/fields";
import type { Control } from "react-hook-form";
import { z } from "zod";

import { createChoices, orderFieldsSchema } from "../../components/bookingForm/personalChoices";

/** Outputs undefined for a blank field, and validates any other text with `schema`. */
function allowBlankText<Output>(schema: z.ZodType<Output, string>) {
  return z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(schema.optional());
}

const optionalAmountSchema = allowBlankText(typedAmountSchema.pipe(priceCentsSchema));

export const addBookingSchema = z.object({
  name: attendeeDetailsSchema.shape.name,
  phone: allowBlankText(phoneSchema),
  email: allowBlankText(attendeeDetailsSchema.shape.email.unwrap().unwrap()),
  ...orderFieldsSchema.shape,
  agreedPriceCents: optionalAmountSchema,
  cashCents: optionalAmountSchema,
  staffNote: staffNoteTextSchema
});

export type AddBookingValues = z.input<typeof addBookingSchema>;
export type AddBookingOutput = z.output<typeof addBookingSchema>;
export type AddBookingControl = Control<AddBookingValues, unknown, AddBookingOutput>;

/** The first available option is selected, so that a name is the only required input. */
export function getDefaultValues(event: EventDetail, bookingId: string): AddBookingValues {
  const firstOption = event.roomOptions.find(
    (option) => isOptionOnSale(option) && getRemainingCapacity(option) > 0
  );
  return {
    name: "",
    phone: "",
    email: "",
    choices: createChoices(bookingId, firstOption?.id),
    instalmentCount: 1,
    method: "cash",
    collaboratorId: null,
    agreedPriceCents: "",
    cashCents: "",
    staffNote: ""
  };
}
