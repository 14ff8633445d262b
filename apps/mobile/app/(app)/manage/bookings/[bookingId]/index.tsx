import { useLocalSearchParams } from "expo-router";

import { BookingDetailScreen } from "../../../../../src/screens/BookingDetailScreen/BookingDetailScreen";

export default function BookingDetailRoute() {
  const { bookingId } = useLocalSearchParams<{ bookingId: string }>();
  return <BookingDetailScreen bookingId={bookingId} />;
}
