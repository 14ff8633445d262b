import { useRouter } from "expo-router";
import QrCode from "lucide-react-native/icons/qr-code";
import { useTranslation } from "react-i18next";

import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { useCachedEntryBookings } from "../../hooks/checkIn/useCachedEntryBookings";

/** Not limited to `isOffline`, which stays false for a while on Wi-Fi that has no uplink. */
export function QrShortcuts() {
  const { t } = useTranslation("entry");
  const router = useRouter();
  const bookings = useCachedEntryBookings();
  if (bookings.length === 0) return null;

  return (
    <ListGroup>
      {bookings.map(({ id, event }) => (
        <ListRow
          key={id}
          icon={QrCode}
          title={t("qr.show")}
          subtitle={event.name}
          onPress={() => router.navigate(`/locked-qr?bookingId=${id}`)}
        />
      ))}
    </ListGroup>
  );
}
