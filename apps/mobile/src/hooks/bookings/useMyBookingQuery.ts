import { useGetMyBookingsQuery } from "../../api/bookingsApi";
import type { ApiError } from "../../api/client/ApiError";

/** Selects one booking from the user's list, so that it is available offline without having been opened. */
export function useMyBookingQuery(bookingId: string) {
  const { data: bookings, error, isFetching, refetch } = useGetMyBookingsQuery();
  const booking = bookings?.find(({ id }) => id === bookingId);
  const notFoundError: ApiError | undefined =
    bookings && !booking
      ? { code: "NOT_FOUND", status: 404, message: `bookingId ${bookingId} is not in /me/bookings` }
      : undefined;

  return { data: booking, currentData: booking, error: error ?? notFoundError, isFetching, refetch };
}
