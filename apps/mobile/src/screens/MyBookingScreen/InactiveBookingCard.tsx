import type { Booking } from "@rueda/shared/schemas/bookings";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { BookingStatusBadge } from "../../components/bookings/BookingStatusBadge";
import { RefundLines } from "../../components/payments/RefundLines";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { DetailRow } from "../../components/ui/DetailRow";
import { Text } from "../../components/ui/Text";
import { useFormatters } from "../../i18n/useFormatters";
import { getAttendeeTextOptions } from "./getAttendeeTextOptions";

export function InactiveBookingCard({ booking }: { booking: Booking }) {
  const { t } = useTranslation("booking");
  const { formatMoney } = useFormatters();
  const router = useRouter();

  return (
    <Card>
      <BookingStatusBadge status={booking.status} />
      <Text>
        {t(
          booking.status === "expired" ? "inactive.expired" : "inactive.cancelled",
          getAttendeeTextOptions(booking)
        )}
      </Text>
      {booking.paidCents > 0 && (
        <DetailRow label={t("inactive.paid")} value={formatMoney(booking.paidCents)} />
      )}
      <RefundLines booking={booking} />
      {booking.refundDueCents > 0 && (
        <Text variant="caption" color="textMuted">
          {t("inactive.refundHint")}
        </Text>
      )}
      {booking.isAttendeeRegistered && booking.event.status === "open" && (
        <Button
          label={t("inactive.bookAgain")}
          onPress={() => router.navigate(`/events/${booking.eventId}`)}
        />
      )}
    </Card>
  );
}
