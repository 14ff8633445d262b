import { addHours } from "date-fns/addHours";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { roundToNearestMinutes } from "date-fns/roundToNearestMinutes";

export const CHECKOUT_TTL_MINUTES = 15;

/** A payment that is still `pending` at this age is reported to staff. */
export const UNRESOLVED_PAYMENT_AGE_MINUTES = 30;

const RECHECK_HOURS = 2;
const OUTAGE_HOLD_HOURS = 2;

export function isCheckoutExpired(payment: { createdAt: string }, now: Date): boolean {
  return differenceInMinutes(now, payment.createdAt) >= CHECKOUT_TTL_MINUTES;
}

/** The `recheckUntil` of a payment that is failed at `now` although its card was submitted. */
export function getRecheckDeadline(now: Date): string {
  return addHours(now, RECHECK_HOURS).toISOString();
}

/** Rounded up, so that a long outage moves a booking's deadline four times an hour, not on every poll. */
export function getOutageHoldExpiry(now: Date): string {
  const expiry = addHours(now, OUTAGE_HOLD_HOURS);
  return roundToNearestMinutes(expiry, { nearestTo: 15, roundingMethod: "ceil" }).toISOString();
}
