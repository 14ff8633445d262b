import type { Payment, Receipt } from "@rueda/shared/schemas/payments";

import type { Dependencies } from "../../../dependencies.ts";
import {
  requireBooking,
  requireOwner,
  requireOwnerOrStaff,
  type BookingInput
} from "../../bookings/index.ts";
import { listBookingPayments } from "../infrastructure/paymentRepository.ts";
import { listReceipts } from "../infrastructure/receiptRepository.ts";

export async function getBookingPayments(
  { database }: Dependencies,
  { user, bookingId }: BookingInput
): Promise<Payment[]> {
  requireOwnerOrStaff(await requireBooking(database, bookingId), user);
  const payments = await listBookingPayments(database, bookingId);
  return payments.filter((payment) => user.role === "staff" || payment.payerId === user.id);
}

/** A receipt belongs to its payer, who keeps it after transferring the booking. */
export async function getBookingReceipts(
  { database }: Dependencies,
  { user, bookingId }: BookingInput
): Promise<Receipt[]> {
  const booking = await requireBooking(database, bookingId);
  if (user.role === "staff") return listReceipts(database, { bookingId });

  const receipts = await listReceipts(database, { bookingId, payerId: user.id });
  if (receipts.length === 0) requireOwner(booking, user);
  return receipts;
}
