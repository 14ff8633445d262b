import { isBookingActive } from "@rueda/shared/rules/bookingBalance";

import { useGetMyBookingsQuery } from "../../api/bookingsApi";

/** The user's pending, confirmed or paid booking for `eventId`. There is at most one. */
export function useActiveBooking(eventId: string) {
  return useGetMyBookingsQuery().data?.find(
    (booking) => booking.eventId === eventId && isBookingActive(booking)
  );
}
