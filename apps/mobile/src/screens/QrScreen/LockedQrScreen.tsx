import { Redirect } from "expo-router";
import { useTranslation } from "react-i18next";

import { Screen } from "../../components/ui/Screen";
import { useCachedEntryBookings } from "../../hooks/checkIn/useCachedEntryBookings";
import { GroupEntryPasses } from "./GroupEntryPasses";

/** The QR screen of a locked session, which has no token to fetch with. */
export function LockedQrScreen({ bookingId }: { bookingId: string }) {
  const { t } = useTranslation("booking");
  const booking = useCachedEntryBookings().find(({ id }) => id === bookingId);
  if (!booking) return <Redirect href="/unlock" />;

  return (
    <Screen title={t("links.qr")}>
      <GroupEntryPasses booking={booking} />
    </Screen>
  );
}
