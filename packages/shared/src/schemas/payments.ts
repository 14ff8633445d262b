import { z } from "zod";

import { paymentMethodSchema } from "./bookings.ts";
import { amountCentsSchema, idSchema, instantSchema, noteSchema } from "./fields.ts";
import { expectedOutstandingField } from "./preconditions.ts";

/** The deep link that closes the checkout browser. */
export const PAYMENT_RETURN_URL = "rueda://payment-return";

/** The query parameters of `PAYMENT_RETURN_URL`. They identify the payment and say nothing about its outcome. */
export const checkoutReturnSchema = z.object({ bookingId: idSchema, paymentId: idSchema });

export const paymentStates = ["pending", "succeeded", "failed", "voided"] as const;

/** Money that was due for refund is either returned outside the app or retained by the organiser. */
export const refundEntryKinds = ["refund", "retained"] as const;

export const paymentSchema = z.object({
  id: idSchema,
  bookingId: idSchema,
  amountCents: z.int(),
  method: paymentMethodSchema,
  collectedBy: idSchema.nullable(),
  providerRef: z.string().nullable(),
  state: z.enum(paymentStates),
  /** Set only while a card payment is `pending`. */
  checkoutUrl: z.string().nullable(),
  receiptNo: z.string().nullable(),
  /** True when staff, not the gateway, declared a card payment succeeded. */
  isSettledManually: z.boolean(),
  voidNote: z.string().nullable(),
  createdAt: instantSchema
});
export type Payment = z.infer<typeof paymentSchema>;

/** Every printed value, as it was when the payment succeeded. */
export const receiptSchema = z.object({
  receiptNo: z.string(),
  paymentId: idSchema,
  bookingReference: z.string(),
  organiserName: z.string(),
  organiserTaxId: z.string(),
  payerName: z.string(),
  eventName: z.string(),
  timeZone: z.string(),
  amountCents: z.int(),
  method: paymentMethodSchema,
  collectorName: z.string().nullable(),
  remainingCents: z.int(),
  issuedAt: instantSchema,
  voidedAt: instantSchema.nullable()
});
export type Receipt = z.infer<typeof receiptSchema>;

/** The response of `POST /bookings/:id/cash-payments`. */
export const cashPaymentSchema = paymentSchema.extend({ receipt: receiptSchema });
export type CashPayment = z.infer<typeof cashPaymentSchema>;

const amountRequestSchema = z.object({ id: idSchema, amountCents: amountCentsSchema });
const expectedRefundDueField = { expectedRefundDueCents: z.int().min(0).optional() };

export const paymentRequestSchema = amountRequestSchema.extend(expectedOutstandingField);
export type PaymentRequest = z.infer<typeof paymentRequestSchema>;

/** Voids a payment or a refund entry. */
export const voidRequestSchema = z.object({
  note: noteSchema,
  ...expectedOutstandingField,
  ...expectedRefundDueField
});
export type VoidRequest = z.infer<typeof voidRequestSchema>;

/** The body of `POST /payments/:id/resolution`: the outcome that staff found for a `pending` card payment. */
export const paymentResolutionRequestSchema = z.object({
  state: z.enum(["failed", "succeeded"]),
  note: noteSchema
});
export type PaymentResolutionRequest = z.infer<typeof paymentResolutionRequestSchema>;

/** Records money that was moved outside the app. */
export const amountEntryRequestSchema = amountRequestSchema.extend({ note: noteSchema.optional() });

export const refundRequestSchema = amountEntryRequestSchema.extend(expectedRefundDueField);
export type RefundRequest = z.infer<typeof refundRequestSchema>;

export const retainedAmountRequestSchema = refundRequestSchema.extend({ note: noteSchema });

export const refundEntrySchema = z.object({
  id: idSchema,
  kind: z.enum(refundEntryKinds),
  amountCents: z.int(),
  note: z.string().nullable(),
  createdAt: instantSchema,
  voidedAt: instantSchema.nullable()
});
export type RefundEntry = z.infer<typeof refundEntrySchema>;
export type RefundEntryKind = RefundEntry["kind"];
