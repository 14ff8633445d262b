import { useLocalSearchParams } from "expo-router";

import { ChangeBookingScreen } from "../../../../../src/screens/ChangeBookingScreen/ChangeBookingScreen";

export default function ChangeBookingRoute() {
  const { bookingId } = useLocalSearchParams<{ bookingId: string }>();
  return <ChangeBookingScreen bookingId={bookingId} />;
}
