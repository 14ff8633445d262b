import { useLocalSearchParams } from "expo-router";

import { BookingFormScreen } from "../../../../src/screens/BookingFormScreen/BookingFormScreen";

export default function BookingFormRoute() {
  const { eventId, roomOptionId, code } = useLocalSearchParams<{
    eventId: string;
    roomOptionId?: string;
    code?: string;
  }>();
  return <BookingFormScreen eventId={eventId} initialRoomOptionId={roomOptionId} initialCode={code} />;
}
