import type { PublicProfile } from "@rueda/shared/schemas/accounts";
import Volume2 from "lucide-react-native/icons/volume-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useListMutedUsersInfiniteQuery } from "../../api/moderationApi";
import { Avatar } from "../../components/ui/Avatar";
import { Button } from "../../components/ui/Button";
import { ListRow } from "../../components/ui/ListRow";
import { QueryList } from "../../components/ui/query/QueryList";
import { useSetMuted } from "../../hooks/chat/useSetMuted";

export function MutedUserList({ eventId, header }: { eventId: string; header: ReactNode }) {
  const { t } = useTranslation("chat");
  const query = useListMutedUsersInfiniteQuery(eventId);
  const setMuted = useSetMuted(eventId);

  return (
    <QueryList<PublicProfile>
      query={query}
      header={header}
      separator="divider"
      getKey={({ id }) => id}
      renderItem={(user) => (
        <ListRow
          title={user.name}
          subtitle={user.city}
          leading={<Avatar name={user.name} photoUrl={user.photoUrl} />}
          trailing={
            <Button
              isCompact
              variant="secondary"
              label={t("mute.undo")}
              onPress={() => setMuted(user, false)}
            />
          }
        />
      )}
      empty={{ icon: Volume2, title: t("moderation.noMutes"), message: t("moderation.noMutesHint") }}
    />
  );
}
