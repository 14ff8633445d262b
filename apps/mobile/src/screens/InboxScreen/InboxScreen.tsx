import type { Notification } from "@rueda/shared/schemas/notifications";
import { useRouter } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import CheckCheck from "lucide-react-native/icons/check-check";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  useListNotificationsInfiniteQuery,
  useMarkNotificationsReadMutation,
  useUnreadCount
} from "../../api/notificationsApi";
import { BottomSheet } from "../../components/sheets/BottomSheet";
import { IconButton } from "../../components/ui/IconButton";
import { QueryList } from "../../components/ui/query/QueryList";
import { Screen } from "../../components/ui/Screen";
import { Text } from "../../components/ui/Text";
import { useCurrentUser } from "../../hooks/accounts/useCurrentUser";
import { getNotificationPath, INBOX_PATH } from "../../hooks/notifications/getNotificationPath";
import { useNow } from "../../hooks/useNow";
import { useToast } from "../../hooks/useToast";
import { useFormatters } from "../../i18n/useFormatters";
import { AnnouncementTranslation } from "./AnnouncementTranslation";
import { NotificationCard } from "./NotificationCard";

export function InboxScreen() {
  const { t } = useTranslation(["inbox", "common"]);
  const { formatDateTime } = useFormatters();
  const { showError } = useToast();
  const router = useRouter();
  const now = useNow();
  const user = useCurrentUser();
  const query = useListNotificationsInfiniteQuery();
  const unreadCount = useUnreadCount();
  const [markRead] = useMarkNotificationsReadMutation();
  const [openedItem, setOpenedItem] = useState<Notification>();

  function openNotification(notification: Notification) {
    if (!notification.readAt) void markRead({ id: notification.id });
    const path = getNotificationPath(notification, user.id);
    if (path === INBOX_PATH) setOpenedItem(notification);
    else router.navigate(path);
  }

  const markAllButton = unreadCount > 0 && (
    <IconButton
      icon={CheckCheck}
      variant="outlined"
      label={t("markAllRead")}
      onPress={() => markRead({}).unwrap().catch(showError)}
    />
  );

  return (
    <Screen variant="tab" title={t("common:tabs.inbox")} actions={markAllButton} isScrollable={false}>
      <QueryList<Notification>
        query={query}
        getKey={({ id }) => id}
        renderItem={(item) => (
          <NotificationCard notification={item} now={now} onPress={() => openNotification(item)} />
        )}
        empty={{ icon: Bell, title: t("empty.title"), message: t("empty.message") }}
      />
      {openedItem && (
        <BottomSheet
          isVisible
          title={openedItem.title}
          subtitle={formatDateTime(openedItem.createdAt)}
          onClose={() => setOpenedItem(undefined)}
        >
          <Text selectable>{openedItem.body}</Text>
          {openedItem.announcementId && (
            <AnnouncementTranslation announcementId={openedItem.announcementId} body={openedItem.body} />
          )}
        </BottomSheet>
      )}
    </Screen>
  );
}
