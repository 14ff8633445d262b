import CalendarDays from "lucide-react-native/icons/calendar-days";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useGetEventsQuery } from "../../api/eventsApi";
import { QueryList } from "../../components/ui/query/QueryList";
import { useRefetchOnReturn } from "../../hooks/changes/useRefetchOnReturn";
import { EventCard } from "./EventCard";

interface EventListProps {
  header?: ReactNode;
  bookedEventIds?: string[];
  onOpenEvent: (eventId: string) => void;
}

/** The events that are on sale. */
export function EventList({ header, bookedEventIds = [], onOpenEvent }: EventListProps) {
  const { t } = useTranslation("events");
  const eventsQuery = useGetEventsQuery({ scope: "open" });
  useRefetchOnReturn(eventsQuery);

  return (
    <QueryList
      query={eventsQuery}
      header={header}
      getKey={(event) => event.id}
      renderItem={(event) => (
        <EventCard
          event={event}
          isBooked={bookedEventIds.includes(event.id)}
          onPress={() => onOpenEvent(event.id)}
        />
      )}
      empty={{ icon: CalendarDays, title: t("list.empty"), message: t("list.emptyHint") }}
    />
  );
}
