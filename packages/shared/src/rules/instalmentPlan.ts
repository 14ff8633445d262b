// A plan lists every amount that was ever scheduled, in the order of its addition. The instalments for a
// total are the first `totalCents` of that list. A lower total removes nothing from the list, and a higher
// one only appends to it, so returning to an earlier total returns to its instalments.
import { sumBy, uniq } from "es-toolkit";

import type { Event } from "../schemas/events.ts";
import { addMonthsToDate } from "./eventTime.ts";
import {
  allocatePayment,
  getEarlierDate,
  getLaterDate,
  getMaxDueDate,
  getUnpaidCents,
  splitAmount,
  type ScheduledInstalment
} from "./instalments.ts";

/** An amount of the instalment at `index`. */
type PlanPart = ScheduledInstalment;

interface ExtensionInput {
  totalCents: number;
  netPaidCents: number;
  terms: Pick<Event, "lastDueDate" | "startDate">;
  today: string;
}

function sumParts(parts: PlanPart[]): number {
  return sumBy(parts, (part) => part.amountCents);
}

/** Removes the empty parts and closes the gaps that this leaves between indexes. */
function compactParts(parts: PlanPart[]): PlanPart[] {
  const remainingParts = parts.filter((part) => part.amountCents > 0);
  const indexes = uniq(remainingParts.map((part) => part.index));
  return remainingParts.map(({ index, amountCents, dueDate }) => ({
    index: indexes.indexOf(index),
    amountCents,
    dueDate
  }));
}

export function deriveInstalments(parts: PlanPart[], totalCents: number): ScheduledInstalment[] {
  const instalments: ScheduledInstalment[] = [];
  for (const { index, dueDate, paidCents: usedCents } of allocatePayment(parts, totalCents)) {
    if (usedCents === 0) continue;
    instalments[index] = { index, dueDate, amountCents: (instalments[index]?.amountCents ?? 0) + usedCents };
  }
  return instalments;
}

/** Removes the amounts beyond `usedCents` that are due by `today`, so that a higher total adds no arrears. */
export function removeLapsedParts(parts: PlanPart[], usedCents: number, today: string): PlanPart[] {
  return compactParts(
    allocatePayment(parts, usedCents).map((part) =>
      part.dueDate > today ? part : { ...part, amountCents: part.paidCents }
    )
  );
}

/**
 * Appends what `parts` lack of `totalCents`. It is spread over the unpaid instalments that are not
 * overdue. Without any, it becomes a new last instalment, due in a month or by `getMaxDueDate`.
 */
export function extendPlan(
  parts: PlanPart[],
  { totalCents, netPaidCents, terms, today }: ExtensionInput
): PlanPart[] {
  const missingCents = totalCents - sumParts(parts);
  if (missingCents <= 0) return compactParts(parts);

  const instalments = allocatePayment(deriveInstalments(parts, totalCents), netPaidCents);
  const upcoming = instalments.filter(
    (instalment) => getUnpaidCents(instalment) > 0 && instalment.dueDate >= today
  );
  if (upcoming.length > 0) {
    const shares = splitAmount(missingCents, upcoming.length);
    const addedParts = upcoming.map((instalment, index) => ({
      ...instalment,
      amountCents: shares[index] ?? 0
    }));
    return compactParts([...parts, ...addedParts]);
  }

  const dueDate = getLaterDate(
    getEarlierDate(addMonthsToDate(today, 1), getMaxDueDate(terms, today)),
    instalments.at(-1)?.dueDate ?? today
  );
  return compactParts([...parts, { index: instalments.length, amountCents: missingCents, dueDate }]);
}

/** Sets the due date of the instalment at `index`. Later instalments move with it where they must. */
export function movePlanDueDate(parts: PlanPart[], index: number, dueDate: string): PlanPart[] {
  return parts.map((part) => {
    if (part.index < index) return part;
    return { ...part, dueDate: part.index === index ? dueDate : getLaterDate(part.dueDate, dueDate) };
  });
}
