import { z } from "zod";

import { paymentMethodSchema } from "./bookings.ts";
import { amountCentsSchema, idSchema, instantSchema, noteSchema } from "./fields.ts";

/** The deep link that closes the checkout browser. */
export const PAYMENT_RETURN_URL = "rueda://payment-return";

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

export const paymentRequestSchema = z.object({ id: idSchema, amountCents: amountCentsSchema });
export type PaymentRequest = z.infer<typeof paymentRequestSchema>;

export const voidPaymentRequestSchema = z.object({ note: noteSchema });

/** The body of `POST /bookings/:id/refunds`, which records a refund made outside the app. */
export const refundRequestSchema = paymentRequestSchema.extend({ note: noteSchema.optional() });
export type RefundRequest = z.infer<typeof refundRequestSchema>;
