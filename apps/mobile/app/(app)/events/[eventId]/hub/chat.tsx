import { useLocalSearchParams } from "expo-router";

import { useHubEventId } from "../../../../../src/navigation/useHubEventId";
import { ChatScreen } from "../../../../../src/screens/ChatScreen/ChatScreen";

export default function HubChatRoute() {
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  return <ChatScreen eventId={useHubEventId()} tabName={tab} variant="embedded" />;
}
