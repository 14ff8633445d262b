import { addDaysToDate, getLocalDate, isHubOpen } from "@rueda/shared/rules/eventTime";
import type { Booking } from "@rueda/shared/schemas/bookings";
import type { Event } from "@rueda/shared/schemas/events";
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
import { usePaymentAccountsQuery } from "../hooks/payments/usePaymentAccountsQuery";
import { useNow } from "../hooks/useNow";
import { MAX_PREFETCHED_LIST_COUNT } from "../store/checkIn/listLimits";

const HUB_PREFETCH_LEAD_DAYS = 60;

/** The list is too large to follow each change. An open scanner polls for the admissions. */
const GUEST_LIST_MAX_AGE_SECONDS = 60;

function BookingPrefetch({ booking }: { booking: Booking }) {
  useGetReceiptsQuery(booking.id, { skip: booking.paidCents === 0 });
  useGetRoomAssignmentQuery(booking.id);
  return null;
}

/** Of a distant event, only a programme or a bus timetable that already has entries is fetched. */
function HubPrefetch({ event }: { event: Event }) {
  const today = getLocalDate(useNow(), event.timeZone);
  const isDistant = addDaysToDate(today, HUB_PREFETCH_LEAD_DAYS) < event.startDate;
  useGetEventQuery(event.id);
  useGetProgrammeQuery(event.id, { skip: isDistant && !event.programmeEndsAt });
  useListBusRoutesQuery(event.id, { skip: isDistant && !event.busEndsAt });
  useListVenuePointsQuery(event.id, { skip: isDistant });
  return null;
}

function ScannerPrefetch({ eventId }: { eventId: string }) {
  useGetEventQuery(eventId);
  useDownloadGuestListQuery(eventId, { refetchOnReconnect: GUEST_LIST_MAX_AGE_SECONDS });
  return null;
}

/** The events at whose door the user may scan now. Their own assignments come first. */
function useDoorEventIds(): string[] {
  const now = useNow();
  const staffEvents = useStaffHubEvents(now);
  const { data: assignments = [] } = useListCrewAssignmentsQuery();
  const crewEvents = assignments
    .filter(({ event, duty }) => duty === "door" && isHubOpen(event, now))
    .map(({ event }) => event);
  return uniq([...crewEvents, ...staffEvents].map((event) => event.id));
}

/**
 * Subscribes to everything that must be readable offline, so that it is cached without its screen being
 * opened, and fetched again when it changes.
 */
export function OfflinePrefetch() {
  const { data: bookings = [] } = useGetMyBookingsQuery();
  const doorEventIds = useDoorEventIds().slice(0, MAX_PREFETCHED_LIST_COUNT);
  const hubBookings = useCachedEntryBookings();
  usePaymentAccountsQuery(bookings);

  return (
    <>
      {bookings.map((booking) => (
        <BookingPrefetch key={booking.id} booking={booking} />
      ))}
      {hubBookings.map(({ event }) => (
        <HubPrefetch key={event.id} event={event} />
      ))}
      {doorEventIds.map((eventId) => (
        <ScannerPrefetch key={eventId} eventId={eventId} />
      ))}
    </>
  );
}
