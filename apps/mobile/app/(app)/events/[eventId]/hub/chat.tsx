import { ChatScreen } from "../../../../../src/screens/ChatScreen/ChatScreen";
import { useHubEventId } from "../../../../../src/screens/HubScreen/useHubEventId";

export default function HubChatRoute() {
  return <ChatScreen eventId={useHubEventId()} variant="embedded" />;
}
