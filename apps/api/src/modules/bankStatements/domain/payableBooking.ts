import type { CreditBooking } from "@rueda/shared/schemas/bankStatements";
import { sumBy, uniq } from "es-toolkit";

export interface UnpaidInstalment {
  dueDate: string;
  unpaidCents: number;
}

export interface PayableBooking extends CreditBooking {
  serialNumber: number;
  /** Oldest first. Empty for a closed booking. */
  unpaidInstalments: UnpaidInstalment[];
}

export interface Share {
  booking: PayableBooking;
  amountCents: number;
}

function sumUnpaidCents(instalments: UnpaidInstalment[]): number {
  return sumBy(instalments, (instalment) => instalment.unpaidCents);
}

/** The booking as it will be once `share` is paid. */
export function deductShare({ booking, amountCents }: Share): PayableBooking {
  const unpaidInstalments = booking.unpaidInstalments
    .map(({ dueDate, unpaidCents }, index, instalments) => ({
      dueDate,
      unpaidCents: Math.min(unpaidCents, sumUnpaidCents(instalments.slice(0, index + 1)) - amountCents)
    }))
    .filter(({ unpaidCents }) => unpaidCents > 0);
  return {
    ...booking,
    unpaidInstalments,
    nextInstalmentCents: unpaidInstalments[0]?.unpaidCents ?? 0,
    outstandingCents: sumUnpaidCents(unpaidInstalments)
  };
}

/** What is due by `date`, or else on the booking's next due date. */
function sumDueCents({ unpaidInstalments }: PayableBooking, date: string): number {
  const nextDueDate = unpaidInstalments[0]?.dueDate;
  return sumUnpaidCents(
    unpaidInstalments.filter(({ dueDate }) => dueDate <= date || dueDate === nextDueDate)
  );
}

/** Splits the amount that My booking shows a group, which can cover several instalments of one booking. */
export function splitByDueDate(amountCents: number, bookings: PayableBooking[]): Share[] | undefined {
  if (bookings.some((booking) => booking.outstandingCents === 0)) return undefined;
  return uniq(bookings.flatMap((booking) => booking.unpaidInstalments.map(({ dueDate }) => dueDate)))
    .map((date) => bookings.map((booking) => ({ booking, amountCents: sumDueCents(booking, date) })))
    .find((shares) => sumBy(shares, (share) => share.amountCents) === amountCents);
}
