import { isBoardingPeriod } from "@rueda/shared/rules/busStops";
import type { Event } from "@rueda/shared/schemas/events";
import { uniq } from "es-toolkit";

import { useDownloadPassengerListQuery } from "../api/boardingApi";
import { useListCrewAssignmentsQuery } from "../api/crewApi";
import { useGetEventQuery } from "../api/eventsApi";
import { useStaffHubEvents } from "../hooks/events/useStaffHubEvents";
import { useNow } from "../hooks/useNow";
import { MAX_PREFETCHED_LIST_COUNT } from "../store/checkIn/listLimits";

const hasBusStops = (event: Event) => event.busEndsAt !== null;

function EventPassengersPrefetch({ eventId }: { eventId: string }) {
  const now = useNow();
  const { currentData: event } = useGetEventQuery(eventId);
  useDownloadPassengerListQuery(eventId, { skip: !event || !isBoardingPeriod(event, now) });
  return null;
}

/** Keeps the passenger lists on the phone: for bus crew in the boarding period, for staff while the hub is open. */
export function PassengerListPrefetch() {
  const now = useNow();
  const staffEvents = useStaffHubEvents(now).filter(hasBusStops).slice(0, MAX_PREFETCHED_LIST_COUNT);
  const { data: assignments = [] } = useListCrewAssignmentsQuery();
  const crewEvents = assignments.filter(({ duty }) => duty === "bus").map(({ event }) => event);
  const busEvents = [...staffEvents, ...crewEvents.filter(hasBusStops)];

  return uniq(busEvents.map(({ id }) => id)).map((eventId) => (
    <EventPassengersPrefetch key={eventId} eventId={eventId} />
  ));
}
