import { isBookingConfirmed } from "@rueda/shared/rules/bookingBalance";
import { hasHubClosed } from "@rueda/shared/rules/eventTime";
import type { Booking } from "@rueda/shared/schemas/bookings";
import { sortBy, uniqBy } from "es-toolkit";

import { bookingsApi } from "../../api/bookingsApi";
import { useNow } from "../useNow";

/**
 * One cached booking that grants entry to each current or future event, soonest first. The user's own booking
 * takes precedence over a companion's. Sends no request.
 */
export function useCachedEntryBookings(): Booking[] {
  const now = useNow();
  const { data: bookings = [] } = bookingsApi.endpoints.getMyBookings.useQueryState();
  const entryBookings = bookings.filter(
    (booking) => isBookingConfirmed(booking) && !hasHubClosed(booking.event, now)
  );
  const sortedBookings = sortBy(entryBookings, [
    (booking) => booking.event.startDate,
    (booking) => (booking.isAttendeeRegistered ? 0 : 1)
  ]);
  return uniqBy(sortedBookings, (booking) => booking.eventId);
}
