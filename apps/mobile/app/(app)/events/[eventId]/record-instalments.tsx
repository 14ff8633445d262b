import { useLocalSearchParams } from "expo-router";

import { RecordInstalmentsScreen } from "../../../../src/screens/RecordInstalmentsScreen/RecordInstalmentsScreen";

export default function RecordInstalmentsRoute() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <RecordInstalmentsScreen eventId={eventId} />;
}
