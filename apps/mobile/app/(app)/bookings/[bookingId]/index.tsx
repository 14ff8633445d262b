import { useLocalSearchParams } from "expo-router";

import { MyBookingScreen } from "../../../../src/screens/MyBookingScreen/MyBookingScreen";

export default function MyBookingRoute() {
  const { bookingId } = useLocalSearchParams<{ bookingId: string }>();
  return <MyBookingScreen bookingId={bookingId} />;
}
