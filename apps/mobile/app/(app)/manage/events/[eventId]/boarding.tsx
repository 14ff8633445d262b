import { useLocalSearchParams } from "expo-router";

import { BoardingScreen } from "../../../../../src/screens/BoardingScreen/BoardingScreen";

export default function BoardingRoute() {
  const { eventId, routeId } = useLocalSearchParams<{ eventId: string; routeId?: string }>();
  return <BoardingScreen eventId={eventId} routeId={routeId} />;
}
