import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import type { CheckoutStatus } from "../../../ports/paymentGateway.ts";
import { getRecheckDeadline, isCheckoutExpired } from "../domain/checkoutDeadlines.ts";
import { cardChargedTexts } from "../domain/paymentTexts.ts";
import {
  findPendingPayment,
  requirePayment,
  type StoredPayment
} from "../infrastructure/paymentRepository.ts";
import { extendHold } from "./extendHold.ts";
import { notifyAmount } from "./notifyAmount.ts";
import { failPayment, lockPayment, settlePayment } from "./settlement.ts";

/** A success replaces any other state, because the card was charged. */
async function storeSuccess(dependencies: Dependencies, snapshot: StoredPayment): Promise<void> {
  const isLateSuccess = await runTransaction(dependencies.database, async (transaction) => {
    const locked = await lockPayment(transaction, snapshot);
    const { state, payerId, amountCents } = locked.payment;
    if (state === "succeeded") return false;

    const wasReportedUnpaid = state !== "pending";
    if (wasReportedUnpaid) {
      await notifyAmount(transaction, dependencies, {
        booking: { ...locked.booking, userId: payerId },
        kind: "card_payment_resolved",
        texts: cardChargedTexts,
        amountCents
      });
    }
    await settlePayment(transaction, dependencies, locked);
    return wasReportedUnpaid;
  });
  // The payer may have opened another checkout for the same money.
  if (isLateSuccess) await resolvePendingPayment(dependencies, snapshot.bookingId);
}

/** Stores the gateway's answer. `snapshot` is the payment as read before the gateway was asked. */
export async function applyCheckoutStatus(
  dependencies: Dependencies,
  snapshot: StoredPayment,
  status: CheckoutStatus,
  recheckUntil: string | null = null
): Promise<StoredPayment> {
  const { database, clock } = dependencies;
  if (status === "succeeded") await storeSuccess(dependencies, snapshot);
  if (status === "failed" || status === "missing") {
    await runTransaction(database, async (transaction) => {
      const locked = await lockPayment(transaction, snapshot);
      // A concurrent request may have created the checkout since the snapshot.
      const isStale = status === "missing" && locked.payment.providerRef !== snapshot.providerRef;
      if (locked.payment.state === "pending" && !isStale) {
        await failPayment(transaction, locked, clock.now(), recheckUntil);
      }
    });
  }
  return requirePayment(database, snapshot.id);
}

/** Calls `operation` on the gateway and stores the answer. Without an answer, the payment stays as it is. */
export async function syncCardPayment(
  dependencies: Dependencies,
  payment: StoredPayment,
  operation: "getCheckoutStatus" | "cancelCheckout" | "cancelAuthentication"
): Promise<StoredPayment> {
  const { paymentGateway, logger, clock } = dependencies;
  const status = await paymentGateway?.[operation](payment.id).catch(async (error: unknown) => {
    logger.warn({ err: error, paymentId: payment.id }, `gateway ${operation} failed`);
    if (payment.state === "pending") await extendHold(dependencies, payment.bookingId);
  });
  if (!status) return payment;

  const recheckUntil = operation === "cancelAuthentication" ? getRecheckDeadline(clock.now()) : null;
  return applyCheckoutStatus(dependencies, payment, status, recheckUntil);
}

/**
 * Fails a `pending` payment whose checkout is unused, or whose 3-D Secure page has outlasted the checkout's
 * lifetime. Settles it if the card was charged, and otherwise leaves it `pending`.
 */
export async function cancelCardPayment(
  dependencies: Dependencies,
  payment: StoredPayment
): Promise<StoredPayment> {
  // Without `providerRef`, nobody has received a checkout URL, so the gateway need not be reachable.
  if (!payment.providerRef) return applyCheckoutStatus(dependencies, payment, "missing");

  const result = await syncCardPayment(dependencies, payment, "cancelCheckout");
  const isAbandoned = result.state === "pending" && isCheckoutExpired(payment, dependencies.clock.now());
  return isAbandoned ? syncCardPayment(dependencies, result, "cancelAuthentication") : result;
}

/** Settles or cancels the booking's pending card payment, unless it is `requestId` itself. */
export async function resolvePendingPayment(
  dependencies: Dependencies,
  bookingId: string,
  requestId?: string
): Promise<void> {
  const payment = await findPendingPayment(dependencies.database, bookingId);
  if (payment && payment.id !== requestId) await cancelCardPayment(dependencies, payment);
}
