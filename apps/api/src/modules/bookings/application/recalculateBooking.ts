import {
  canBookingExpire,
  deriveBalance,
  getNetPaidCents,
  isBookingActive,
  isBookingConfirmed
} from "@rueda/shared/rules/bookingBalance";
import { getLocalDate } from "@rueda/shared/rules/eventTime";
import {
  allocatePayment,
  getDueDateEnd,
  getHoldExpiry,
  getUnpaidCents
} from "@rueda/shared/rules/instalments";

import type { Transaction } from "../../../database/connection.ts";
import { publishAccessChange } from "../../../realtime/signals.ts";
import { requireEvent } from "../../events/index.ts";
import { listInstalments, updateInstalment } from "../infrastructure/bookingItemRepository.ts";
import { updateBooking } from "../infrastructure/bookingRepository.ts";
import type { BookingRow } from "../infrastructure/tables.ts";

/** Stores the allocation of the booking's money and returns the oldest unpaid due date. */
async function allocateInstalments(transaction: Transaction, booking: BookingRow): Promise<string | null> {
  const stored = await listInstalments(transaction, [booking.id]);
  const allocated = allocatePayment(stored, getNetPaidCents(booking));
  for (const [index, instalment] of allocated.entries()) {
    if (instalment.paidCents !== stored[index]?.paidCents) {
      await updateInstalment(transaction, instalment, { paidCents: instalment.paidCents });
    }
  }
  return allocated.find((instalment) => getUnpaidCents(instalment) > 0)?.dueDate ?? null;
}

/**
 * A booking that returns to `pending` is held until its next due date. When that has come, it gets the
 * cash hold instead, because its attendee believed that it was paid.
 */
async function getPendingDeadline(transaction: Transaction, booking: BookingRow, now: Date): Promise<string> {
  if (booking.expiresAt) return booking.expiresAt;

  const event = await requireEvent(transaction, booking.eventId);
  const { nextDueDate } = booking;
  const deadline =
    nextDueDate && nextDueDate > getLocalDate(now, event.timeZone)
      ? getDueDateEnd(nextDueDate, event.timeZone)
      : getHoldExpiry(event, "cash", now);
  return deadline.toISOString();
}

/** Applies `changes` to a locked booking and derives its status, balance, allocation and deadline. */
export async function recalculateBooking(
  transaction: Transaction,
  lockedBooking: BookingRow,
  changes: Partial<BookingRow>,
  now: Date
): Promise<BookingRow> {
  const booking = { ...lockedBooking, ...changes };
  const balance = deriveBalance(booking);
  const nextDueDate = await allocateInstalments(transaction, booking);

  const hasLostAccess = balance.status !== lockedBooking.status && !isBookingConfirmed(balance);
  if (hasLostAccess) await publishAccessChange(transaction, booking.userId);

  const canExpire = canBookingExpire({ ...booking, ...balance });
  return updateBooking(transaction, booking.id, {
    ...changes,
    ...balance,
    nextDueDate: isBookingActive(balance) ? nextDueDate : null,
    addressHash: canExpire ? booking.addressHash : null,
    expiresAt: canExpire ? await getPendingDeadline(transaction, { ...booking, nextDueDate }, now) : null
  });
}
