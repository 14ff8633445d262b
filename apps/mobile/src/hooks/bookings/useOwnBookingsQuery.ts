import { useGetMyBookingsQuery } from "../../api/bookingsApi";

/** The bookings whose attendee is the user. `useGetMyBookingsQuery` also returns those of companions. */
export function useOwnBookingsQuery() {
  const { data, error, isFetching, refetch } = useGetMyBookingsQuery();
  const bookings = data?.filter((booking) => booking.isAttendeeRegistered);
  return { data: bookings, currentData: bookings, error, isFetching, refetch };
}
