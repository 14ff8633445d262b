import { z } from "zod";

import { MAX_AMOUNT_CENTS } from "../limits.ts";
import { extraSelectionsSchema } from "./bookings.ts";
import { idSchema, noteSchema } from "./fields.ts";
import { expectedTotalField, expectedVersionField } from "./preconditions.ts";

/** The body of the staff's `PATCH /bookings/:id`. Each given field replaces the booking's. */
export const changeBookingRequestSchema = z.object({
  roomOptionId: idSchema.optional(),
  extras: extraSelectionsSchema.optional(),
  discountCents: z.int().min(0).max(MAX_AMOUNT_CENTS).optional(),
  /** Required when `discountCents` changes. */
  note: noteSchema.optional(),
  ...expectedVersionField,
  ...expectedTotalField
});
export type ChangeBookingRequest = z.infer<typeof changeBookingRequestSchema>;

/** The body of the attendee's `POST /bookings/:id/extras`. */
export const addExtrasRequestSchema = z.object({
  id: idSchema,
  extras: extraSelectionsSchema.min(1),
  ...expectedTotalField
});
export type AddExtrasRequest = z.infer<typeof addExtrasRequestSchema>;
