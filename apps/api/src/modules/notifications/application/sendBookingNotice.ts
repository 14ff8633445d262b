import { keyBy, partition } from "es-toolkit";

import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { listContactsByIds } from "../../accounts/index.ts";
import type { BookingNotice, NoticeBooking } from "../domain/bookingNotice.ts";
import { isEmailedToAccount, isEmailedToContactAddress } from "../domain/emailedKinds.ts";
import { enqueueEmails } from "./enqueueEmails.ts";
import { notifyBookers } from "./notifyBookers.ts";
import { notifyUsers, type NotificationRequest } from "./notifyUsers.ts";

async function notifyUnregisteredAttendees(
  transaction: Transaction,
  dependencies: Dependencies,
  bookings: NoticeBooking[],
  notice: BookingNotice
): Promise<void> {
  const userIds = bookings.map((booking) => booking.userId);
  const attendeesById = keyBy(await listContactsByIds(transaction, userIds), (attendee) => attendee.id);
  const attendeeBookings = bookings.flatMap((booking) => {
    const attendee = attendeesById[booking.userId];
    return attendee ? [{ ...booking, attendee }] : [];
  });
  await notifyBookers(transaction, dependencies, attendeeBookings, notice);

  if (!isEmailedToContactAddress(notice.kind)) return;
  const emails = attendeeBookings
    .filter(({ attendee }) => attendee.email !== null)
    .map(({ id, attendee }) => ({
      ...notice.getText(attendee.language, id),
      userId: attendee.id,
      bookingId: id
    }));
  await enqueueEmails(transaction, dependencies, emails);
}

/** Notifies each attendee. For an unregistered one it notifies the booker and e-mails the contact address. */
export async function sendBookingNotice(
  transaction: Transaction,
  dependencies: Dependencies,
  bookings: NoticeBooking[],
  notice: BookingNotice
): Promise<void> {
  const { event, kind, getText, isEmailed = isEmailedToAccount(kind) } = notice;
  const [registeredBookings, unregisteredBookings] = partition(
    bookings,
    (booking) => booking.isAttendeeRegistered
  );

  const requests = registeredBookings.map(({ id, userId }): NotificationRequest => ({
    userIds: [userId],
    target: { kind, eventId: event.id, bookingId: id },
    getText: (language) => getText(language, id),
    isEmailed
  }));
  await notifyUsers(transaction, dependencies, ...requests);

  if (unregisteredBookings.length === 0) return;
  await notifyUnregisteredAttendees(transaction, dependencies, unregisteredBookings, {
    ...notice,
    isEmailed
  });
}
