import type { Language } from "@rueda/shared/schemas/fields";

import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireEvent } from "../../events/index.ts";
import {
  sendBookingNotice,
  type BookingNotice,
  type NoticeBooking,
  type NotificationText
} from "../../notifications/index.ts";
import { listNoticeBookings } from "../infrastructure/listNoticeBookings.ts";

interface SingleBookingNotice extends Omit<BookingNotice, "event" | "getText"> {
  booking: NoticeBooking & { eventId: string };
  getText: (language: Language, eventName: string) => NotificationText;
}

export async function notifyBookingOwner(
  transaction: Transaction,
  dependencies: Dependencies,
  { booking, getText, ...notice }: SingleBookingNotice
): Promise<void> {
  const event = await requireEvent(transaction, booking.eventId);
  await sendBookingNotice(transaction, dependencies, [booking], {
    ...notice,
    event,
    getText: (language) => getText(language, event.name)
  });
}

/** For any number of bookings of one event. */
export async function notifyBookingOwners(
  transaction: Transaction,
  dependencies: Dependencies,
  { bookingIds, ...notice }: BookingNotice & { bookingIds: string[] }
): Promise<void> {
  await sendBookingNotice(
    transaction,
    dependencies,
    await listNoticeBookings(transaction, bookingIds),
    notice
  );
}
