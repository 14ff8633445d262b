import { isBookingActive } from "@rueda/shared/rules/bookingBalance";
import type { RecipientCounts } from "@rueda/shared/schemas/announcements";
import type { BookingCriteria } from "@rueda/shared/schemas/bookingList";
import type { Booking } from "@rueda/shared/schemas/bookings";
import { partition, uniq } from "es-toolkit";

import type { NoticeBooking } from "../../notifications/index.ts";

export type MatchingBooking = NoticeBooking & Pick<Booking, "status"> & { hasEmailAddress: boolean };

export interface DeliveryOptions {
  audience: BookingCriteria;
  isEmailed: boolean;
}

export interface DeliveryPlan {
  inboxUserIds: string[];
  emailedBookings: MatchingBooking[];
  counts: RecipientCounts;
}

/** A list by option also shows cancelled bookings, whose holders are not attending. */
function selectsInactiveBookings({ status, filter }: BookingCriteria): boolean {
  return status !== undefined || filter === "refund_due";
}

/** A companion's booker pays for them and holds their QR code. Staff and collaborators get no copy. */
function getInboxUserId({ userId, bookedBy, origin, isAttendeeRegistered }: NoticeBooking): string | null {
  if (isAttendeeRegistered) return userId;
  return origin === "companion" ? bookedBy : null;
}

export function planDelivery(
  matchingBookings: MatchingBooking[],
  { audience, isEmailed }: DeliveryOptions
): DeliveryPlan {
  const bookings = selectsInactiveBookings(audience)
    ? matchingBookings
    : matchingBookings.filter(isBookingActive);
  const inboxUserIds = uniq(bookings.flatMap((booking) => getInboxUserId(booking) ?? []));
  const emailedBookings = isEmailed ? bookings.filter((booking) => booking.hasEmailAddress) : [];
  const recipientIds = new Set([...inboxUserIds, ...emailedBookings.map((booking) => booking.userId)]);
  const [unreachableBookings, bookerOnlyBookings] = partition(
    bookings.filter((booking) => !recipientIds.has(booking.userId)),
    (booking) => getInboxUserId(booking) === null
  );

  return {
    inboxUserIds,
    emailedBookings,
    counts: {
      bookingCount: bookings.length,
      omittedBookingCount: matchingBookings.length - bookings.length,
      recipientCount: recipientIds.size,
      inboxCount: inboxUserIds.length,
      emailCount: emailedBookings.length,
      bookerOnlyCount: bookerOnlyBookings.length,
      unreachableCount: unreachableBookings.length
    }
  };
}
