import { isBookingActive } from "@rueda/shared/rules/bookingBalance";

import { useOwnBookingsQuery } from "./useOwnBookingsQuery";

/** The user's pending, confirmed or paid booking for `eventId`. There is at most one. */
export function useActiveBooking(eventId: string) {
  return useOwnBookingsQuery().data?.find(
    (booking) => booking.eventId === eventId && isBookingActive(booking)
  );
}
