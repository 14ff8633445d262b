import { useLocalSearchParams } from "expo-router";

import { AttendeeScreen } from "../../../../../src/screens/AttendeeScreen/AttendeeScreen";

export default function AttendeeRoute() {
  const { eventId, userId } = useLocalSearchParams<{ eventId: string; userId: string }>();
  return <AttendeeScreen eventId={eventId} userId={userId} />;
}
