import { randomUUID } from "node:crypto";

import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import {
  creditBookings,
  lockBooking,
  lockBookings,
  recalculateBooking,
  recordBookingHistories,
  recordBookingHistory,
  type BookingRow
} from "../../bookings/index.ts";
import { enqueueReceiptEmails } from "../../notifications/index.ts";
import {
  insertPayments,
  listCheckoutPayments,
  requirePayment,
  sumSucceededPayments,
  updatePayment,
  type StoredPayment
} from "../infrastructure/paymentRepository.ts";
import type { PaymentRow } from "../infrastructure/tables.ts";
import { issueReceipt } from "./issueReceipt.ts";

// This file is the only writer of a booking's `paidCents`, for every method and for voids.

export interface LockedPayment {
  booking: BookingRow;
  payment: StoredPayment;
}

export interface StaffDecision {
  actorId: string;
  note: string;
}

/** Locks the payment's booking, then reads the payment's current state. */
export async function lockPayment(
  transaction: Transaction,
  { id, bookingId }: PaymentRow
): Promise<LockedPayment> {
  const booking = await lockBooking(transaction, bookingId);
  return { booking, payment: await requirePayment(transaction, id) };
}

/** Locks the bookings of all the payments that share the checkout, which succeed or fail together. */
export async function lockCheckout(transaction: Transaction, snapshot: PaymentRow): Promise<LockedPayment[]> {
  const lockedPayments = [];
  for (const payment of await listCheckoutPayments(transaction, snapshot)) {
    lockedPayments.push(await lockPayment(transaction, payment));
  }
  return lockedPayments;
}

/** Writes `changes` to the payment, then derives its booking's balance from the succeeded payments. */
export async function applyPaymentChange(
  transaction: Transaction,
  { booking, payment }: LockedPayment,
  changes: Partial<PaymentRow>,
  now: Date
): Promise<BookingRow> {
  await updatePayment(transaction, payment.id, changes);
  const paidCents = (await sumSucceededPayments(transaction, [booking.id])).get(booking.id) ?? 0;
  const pendingPaymentReset = booking.pendingPaymentId === payment.id && {
    pendingPaymentId: null,
    pendingPaymentCents: 0
  };
  return recalculateBooking(transaction, booking, { paidCents, ...pendingPaymentReset }, now);
}

/** `recheckUntil` is set when the card was submitted, so that the charge can still succeed. */
export async function failPayment(
  transaction: Transaction,
  locked: LockedPayment,
  now: Date,
  recheckUntil: string | null = null
): Promise<void> {
  await applyPaymentChange(transaction, locked, { state: "failed", checkoutUrl: null, recheckUntil }, now);
}

/** Marks the payment succeeded, credits its booking and issues the receipt. */
export async function settlePayment(
  transaction: Transaction,
  dependencies: Dependencies,
  locked: LockedPayment,
  manualSettlement?: StaffDecision
): Promise<void> {
  const now = dependencies.clock.now();
  const { payerId, collectedBy, recordedBy, note, method, amountCents, receiptNo } = locked.payment;
  const booking = await applyPaymentChange(
    transaction,
    locked,
    {
      state: "succeeded",
      isSettledManually: manualSettlement !== undefined,
      checkoutUrl: null,
      recheckUntil: null,
      voidNote: null,
      voidedAt: null
    },
    now
  );
  await recordBookingHistory(
    transaction,
    {
      bookingId: booking.id,
      action: `${method}_paid`,
      actorId: recordedBy ?? collectedBy ?? payerId,
      amountCents,
      note,
      ...manualSettlement
    },
    now
  );
  // The gateway can confirm a manual settlement that staff have voided. Its receipt is valid again.
  if (receiptNo) return;

  await enqueueReceiptEmails(transaction, dependencies, booking, locked.payment);
  await issueReceipt(transaction, dependencies, booking, locked.payment);
}

interface OpeningBalances {
  recordedBy: string;
  balances: { bookingId: string; amountCents: number }[];
}

/**
 * Credits what imported bookings had already paid, without a receipt, a notification or a cash account.
 * The statements are set-based. An amount of 0 is skipped, and an excess becomes `refundDueCents`.
 */
export async function recordOpeningBalances(
  transaction: Transaction,
  { clock }: Dependencies,
  { recordedBy, balances }: OpeningBalances
): Promise<void> {
  const now = clock.now();
  const paidBalances = balances.filter(({ amountCents }) => amountCents > 0);
  const amountsByBookingId = new Map(paidBalances.map((balance) => [balance.bookingId, balance.amountCents]));
  const bookingIds = [...amountsByBookingId.keys()];
  const bookings = await lockBookings(transaction, bookingIds);

  await insertPayments(
    transaction,
    bookings.map((booking) => ({
      id: randomUUID(),
      bookingId: booking.id,
      payerId: booking.userId,
      amountCents: amountsByBookingId.get(booking.id) ?? 0,
      method: "opening_balance",
      state: "succeeded",
      recordedBy,
      createdAt: now.toISOString()
    }))
  );
  await creditBookings(transaction, bookings, await sumSucceededPayments(transaction, bookingIds));
  await recordBookingHistories(
    transaction,
    paidBalances.map((balance) => ({ ...balance, action: "opening_balance_paid", actorId: recordedBy })),
    now
  );
}
