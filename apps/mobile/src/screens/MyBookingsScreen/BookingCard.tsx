import { isBookingActive } from "@rueda/shared/rules/bookingBalance";
import type { Booking } from "@rueda/shared/schemas/bookings";
import { useRouter } from "expo-router";

import { BookingStatusBadge } from "../../components/booking/BookingStatusBadge";
import { PaymentProgress } from "../../components/booking/PaymentProgress";
import { Card } from "../../components/Card";
import { EventSummary } from "../../components/event/EventSummary";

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
    </Card>
  );
}
