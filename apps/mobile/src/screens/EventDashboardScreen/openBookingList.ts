import { router } from "expo-router";

import type { BookingFilters } from "../../api/staffBookingsApi";

export function openBookingList(eventId: string, filters: BookingFilters): void {
  router.push({ pathname: "/manage/events/[eventId]/bookings", params: { ...filters, eventId } });
}
