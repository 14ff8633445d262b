import { z } from "zod";

import { loginRequestSchema } from "./accounts.ts";
import { acceptedConditionsField } from "./bookings.ts";
import { roomTypeSchema } from "./events.ts";
import { idSchema, instantSchema } from "./fields.ts";
import { expectedOutstandingField } from "./preconditions.ts";

export const transferStates = [
  "offered",
  "accepted",
  "approved",
  "declined",
  "withdrawn",
  "rejected"
] as const;
const transferStateSchema = z.enum(transferStates);
export type TransferState = z.infer<typeof transferStateSchema>;

export const transferSchema = z.object({
  id: idSchema,
  state: transferStateSchema,
  bookingId: idSchema,
  eventId: idSchema,
  eventName: z.string(),
  /** The event's booking conditions, which the recipient must accept. */
  conditions: z.string().nullable(),
  roomType: roomTypeSchema,
  roomOptionName: z.string().nullable(),
  /** What the recipient takes over. */
  outstandingCents: z.int(),
  /** Owed to the sender. Staff can approve only when it is 0. */
  refundDueCents: z.int(),
  fromUserId: idSchema,
  fromName: z.string(),
  toUserId: idSchema,
  toEmail: z.string(),
  /** Null until the recipient accepts, so that an offer does not reveal who owns an address. */
  toName: z.string().nullable(),
  createdAt: instantSchema
});
export type Transfer = z.infer<typeof transferSchema>;

export const offerTransferRequestSchema = loginRequestSchema.pick({ email: true }).extend({ id: idSchema });
export type OfferTransferRequest = z.infer<typeof offerTransferRequestSchema>;

/** The recipient accepts or declines, the sender withdraws, and staff approve or reject. */
export const updateTransferRequestSchema = z.object({
  state: transferStateSchema.exclude(["offered"]),
  ...expectedOutstandingField,
  ...acceptedConditionsField
});
export type UpdateTransferRequest = z.infer<typeof updateTransferRequestSchema>;
