import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { useGetEventQuery } from "../../api/eventsApi";
import { AdminChatList } from "../../components/chat/AdminChatList";
import { AutoTranslationButton } from "../../components/chat/AutoTranslationButton";
import { Conversation } from "../../components/chat/Conversation";
import { Row } from "../../components/ui/Row";
import { Screen } from "../../components/ui/Screen";
import { SegmentedControl } from "../../components/ui/SegmentedControl";
import { Stack } from "../../components/ui/Stack";
import { useCurrentUser } from "../../hooks/accounts/useCurrentUser";
import { useEventChats } from "../../hooks/chat/useEventChats";
import { createStyles } from "../../theme/createStyles";
import { spacing } from "../../theme/tokens";

const chatTabs = ["event", "admin"] as const;

interface ChatScreenProps {
  eventId: string;
  /** The route parameter. The route holds the selected tab, so that a push can change it. */
  tabName: string | undefined;
  variant?: "stack" | "embedded";
}

export function ChatScreen({ eventId, tabName, variant }: ChatScreenProps) {
  const { t } = useTranslation("chat");
  const router = useRouter();
  const styles = useStyles();
  const { role } = useCurrentUser();
  const { currentData: event } = useGetEventQuery(eventId);
  const chats = useEventChats(eventId);

  const tab = chatTabs.find((name) => name === tabName) ?? "event";
  const { channel } = chats[tab];
  const isStaffInbox = tab === "admin" && role === "staff";
  const labels = { event: t("tabs.event"), admin: t(role === "staff" ? "tabs.inbox" : "tabs.admin") };
  const options = chatTabs.map((value) => ({ value, label: labels[value], count: chats[value].unreadCount }));

  return (
    <Screen variant={variant} title={t("title")} subtitle={event?.name} isScrollable={false}>
      <Row gap="sm" style={styles.toolbar}>
        <Stack flex>
          <SegmentedControl
            options={options}
            value={tab}
            onChange={(value) => router.setParams({ tab: value })}
          />
        </Stack>
        {!isStaffInbox && <AutoTranslationButton channel={channel} />}
      </Row>
      {isStaffInbox ? <AdminChatList eventId={eventId} /> : <Conversation key={channel} channel={channel} />}
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toolbar: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border
  }
}));
