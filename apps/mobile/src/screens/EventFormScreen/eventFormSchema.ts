import { typedAmountSchema } from "@rueda/shared/rules/money";
import { checkEventDates, eventFieldsSchema } from "@rueda/shared/schemas/events";
import type { z } from "zod";

export const eventFormSchema = eventFieldsSchema
  .extend({
    minFirstPaymentCents: typedAmountSchema.pipe(eventFieldsSchema.shape.minFirstPaymentCents.unwrap())
  })
  .superRefine(checkEventDates);

export type EventFormInput = z.input<typeof eventFormSchema>;
export type EventFormValues = z.output<typeof eventFormSchema>;
