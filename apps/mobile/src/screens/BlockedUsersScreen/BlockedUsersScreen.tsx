import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";

import { useListBlockedUsersQuery, useUnblockUserMutation } from "../../api/attendeesApi";
import { Avatar } from "../../components/ui/Avatar";
import { Button } from "../../components/ui/Button";
import { ListRow } from "../../components/ui/ListRow";
import { QueryList } from "../../components/ui/query/QueryList";
import { Screen } from "../../components/ui/Screen";
import { useToast } from "../../hooks/useToast";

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
            title={name || t("blocked.privateProfile")}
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
