import type { EventListItem } from "@rueda/shared/schemas/events";
import { compact } from "es-toolkit";
import Check from "lucide-react-native/icons/check";
import MapPin from "lucide-react-native/icons/map-pin";
import { useTranslation } from "react-i18next";

import { PriceStepHint } from "../../components/bookings/PriceStepHint";
import { AvailabilityBadge } from "../../components/events/AvailabilityBadge";
import { EventCover } from "../../components/events/EventCover";
import { Badge } from "../../components/ui/Badge";
import { Card } from "../../components/ui/Card";
import { IconLabel } from "../../components/ui/IconLabel";
import { Row } from "../../components/ui/Row";
import { Stack } from "../../components/ui/Stack";
import { Text } from "../../components/ui/Text";
import { useFormatters } from "../../i18n/useFormatters";

interface EventCardProps {
  event: EventListItem;
  isBooked: boolean;
  onPress: () => void;
}

export function EventCard({ event, isBooked, onPress }: EventCardProps) {
  const { t } = useTranslation("events");
  const { formatDateRange, formatPrice } = useFormatters();
  // Below the "Booked" badge, the cheapest option would read as the booked one.
  const cheapestOption = isBooked ? null : event.cheapestOption;
  const optionSummary = compact([cheapestOption?.name, cheapestOption?.description]).join(" · ");

  return (
    <Card gap="none" padding="none" onPress={onPress}>
      <EventCover event={event} variant="card" />
      <Stack gap="sm" padding="lg">
        <Row gap="sm" justify="space-between" wrap>
          <Text variant="label" color="accentText">
            {formatDateRange(event.startDate, event.endDate)}
          </Text>
          <IconLabel icon={MapPin} label={event.city} variant="caption" />
        </Row>
        <Text variant="heading">{event.name}</Text>
        <Row gap="sm" justify="space-between" wrap>
          {event.fromPriceCents !== null && (
            <Text variant="bodyStrong" isTabular>
              {t("fromPrice", { price: formatPrice(event.fromPriceCents) })}
            </Text>
          )}
          <Row gap="xs" wrap>
            {isBooked && <Badge label={t("list.booked")} tone="success" icon={Check} />}
            <AvailabilityBadge remainingCapacity={event.remainingPlaces} />
          </Row>
        </Row>
        {optionSummary !== "" && (
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {optionSummary}
          </Text>
        )}
        {cheapestOption && <PriceStepHint option={cheapestOption} timeZone={event.timeZone} />}
      </Stack>
    </Card>
  );
}
