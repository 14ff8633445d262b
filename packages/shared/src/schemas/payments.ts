import { z } from "zod";

import { bookingSchema, MAX_COMPANION_COUNT, paymentMethods } from "./bookings.ts";
import { amountCentsSchema, dateSchema, idSchema, instantSchema, noteSchema } from "./fields.ts";
import { bankMethods } from "./organiser.ts";
import { expectedOutstandingField } from "./preconditions.ts";

/** The deep link that closes the checkout browser. */
export const PAYMENT_RETURN_URL = "rueda://payment-return";

/** The query parameters of `PAYMENT_RETURN_URL`. They identify the payment and say nothing about its outcome. */
export const checkoutReturnSchema = z.object({ bookingId: idSchema, paymentId: idSchema });

/** `opening_balance` is what an imported booking had already paid. It has no receipt. */
export const recordedMethods = [...paymentMethods, "opening_balance"] as const;
const recordedMethodSchema = z.enum(recordedMethods);
export type RecordedMethod = z.infer<typeof recordedMethodSchema>;

export const paymentStates = ["pending", "succeeded", "failed", "voided"] as const;

/** Money that was due for refund is either returned outside the app or retained by the organiser. */
export const refundEntryKinds = ["refund", "retained"] as const;

export const paymentSchema = z.object({
  id: idSchema,
  bookingId: idSchema,
  amountCents: z.int(),
  /** The id by which the gateway knows a checkout of several bookings. Otherwise null, and it knows `id`. */
  checkoutId: idSchema.nullable(),
  /** The card's whole charge. It exceeds `amountCents` when the checkout also covers other bookings. */
  checkoutCents: z.int(),
  method: recordedMethodSchema,
  /** The collaborator in whose cash account the money is. */
  collectedBy: idSchema.nullable(),
  /** Set for `bank_transfer` and `bizum`. */
  receivedDate: dateSchema.nullable(),
  /** Written for staff. Null in an attendee's response. */
  note: z.string().nullable(),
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
  organiserAddress: z.string().nullable(),
  /** The rate that `amountCents` includes. */
  vatPercent: z.number().nullable(),
  payerName: z.string(),
  /** The booking's attendee, when they are not the payer. */
  beneficiaryName: z.string().nullable(),
  eventName: z.string(),
  optionName: z.string().nullable(),
  discountCode: z.string().nullable(),
  codeDiscountCents: z.int(),
  busRouteNames: z.array(z.string()),
  timeZone: z.string(),
  amountCents: z.int(),
  method: recordedMethodSchema,
  receivedDate: dateSchema.nullable(),
  collectorName: z.string().nullable(),
  remainingCents: z.int(),
  issuedAt: instantSchema,
  voidedAt: instantSchema.nullable()
});
export type Receipt = z.infer<typeof receiptSchema>;

/** The response of `POST /bookings/:id/cash-payments` and `POST /bookings/:id/bank-payments`. */
export const cashPaymentSchema = paymentSchema.extend({ receipt: receiptSchema });
export type CashPayment = z.infer<typeof cashPaymentSchema>;

const amountRequestSchema = z.object({ id: idSchema, amountCents: amountCentsSchema });
const expectedRefundDueField = { expectedRefundDueCents: z.int().min(0).optional() };

export const paymentRequestSchema = amountRequestSchema.extend(expectedOutstandingField);
export type PaymentRequest = z.infer<typeof paymentRequestSchema>;

const bookingPaymentRequestSchema = paymentRequestSchema.extend({ bookingId: idSchema });
export type BookingPaymentRequest = z.infer<typeof bookingPaymentRequestSchema>;

/** The body of `POST /card-payments`: one checkout, which the gateway knows by the first payment's `id`. */
export const checkoutRequestSchema = z.object({
  payments: z
    .array(bookingPaymentRequestSchema)
    .min(1)
    .max(MAX_COMPANION_COUNT + 1)
    .refine(
      (payments) => new Set(payments.map(({ bookingId }) => bookingId)).size === payments.length,
      "must not repeat a bookingId"
    )
});

export const bankPaymentRequestSchema = paymentRequestSchema
  .extend({
    method: z.enum(bankMethods),
    receivedDate: dateSchema,
    note: noteSchema.optional(),
    /** The collaborator whose own phone received the Bizum. For a collaborator's request, it is the caller. */
    collectedBy: idSchema.nullish()
  })
  .refine(({ method, collectedBy }) => method === "bizum" || !collectedBy, {
    path: ["collectedBy"],
    message: "requires method bizum"
  });
export type BankPaymentRequest = z.infer<typeof bankPaymentRequestSchema>;

/** The body of `POST /bookings/:id/minimum-waiver`. */
export const minimumWaiverRequestSchema = z.object(expectedOutstandingField);
export type MinimumWaiverRequest = z.infer<typeof minimumWaiverRequestSchema>;

/** An item of `GET /events/:id/payment-reviews`: a `pending` booking that is reported as paid or holds money. */
export const paymentReviewSchema = bookingSchema.pick({
  id: true,
  attendeeName: true,
  paymentReference: true,
  paymentReportedAt: true,
  paidCents: true,
  refundedCents: true,
  retainedCents: true,
  expiresAt: true
});
export type PaymentReview = z.infer<typeof paymentReviewSchema>;

/** An item of `GET /events/:id/refunds-due`. */
export const refundDueSchema = bookingSchema
  .pick({ id: true, reference: true, attendeeName: true, status: true, method: true, refundDueCents: true })
  .extend({ payers: z.array(z.object({ id: idSchema, name: z.string(), paidCents: z.int() })) });
export type RefundDue = z.infer<typeof refundDueSchema>;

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

export const refundRequestSchema = amountEntryRequestSchema.extend({
  /** How the money was returned. */
  method: z.enum(paymentMethods).optional(),
  ...expectedRefundDueField
});
export type RefundRequest = z.infer<typeof refundRequestSchema>;

export const retainedAmountRequestSchema = refundRequestSchema
  .omit({ method: true })
  .extend({ note: noteSchema });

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
