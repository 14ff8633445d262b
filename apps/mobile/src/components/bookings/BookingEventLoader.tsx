import { skipToken } from "@reduxjs/toolkit/query/react";
import type { Booking } from "@rueda/shared/schemas/bookings";
import type { EventDetail } from "@rueda/shared/schemas/events";
import type { ReactNode } from "react";

import { useGetEventQuery } from "../../api/eventsApi";
import { QueryFallback } from "../ui/query/QueryFallback";
import type { QueryState } from "../ui/query/QueryState";
import { Screen } from "../ui/Screen";

interface BookingEventLoaderProps {
  /** The title of the screen that is shown until both have loaded. */
  title: string;
  bookingQuery: QueryState<Booking>;
  children: (booking: Booking, event: EventDetail) => ReactNode;
}

/** Loads a booking's event with its offer, for a form whose default values need both. */
export function BookingEventLoader({ title, bookingQuery, children }: BookingEventLoaderProps) {
  const booking = bookingQuery.currentData;
  const eventQuery = useGetEventQuery(booking?.eventId ?? skipToken);
  if (booking && eventQuery.currentData) return children(booking, eventQuery.currentData);

  return (
    <Screen title={title}>
      <QueryFallback query={booking ? eventQuery : bookingQuery} />
    </Screen>
  );
}
