import { isHubOpen } from "@rueda/shared/rules/eventTime";
import { uniq } from "es-toolkit";

import { useGetMyBookingsQuery } from "../api/bookingsApi";
import { useListBusRoutesQuery } from "../api/busApi";
import { useDownloadGuestListQuery } from "../api/checkInApi";
import { useListCrewAssignmentsQuery } from "../api/crewApi";
import { useGetEventQuery } from "../api/eventsApi";
import { useGetReceiptsQuery } from "../api/paymentsApi";
import { useGetProgrammeQuery } from "../api/programmeApi";
import { useGetRoomAssignmentQuery } from "../api/roomAssignmentsApi";
import { useListVenuePointsQuery } from "../api/venueApi";
import { useCachedEntryBookings } from "../hooks/checkIn/useCachedEntryBookings";
import { useStaffHubEvents } from "../hooks/events/useStaffHubEvents";
import { useNow } from "../hooks/useNow";

/** The list is too large to follow each change. An open scanner polls for the admissions. */
const GUEST_LIST_MAX_AGE_SECONDS = 60;

function BookingPrefetch({ bookingId }: { bookingId: string }) {
  useGetReceiptsQuery(bookingId);
  useGetRoomAssignmentQuery(bookingId);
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
  useDownloadGuestListQuery(eventId, { refetchOnReconnect: GUEST_LIST_MAX_AGE_SECONDS });
  return null;
}

/** The events at whose door the user may scan now. */
function useDoorEventIds(): string[] {
  const now = useNow();
  const staffEvents = useStaffHubEvents(now);
  const { data: assignments = [] } = useListCrewAssignmentsQuery();
  const crewEvents = assignments
    .filter(({ event, duty }) => duty === "door" && isHubOpen(event, now))
    .map(({ event }) => event);
  return uniq([...staffEvents, ...crewEvents].map((event) => event.id));
}

/**
 * Subscribes to everything that must be readable offline, so that it is cached without its screen being
 * opened, and fetched again when it changes.
 */
export function OfflinePrefetch() {
  const { data: bookings = [] } = useGetMyBookingsQuery();
  const doorEventIds = useDoorEventIds();
  const hubBookings = useCachedEntryBookings();

  return (
    <>
      {/* A change of `paidCents` remounts the subscription, which fetches the new receipt. */}
      {bookings.map(({ id, paidCents }) => (
        <BookingPrefetch key={`${id}:${paidCents}`} bookingId={id} />
      ))}
      {hubBookings.map(({ eventId }) => (
        <HubPrefetch key={eventId} eventId={eventId} />
      ))}
      {doorEventIds.map((eventId) => (
        <ScannerPrefetch key={eventId} eventId={eventId} />
      ))}
    </>
  );
}
