import { isHubOpen } from "@rueda/shared/rules/eventTime";

import { useGetMyBookingsQuery } from "../api/bookingsApi";
import { useListBusRoutesQuery } from "../api/busApi";
import { useDownloadGuestListQuery } from "../api/checkInApi";
import { useListCrewAssignmentsQuery } from "../api/crewApi";
import { useGetEventQuery, useGetEventsQuery } from "../api/eventsApi";
import { useGetReceiptsQuery } from "../api/paymentsApi";
import { useGetProgrammeQuery } from "../api/programmeApi";
import { useListVenuePointsQuery } from "../api/venueApi";
import { useCachedEntryBookings } from "../entry/useCachedEntryBookings";
import { useNow } from "../hooks/useNow";
import { useCurrentUser } from "../store/useCurrentUser";

function ReceiptsPrefetch({ bookingId }: { bookingId: string }) {
  useGetReceiptsQuery(bookingId, { refetchOnFocus: false });
  return null;
}

function HubPrefetch({ eventId }: { eventId: string }) {
  useGetEventQuery(eventId);
  useGetProgrammeQuery(eventId);
  useListBusRoutesQuery(eventId);
  useListVenuePointsQuery(eventId);
  return null;
}

function ScannerPrefetch({ eventId }: { eventId: string }) {
  useGetEventQuery(eventId);
  useDownloadGuestListQuery(eventId, { refetchOnFocus: false });
  return null;
}

/** The events at whose door the user may scan. */
function useDoorEvents() {
  const isStaff = useCurrentUser().role === "staff";
  const { data: allEvents = [] } = useGetEventsQuery({ scope: "all" }, { skip: !isStaff });
  const { data: assignments = [] } = useListCrewAssignmentsQuery();
  if (isStaff) return allEvents.filter((event) => event.status !== "draft");
  return assignments.filter(({ duty }) => duty === "door").map(({ event }) => event);
}

/**
 * Subscribes to everything that must be readable offline, so that it is cached without its screen being
 * opened, and fetched again on each launch and reconnect.
 */
export function OfflinePrefetch() {
  const now = useNow();
  const { data: bookings = [] } = useGetMyBookingsQuery();
  const doorEvents = useDoorEvents().filter((event) => isHubOpen(event, now));
  const hubBookings = useCachedEntryBookings();

  return (
    <>
      {/* A change of `paidCents` remounts the subscription, which fetches the new receipt. */}
      {bookings.map(
        ({ id, paidCents }) => paidCents > 0 && <ReceiptsPrefetch key={`${id}:${paidCents}`} bookingId={id} />
      )}
      {hubBookings.map(({ eventId }) => (
        <HubPrefetch key={eventId} eventId={eventId} />
      ))}
      {doorEvents.map(({ id }) => (
        <ScannerPrefetch key={id} eventId={id} />
      ))}
    </>
  );
}
