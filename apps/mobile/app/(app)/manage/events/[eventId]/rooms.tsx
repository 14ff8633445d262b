import { useLocalSearchParams } from "expo-router";

import { RoomsScreen } from "../../../../../src/screens/RoomsScreen/RoomsScreen";

export default function RoomsRoute() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <RoomsScreen eventId={eventId} />;
}
