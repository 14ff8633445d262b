import { splitCredit } from "@rueda/shared/rules/splitCredit";
import type { AssignCreditRequest, CreditBooking, CreditShare } from "@rueda/shared/schemas/bankStatements";

export function buildShareRequest({
  booking,
  amountCents
}: CreditShare): AssignCreditRequest["shares"][number] {
  return { bookingId: booking.id, amountCents, expectedOutstandingCents: booking.outstandingCents };
}

/** The split that matches the bookings' instalments or balances, or else equal parts. */
export function proposeShares(totalCents: number, bookings: CreditBooking[]): CreditShare[] {
  const shares = splitCredit(totalCents, bookings);
  if (shares?.length === bookings.length) return shares;

  const equalCents = Math.floor(totalCents / bookings.length);
  const remainderCents = totalCents % bookings.length;
  return bookings.map((booking, index) => ({
    booking,
    amountCents: equalCents + (index === 0 ? remainderCents : 0)
  }));
}
