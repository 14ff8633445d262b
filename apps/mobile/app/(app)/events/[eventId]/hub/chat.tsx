import { useHubEventId } from "../../../../../src/navigation/useHubEventId";
import { ChatScreen } from "../../../../../src/screens/ChatScreen/ChatScreen";

export default function HubChatRoute() {
  return <ChatScreen eventId={useHubEventId()} variant="embedded" />;
}
