import { isBookingActive, isBookingConfirmed } from "@rueda/shared/rules/bookingBalance";
import { isHubOpen } from "@rueda/shared/rules/eventTime";
import { useRouter } from "expo-router";
import QrCode from "lucide-react-native/icons/qr-code";
import { useTranslation } from "react-i18next";

import { useGetMyBookingsQuery } from "../../api/bookingsApi";
import { useGetEventQuery } from "../../api/eventsApi";
import { IconButton } from "../../components/IconButton";
import { QueryView } from "../../components/QueryView";
import { Screen } from "../../components/Screen";
import { useNow } from "../../hooks/useNow";
import { useCurrentUser } from "../../store/useCurrentUser";
import { HubTabs } from "./HubTabs";
import { HubUnavailable } from "./HubUnavailable";

export function HubScreen({ eventId }: { eventId: string }) {
  const { t } = useTranslation("booking");
  const router = useRouter();
  const now = useNow();
  const { role } = useCurrentUser();
  const bookingsQuery = useGetMyBookingsQuery();
  const { currentData: event } = useGetEventQuery(eventId);

  const booking = bookingsQuery.data?.find((item) => item.eventId === eventId && isBookingActive(item));
  const isConfirmed = booking !== undefined && isBookingConfirmed(booking);
  const hasAccess = role === "staff" || (isConfirmed && isHubOpen(booking.event, now));
  const title = (booking?.event ?? event)?.name ?? t("links.hub");

  const qrButton = isConfirmed && (
    <IconButton
      icon={QrCode}
      variant="primary"
      label={t("links.qr")}
      onPress={() => router.navigate(`/bookings/${booking.id}/qr`)}
    />
  );

  if (!hasAccess) {
    return (
      <Screen title={title} actions={qrButton} onRefresh={bookingsQuery.refetch}>
        <QueryView query={bookingsQuery}>
          {() => <HubUnavailable eventId={eventId} booking={booking} now={now} />}
        </QueryView>
      </Screen>
    );
  }

  return (
    <Screen variant="navigator" title={title} actions={qrButton} isScrollable={false}>
      <HubTabs eventId={eventId} />
    </Screen>
  );
}
