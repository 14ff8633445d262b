import { getStaffChannel } from "@rueda/shared/rules/chatChannels";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import { useTranslation } from "react-i18next";

import { chatApi } from "../../api/chatApi";
import { CountBadge } from "../../components/ui/CountBadge";
import { Icon } from "../../components/ui/Icon";
import { Row } from "../../components/ui/Row";
import { useChannelSubscription } from "../../hooks/useRealtime";

/** The event's unread admin chats and open reports, from the list that `ManageScreen` fetches. */
export function ChatCountBadge({ eventId }: { eventId: string }) {
  const { t } = useTranslation("chat");
  const { data: summaries } = chatApi.endpoints.listStaffChatSummaries.useQueryState();
  useChannelSubscription(getStaffChannel(eventId));

  const summary = summaries?.find((candidate) => candidate.eventId === eventId);
  if (!summary) return null;
  const count = summary.unreadConversationCount + summary.openReportCount;

  return (
    <Row gap="xs" aria-label={t("unread", { count })}>
      <Icon icon={MessagesSquare} color="accentText" size={18} />
      <CountBadge count={count} />
    </Row>
  );
}
