import { useLocalSearchParams } from "expo-router";

import { ExportsScreen } from "../../../../../src/screens/ExportsScreen/ExportsScreen";

export default function ExportsRoute() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <ExportsScreen eventId={eventId} />;
}
