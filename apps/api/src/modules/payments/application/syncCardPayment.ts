import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import type { CheckoutStatus } from "../../../ports/paymentGateway.ts";
import { getRecheckDeadline, isCheckoutExpired } from "../domain/checkoutDeadlines.ts";
import { getCheckoutId } from "../domain/getCheckoutId.ts";
import { cardChargedTexts } from "../domain/paymentTexts.ts";
import {
  listPaymentsToReconcile,
  requirePayment,
  type StoredPayment
} from "../infrastructure/paymentRepository.ts";
import { extendHolds } from "./extendHolds.ts";
import { notifyCardholder } from "./notifyCardholder.ts";
import { failPayment, lockCheckout, settlePayment } from "./settlement.ts";

/** A success replaces any other state, because the card was charged. */
async function storeSuccess(dependencies: Dependencies, snapshot: StoredPayment): Promise<void> {
  const latePayments = await runTransaction(dependencies.database, async (transaction) => {
    const lockedPayments = await lockCheckout(transaction, snapshot);
    const unsettledPayments = lockedPayments.filter(({ payment }) => payment.state !== "succeeded");
    const reportedUnpaid = unsettledPayments.filter(({ payment }) => payment.state !== "pending");

    for (const locked of reportedUnpaid)
      await notifyCardholder(transaction, dependencies, locked, cardChargedTexts);
    for (const locked of unsettledPayments) await settlePayment(transaction, dependencies, locked);
    return reportedUnpaid;
  });
  // The payer may have opened another checkout for the same money.
  for (const { booking } of latePayments) await resolvePendingPayment(dependencies, booking.id);
}

/** Stores the gateway's answer. `snapshot` is the payment as read before the gateway was asked. */
export async function storeCheckoutStatus(
  dependencies: Dependencies,
  snapshot: StoredPayment,
  status: CheckoutStatus | "unknown",
  recheckUntil: string | null = null
): Promise<void> {
  const { database, clock } = dependencies;
  if (status === "succeeded") await storeSuccess(dependencies, snapshot);
  if (status === "failed" || status === "missing") {
    await runTransaction(database, async (transaction) => {
      for (const locked of await lockCheckout(transaction, snapshot)) {
        // A concurrent request may have created the checkout since the snapshot.
        const isStale = status === "missing" && locked.payment.providerRef !== snapshot.providerRef;
        if (locked.payment.state === "pending" && !isStale) {
          await failPayment(transaction, locked, clock.now(), recheckUntil);
        }
      }
    });
  }
}

async function callGateway(
  dependencies: Dependencies,
  payment: StoredPayment,
  operation: "getCheckoutStatus" | "cancelCheckout" | "cancelAuthentication"
): Promise<CheckoutStatus | "unknown"> {
  try {
    return (await dependencies.paymentGateway?.[operation](getCheckoutId(payment))) ?? "unknown";
  } catch (error) {
    dependencies.logger.warn({ err: error, paymentId: payment.id }, `gateway ${operation} failed`);
    if (payment.state === "pending") await extendHolds(dependencies, payment);
    return "unknown";
  }
}

/** Stores the payment's status at the gateway. Without an answer, the payment stays as it is. */
export async function syncCardPayment(
  dependencies: Dependencies,
  payment: StoredPayment
): Promise<StoredPayment> {
  const status = await callGateway(dependencies, payment, "getCheckoutStatus");
  await storeCheckoutStatus(dependencies, payment, status);
  return requirePayment(dependencies.database, payment.id);
}

/**
 * Fails a `pending` payment whose checkout is unused, or whose 3-D Secure page has outlasted the checkout's
 * lifetime. Settles it if the card was charged, and otherwise leaves it `pending`.
 */
export async function cancelCardPayment(dependencies: Dependencies, payment: StoredPayment): Promise<void> {
  // Without `providerRef`, nobody has received a checkout URL, so the gateway need not be reachable.
  if (!payment.providerRef) return storeCheckoutStatus(dependencies, payment, "missing");

  const now = dependencies.clock.now();
  const status = await callGateway(dependencies, payment, "cancelCheckout");
  if (status !== "processing" || !isCheckoutExpired(payment, now)) {
    return storeCheckoutStatus(dependencies, payment, status);
  }
  const finalStatus = await callGateway(dependencies, payment, "cancelAuthentication");
  return storeCheckoutStatus(dependencies, payment, finalStatus, getRecheckDeadline(now));
}

/** Settles or cancels each card payment of the booking that can still succeed, except `requestId` itself. */
export async function resolvePendingPayment(
  dependencies: Dependencies,
  bookingId: string,
  requestId?: string
): Promise<void> {
  const payments = await listPaymentsToReconcile(dependencies.database, dependencies.clock.now(), bookingId);
  for (const payment of payments.filter((other) => getCheckoutId(other) !== requestId)) {
    if (payment.state === "pending") await cancelCardPayment(dependencies, payment);
    else await syncCardPayment(dependencies, payment);
  }
}
