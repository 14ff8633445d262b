import { useLocalSearchParams } from "expo-router";

import type { BookingFilters } from "../../../../../src/api/staffBookingsApi";
import { BookingListScreen } from "../../../../../src/screens/BookingListScreen/BookingListScreen";

export default function BookingListRoute() {
  const { eventId, status, filter, roomOptionId } = useLocalSearchParams<
    { eventId: string } & BookingFilters
  >();
  return <BookingListScreen eventId={eventId} initialFilters={{ status, filter, roomOptionId }} />;
}
