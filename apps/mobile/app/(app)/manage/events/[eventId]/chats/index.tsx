import { useLocalSearchParams } from "expo-router";

import { StaffChatsScreen } from "../../../../../../src/screens/StaffChatsScreen/StaffChatsScreen";

export default function StaffChatsRoute() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <StaffChatsScreen eventId={eventId} />;
}
