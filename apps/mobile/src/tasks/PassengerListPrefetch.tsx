import { isHubOpen } from "@rueda/shared/rules/eventTime";
import { uniq } from "es-toolkit";

import { useDownloadPassengerListQuery } from "../api/boardingApi";
import { useListCrewAssignmentsQuery } from "../api/crewApi";
import { useGetEventQuery } from "../api/eventsApi";
import { useStaffHubEvents } from "../hooks/events/useStaffHubEvents";
import { useNow } from "../hooks/useNow";

function EventPassengersPrefetch({ eventId }: { eventId: string }) {
  const { currentData: event } = useGetEventQuery(eventId);
  useDownloadPassengerListQuery(eventId, { skip: !event?.busRoutes.length });
  return null;
}

/** Keeps the passenger lists of staff and bus crew on the phone while the hub of an event with seats is open. */
export function PassengerListPrefetch() {
  const now = useNow();
  const staffEvents = useStaffHubEvents(now);
  const { data: assignments = [] } = useListCrewAssignmentsQuery();
  const crewEvents = assignments.filter(({ duty }) => duty === "bus").map(({ event }) => event);
  const busEvents = [...staffEvents, ...crewEvents].filter(
    (event) => event.busEndsAt && isHubOpen(event, now)
  );

  return uniq(busEvents.map(({ id }) => id)).map((eventId) => (
    <EventPassengersPrefetch key={eventId} eventId={eventId} />
  ));
}
