import { useLocalSearchParams } from "expo-router";

import { EventEditorScreen } from "../../../../../src/screens/EventEditorScreen/EventEditorScreen";

export default function EventEditorRoute() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <EventEditorScreen eventId={eventId} />;
}
