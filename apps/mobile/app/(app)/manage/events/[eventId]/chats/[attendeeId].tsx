import { useLocalSearchParams } from "expo-router";

import { StaffConversationScreen } from "../../../../../../src/screens/StaffConversationScreen/StaffConversationScreen";

export default function StaffConversationRoute() {
  const { eventId, attendeeId } = useLocalSearchParams<{ eventId: string; attendeeId: string }>();
  return <StaffConversationScreen eventId={eventId} attendeeId={attendeeId} />;
}
