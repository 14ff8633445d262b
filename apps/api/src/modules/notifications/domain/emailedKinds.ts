import type { NotificationKind } from "@rueda/shared/schemas/notifications";

const emailedKinds: NotificationKind[] = [
  "reminder",
  "payment_voided",
  "refund_updated",
  "booking_cancelled",
  "booking_expired",
  "booking_changed",
  "event_moved"
];

/** The e-mail of the payment's receipt has the same content. */
const receiptKinds: NotificationKind[] = ["cash_received", "bank_payment_received"];

export function isEmailedToAccount(kind: NotificationKind): boolean {
  return emailedKinds.includes(kind);
}

/** An unregistered attendee has no inbox, so almost every kind is e-mailed. */
export function isEmailedToContactAddress(kind: NotificationKind): boolean {
  return !receiptKinds.includes(kind);
}
