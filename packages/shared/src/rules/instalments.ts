import { addMinutes } from "date-fns/addMinutes";
import { minutesInDay } from "date-fns/constants";
import { subMilliseconds } from "date-fns/subMilliseconds";
import { clamp, range } from "es-toolkit";

import { MIN_PAYMENT_CENTS } from "../limits.ts";
import type { Instalment, InstalmentState, PaymentMethod } from "../schemas/bookings.ts";
import type { Event } from "../schemas/events.ts";
import { addDaysToDate, addMonthsToDate, countDaysBetween, getInstant, getLocalDate } from "./eventTime.ts";

export type PaymentTerms = Pick<
  Event,
  | "timeZone"
  | "startDate"
  | "maxInstalments"
  | "lastDueDate"
  | "minFirstPaymentCents"
  | "cardHoldMinutes"
  | "cashHoldDays"
>;
export type ScheduledInstalment = Pick<Instalment, "index" | "amountCents" | "dueDate">;

interface ScheduleInput {
  totalCents: number;
  /** At most `getMaxInstalmentCount(terms, now)`. */
  instalmentCount: number;
  method: PaymentMethod;
  terms: PaymentTerms;
  now: Date;
}

/** The longest monthly plan that starts today and ends by `lastDueDate`. At least 1. */
export function getMaxInstalmentCount(terms: PaymentTerms, now: Date): number {
  const today = getLocalDate(now, terms.timeZone);
  let instalmentCount = 1;
  while (
    instalmentCount < terms.maxInstalments &&
    addMonthsToDate(today, instalmentCount) <= terms.lastDueDate
  ) {
    instalmentCount += 1;
  }
  return instalmentCount;
}

export function getEarlierDate(firstDate: string, secondDate: string): string {
  return firstDate < secondDate ? firstDate : secondDate;
}

export function getLaterDate(firstDate: string, secondDate: string): string {
  return firstDate > secondDate ? firstDate : secondDate;
}

/** The latest date on which money can fall due: `lastDueDate`, or once that has passed, the first day. */
export function getMaxDueDate(terms: Pick<Event, "lastDueDate" | "startDate">, today: string): string {
  return today <= terms.lastDueDate ? terms.lastDueDate : getLaterDate(terms.startDate, today);
}

/** The last instant of `dueDate` in `timeZone`. */
export function getDueDateEnd(dueDate: string, timeZone: string): Date {
  return subMilliseconds(getInstant(addDaysToDate(dueDate, 1), "00:00", timeZone), 1);
}

function limitToDate(instant: Date, maxDate: string, timeZone: string): Date {
  return getLocalDate(instant, timeZone) > maxDate ? getDueDateEnd(maxDate, timeZone) : instant;
}

/** When a booking that is unpaid from `now` on expires: after its hold, or as the event's first day ends. */
export function getHoldExpiry(terms: PaymentTerms, method: PaymentMethod, now: Date): Date {
  const holdMinutes = method === "card" ? terms.cardHoldMinutes : terms.cashHoldDays * minutesInDay;
  const maxDate = getLaterDate(terms.startDate, getLocalDate(now, terms.timeZone));
  return limitToDate(addMinutes(now, holdMinutes), maxDate, terms.timeZone);
}

/** Splits `totalCents` into equal parts. The remainder goes on the first. */
export function splitAmount(totalCents: number, partCount: number): number[] {
  const partCents = Math.floor(totalCents / partCount);
  return range(partCount).map((index) => (index === 0 ? partCents + (totalCents % partCount) : partCents));
}

/** When a new booking expires unpaid. Except by card, that is also when its first instalment is due. */
export function getPaymentDeadline({ instalmentCount, method, terms, now }: ScheduleInput): Date {
  const holdExpiry = getHoldExpiry(terms, method, now);
  if (method === "card") return holdExpiry;

  const today = getLocalDate(now, terms.timeZone);
  const maxDueDate = instalmentCount > 1 ? addMonthsToDate(today, 1) : getMaxDueDate(terms, today);
  return limitToDate(holdExpiry, maxDueDate, terms.timeZone);
}

function getFirstDueDate(input: ScheduleInput, today: string): string {
  return input.method === "card" ? today : getLocalDate(getPaymentDeadline(input), input.terms.timeZone);
}

/** Equal amounts, unless the event has raised its minimum first payment above the first of them. */
function splitTotal({
  totalCents,
  instalmentCount,
  terms: { minFirstPaymentCents }
}: ScheduleInput): number[] {
  const equalAmounts = splitAmount(totalCents, instalmentCount);
  const isBelowMinimum = minFirstPaymentCents > Math.max(...equalAmounts, MIN_PAYMENT_CENTS);
  if (!isBelowMinimum) return equalAmounts;
  if (minFirstPaymentCents >= totalCents) return [totalCents];
  return [minFirstPaymentCents, ...splitAmount(totalCents - minFirstPaymentCents, instalmentCount - 1)];
}

export function buildInstalmentSchedule(input: ScheduleInput): ScheduledInstalment[] {
  const today = getLocalDate(input.now, input.terms.timeZone);
  return splitTotal(input).map((amountCents, index) => ({
    index,
    amountCents,
    dueDate: index === 0 ? getFirstDueDate(input, today) : addMonthsToDate(today, index)
  }));
}

/** Distributes `paidCents` over `instalments`, which are ordered oldest first. */
export function allocatePayment<T extends { amountCents: number }>(
  instalments: T[],
  paidCents: number
): (T & { paidCents: number })[] {
  let unallocatedCents = paidCents;
  return instalments.map((instalment) => {
    const allocatedCents = clamp(unallocatedCents, 0, instalment.amountCents);
    unallocatedCents -= allocatedCents;
    return { ...instalment, paidCents: allocatedCents };
  });
}

export function getUnpaidCents(instalment: Pick<Instalment, "amountCents" | "paidCents">): number {
  return instalment.amountCents - instalment.paidCents;
}

/** `today` is the date in the event's time zone. */
export function getInstalmentState(
  instalment: Pick<Instalment, "amountCents" | "paidCents" | "dueDate">,
  today: string
): InstalmentState {
  if (getUnpaidCents(instalment) === 0) return "paid";
  if (today > instalment.dueDate) return "overdue";
  return instalment.paidCents > 0 ? "partial" : "due";
}

/** The days since `nextDueDate`, the oldest unpaid due date. 0 when nothing is overdue. */
export function countOverdueDays(nextDueDate: string | null, today: string): number {
  return nextDueDate !== null && nextDueDate < today ? countDaysBetween(nextDueDate, today) : 0;
}
