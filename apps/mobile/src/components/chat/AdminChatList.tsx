import type { AdminChatItem } from "@rueda/shared/schemas/chat";
import { useRouter } from "expo-router";
import Headset from "lucide-react-native/icons/headset";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useListAdminChatsInfiniteQuery } from "../../api/chatApi";
import { useNow } from "../../hooks/useNow";
import { QueryList } from "../ui/query/QueryList";
import { AdminChatRow } from "./AdminChatRow";

/** The staff inbox. It stays current while an ancestor calls `useStaffChatSummary`. */
export function AdminChatList({ eventId, header }: { eventId: string; header?: ReactNode }) {
  const { t } = useTranslation("chat");
  const router = useRouter();
  const now = useNow();
  const query = useListAdminChatsInfiniteQuery(eventId);

  return (
    <QueryList<AdminChatItem>
      query={query}
      header={header}
      separator="divider"
      getKey={({ attendee }) => attendee.id}
      renderItem={(chat) => (
        <AdminChatRow
          chat={chat}
          now={now}
          onPress={() => router.push(`/manage/events/${eventId}/chats/${chat.attendee.id}`)}
        />
      )}
      empty={{ icon: Headset, title: t("empty.title"), message: t("inbox.empty") }}
    />
  );
}
