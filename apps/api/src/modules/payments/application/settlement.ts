import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { findUser } from "../../accounts/index.ts";
import {
  formatBookingReference,
  lockBooking,
  recalculateBooking,
  recordBookingHistory,
  type BookingRow
} from "../../bookings/index.ts";
import { requireEvent } from "../../events/index.ts";
import {
  requirePayment,
  sumSucceededPayments,
  updatePayment,
  type StoredPayment
} from "../infrastructure/paymentRepository.ts";
import { insertReceipt } from "../infrastructure/receiptRepository.ts";
import type { PaymentRow } from "../infrastructure/tables.ts";

export interface LockedPayment {
  booking: BookingRow;
  payment: StoredPayment;
}

/** Locks the payment's booking, then reads the payment's current state. */
export async function lockPayment(
  transaction: Transaction,
  { id, bookingId }: PaymentRow
): Promise<LockedPayment> {
  const booking = await lockBooking(transaction, bookingId);
  return { booking, payment: await requirePayment(transaction, id) };
}

/** The only writer of a booking's `paidCents`: card settlement, cash and void all come through here. */
export async function applyPaymentChange(
  transaction: Transaction,
  { booking, payment }: LockedPayment,
  changes: Partial<PaymentRow>,
  now: Date
): Promise<BookingRow> {
  await updatePayment(transaction, payment.id, changes);
  const paidCents = await sumSucceededPayments(transaction, booking.id);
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
  { clock, settings }: Dependencies,
  locked: LockedPayment,
  manualSettlement?: { actorId: string; note: string }
): Promise<void> {
  const now = clock.now();
  const { id, payerId, collectedBy, method, amountCents, receiptNo } = locked.payment;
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
      actorId: collectedBy ?? payerId,
      amountCents,
      ...manualSettlement
    },
    now
  );
  // The gateway can confirm a manual settlement that staff have voided. Its receipt is valid again.
  if (receiptNo) return;

  const event = await requireEvent(transaction, booking.eventId);
  const payer = await findUser(transaction, payerId);
  const collector = collectedBy ? await findUser(transaction, collectedBy) : undefined;
  await insertReceipt(transaction, {
    paymentId: id,
    bookingReference: formatBookingReference(booking.serialNumber),
    organiserName: settings.organiserName,
    organiserTaxId: settings.organiserTaxId,
    payerName: payer?.name ?? "",
    eventName: event.name,
    timeZone: event.timeZone,
    collectorName: collector?.name,
    remainingCents: booking.outstandingCents,
    issuedAt: now.toISOString()
  });
}
