import type { BookingPaymentRequest } from "@rueda/shared/schemas/payments";
import { sumBy } from "es-toolkit";

import { runTransaction, type Executor, type Transaction } from "../../../database/connection.ts";
import { getSingleRow } from "../../../database/rows.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { createIdempotencyError, requireSameRequest } from "../../../idempotency.ts";
import { lockBookings } from "../../bookings/index.ts";
import { findRetriedPayment, recordRetry } from "../infrastructure/checkoutRepository.ts";
import { findPayment, type StoredPayment } from "../infrastructure/paymentRepository.ts";
import { findRepeatedPayment, openPayment, type PaymentAttempt } from "./openPayment.ts";
import { resolvePendingPayment, syncCardPayment } from "./syncCardPayment.ts";

interface CheckoutIntent {
  /** The `id` of the first payment. */
  requestId: string;
  payerId: string;
  bookingIds: string[];
  checkoutCents: number;
  parts: PaymentAttempt[];
}

function buildCheckoutIntent(payerId: string, requests: BookingPaymentRequest[]): CheckoutIntent {
  const requestId = getSingleRow(requests).id;
  const checkoutId = requests.length > 1 ? requestId : null;
  return {
    requestId,
    payerId,
    bookingIds: requests.map((request) => request.bookingId),
    checkoutCents: sumBy(requests, (request) => request.amountCents),
    parts: requests.map(({ expectedOutstandingCents, ...request }) => ({
      intent: { ...request, method: "card", payerId, checkoutId },
      expectedOutstandingCents
    }))
  };
}

/** Returns the first payment of an earlier request. That request must have had exactly the same payments. */
async function findRepeatedCheckout(
  executor: Executor,
  { requestId, checkoutCents, parts }: CheckoutIntent
): Promise<StoredPayment | undefined> {
  const firstPayment = await findPayment(executor, requestId);
  if (!firstPayment) return undefined;

  requireSameRequest(firstPayment, { checkoutCents });
  for (const { intent } of parts) {
    if (!(await findRepeatedPayment(executor, intent))) throw createIdempotencyError(requestId);
  }
  return firstPayment;
}

/** Returns the first payment. */
async function openCardPayments(
  transaction: Transaction,
  checkout: CheckoutIntent,
  now: Date
): Promise<StoredPayment> {
  const bookings = await lockBookings(transaction, checkout.bookingIds);
  const repeatedPayment = await findRepeatedCheckout(transaction, checkout);
  if (repeatedPayment) return repeatedPayment;

  const lockedPayments = [];
  for (const part of checkout.parts) {
    const booking = getSingleRow(bookings.filter(({ id }) => id === part.intent.bookingId));
    lockedPayments.push(await openPayment(transaction, booking, part, now));
  }
  return { ...getSingleRow(lockedPayments).payment, checkoutCents: checkout.checkoutCents };
}

/** Returns the payment that the request repeats, or the charged one that it retries. Cancels an unused checkout. */
async function resolveEarlierAttempts(
  dependencies: Dependencies,
  checkout: CheckoutIntent
): Promise<StoredPayment | undefined> {
  const { database } = dependencies;
  const repeatedPayment = await findRepeatedCheckout(database, checkout);
  if (repeatedPayment?.checkoutUrl) return syncCardPayment(dependencies, repeatedPayment);
  if (repeatedPayment) return repeatedPayment;

  // Recorded first, so that a repeat of this request finds the same charge.
  await recordRetry(database, checkout);
  for (const bookingId of checkout.bookingIds)
    await resolvePendingPayment(dependencies, bookingId, checkout.requestId);
  return findRetriedPayment(database, checkout);
}

interface CheckoutInput {
  payerId: string;
  requests: BookingPaymentRequest[];
  /** True when `requireCheckoutBooking` reported one for any of the bookings. */
  hasEarlierAttempt: boolean;
}

/**
 * Inserts a `pending` payment for every request or for none, and returns the first. A retry, with the same
 * ids or new ones, returns the earlier payment instead if its card was charged.
 */
export async function findOrOpenCardPayments(
  dependencies: Dependencies,
  { payerId, requests, hasEarlierAttempt }: CheckoutInput
): Promise<StoredPayment> {
  const { database, clock } = dependencies;
  const checkout = buildCheckoutIntent(payerId, requests);
  const earlierPayment = hasEarlierAttempt ? await resolveEarlierAttempts(dependencies, checkout) : undefined;
  if (earlierPayment) return earlierPayment;
  return runTransaction(database, (transaction) => openCardPayments(transaction, checkout, clock.now()));
}
