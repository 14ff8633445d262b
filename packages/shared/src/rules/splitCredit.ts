import { sumBy } from "es-toolkit";

import type { CreditBooking } from "../schemas/bankStatements.ts";
import { isBookingActive } from "./bookingBalance.ts";

/** Several bookings share a bank credit only when it equals their next instalments or their balances. */
export function splitCredit<Booking extends CreditBooking>(
  amountCents: number,
  bookings: Booking[]
): { booking: Booking; amountCents: number }[] | undefined {
  if (bookings.length === 1) return bookings.map((booking) => ({ booking, amountCents }));
  // A closed booking owes nothing, so its part of the money would go to the others.
  if (!bookings.every(isBookingActive)) return undefined;

  return (["nextInstalmentCents", "outstandingCents"] as const)
    .map((field) => bookings.map((booking) => ({ booking, amountCents: booking[field] })))
    .find((shares) => sumBy(shares, (share) => share.amountCents) === amountCents)
    ?.filter((share) => share.amountCents > 0);
}
