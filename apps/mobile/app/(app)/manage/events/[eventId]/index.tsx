import { useLocalSearchParams } from "expo-router";

import { EventDashboardScreen } from "../../../../../src/screens/EventDashboardScreen/EventDashboardScreen";

export default function EventDashboardRoute() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <EventDashboardScreen eventId={eventId} />;
}
