import type { CreditBooking } from "@rueda/shared/schemas/bankStatements";
import { sum } from "es-toolkit";

export interface PayableBooking extends CreditBooking {
  serialNumber: number;
  /** The unpaid part of each unpaid instalment, oldest first. Empty for a closed booking. */
  unpaidInstalmentCents: number[];
}

export interface Share {
  booking: PayableBooking;
  amountCents: number;
}

/** The booking as it will be once `share` is paid. */
export function deductShare({ booking, amountCents }: Share): PayableBooking {
  const unpaidInstalmentCents = booking.unpaidInstalmentCents
    .map((cents, index, allCents) => Math.min(cents, sum(allCents.slice(0, index + 1)) - amountCents))
    .filter((cents) => cents > 0);
  return {
    ...booking,
    unpaidInstalmentCents,
    nextInstalmentCents: unpaidInstalmentCents[0] ?? 0,
    outstandingCents: sum(unpaidInstalmentCents)
  };
}
