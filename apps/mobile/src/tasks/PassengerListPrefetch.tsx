import { isBoardingPeriod } from "@rueda/shared/rules/busStops";
import { uniq } from "es-toolkit";

import { useDownloadPassengerListQuery } from "../api/boardingApi";
import { useListCrewAssignmentsQuery } from "../api/crewApi";
import { useGetEventQuery } from "../api/eventsApi";
import { useStaffHubEvents } from "../hooks/events/useStaffHubEvents";
import { useNow } from "../hooks/useNow";

function EventPassengersPrefetch({ eventId }: { eventId: string }) {
  const now = useNow();
  const { currentData: event } = useGetEventQuery(eventId);
  useDownloadPassengerListQuery(eventId, { skip: !event || !isBoardingPeriod(event, now) });
  return null;
}

/** Keeps the passenger lists on the phone: for bus crew in the boarding period, for staff while the hub is open. */
export function PassengerListPrefetch() {
  const now = useNow();
  const staffEvents = useStaffHubEvents(now);
  const { data: assignments = [] } = useListCrewAssignmentsQuery();
  const crewEvents = assignments.filter(({ duty }) => duty === "bus").map(({ event }) => event);
  const busEvents = [...staffEvents, ...crewEvents].filter((event) => event.busEndsAt !== null);

  return uniq(busEvents.map(({ id }) => id)).map((eventId) => (
    <EventPassengersPrefetch key={eventId} eventId={eventId} />
  ));
}
