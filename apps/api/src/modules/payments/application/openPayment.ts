import { isBankMethod } from "@rueda/shared/rules/bankDetails";
import { getMinPaymentCents } from "@rueda/shared/rules/bookingBalance";
import { findPaymentAmountError, MIN_BANK_PAYMENT_CENTS } from "@rueda/shared/rules/payments";

import { AppError } from "../../../appError.ts";
import type { Executor, Transaction } from "../../../database/connection.ts";
import { createIdempotencyError, requireSameRequest } from "../../../idempotency.ts";
import { requireExpectedOutstanding } from "../../../preconditions.ts";
import { requireActiveStatus, type BookingRow } from "../../bookings/index.ts";
import { getPaymentParties } from "../domain/paymentParties.ts";
import {
  findPayment,
  findPendingPayment,
  insertPayment,
  type StoredPayment
} from "../infrastructure/paymentRepository.ts";
import type { LockedPayment } from "./settlement.ts";

export type PaymentIntent = Pick<StoredPayment, "id" | "bookingId" | "amountCents" | "method"> &
  Partial<
    Pick<StoredPayment, "payerId" | "checkoutId" | "collectedBy" | "recordedBy" | "receivedDate" | "note">
  >;

export interface PaymentAttempt {
  intent: PaymentIntent;
  expectedOutstandingCents: number | undefined;
}

/** Returns the payment that an earlier request with the same `id` and values created. */
export async function findRepeatedPayment(
  executor: Executor,
  intent: PaymentIntent
): Promise<StoredPayment | undefined> {
  const payment = await findPayment(executor, intent.id);
  if (payment) requireSameRequest(payment, intent);
  return payment;
}

export async function requireNoPendingPayment(executor: Executor, bookingId: string): Promise<void> {
  if (await findPendingPayment(executor, bookingId)) {
    throw new AppError("PAYMENT_IN_PROGRESS", `booking ${bookingId} has an unresolved card payment`);
  }
}

/** Inserts the payment of a locked booking, without checking its amount. */
export async function insertBookingPayment(
  transaction: Transaction,
  booking: BookingRow,
  intent: PaymentIntent & Pick<StoredPayment, "state">,
  now: Date
): Promise<LockedPayment> {
  const payment = await insertPayment(transaction, {
    ...intent,
    ...getPaymentParties(booking, intent.payerId),
    createdAt: now.toISOString()
  });
  if (payment) return { booking, payment };

  if (intent.state === "pending") await requireNoPendingPayment(transaction, booking.id);
  throw createIdempotencyError(intent.id);
}

/** Checks the amount against the locked booking, and inserts a `pending` payment. */
export async function openPayment(
  transaction: Transaction,
  booking: BookingRow,
  { intent, expectedOutstandingCents }: PaymentAttempt,
  now: Date
): Promise<LockedPayment> {
  requireActiveStatus(booking);
  requireExpectedOutstanding(booking.outstandingCents, expectedOutstandingCents);
  const minimumCents = isBankMethod(intent.method) ? MIN_BANK_PAYMENT_CENTS : getMinPaymentCents(booking);
  const amountError = findPaymentAmountError(intent.amountCents, booking.outstandingCents, minimumCents);
  if (amountError) throw new AppError(amountError.code, amountError.message, amountError.details);
  return insertBookingPayment(transaction, booking, { ...intent, state: "pending" }, now);
}
