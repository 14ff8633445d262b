import { useLocalSearchParams } from "expo-router";

import { EventFormScreen } from "../../../../../src/screens/EventFormScreen/EventFormScreen";

export default function EventFormRoute() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <EventFormScreen eventId={eventId} />;
}
