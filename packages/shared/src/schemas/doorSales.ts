import { z } from "zod";

import { attendeeDetailsSchema } from "./accounts.ts";
import { extraSelectionsSchema } from "./bookings.ts";
import { guestSchema } from "./checkIn.ts";
import { idSchema } from "./fields.ts";
import { receiptSchema } from "./payments.ts";
import { expectedTotalField } from "./preconditions.ts";

/** `id` becomes the id of the booking, of its payment and of its scan. */
export const doorSaleRequestSchema = z.object({
  id: idSchema,
  name: attendeeDetailsSchema.shape.name,
  roomOptionId: idSchema,
  extras: extraSelectionsSchema,
  ...expectedTotalField
});
export type DoorSaleRequest = z.infer<typeof doorSaleRequestSchema>;

/** `expectedTotalCents` is the cash for this sale, not the booking's total. `id` becomes the payment's id. */
export const doorExtraSaleRequestSchema = z.object({
  id: idSchema,
  bookingId: idSchema,
  extras: extraSelectionsSchema.min(1),
  ...expectedTotalField
});
export type DoorExtraSaleRequest = z.infer<typeof doorExtraSaleRequestSchema>;

export const doorSaleSchema = z.object({
  id: idSchema,
  guest: guestSchema,
  /** Null when the sale took no cash. */
  receipt: receiptSchema.nullable()
});
export type DoorSale = z.infer<typeof doorSaleSchema>;
