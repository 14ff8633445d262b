import { getBookingOwnerId } from "@rueda/shared/rules/bookingOwnership";
import type { User } from "@rueda/shared/schemas/accounts";

import type { BookingRow } from "../../bookings/index.ts";

interface PaymentParties {
  payerId: string;
  beneficiaryId: string | null;
}

/** Without a `cardholderId`, the booker pays for an unclaimed companion and every other attendee for themselves. */
export function getPaymentParties(booking: BookingRow, cardholderId?: string): PaymentParties {
  const companionPayerId = booking.origin === "companion" ? getBookingOwnerId(booking) : null;
  const payerId = cardholderId ?? companionPayerId ?? booking.userId;
  return { payerId, beneficiaryId: payerId === booking.userId ? null : booking.userId };
}

export function hasParty({ payerId, beneficiaryId }: PaymentParties, userIds: string[]): boolean {
  return userIds.some((userId) => userId === payerId || userId === beneficiaryId);
}

/** Only staff read `note`, and only they and the payer read `checkoutUrl`. */
export function redactPayment<
  Payment extends PaymentParties & { note: string | null; checkoutUrl: string | null }
>(payment: Payment, user: User): Payment {
  if (user.role === "staff") return payment;
  return { ...payment, note: null, checkoutUrl: payment.payerId === user.id ? payment.checkoutUrl : null };
}
