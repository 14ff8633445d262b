import { countDaysBetween } from "@rueda/shared/rules/eventTime";
import type { CreditLine, RecordedPayment } from "@rueda/shared/schemas/bankStatements";
import { compact, minBy, partition, sumBy } from "es-toolkit";

import type { Share } from "./payableBooking.ts";

export const RECORDED_WITHIN_DAYS = 5;

function countDaysApart(payment: RecordedPayment, credit: CreditLine): number {
  return Math.abs(countDaysBetween(payment.date, credit.date));
}

function isRecordedNear(payment: RecordedPayment, credit: CreditLine): boolean {
  return !payment.isOpeningBalance && countDaysApart(payment, credit) <= RECORDED_WITHIN_DAYS;
}

/** Those of `payments`, which belong to the credit's bookings, that may be the same money as `credit`. */
export function findRecordedPayments(
  credit: CreditLine,
  shares: Share[],
  payments: RecordedPayment[]
): RecordedPayment[] {
  const nearPayments = payments.filter((payment) => isRecordedNear(payment, credit));
  const findClosest = (isEqualAmount: (payment: RecordedPayment) => boolean) =>
    minBy(nearPayments.filter(isEqualAmount), (payment) => countDaysApart(payment, credit));

  const wholePayment = findClosest((payment) => payment.amountCents === credit.amountCents);
  if (wholePayment) return [wholePayment];
  if (sumBy(nearPayments, (payment) => payment.amountCents) === credit.amountCents) return nearPayments;

  const sharePayments = shares.map(({ booking, amountCents }) =>
    findClosest((payment) => payment.bookingId === booking.id && payment.amountCents === amountCents)
  );
  // A statement has no times, so a credit on the day of the opening balance can be part of it.
  const openingBalances = payments.filter(
    (payment) => payment.isOpeningBalance && credit.date <= payment.date
  );
  return [...compact(sharePayments), ...openingBalances];
}

/** The part of `unassignedCents` that each payment accounts for. An opening balance can hold any amount. */
export function allocateToRecordedPayments(unassignedCents: number, payments: RecordedPayment[]) {
  const [openingBalances, manualPayments] = partition(payments, (payment) => payment.isOpeningBalance);
  let remainingCents = unassignedCents;

  return [...manualPayments, ...openingBalances].flatMap((payment) => {
    const takesRemainder = payment === openingBalances.at(-1);
    const amountCents = takesRemainder ? remainingCents : Math.min(payment.amountCents, remainingCents);
    remainingCents -= amountCents;
    return amountCents > 0 ? { paymentId: payment.id, amountCents } : [];
  });
}
