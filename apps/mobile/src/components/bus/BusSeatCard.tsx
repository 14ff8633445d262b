import type { BusSeat } from "@rueda/shared/schemas/busSeats";
import Bus from "lucide-react-native/icons/bus";
import MapPin from "lucide-react-native/icons/map-pin";
import { useTranslation } from "react-i18next";

import { useDeviceServices } from "../../device/DeviceServicesProvider";
import { useToast } from "../../hooks/useToast";
import { useFormatters } from "../../i18n/useFormatters";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { IconTile } from "../ui/IconTile";
import { Row } from "../ui/Row";
import { Stack } from "../ui/Stack";
import { Text } from "../ui/Text";
import { buildMapsUrl } from "./buildMapsUrl";

interface BusSeatCardProps {
  seat: BusSeat;
  timeZone: string;
  canChangeStop: boolean;
  onChangeStop: () => void;
}

export function BusSeatCard({
  seat: { routeName, stop },
  timeZone,
  canChangeStop,
  onChangeStop
}: BusSeatCardProps) {
  const { t } = useTranslation("bus");
  const { formatDayTime } = useFormatters();
  const { links } = useDeviceServices();
  const { showError } = useToast();
  if (!stop) return null;

  return (
    <Card>
      <Row align="flex-start">
        <IconTile icon={Bus} tone="accent" />
        <Stack gap="none" flex>
          <Text variant="heading">{formatDayTime(stop.time, timeZone)}</Text>
          <Text variant="bodyStrong">{stop.name}</Text>
          <Text variant="caption" color="textMuted">
            {routeName}
          </Text>
        </Stack>
      </Row>
      <Stack gap="xs">
        <Button
          variant="secondary"

          icon={MapPin}
          label={t("seat.openInMaps")}
          onPress={() => links.openUrl(buildMapsUrl(stop)).catch(showError)}
        />
        {canChangeStop && <Button variant="ghost" label={t("seat.changeStop")} onPress={onChangeStop} />}
      </Stack>
    </Card>
  );
}
