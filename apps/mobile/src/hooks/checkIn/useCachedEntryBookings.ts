import { isBookingConfirmed } from "@rueda/shared/rules/bookingBalance";
import { hasHubClosed } from "@rueda/shared/rules/eventTime";
import type { Booking } from "@rueda/shared/schemas/bookings";
import { sortBy } from "es-toolkit";

import { bookingsApi } from "../../api/bookingsApi";
import { useNow } from "../useNow";

/** The cached bookings that grant entry to a current or future event, soonest first. Sends no request. */
export function useCachedEntryBookings(): Booking[] {
  const now = useNow();
  const { data: bookings = [] } = bookingsApi.endpoints.getMyBookings.useQueryState();
  const entryBookings = bookings.filter(
    (booking) => isBookingConfirmed(booking) && !hasHubClosed(booking.event, now)
  );
  return sortBy(entryBookings, [(booking) => booking.event.startDate]);
}
