import { isBookingActive } from "@rueda/shared/rules/bookingBalance";
import { sortBy } from "es-toolkit";

import { useGetMyBookingsQuery } from "../../api/bookingsApi";
import { useGetEventsQuery } from "../../api/eventsApi";
import { WhatsAppButton } from "../../components/ui/WhatsAppButton";

/** Each event has its own number. Prefers the user's next event, then one on sale, then a past booking's. */
export function OrganiserContact() {
  const { data: bookings = [] } = useGetMyBookingsQuery();
  const { data: openEvents = [] } = useGetEventsQuery({ scope: "open" });

  const bookedEvents = bookings.filter(isBookingActive).map((booking) => booking.event);
  const nextEvent = sortBy(bookedEvents, ["startDate"]).find(({ status }) => status !== "finished");
  const event = nextEvent ?? openEvents[0] ?? bookings[0]?.event;

  return event ? <WhatsAppButton phoneNumber={event.whatsappNumber} /> : null;
}
