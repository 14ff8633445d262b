import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";

import { useListBlockedUsersQuery, useUnblockUserMutation } from "../../api/attendeesApi";
import { Avatar } from "../../components/Avatar";
import { Button } from "../../components/Button";
import { ListRow } from "../../components/ListRow";
import { QueryList } from "../../components/QueryList";
import { Screen } from "../../components/Screen";
import { useToast } from "../../components/toast/useToast";

export function BlockedUsersScreen() {
  const { t } = useTranslation("people");
  const { showError } = useToast();
  const blockedUsersQuery = useListBlockedUsersQuery();
  const [unblockUser] = useUnblockUserMutation();

  return (
    <Screen title={t("blocked.title")} isScrollable={false}>
      <QueryList
        query={blockedUsersQuery}
        separator="divider"
        getKey={(user) => user.id}
        renderItem={({ id, name, photoUrl }) => (
          <ListRow
            leading={<Avatar name={name} photoUrl={photoUrl} />}
            title={name}
            trailing={
              <Button
                label={t("blocked.unblock")}
                variant="secondary"
                isCompact
                onPress={() => unblockUser(id).unwrap().catch(showError)}
              />
            }
          />
        )}
        empty={{ icon: ShieldCheck, title: t("blocked.emptyTitle"), message: t("blocked.emptyMessage") }}
      />
    </Screen>
  );
}
