import { isBookingActive } from "@rueda/shared/rules/bookingBalance";
import type { Booking } from "@rueda/shared/schemas/bookings";
import { useRouter } from "expo-router";
import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";

import { BookingStatusBadge } from "../../components/bookings/BookingStatusBadge";
import { PaymentProgress } from "../../components/bookings/PaymentProgress";
import { UnreadChatBadges } from "../../components/chat/UnreadChatBadges";
import { EventSummary } from "../../components/events/EventSummary";
import { Card } from "../../components/ui/Card";
import { IconLabel } from "../../components/ui/IconLabel";

export function BookingCard({ booking }: { booking: Booking }) {
  const { t } = useTranslation("booking");
  const router = useRouter();

  return (
    <Card gap="lg" onPress={() => router.navigate(`/bookings/${booking.id}`)}>
      <EventSummary event={booking.event} />
      {!booking.isAttendeeRegistered && (
        <IconLabel
          icon={UserRound}
          variant="body"
          color="accentText"
          label={t("companions.bookedFor", { name: booking.attendeeName })}
        />
      )}
      {isBookingActive(booking) ? (
        <PaymentProgress booking={booking} isCompact />
      ) : (
        <BookingStatusBadge status={booking.status} />
      )}
      {booking.isAttendeeRegistered && <UnreadChatBadges booking={booking} />}
    </Card>
  );
}
