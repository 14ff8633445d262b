import { isBookingActive, isBookingConfirmed } from "@rueda/shared/rules/bookingBalance";
import { isHubOpen } from "@rueda/shared/rules/eventTime";
import { uniqBy } from "es-toolkit";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { useListCrewAssignmentsQuery } from "../../api/crewApi";
import { QueuedScansBanner } from "../../components/checkIn/QueuedScansBanner";
import { Screen } from "../../components/ui/Screen";
import { useOwnBookingsQuery } from "../../hooks/bookings/useOwnBookingsQuery";
import { useStaffHubEvents } from "../../hooks/events/useStaffHubEvents";
import { useNow } from "../../hooks/useNow";
import { CrewShortcuts } from "./CrewShortcuts";
import { EventList } from "./EventList";
import { HubCard } from "./HubCard";

export function EventsScreen() {
  const { t } = useTranslation("events");
  const now = useNow();
  const router = useRouter();
  const { data: bookings = [] } = useOwnBookingsQuery();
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
      <EventList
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
        bookedEventIds={bookedEventIds}
        onOpenEvent={(eventId) => router.navigate(`/events/${eventId}`)}
      />
    </Screen>
  );
}
