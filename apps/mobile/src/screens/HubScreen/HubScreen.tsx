import { isBookingActive, isBookingConfirmed } from "@rueda/shared/rules/bookingBalance";
import { isHubOpen } from "@rueda/shared/rules/eventTime";
import { useRouter } from "expo-router";
import QrCode from "lucide-react-native/icons/qr-code";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useGetEventQuery } from "../../api/eventsApi";
import { IconButton } from "../../components/ui/IconButton";
import { QueryView } from "../../components/ui/query/QueryView";
import { Screen } from "../../components/ui/Screen";
import { useCurrentUser } from "../../hooks/accounts/useCurrentUser";
import { useOwnBookingsQuery } from "../../hooks/bookings/useOwnBookingsQuery";
import { useNow } from "../../hooks/useNow";
import { HubUnavailable } from "./HubUnavailable";

/** Renders `children`, the tab navigator, for a user who has access to the hub. */
export function HubScreen({ eventId, children }: { eventId: string; children: ReactNode }) {
  const { t } = useTranslation("booking");
  const router = useRouter();
  const now = useNow();
  const { role } = useCurrentUser();
  const bookingsQuery = useOwnBookingsQuery();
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
      {children}
    </Screen>
  );
}
