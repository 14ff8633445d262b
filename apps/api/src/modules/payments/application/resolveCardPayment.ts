import type { User } from "@rueda/shared/schemas/accounts";
import type { Payment, PaymentResolutionRequest } from "@rueda/shared/schemas/payments";

import { AppError } from "../../../appError.ts";
import { runTransaction, type Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { recordBookingHistory } from "../../bookings/index.ts";
import { getRecheckDeadline } from "../domain/checkoutDeadlines.ts";
import { cardChargedTexts, cardNotChargedTexts } from "../domain/paymentTexts.ts";
import { requirePayment } from "../infrastructure/paymentRepository.ts";
import { extendHolds } from "./extendHolds.ts";
import { notifyCardholder } from "./notifyCardholder.ts";
import {
  failPayment,
  lockCheckout,
  settlePayment,
  type LockedPayment,
  type StaffDecision
} from "./settlement.ts";
import { cancelCardPayment } from "./syncCardPayment.ts";

async function storeCharged(
  transaction: Transaction,
  dependencies: Dependencies,
  locked: LockedPayment,
  decision: StaffDecision
): Promise<void> {
  await notifyCardholder(transaction, dependencies, locked, cardChargedTexts);
  await settlePayment(transaction, dependencies, locked, decision);
}

async function storeNotCharged(
  transaction: Transaction,
  dependencies: Dependencies,
  locked: LockedPayment,
  decision: StaffDecision
): Promise<void> {
  const now = dependencies.clock.now();
  const { bookingId, amountCents } = locked.payment;
  await notifyCardholder(transaction, dependencies, locked, cardNotChargedTexts);
  await failPayment(transaction, locked, now, getRecheckDeadline(now));
  await recordBookingHistory(
    transaction,
    { ...decision, bookingId, action: "card_payment_cancelled", amountCents },
    now
  );
}

/** Stores the outcome that staff found for a `pending` payment's whole checkout, unless the gateway has a final one. */
export async function resolveCardPayment(
  dependencies: Dependencies,
  { user, paymentId, state, note }: PaymentResolutionRequest & { user: User; paymentId: string }
): Promise<Payment> {
  const { database } = dependencies;
  const snapshot = await requirePayment(database, paymentId);
  if (snapshot.state === "pending") {
    // The deadline may have passed while the payment blocked another attempt.
    await extendHolds(dependencies, snapshot);
    await cancelCardPayment(dependencies, snapshot);
  }

  return runTransaction(database, async (transaction) => {
    const lockedPayments = await lockCheckout(transaction, snapshot);
    const payment = await requirePayment(transaction, paymentId);
    if (payment.state === state) return payment;
    if (payment.state !== "pending") {
      const code = payment.state === "succeeded" ? "PAYMENT_ALREADY_SUCCEEDED" : "PAYMENT_ALREADY_FAILED";
      throw new AppError(code, `payment ${paymentId} has state ${payment.state}, not pending`);
    }

    const storeOutcome = state === "succeeded" ? storeCharged : storeNotCharged;
    for (const locked of lockedPayments)
      await storeOutcome(transaction, dependencies, locked, { actorId: user.id, note });
    return requirePayment(transaction, paymentId);
  });
}
