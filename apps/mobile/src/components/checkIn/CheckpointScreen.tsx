import type { EventDetail } from "@rueda/shared/schemas/events";
import type { ReactNode } from "react";

import { useGetEventQuery } from "../../api/eventsApi";
import { QueryFallback } from "../ui/query/QueryFallback";
import { Screen } from "../ui/Screen";

interface CheckpointScreenProps {
  eventId: string;
  title: string;
  children: (event: EventDetail) => ReactNode;
}

/** A non-scrolling screen that is bound to one event, which it reads from the cache when offline. */
export function CheckpointScreen({ eventId, title, children }: CheckpointScreenProps) {
  const eventQuery = useGetEventQuery(eventId);
  const event = eventQuery.currentData;

  return (
    <Screen title={title} subtitle={event?.name} isScrollable={false}>
      {event ? children(event) : <QueryFallback query={eventQuery} />}
    </Screen>
  );
}
