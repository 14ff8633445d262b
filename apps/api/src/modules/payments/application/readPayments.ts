import { canControlBooking } from "@rueda/shared/rules/bookingOwnership";
import type { User } from "@rueda/shared/schemas/accounts";
import type { PageQuery } from "@rueda/shared/schemas/fields";
import type { Payment, PaymentReview, Receipt, RefundDue } from "@rueda/shared/schemas/payments";

import type { Page } from "../../../database/paging.ts";
import type { Dependencies } from "../../../dependencies.ts";
import {
  requireBooking,
  requireOwner,
  requireOwnerOrStaff,
  type BookingInput,
  type BookingRow
} from "../../bookings/index.ts";
import { requireEvent } from "../../events/index.ts";
import { hasParty, redactPayment } from "../domain/paymentParties.ts";
import { listBookingPayments } from "../infrastructure/paymentRepository.ts";
import { listReceipts } from "../infrastructure/receiptRepository.ts";
import { listPaymentReviews, listRefundsDue } from "../infrastructure/staffListRepository.ts";

/** The users whose payments `user` may read: their own, and those of an attendee whose booking they control. */
function getReadablePartyIds(booking: BookingRow, user: User): string[] {
  return canControlBooking(booking, user) ? [user.id, booking.userId] : [user.id];
}

export async function getBookingPayments(
  { database }: Dependencies,
  { user, bookingId }: BookingInput
): Promise<Payment[]> {
  const booking = await requireBooking(database, bookingId);
  requireOwnerOrStaff(booking, user);
  return (await listBookingPayments(database, bookingId))
    .filter((payment) => user.role === "staff" || hasParty(payment, getReadablePartyIds(booking, user)))
    .map((payment) => redactPayment(payment, user));
}

/** A receipt belongs to its payer and its beneficiary, who keep it after a claim or a transfer of the booking. */
export async function getBookingReceipts(
  { database }: Dependencies,
  { user, bookingId }: BookingInput
): Promise<Receipt[]> {
  const booking = await requireBooking(database, bookingId);
  if (user.role === "staff") return listReceipts(database, { bookingId });

  const receipts = await listReceipts(database, { bookingId, partyIds: getReadablePartyIds(booking, user) });
  if (receipts.length === 0) requireOwner(booking, user);
  return receipts;
}

/** Newest first. */
export async function getUserReceipts({ database }: Dependencies, userId: string): Promise<Receipt[]> {
  return (await listReceipts(database, { partyIds: [userId] })).reverse();
}

export async function getPaymentReviews(
  { database }: Dependencies,
  eventId: string,
  pageQuery: PageQuery
): Promise<Page<PaymentReview>> {
  await requireEvent(database, eventId);
  return listPaymentReviews(database, eventId, pageQuery);
}

export async function getRefundsDue(
  { database }: Dependencies,
  eventId: string,
  pageQuery: PageQuery
): Promise<Page<RefundDue>> {
  await requireEvent(database, eventId);
  return listRefundsDue(database, eventId, pageQuery);
}
