import type { ErrorBody } from "../errors.ts";
import { MIN_PAYMENT_CENTS } from "../limits.ts";
import type { Booking } from "../schemas/bookings.ts";
import type { Payment } from "../schemas/payments.ts";
import { getNetPaidCents } from "./bookingBalance.ts";

/** A bank payment has already arrived, so it is recorded however small it is. */
export const MIN_BANK_PAYMENT_CENTS = 1;

/** Only what a person recorded can be wrong. A charge that the gateway reported is refunded instead. */
export function isPaymentVoidable({ state, method, isSettledManually }: Payment): boolean {
  return state === "succeeded" && (method !== "card" || isSettledManually);
}

/** True for a booking that holds money but has not reached its minimum first payment. */
export function isBelowMinimumPayment(
  booking: Pick<Booking, "status" | "paidCents" | "refundedCents" | "retainedCents">
): boolean {
  return booking.status === "pending" && getNetPaidCents(booking) > 0;
}

/** Returns the reason why `amountCents` is not payable, or null when it is. */
export function findPaymentAmountError(
  amountCents: number,
  outstandingCents: number,
  minimumCents = Math.min(MIN_PAYMENT_CENTS, outstandingCents)
): ErrorBody | null {
  if (amountCents > outstandingCents) {
    return {
      code: "AMOUNT_ABOVE_BALANCE",
      message: `amountCents ${amountCents} exceeds outstandingCents ${outstandingCents}`,
      details: { outstandingCents }
    };
  }
  if (amountCents < minimumCents) {
    return {
      code: "AMOUNT_BELOW_MINIMUM",
      message: `amountCents ${amountCents} is below minimumCents ${minimumCents}`,
      details: { minimumCents }
    };
  }
  return null;
}

/** The tax that is contained in the gross `amountCents`. */
export function calculateIncludedVat(amountCents: number, vatPercent: number): number {
  return amountCents - Math.round((amountCents * 100) / (100 + vatPercent));
}
