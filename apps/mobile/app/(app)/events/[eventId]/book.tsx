import { useLocalSearchParams } from "expo-router";

import { BookingFormScreen } from "../../../../src/screens/BookingFormScreen/BookingFormScreen";

export default function BookingFormRoute() {
  const { eventId, roomOptionId } = useLocalSearchParams<{ eventId: string; roomOptionId?: string }>();
  return <BookingFormScreen eventId={eventId} initialRoomOptionId={roomOptionId} />;
}
