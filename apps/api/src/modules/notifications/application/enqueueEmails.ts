import type { Booking } from "@rueda/shared/schemas/bookings";
import { uniq } from "es-toolkit";

import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { enqueueJobs } from "../../../jobs/enqueueJobs.ts";
import type { NoticeBooking } from "../domain/bookingNotice.ts";
import type { NotificationText } from "../domain/notificationText.ts";

/** `bookingDocuments` defines the job, because an e-mail shows data of the tiers above this one. */
export const EMAIL_JOB_NAME = "deliver-email";

/** The recipient's address and the booking's balance are read at delivery. */
export type EmailRequest = { userId: string } & (
  | (NotificationText & { kind?: undefined; bookingId?: undefined })
  | (NotificationText & { kind?: undefined; bookingId: string })
  | { kind: "confirmation"; bookingId: string }
  | { kind: "receipt"; bookingId: string; paymentId: string }
);

/** One statement, or none without a mailer. */
export async function enqueueEmails(
  transaction: Transaction,
  { jobQueue, mailer }: Dependencies,
  requests: EmailRequest[]
): Promise<void> {
  if (mailer) await enqueueJobs(transaction, jobQueue, { name: EMAIL_JOB_NAME }, requests);
}

/** Staff and collaborators book for too many people to receive a copy of each e-mail. */
function listRecipientIds({ userId, bookedBy, origin, isAttendeeRegistered }: NoticeBooking): string[] {
  return origin === "companion" && !isAttendeeRegistered && bookedBy ? [userId, bookedBy] : [userId];
}

/** Skips imported bookings, which the organiser has already confirmed. */
export function enqueueConfirmationEmails(
  transaction: Transaction,
  dependencies: Dependencies,
  bookings: NoticeBooking[]
): Promise<void> {
  const requests = bookings
    .filter((booking) => booking.origin !== "import")
    .flatMap((booking) =>
      listRecipientIds(booking).map((userId): EmailRequest => ({
        kind: "confirmation",
        userId,
        bookingId: booking.id
      }))
    );
  return enqueueEmails(transaction, dependencies, requests);
}

export function enqueueReceiptEmails(
  transaction: Transaction,
  dependencies: Dependencies,
  booking: NoticeBooking,
  payment: { id: string; payerId: string }
): Promise<void> {
  // A registered attendee sees only the receipts of their own payments.
  const userIds = uniq([payment.payerId, ...(booking.isAttendeeRegistered ? [] : listRecipientIds(booking))]);
  return enqueueEmails(
    transaction,
    dependencies,
    userIds.map((userId) => ({ kind: "receipt", userId, bookingId: booking.id, paymentId: payment.id }))
  );
}

/** E-mails the attendee of each booking, with or without an account, but not their booker. */
export function enqueueAnnouncementEmails(
  transaction: Transaction,
  dependencies: Dependencies,
  bookings: Pick<Booking, "id" | "userId">[],
  { title, body }: NotificationText
): Promise<void> {
  const requests = bookings.map(({ id, userId }) => ({ userId, bookingId: id, title, body }));
  return enqueueEmails(transaction, dependencies, requests);
}
