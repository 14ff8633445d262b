import type { Event } from "@rueda/shared/schemas/events";
import type { ProgrammeSession } from "@rueda/shared/schemas/programme";

import { useGetEventQuery } from "../../api/eventsApi";
import { useGetProgrammeQuery } from "../../api/programmeApi";

export interface EventProgramme {
  event: Event;
  sessions: ProgrammeSession[];
}

/** The programme together with its event, whose `timeZone` every displayed time needs. */
export function useEventProgrammeQuery(eventId: string) {
  const eventQuery = useGetEventQuery(eventId);
  const sessionsQuery = useGetProgrammeQuery(eventId);

  const event = eventQuery.currentData;
  const sessions = sessionsQuery.currentData;
  const data: EventProgramme | undefined = event && sessions && { event, sessions };

  return {
    data,
    currentData: data,
    error: sessionsQuery.error ?? eventQuery.error,
    isFetching: eventQuery.isFetching || sessionsQuery.isFetching,
    refetch: () => Promise.all([eventQuery.refetch(), sessionsQuery.refetch()])
  };
}
