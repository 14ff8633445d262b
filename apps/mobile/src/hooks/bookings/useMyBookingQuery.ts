import { skipToken } from "@reduxjs/toolkit/query/react";
import { canControlBooking } from "@rueda/shared/rules/bookingOwnership";

import { useGetMyBookingsQuery } from "../../api/bookingsApi";
import { isPermanentError, type ApiError } from "../../api/client/ApiError";
import { useGetBookingQuery } from "../../api/staffBookingsApi";
import { useCurrentUser } from "../accounts/useCurrentUser";

/**
 * A booking that the user controls. Their own and their companions' come from the list, so that they are
 * available offline without having been opened. One that staff or a collaborator added is fetched alone.
 */
export function useMyBookingQuery(bookingId: string) {
  const user = useCurrentUser();
  const listQuery = useGetMyBookingsQuery();
  const listedBooking = listQuery.data?.find(({ id }) => id === bookingId);

  const isFetchedAlone = user.role !== "attendee" && listQuery.data !== undefined && !listedBooking;
  const singleQuery = useGetBookingQuery(isFetchedAlone ? bookingId : skipToken);
  const fetchedBooking = isPermanentError(singleQuery.error) ? undefined : singleQuery.currentData;

  const booking = fetchedBooking && canControlBooking(fetchedBooking, user) ? fetchedBooking : listedBooking;
  const { currentData: response, error, isFetching, refetch } = isFetchedAlone ? singleQuery : listQuery;
  const notFoundError: ApiError | undefined =
    response && !booking
      ? { code: "NOT_FOUND", status: 404, message: `user ${user.id} does not control booking ${bookingId}` }
      : undefined;

  return { data: booking, currentData: booking, error: error ?? notFoundError, isFetching, refetch };
}
