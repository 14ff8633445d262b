import type { CashPayment } from "@rueda/shared/schemas/payments";

import { runTransaction, type Executor, type Transaction } from "../../../database/connection.ts";
import { getSingleRow } from "../../../database/rows.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireExpectedOutstanding } from "../../../preconditions.ts";
import { lockBooking, type BookingRow } from "../../bookings/index.ts";
import { bankPaymentReceivedTexts } from "../domain/bankPaymentTexts.ts";
import { cashReceivedTexts } from "../domain/paymentTexts.ts";
import { requirePayment } from "../infrastructure/paymentRepository.ts";
import { listReceipts } from "../infrastructure/receiptRepository.ts";
import { notifyAmount } from "./notifyAmount.ts";
import { findRepeatedPayment, openPayment, type PaymentIntent } from "./openPayment.ts";
import { settlePayment, type LockedPayment } from "./settlement.ts";
import { resolvePendingPayment } from "./syncCardPayment.ts";

// The steps that cash and bank payments share. Unlike a card payment, each succeeds as it is recorded.

const cashNotice = { kind: "cash_received", texts: cashReceivedTexts } as const;
const bankNotice = { kind: "bank_payment_received", texts: bankPaymentReceivedTexts } as const;

export async function settleReceivedPayment(
  transaction: Transaction,
  dependencies: Dependencies,
  locked: LockedPayment
): Promise<void> {
  const { method, amountCents, recordedBy, collectedBy } = locked.payment;
  const notice = method === "cash" ? cashNotice : bankNotice;
  await notifyAmount(transaction, dependencies, {
    ...notice,
    booking: locked.booking,
    amountCents,
    actorId: recordedBy ?? collectedBy
  });
  await settlePayment(transaction, dependencies, locked);
}

/** Checks a typed amount against the balance and settles it. A repeated `intent` changes nothing. */
export async function receivePayment(
  transaction: Transaction,
  dependencies: Dependencies,
  intent: PaymentIntent,
  expectedOutstandingCents: number | undefined
): Promise<void> {
  const booking = await lockBooking(transaction, intent.bookingId);
  if (await findRepeatedPayment(transaction, intent)) return;

  const attempt = { intent, expectedOutstandingCents };
  const locked = await openPayment(transaction, booking, attempt, dependencies.clock.now());
  await settleReceivedPayment(transaction, dependencies, locked);
}

export async function loadPaymentWithReceipt(executor: Executor, paymentId: string): Promise<CashPayment> {
  const receipt = getSingleRow(await listReceipts(executor, { paymentId }));
  return { ...(await requirePayment(executor, paymentId)), receipt };
}

/** Resolves the booking's open card checkout, then runs `receivePayment` in its own transaction. */
export async function recordTypedPayment(
  dependencies: Dependencies,
  booking: BookingRow,
  intent: PaymentIntent,
  expectedOutstandingCents: number | undefined
): Promise<CashPayment> {
  const { database } = dependencies;
  if (!(await findRepeatedPayment(database, intent))) {
    // Checked again under the lock. Here it keeps a stale request from cancelling the attendee's checkout.
    requireExpectedOutstanding(booking.outstandingCents, expectedOutstandingCents);
    await resolvePendingPayment(dependencies, booking.id, intent.id);
  }
  await runTransaction(database, (transaction) =>
    receivePayment(transaction, dependencies, intent, expectedOutstandingCents)
  );
  return loadPaymentWithReceipt(database, intent.id);
}
