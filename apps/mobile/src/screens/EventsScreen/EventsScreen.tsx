import { isBookingActive, isBookingConfirmed } from "@rueda/shared/rules/bookingBalance";
import { isHubOpen } from "@rueda/shared/rules/eventTime";
import { uniqBy } from "es-toolkit";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import { useTranslation } from "react-i18next";

import { useGetMyBookingsQuery } from "../../api/bookingsApi";
import { useListCrewAssignmentsQuery } from "../../api/crewApi";
import { useGetEventsQuery } from "../../api/eventsApi";
import { QueuedScansBanner } from "../../components/checkIn/QueuedScansBanner";
import { QueryList } from "../../components/ui/query/QueryList";
import { Screen } from "../../components/ui/Screen";
import { useRefetchOnReturn } from "../../hooks/changes/useRefetchOnReturn";
import { useStaffHubEvents } from "../../hooks/events/useStaffHubEvents";
import { useNow } from "../../hooks/useNow";
import { CrewShortcuts } from "./CrewShortcuts";
import { EventCard } from "./EventCard";
import { HubCard } from "./HubCard";

export function EventsScreen() {
  const { t } = useTranslation("events");
  const now = useNow();
  const eventsQuery = useGetEventsQuery({ scope: "open" });
  useRefetchOnReturn(eventsQuery);
  const { data: bookings = [] } = useGetMyBookingsQuery();
  const { data: assignments = [] } = useListCrewAssignmentsQuery();
  const staffHubEvents = useStaffHubEvents(now);

  const hubBookings = bookings.filter(
    (booking) => isBookingConfirmed(booking) && isHubOpen(booking.event, now)
  );
  const hubEvents = uniqBy(
    [...hubBookings.map((booking) => booking.event), ...staffHubEvents],
    (event) => event.id
  );
  const bookedEventIds = bookings.filter(isBookingActive).map((booking) => booking.eventId);

  return (
    <Screen variant="tab" title={t("list.title")} isScrollable={false}>
      <QueryList
        query={eventsQuery}
        header={
          <>
            {hubEvents.map((event) => (
              <HubCard
                key={event.id}
                event={event}
                bookingId={hubBookings.find((booking) => booking.eventId === event.id)?.id}
                now={now}
              />
            ))}
            <CrewShortcuts assignments={assignments} />
            <QueuedScansBanner />
          </>
        }
        getKey={(event) => event.id}
        renderItem={(event) => <EventCard event={event} isBooked={bookedEventIds.includes(event.id)} />}
        empty={{ icon: CalendarDays, title: t("list.empty"), message: t("list.emptyHint") }}
      />
    </Screen>
  );
}
