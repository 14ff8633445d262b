import type { BookingPaymentRequest } from "@rueda/shared/schemas/payments";
import { sumBy } from "es-toolkit";

import { runTransaction, type Executor, type Transaction } from "../../../database/connection.ts";
import { getSingleRow } from "../../../database/rows.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { createIdempotencyError, requireSameRequest } from "../../../idempotency.ts";
import { lockBookings } from "../../bookings/index.ts";
import {
  findPayment,
  findRetriedPayment,
  recordRetry,
  requirePayment,
  type StoredPayment
} from "../infrastructure/paymentRepository.ts";
import { findRepeatedPayment, openPayment, type PaymentIntent } from "./openPayment.ts";
import { resolvePendingPayment, syncCardPayment } from "./syncCardPayment.ts";

interface CheckoutIntent {
  /** The `id` of the first payment. */
  requestId: string;
  payerId: string;
  bookingIds: string[];
  parts: { intent: PaymentIntent; expectedOutstandingCents: number | undefined }[];
}

function buildCheckoutIntent(payerId: string, requests: BookingPaymentRequest[]): CheckoutIntent {
  const requestId = getSingleRow(requests).id;
  const checkoutId = requests.length > 1 ? requestId : null;
  return {
    requestId,
    payerId,
    bookingIds: requests.map((request) => request.bookingId),
    parts: requests.map(({ expectedOutstandingCents, ...request }) => ({
      intent: { ...request, method: "card", payerId, checkoutId },
      expectedOutstandingCents
    }))
  };
}

/** Returns the first payment of an earlier request. That request must have had exactly the same payments. */
async function findRepeatedCheckout(
  executor: Executor,
  { requestId, parts }: CheckoutIntent
): Promise<StoredPayment | undefined> {
  const firstPayment = await findPayment(executor, requestId);
  if (!firstPayment) return undefined;

  requireSameRequest(firstPayment, { checkoutCents: sumBy(parts, ({ intent }) => intent.amountCents) });
  for (const { intent } of parts) {
    if (!(await findRepeatedPayment(executor, intent))) throw createIdempotencyError(requestId);
  }
  return firstPayment;
}

async function openCardPayments(
  transaction: Transaction,
  checkout: CheckoutIntent,
  now: Date
): Promise<void> {
  await lockBookings(transaction, checkout.bookingIds);
  if (await findRepeatedCheckout(transaction, checkout)) return;
  for (const { intent, expectedOutstandingCents } of checkout.parts) {
    await openPayment(transaction, intent, expectedOutstandingCents, now);
  }
}

/**
 * Inserts a `pending` payment for every request or for none, and returns the first. A retry, with the same
 * ids or new ones, returns the earlier payment instead if its card was charged.
 */
export async function findOrOpenCardPayments(
  dependencies: Dependencies,
  payerId: string,
  requests: BookingPaymentRequest[]
): Promise<StoredPayment> {
  const { database, clock } = dependencies;
  const checkout = buildCheckoutIntent(payerId, requests);
  const repeatedPayment = await findRepeatedCheckout(database, checkout);
  if (repeatedPayment?.checkoutUrl) return syncCardPayment(dependencies, repeatedPayment);
  if (repeatedPayment) return repeatedPayment;

  // Recorded first, so that a repeat of this request finds the same charge.
  await recordRetry(database, checkout);
  for (const bookingId of checkout.bookingIds)
    await resolvePendingPayment(dependencies, bookingId, checkout.requestId);
  const chargedPayment = await findRetriedPayment(database, checkout);
  if (chargedPayment) return chargedPayment;

  await runTransaction(database, (transaction) => openCardPayments(transaction, checkout, clock.now()));
  return requirePayment(database, checkout.requestId);
}
