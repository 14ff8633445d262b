import { useLocalSearchParams } from "expo-router";

import { AddBookingScreen } from "../../../../../src/screens/AddBookingScreen/AddBookingScreen";

export default function AddBookingRoute() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <AddBookingScreen eventId={eventId} />;
}
