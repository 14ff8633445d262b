import { z } from "zod";

import { publicProfileSchema } from "./accounts.ts";
import { idSchema, instantSchema, noteSchema } from "./fields.ts";
import { paymentRequestSchema } from "./payments.ts";

/** One collaborator's cash for one event. */
export const cashAccountSchema = z.object({
  collaborator: publicProfileSchema,
  /** Every recorded cash payment, including those that were later voided. */
  collectedCents: z.int(),
  voidedCents: z.int(),
  handedOverCents: z.int(),
  /** Negative when a payment is voided after its cash was handed over. */
  heldCents: z.int()
});
export type CashAccount = z.infer<typeof cashAccountSchema>;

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

export const cashHandoverRequestSchema = paymentRequestSchema.extend({ note: noteSchema.optional() });
export type CashHandoverRequest = z.infer<typeof cashHandoverRequestSchema>;
