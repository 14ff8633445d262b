import { useLocalSearchParams } from "expo-router";

import { ChatScreen } from "../../../../src/screens/ChatScreen/ChatScreen";

export default function ChatRoute() {
  const { eventId, tab } = useLocalSearchParams<{ eventId: string; tab?: string }>();
  return <ChatScreen eventId={eventId} tabName={tab} />;
}
