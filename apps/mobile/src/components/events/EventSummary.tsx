import type { Event } from "@rueda/shared/schemas/events";

import { useFormatters } from "../../i18n/useFormatters";
import { Row } from "../ui/Row";
import { Stack } from "../ui/Stack";
import { Text } from "../ui/Text";
import { EventCover } from "./EventCover";

/** An event's thumbnail, name, city and dates in one row. */
export function EventSummary({ event }: { event: Event }) {
  const { formatDateRange } = useFormatters();

  return (
    <Row>
      <EventCover event={event} variant="thumbnail" />
      <Stack gap="xs" flex>
        <Text variant="heading">{event.name}</Text>
        <Text variant="caption" color="textMuted">
          {event.city} · {formatDateRange(event.startDate, event.endDate)}
        </Text>
      </Stack>
    </Row>
  );
}
