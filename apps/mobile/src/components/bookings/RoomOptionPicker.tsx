import { getRemainingCapacity } from "@rueda/shared/rules/availability";
import type { RoomOption } from "@rueda/shared/schemas/events";
import BedDouble from "lucide-react-native/icons/bed-double";
import BedSingle from "lucide-react-native/icons/bed-single";
import Ticket from "lucide-react-native/icons/ticket";
import { useTranslation } from "react-i18next";

import { useOptionFormatter } from "../../hooks/bookings/useOptionFormatter";
import { useFormatters } from "../../i18n/useFormatters";
import { AvailabilityBadge } from "../events/AvailabilityBadge";
import { Card } from "../ui/Card";
import { IconTile } from "../ui/IconTile";
import { Row } from "../ui/Row";
import { SelectionMark } from "../ui/SelectionMark";
import { Stack } from "../ui/Stack";
import { Text } from "../ui/Text";
import { PriceStepHint } from "./PriceStepHint";

export const roomTypeIcons = { single: BedSingle, shared_double: BedDouble, pass: Ticket };

export interface RoomOptionPickerProps {
  roomOptions: RoomOption[];
  selectedId: string | undefined;
  onChange: (roomOptionId: string) => void;
  /** The event's time zone. With it, an option announces its next price step. */
  timeZone?: string;
}

export function RoomOptionPicker({ roomOptions, selectedId, onChange, timeZone }: RoomOptionPickerProps) {
  const { t } = useTranslation(["booking", "events"]);
  const { formatPrice } = useFormatters();
  const formatOptionName = useOptionFormatter();

  function getDescription({ description, type, bedsPerRoom }: RoomOption) {
    if (description) return description;
    if (type === "shared_double" && bedsPerRoom > 2) return t("options.sharedRoom", { bedsPerRoom });
    return t(`events:roomDescriptions.${type}`);
  }

  return (
    <Stack gap="sm" role="radiogroup">
      {roomOptions.map((option) => {
        const remainingCapacity = getRemainingCapacity(option);
        const isFull = remainingCapacity === 0;
        const isSelected = option.id === selectedId && !isFull;
        const color = isFull ? "textMuted" : "text";

        return (
          <Card
            key={option.id}
            isSelected={isSelected}
            isDisabled={isFull}
            onPress={() => onChange(option.id)}
          >
            <Row align="flex-start">
              <IconTile icon={roomTypeIcons[option.type]} tone={isSelected ? "accent" : "neutral"} />
              <Stack gap="sm" flex>
                <Row align="flex-start">
                  <Stack gap="none" flex>
                    <Text variant="bodyStrong" color={color}>
                      {formatOptionName(option)}
                    </Text>
                    <Text variant="caption" color="textMuted">
                      {getDescription(option)}
                    </Text>
                    {option.saleStatus !== "on_sale" && (
                      <Text variant="label" color="info">
                        {t(`options.saleStatuses.${option.saleStatus}`)}
                      </Text>
                    )}
                  </Stack>
                  {!isFull && <SelectionMark isSelected={isSelected} />}
                </Row>
                <Row gap="sm" justify="space-between" wrap>
                  <Text variant="heading" color={color} isTabular>
                    {formatPrice(option.priceCents)}
                  </Text>
                  <AvailabilityBadge remainingCapacity={remainingCapacity} />
                </Row>
                {timeZone !== undefined && !isFull && <PriceStepHint option={option} timeZone={timeZone} />}
              </Stack>
            </Row>
          </Card>
        );
      })}
    </Stack>
  );
}
