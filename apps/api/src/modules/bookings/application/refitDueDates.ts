import { getLocalDate } from "@rueda/shared/rules/eventTime";
import {
  getDueDateEnd,
  getEarlierDate,
  getMaxDueDate,
  type PaymentTerms
} from "@rueda/shared/rules/instalments";

import type { Executor, Transaction } from "../../../database/connection.ts";
import { lockActiveBookings, updateBooking } from "../infrastructure/bookingRepository.ts";
import { capDueDates, capExpiries, listBookingIdsDueAfter } from "../infrastructure/dueDateRepository.ts";

type EventTerms = PaymentTerms & { id: string };

/** The number of bookings whose unpaid due dates `refitDueDates` would move. */
export async function countBookingsToRefit(
  executor: Executor,
  event: EventTerms,
  now: Date
): Promise<number> {
  const maxDueDate = getMaxDueDate(event, getLocalDate(now, event.timeZone));
  return (await listBookingIdsDueAfter(executor, event.id, maxDueDate)).length;
}

/**
 * Brings forward the due dates and payment deadlines that are too late for the new dates of `event`.
 * Returns the ids of the bookings with an unpaid instalment that moved.
 */
export async function refitDueDates(
  transaction: Transaction,
  event: EventTerms,
  now: Date
): Promise<string[]> {
  const maxDueDate = getMaxDueDate(event, getLocalDate(now, event.timeZone));
  const bookings = await lockActiveBookings(transaction, { eventId: event.id });
  const bookingIds = bookings.map((booking) => booking.id);
  const refittedIds = await listBookingIdsDueAfter(transaction, event.id, maxDueDate);
  await capDueDates(transaction, bookingIds, maxDueDate);
  await capExpiries(transaction, bookingIds, getDueDateEnd(maxDueDate, event.timeZone));

  for (const { id, instalmentPlan } of bookings) {
    if (!instalmentPlan?.parts.some((part) => part.dueDate > maxDueDate)) continue;
    const parts = instalmentPlan.parts.map((part) => ({
      ...part,
      dueDate: getEarlierDate(part.dueDate, maxDueDate)
    }));
    await updateBooking(transaction, id, { instalmentPlan: { ...instalmentPlan, parts } });
  }
  return refittedIds;
}
