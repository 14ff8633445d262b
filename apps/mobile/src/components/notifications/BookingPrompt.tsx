import { getEventEnd } from "@rueda/shared/rules/eventTime";
import type { Booking } from "@rueda/shared/schemas/bookings";

import { useNow } from "../../hooks/useNow";
import { NewEventsPrompt } from "./NewEventsPrompt";
import { NotificationPrompt } from "./NotificationPrompt";

/** Offers reminders until the booking's event ends, and notifications of new events after that. */
export function BookingPrompt({ booking }: { booking: Booking }) {
  const now = useNow();
  return now < getEventEnd(booking.event) ? <NotificationPrompt /> : <NewEventsPrompt />;
}
