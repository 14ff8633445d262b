import { isBookingActive } from "@rueda/shared/rules/bookingBalance";
import type { Booking } from "@rueda/shared/schemas/bookings";
import { useRouter } from "expo-router";

import { BookingStatusBadge } from "../../components/bookings/BookingStatusBadge";
import { PaymentProgress } from "../../components/bookings/PaymentProgress";
import { UnreadChatBadges } from "../../components/chat/UnreadChatBadges";
import { EventSummary } from "../../components/events/EventSummary";
import { Card } from "../../components/ui/Card";

export function BookingCard({ booking }: { booking: Booking }) {
  const router = useRouter();

  return (
    <Card gap="lg" onPress={() => router.navigate(`/bookings/${booking.id}`)}>
      <EventSummary event={booking.event} />
      {isBookingActive(booking) ? (
        <PaymentProgress booking={booking} isCompact />
      ) : (
        <BookingStatusBadge status={booking.status} />
      )}
      <UnreadChatBadges booking={booking} />
    </Card>
  );
}
