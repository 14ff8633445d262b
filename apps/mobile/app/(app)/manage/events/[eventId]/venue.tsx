import { useLocalSearchParams } from "expo-router";
import { VenueEditorScreen } from "../../../../../src/screens/VenueEditorScreen/VenueEditorScreen";

export default function VenueEditorRoute() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <VenueEditorScreen eventId={eventId} />;
}
