import { z } from "zod";

import { bookingBalanceSchema } from "./bookingList.ts";
import { amountCentsSchema, dateSchema, idSchema, languageSchema } from "./fields.ts";
import { expectedOutstandingField } from "./preconditions.ts";

export const MAX_BATCH_PAYMENTS = 50;

/** An item of `GET /events/:id/my-dancers`. `id` is the booking's. */
export const collaboratorDancerSchema = bookingBalanceSchema.extend({
  /** Empty when unknown. */
  phone: z.string(),
  language: languageSchema,
  /** 0 when nothing is outstanding. */
  nextPaymentCents: z.int(),
  /** The due date of the oldest unpaid instalment. */
  nextDueDate: dateSchema.nullable(),
  overdueDays: z.int(),
  /** True when the caller booked for this dancer, who has not claimed the booking. */
  isControlledByCaller: z.boolean()
});
export type CollaboratorDancer = z.infer<typeof collaboratorDancerSchema>;

const batchPaymentSchema = z.object({
  id: idSchema,
  bookingId: idSchema,
  amountCents: amountCentsSchema,
  ...expectedOutstandingField
});
export type BatchPayment = z.infer<typeof batchPaymentSchema>;

export const cashBatchRequestSchema = z.object({
  payments: z.array(batchPaymentSchema).min(1).max(MAX_BATCH_PAYMENTS)
});
export type CashBatchRequest = z.infer<typeof cashBatchRequestSchema>;

/** Has either `receiptNo` or `error`. */
export const batchPaymentOutcomeSchema = z.object({
  id: idSchema,
  bookingId: idSchema,
  receiptNo: z.string().optional(),
  error: z
    .object({ code: z.string(), message: z.string(), details: z.record(z.string(), z.unknown()).optional() })
    .optional()
});
export type BatchPaymentOutcome = z.infer<typeof batchPaymentOutcomeSchema>;
