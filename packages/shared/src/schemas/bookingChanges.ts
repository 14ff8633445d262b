import { z } from "zod";

import { MAX_AMOUNT_CENTS } from "../limits.ts";
import { loginRequestSchema } from "./accounts.ts";
import { extraSelectionsSchema } from "./bookings.ts";
import { roomTypeSchema } from "./events.ts";
import { idSchema, instantSchema, noteSchema } from "./fields.ts";

/** The body of the staff's `PATCH /bookings/:id`. Each given field replaces the booking's. */
export const changeBookingRequestSchema = z.object({
  roomOptionId: idSchema.optional(),
  extras: extraSelectionsSchema.optional(),
  discountCents: z.int().min(0).max(MAX_AMOUNT_CENTS).optional(),
  /** Required when `discountCents` changes. */
  note: noteSchema.optional()
});
export type ChangeBookingRequest = z.infer<typeof changeBookingRequestSchema>;

/** The body of the attendee's `POST /bookings/:id/extras`. */
export const addExtrasRequestSchema = z.object({ id: idSchema, extras: extraSelectionsSchema.min(1) });
export type AddExtrasRequest = z.infer<typeof addExtrasRequestSchema>;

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
  roomType: roomTypeSchema,
  /** What the recipient takes over. */
  outstandingCents: z.int(),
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
export const updateTransferRequestSchema = z.object({ state: transferStateSchema.exclude(["offered"]) });
export type UpdateTransferRequest = z.infer<typeof updateTransferRequestSchema>;
