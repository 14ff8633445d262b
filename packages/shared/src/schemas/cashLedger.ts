import { z } from "zod";

import { publicProfileSchema } from "./accounts.ts";
import { idSchema, instantSchema } from "./fields.ts";
import { amountEntryRequestSchema, receiptSchema } from "./payments.ts";

/** One collaborator's cash for one event. */
export const cashAccountSchema = z.object({
  collaborator: publicProfileSchema,
  /** Cash, and Bizum to their own phone, including payments that were later voided. */
  collectedCents: z.int(),
  voidedCents: z.int(),
  handedOverCents: z.int(),
  /** Negative when a payment is voided after its cash was handed over. */
  heldCents: z.int(),
  /** The money received for the bookings that used their codes, less opening balances and refunds. */
  referredCents: z.int(),
  /** Their share of `referredCents`. It is not deducted from `heldCents`. */
  commissionCents: z.int()
});
export type CashAccount = z.infer<typeof cashAccountSchema>;

/** A payment that the account's collaborator recorded, with the values of its receipt. */
export const cashAccountPaymentSchema = receiptSchema.extend({
  bookingId: idSchema,
  voidNote: z.string().nullable()
});
export type CashAccountPayment = z.infer<typeof cashAccountPaymentSchema>;

export const cashHandoverSchema = z.object({
  id: idSchema,
  amountCents: z.int(),
  note: z.string().nullable(),
  /** The staff member who recorded it. */
  receiverName: z.string(),
  createdAt: instantSchema,
  voidedAt: instantSchema.nullable()
});
export type CashHandover = z.infer<typeof cashHandoverSchema>;

const expectedHeldField = { expectedHeldCents: z.int().optional() };

export const voidHandoverRequestSchema = z.object(expectedHeldField);
export type VoidHandoverRequest = z.infer<typeof voidHandoverRequestSchema>;

export const cashHandoverRequestSchema = amountEntryRequestSchema.extend(expectedHeldField);
export type CashHandoverRequest = z.infer<typeof cashHandoverRequestSchema>;
