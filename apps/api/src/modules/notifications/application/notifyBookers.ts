import { localesByLanguage } from "@rueda/shared/rules/locales";
import type { User } from "@rueda/shared/schemas/accounts";
import { MAX_COMPANION_COUNT } from "@rueda/shared/schemas/bookings";
import { subHours } from "date-fns/subHours";

import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { listStaffIds, listUsersByIds, type Contact } from "../../accounts/index.ts";
import { bookerTexts } from "../domain/bookerTexts.ts";
import type { BookingNotice, NoticeBooking } from "../domain/bookingNotice.ts";
import { countSimilarUnreadItems } from "../infrastructure/notificationRepository.ts";
import { notifyUsers, type NotificationRequest } from "./notifyUsers.ts";

/** The unread items with one title that a booker can receive in the window, before a summary replaces them. */
const MAX_SIMILAR_ITEM_COUNT = MAX_COMPANION_COUNT + 1;
const WINDOW_HOURS = 12;
const MAX_SUMMARY_NAME_COUNT = 3;

type AttendeeBooking = NoticeBooking & { attendee: Contact };

/** Null for the booker's own companion, whose booking is among their own. */
function getRecipientRole({ id, role }: User, { origin, bookedBy }: NoticeBooking) {
  return role === "attendee" || (origin === "companion" && bookedBy === id) ? null : role;
}

function buildBookingRequest(
  booker: User,
  booking: AttendeeBooking,
  { event, kind, getText, isEmailed }: BookingNotice
): NotificationRequest {
  const { title, body } = getText(booker.language, booking.id);
  return {
    userIds: [booker.id],
    target: {
      kind,
      eventId: event.id,
      bookingId: booking.id,
      recipientRole: getRecipientRole(booker, booking)
    },
    getText: (language) => ({ title, body: bookerTexts[language].booking(booking.attendee.name, body) }),
    isEmailed
  };
}

function buildSummaryRequest(
  { id, role, language }: User,
  bookings: AttendeeBooking[],
  { event, kind, isEmailed, title }: BookingNotice & { title: string }
): NotificationRequest {
  const names = bookings.slice(0, MAX_SUMMARY_NAME_COUNT).map(({ attendee }) => attendee.name);
  const nameList = new Intl.ListFormat(localesByLanguage[language]).format(names);
  return {
    userIds: [id],
    target: { kind, eventId: event.id, recipientRole: role === "attendee" ? null : role },
    getText: () => ({ title, body: bookerTexts[language].summary(event.name, nameList) }),
    isEmailed
  };
}

/** One request per booking, or one summary for many, or none while an earlier summary is unread. */
async function buildBookerRequests(
  transaction: Transaction,
  { booker, bookings }: { booker: User; bookings: AttendeeBooking[] },
  notice: BookingNotice,
  now: Date
): Promise<NotificationRequest[]> {
  const [firstBooking] = bookings;
  if (!firstBooking || booker.id === notice.actorId) return [];

  const { title } = notice.getText(booker.language, firstBooking.id);
  const { bookingItemCount, summaryCount } = await countSimilarUnreadItems(
    transaction,
    { userId: booker.id, eventId: notice.event.id, title },
    subHours(now, WINDOW_HOURS)
  );
  if (summaryCount > 0) return [];
  if (bookingItemCount + bookings.length > MAX_SIMILAR_ITEM_COUNT) {
    return [buildSummaryRequest(booker, bookings, { ...notice, title })];
  }
  return bookings.map((booking) => buildBookingRequest(booker, booking, notice));
}

/** An imported booking never had a booker. */
function isBookerRemoved({ bookedBy, origin }: NoticeBooking): boolean {
  return bookedBy === null && origin !== "import";
}

/** Notifies the bookers of unregistered attendees. Staff replace a booker who was deleted or demoted. */
export async function notifyBookers(
  transaction: Transaction,
  dependencies: Dependencies,
  allBookings: AttendeeBooking[],
  notice: BookingNotice
): Promise<void> {
  const staffIds = allBookings.some(isBookerRemoved) ? await listStaffIds(transaction) : [];
  const bookerIds = allBookings.flatMap((booking) => booking.bookedBy ?? []);

  const requests: NotificationRequest[] = [];
  for (const booker of await listUsersByIds(transaction, [...bookerIds, ...staffIds])) {
    const bookings = allBookings.filter(
      (booking) => booking.bookedBy === booker.id || (booker.role === "staff" && isBookerRemoved(booking))
    );
    requests.push(
      ...(await buildBookerRequests(transaction, { booker, bookings }, notice, dependencies.clock.now()))
    );
  }
  await notifyUsers(transaction, dependencies, ...requests);
}
