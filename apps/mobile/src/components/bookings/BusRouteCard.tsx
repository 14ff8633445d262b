import { getRemainingSeats } from "@rueda/shared/rules/availability";
import type { BookableBusRoute } from "@rueda/shared/schemas/busSeats";
import Bus from "lucide-react-native/icons/bus";
import { useTranslation } from "react-i18next";

import { useSheet } from "../../hooks/sheets/useSheet";
import { useFormatters } from "../../i18n/useFormatters";
import { AvailabilityBadge } from "../events/AvailabilityBadge";
import { PickerButton } from "../forms/PickerButton";
import { OptionSheet } from "../sheets/OptionSheet";
import { Card } from "../ui/Card";
import { IconTile } from "../ui/IconTile";
import { Row } from "../ui/Row";
import { Stack } from "../ui/Stack";
import { Text } from "../ui/Text";

interface BusRouteCardProps {
  route: BookableBusRoute;
  timeZone: string;
  /** The boarding stop, or null without a seat. */
  stopId: string | null;
  onChange: (stopId: string | null) => void;
}

export function BusRouteCard({ route, timeZone, stopId, onChange }: BusRouteCardProps) {
  const { t } = useTranslation(["booking", "bus"]);
  const { formatDayTime, formatPrice } = useFormatters();
  const { openSheet, sheetProps } = useSheet();

  const remainingSeatCount = getRemainingSeats(route);
  const stop = route.stops.find(({ id }) => id === stopId);
  const options = [
    ...route.stops.map(({ id, name, time }) => ({
      value: id,
      label: name,
      description: t("bus:seat.boardingTime", { time: formatDayTime(time, timeZone) })
    })),
    { value: null, label: t("bus.noSeat") }
  ];

  return (
    <Card>
      <Row align="flex-start">
        <IconTile icon={Bus} tone={stop ? "accent" : "neutral"} />
        <Stack gap="xs" flex>
          <Text variant="bodyStrong">{route.name}</Text>
          <Row gap="sm" justify="space-between" wrap>
            <Text variant="heading" isTabular>
              {formatPrice(route.priceCents)}
            </Text>
            <AvailabilityBadge remainingCapacity={remainingSeatCount} />
          </Row>
        </Stack>
      </Row>
      {(stop !== undefined || remainingSeatCount > 0) && (
        <PickerButton
          label={t("bus.stopOfRoute", { routeName: route.name })}
          valueText={stop ? `${stop.name} · ${formatDayTime(stop.time, timeZone)}` : t("bus.noSeat")}
          onPress={openSheet}
        />
      )}
      <OptionSheet
        title={t("bus.stop")}
        options={options}
        value={stopId}
        onChange={onChange}
        {...sheetProps}
      />
    </Card>
  );
}
