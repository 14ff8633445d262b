import { useLocalSearchParams } from "expo-router";

import { BoardingScannerScreen } from "../../../../../../src/screens/BoardingScannerScreen/BoardingScannerScreen";

export default function BoardingScannerRoute() {
  const { eventId, routeId } = useLocalSearchParams<{ eventId: string; routeId: string }>();
  return <BoardingScannerScreen eventId={eventId} routeId={routeId} />;
}
