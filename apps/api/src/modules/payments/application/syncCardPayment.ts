import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import type { CheckoutStatus } from "../../../ports/paymentGateway.ts";
import {
  findPendingPayment,
  requirePayment,
  updatePayment,
  type StoredPayment
} from "../infrastructure/paymentRepository.ts";
import { lockPayment, settlePayment } from "./settlement.ts";

/**
 * Stores the gateway's answer. `snapshot` is the payment as read before the gateway was asked.
 * A success replaces a failure, because the card was charged; nothing replaces a success.
 */
export function applyCheckoutStatus(
  dependencies: Dependencies,
  snapshot: StoredPayment,
  status: CheckoutStatus
): Promise<StoredPayment> {
  return runTransaction(dependencies.database, async (transaction) => {
    const locked = await lockPayment(transaction, snapshot);
    const { id, state, providerRef } = locked.payment;
    // `missing` is stale if a concurrent request has created the checkout since the snapshot.
    const hasFailed = status === "failed" || (status === "missing" && providerRef === snapshot.providerRef);

    if (status === "succeeded" && state !== "succeeded")
      await settlePayment(transaction, dependencies, locked);
    if (hasFailed && state === "pending")
      await updatePayment(transaction, id, { state: "failed", checkoutUrl: null });
    return requirePayment(transaction, id);
  });
}

/** Calls `operation` on the gateway and stores the answer. Without an answer, the payment stays as it is. */
export async function syncCardPayment(
  dependencies: Dependencies,
  payment: StoredPayment,
  operation: "getCheckoutStatus" | "cancelCheckout"
): Promise<StoredPayment> {
  const status = await dependencies.paymentGateway?.[operation](payment.id).catch((error: unknown) => {
    dependencies.logger.warn({ err: error, paymentId: payment.id }, `gateway ${operation} failed`);
  });
  return status ? applyCheckoutStatus(dependencies, payment, status) : payment;
}

/** Settles or cancels the booking's pending card payment, unless it is `requestId` itself. */
export async function resolvePendingPayment(
  dependencies: Dependencies,
  bookingId: string,
  requestId?: string
): Promise<StoredPayment | undefined> {
  const payment = await findPendingPayment(dependencies.database, bookingId);
  if (!payment || payment.id === requestId) return undefined;
  return syncCardPayment(dependencies, payment, "cancelCheckout");
}
