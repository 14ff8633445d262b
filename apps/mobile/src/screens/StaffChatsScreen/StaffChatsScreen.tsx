import { useRouter } from "expo-router";
import Flag from "lucide-react-native/icons/flag";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import { useTranslation } from "react-i18next";

import { useGetEventQuery } from "../../api/eventsApi";
import { AdminChatList } from "../../components/chat/AdminChatList";
import { CountBadge } from "../../components/ui/CountBadge";
import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { Screen } from "../../components/ui/Screen";
import { Stack } from "../../components/ui/Stack";
import { Text } from "../../components/ui/Text";
import { useEventChats } from "../../hooks/chat/useEventChats";
import { useStaffChatSummary } from "../../hooks/chat/useStaffChatSummary";

export function StaffChatsScreen({ eventId }: { eventId: string }) {
  const { t } = useTranslation(["chat", "booking"]);
  const router = useRouter();
  const { currentData: event } = useGetEventQuery(eventId);
  const { openReportCount } = useStaffChatSummary(eventId);
  const chats = useEventChats(eventId);

  const header = (
    <Stack gap="xl">
      <ListGroup>
        <ListRow
          icon={MessagesSquare}
          title={t("booking:links.eventChat")}
          trailing={<CountBadge count={chats.event.unreadCount} />}
          onPress={() => router.push(`/events/${eventId}/chat?tab=event`)}
        />
        <ListRow
          icon={Flag}
          title={t("moderation.title")}
          trailing={<CountBadge count={openReportCount} />}
          onPress={() => router.push(`/manage/events/${eventId}/reports`)}
        />
      </ListGroup>
      <Text variant="heading" role="heading">
        {t("inbox.section")}
      </Text>
    </Stack>
  );

  return (
    <Screen title={t("inbox.title")} subtitle={event?.name} isScrollable={false}>
      <AdminChatList eventId={eventId} header={header} />
    </Screen>
  );
}
