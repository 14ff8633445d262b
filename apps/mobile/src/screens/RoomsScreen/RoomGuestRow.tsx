import type { RoomGuest } from "@rueda/shared/schemas/roomAssignments";
import KeyRound from "lucide-react-native/icons/key-round";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useTranslation } from "react-i18next";

import { roomTypeIcons } from "../../components/bookings/RoomOptionPicker";
import { Avatar } from "../../components/ui/Avatar";
import { Badge } from "../../components/ui/Badge";
import { IconButton } from "../../components/ui/IconButton";
import { ListRow } from "../../components/ui/ListRow";
import { Row } from "../../components/ui/Row";
import { useOptionFormatter } from "../../hooks/bookings/useOptionFormatter";
import { countFreeBeds } from "./countFreeBeds";
import { useGuestLabels } from "./useGuestLabels";

interface RoomGuestRowProps {
  guest: RoomGuest;
  onPair: () => void;
  onEditNumber: () => void;
}

export function RoomGuestRow({ guest, onPair, onEditNumber }: RoomGuestRowProps) {
  const { t } = useTranslation("rooms");
  const formatOptionName = useOptionFormatter();
  const { formatOccupants, formatMatchingHint } = useGuestLabels();
  const { roomType, roomNumber } = guest;

  if (countFreeBeds(guest) > 0) {
    return (
      <ListRow
        leading={<Avatar name={guest.name} />}
        title={formatOccupants(guest)}
        subtitle={formatMatchingHint(guest)}
        trailing={
          <Row gap="xs">
            <IconButton
              icon={KeyRound}
              color="textMuted"
              label={t("numberFor", { name: guest.name })}
              onPress={onEditNumber}
            />
            <IconButton
              icon={UserPlus}
              variant="outlined"
              label={t("roommateFor", { name: guest.name })}
              onPress={onPair}
            />
          </Row>
        }
      />
    );
  }

  return (
    <ListRow
      icon={roomTypeIcons[roomType]}
      title={formatOccupants(guest)}
      subtitle={formatOptionName(guest)}
      trailing={roomNumber ? <Badge label={roomNumber} tone="accent" icon={KeyRound} /> : undefined}
      onPress={onEditNumber}
    />
  );
}
