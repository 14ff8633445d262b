import { useLocalSearchParams } from "expo-router";

import { EventDetailScreen } from "../../../../src/screens/EventDetailScreen/EventDetailScreen";

export default function EventDetailRoute() {
  const { eventId, roomOptionId } = useLocalSearchParams<{ eventId: string; roomOptionId?: string }>();
  return <EventDetailScreen key={eventId} eventId={eventId} initialRoomOptionId={roomOptionId} />;
}
