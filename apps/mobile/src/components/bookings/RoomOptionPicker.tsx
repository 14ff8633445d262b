import { getRemainingCapacity } from "@rueda/shared/rules/availability";
import type { RoomOption } from "@rueda/shared/schemas/events";
import BedDouble from "lucide-react-native/icons/bed-double";
import BedSingle from "lucide-react-native/icons/bed-single";
import Ticket from "lucide-react-native/icons/ticket";
import { useTranslation } from "react-i18next";

import { useFormatters } from "../../i18n/useFormatters";
import { AvailabilityBadge } from "../events/AvailabilityBadge";
import { Card } from "../ui/Card";
import { IconTile } from "../ui/IconTile";
import { Row } from "../ui/Row";
import { SelectionMark } from "../ui/SelectionMark";
import { Stack } from "../ui/Stack";
import { Text } from "../ui/Text";

export const roomTypeIcons = { single: BedSingle, shared_double: BedDouble, pass: Ticket };

interface RoomOptionPickerProps {
  roomOptions: RoomOption[];
  selectedId: string | undefined;
  onChange: (roomOptionId: string) => void;
}

export function RoomOptionPicker({ roomOptions, selectedId, onChange }: RoomOptionPickerProps) {
  const { t } = useTranslation("events");
  const { formatPrice } = useFormatters();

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
                      {t(`roomTypes.${option.type}`)}
                    </Text>
                    <Text variant="caption" color="textMuted">
                      {t(`roomDescriptions.${option.type}`)}
                    </Text>
                  </Stack>
                  {!isFull && <SelectionMark isSelected={isSelected} />}
                </Row>
                <Row gap="sm" justify="space-between" wrap>
                  <Text variant="heading" color={color} isTabular>
                    {formatPrice(option.priceCents)}
                  </Text>
                  <AvailabilityBadge remainingCapacity={remainingCapacity} />
                </Row>
              </Stack>
            </Row>
          </Card>
        );
      })}
    </Stack>
  );
}
