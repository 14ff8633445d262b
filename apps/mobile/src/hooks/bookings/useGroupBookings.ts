import type { Booking } from "@rueda/shared/schemas/bookings";
import { sortBy } from "es-toolkit";

import { bookingsApi } from "../../api/bookingsApi";

/**
 * The user's own and their companions' cached bookings for the event of `booking`, their own first.
 * Empty for a booking that they added as staff or a collaborator. Sends no request.
 */
export function useGroupBookings(booking: Booking): Booking[] {
  const { data: bookings = [] } = bookingsApi.endpoints.getMyBookings.useQueryState();
  if (!bookings.some(({ id }) => id === booking.id)) return [];

  const eventBookings = bookings.filter(({ eventId }) => eventId === booking.eventId);
  return sortBy(eventBookings, [
    ({ isAttendeeRegistered }) => (isAttendeeRegistered ? 0 : 1),
    "attendeeName"
  ]);
}
