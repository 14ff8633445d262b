import { isBookingConfirmed } from "@rueda/shared/rules/bookingBalance";
import QrCodeIcon from "lucide-react-native/icons/qr-code";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../components/ui/EmptyState";
import { QueryFallback } from "../../components/ui/query/QueryFallback";
import { Screen } from "../../components/ui/Screen";
import { useMyBookingQuery } from "../../hooks/bookings/useMyBookingQuery";
import { GroupEntryPasses } from "./GroupEntryPasses";

/** Omits `QueryView`'s refetch banner, which would move the code while it is being scanned. */
function QrContent({ bookingId }: { bookingId: string }) {
  const { t } = useTranslation("entry");
  const bookingQuery = useMyBookingQuery(bookingId);
  const booking = bookingQuery.data;

  if (!booking) return <QueryFallback query={bookingQuery} />;
  if (isBookingConfirmed(booking)) return <GroupEntryPasses booking={booking} />;
  return (
    <EmptyState
      icon={QrCodeIcon}
      tone="neutral"
      title={t("qr.unavailable")}
      message={booking.status === "pending" ? t("qr.pendingHint") : t("qr.inactiveHint")}
    />
  );
}

export function QrScreen({ bookingId }: { bookingId: string }) {
  const { t } = useTranslation("booking");

  return (
    <Screen title={t("links.qr")}>
      <QrContent bookingId={bookingId} />
    </Screen>
  );
}
