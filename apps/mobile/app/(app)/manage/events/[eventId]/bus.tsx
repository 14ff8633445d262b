import { useLocalSearchParams } from "expo-router";
import { BusEditorScreen } from "../../../../../src/screens/BusEditorScreen/BusEditorScreen";

export default function BusEditorRoute() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <BusEditorScreen eventId={eventId} />;
}
