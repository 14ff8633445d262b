import { compact, groupBy, sumBy, union } from "es-toolkit";

import type { BookingExtra, Instalment } from "../schemas/bookings.ts";
import type { Extra } from "../schemas/events.ts";
import { allocatePayment, getUnpaidCents, splitAmount, type ScheduledInstalment } from "./instalments.ts";

type CurrentInstalment = Pick<Instalment, "amountCents" | "paidCents" | "dueDate">;

function reduceSchedule(instalments: CurrentInstalment[], totalCents: number) {
  return allocatePayment(instalments, totalCents).map(({ dueDate, paidCents }) => ({
    dueDate,
    amountCents: paidCents
  }));
}

function increaseSchedule(instalments: CurrentInstalment[], increaseCents: number, today: string) {
  const upcoming = instalments.filter(
    (instalment) => getUnpaidCents(instalment) > 0 && instalment.dueDate >= today
  );
  if (upcoming.length === 0) {
    const dueDate = instalments.findLast((instalment) => instalment.dueDate > today)?.dueDate ?? today;
    return [...instalments, { dueDate, amountCents: increaseCents }];
  }
  const shares = splitAmount(increaseCents, upcoming.length);
  return instalments.map((instalment) => ({
    dueDate: instalment.dueDate,
    amountCents: instalment.amountCents + (shares[upcoming.indexOf(instalment)] ?? 0)
  }));
}

/**
 * Fits a schedule to a new total. A reduction comes off the last instalments. An increase is spread
 * over the unpaid instalments that are not overdue, or becomes a new last instalment.
 */
export function rescheduleInstalments(
  instalments: CurrentInstalment[],
  totalCents: number,
  today: string
): ScheduledInstalment[] {
  const increaseCents = totalCents - sumBy(instalments, (instalment) => instalment.amountCents);
  const schedule =
    increaseCents > 0
      ? increaseSchedule(instalments, increaseCents, today)
      : reduceSchedule(instalments, totalCents);
  return schedule
    .filter((instalment) => instalment.amountCents > 0)
    .map(({ amountCents, dueDate }, index) => ({ index, amountCents, dueDate }));
}

function splitIntoUnits(lines: BookingExtra[]): BookingExtra[] {
  return lines.flatMap((line) => Array.from({ length: line.qty }, () => ({ ...line, qty: 1 })));
}

/** Gives the units of `requested` that are already in `sold` their original price, even in another size. */
export function applySoldPrices(sold: BookingExtra[], requested: BookingExtra[]): BookingExtra[] {
  const soldUnitsByExtraId = groupBy(splitIntoUnits(sold), (unit) => unit.extraId);
  const lines = new Map<string, BookingExtra>();
  for (const unit of splitIntoUnits(requested)) {
    const { priceCents } = soldUnitsByExtraId[unit.extraId]?.shift() ?? unit;
    const lineKey = JSON.stringify([unit.extraId, unit.size, priceCents]);
    lines.set(lineKey, { ...unit, priceCents, qty: (lines.get(lineKey)?.qty ?? 0) + 1 });
  }
  return [...lines.values()];
}

/** What the booking already holds stays available to it, even when sold out or no longer offered in that size. */
export function addSoldUnits(extra: Extra, sold: BookingExtra[]): Extra {
  const lines = sold.filter((line) => line.extraId === extra.id);
  return {
    ...extra,
    stock: extra.stock + sumBy(lines, (line) => line.qty),
    sizes: union(extra.sizes, compact(lines.map((line) => line.size)))
  };
}
