import type { EventListItem, EventStatus } from "@rueda/shared/schemas/events";
import { orderBy } from "es-toolkit";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { EventCover } from "../../components/events/EventCover";
import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { Section } from "../../components/ui/Section";
import { useFormatters } from "../../i18n/useFormatters";
import { ChatCountBadge } from "./ChatCountBadge";

/** One section for each of `statuses` that has an event. */
export function EventSections({ events, statuses }: { events: EventListItem[]; statuses: EventStatus[] }) {
  const { t } = useTranslation(["manage", "events"]);
  const { formatDateRange } = useFormatters();

  function formatSubtitle({ city, startDate, endDate, status, remainingPlaces }: EventListItem) {
    const summary = `${city} · ${formatDateRange(startDate, endDate)}`;
    if (status !== "open") return summary;
    return `${summary}\n${remainingPlaces > 0 ? t("events:placesLeft", { count: remainingPlaces }) : t("events:soldOut")}`;
  }

  return statuses.map((status) => {
    const sectionEvents = events.filter((event) => event.status === status);
    if (sectionEvents.length === 0) return null;

    return (
      <Section key={status} title={t(`eventStatuses.${status}`)}>
        <ListGroup>
          {orderBy(sectionEvents, ["startDate"], [status === "finished" ? "desc" : "asc"]).map((event) => (
            <ListRow
              key={event.id}
              leading={<EventCover event={event} variant="thumbnail" />}
              title={event.name}
              subtitle={formatSubtitle(event)}
              trailing={<ChatCountBadge eventId={event.id} />}
              onPress={() => router.push(`/manage/events/${event.id}`)}
            />
          ))}
        </ListGroup>
      </Section>
    );
  });
}
