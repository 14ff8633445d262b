import { useLocalSearchParams } from "expo-router";

import { CrewScreen } from "../../../../../src/screens/CrewScreen/CrewScreen";

export default function CrewRoute() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <CrewScreen eventId={eventId} />;
}
