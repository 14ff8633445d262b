import { isBookingConfirmed } from "@rueda/shared/rules/bookingBalance";
import type { Guest } from "@rueda/shared/schemas/checkIn";
import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";

import { BookingStatusBadge } from "../../components/bookings/BookingStatusBadge";
import { Badge } from "../../components/ui/Badge";
import { ListRow } from "../../components/ui/ListRow";
import { useOptionFormatter } from "../../hooks/bookings/useOptionFormatter";
import { useFormatters } from "../../i18n/useFormatters";

interface GuestRowProps {
  guest: Guest;
  timeZone: string;
  onPress: () => void;
}

export function GuestRow({ guest, timeZone, onPress }: GuestRowProps) {
  const { t } = useTranslation(["entry", "manage"]);
  const formatOptionName = useOptionFormatter();
  const { formatDayTime } = useFormatters();

  const detail = guest.checkedInAt ? formatDayTime(guest.checkedInAt, timeZone) : guest.reference;

  return (
    <ListRow
      title={guest.name || t("manage:deletedAccount")}
      subtitle={`${formatOptionName(guest)} · ${detail}`}
      trailing={
        isBookingConfirmed(guest) ? (
          guest.checkedInAt !== null && <Badge tone="success" icon={Check} label={t("guestList.inside")} />
        ) : (
          <BookingStatusBadge status={guest.status} />
        )
      }
      onPress={onPress}
    />
  );
}
