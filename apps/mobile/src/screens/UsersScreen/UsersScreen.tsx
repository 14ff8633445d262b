import type { Role, User } from "@rueda/shared/schemas/accounts";
import UserSearch from "lucide-react-native/icons/user-search";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { flattenPages } from "../../api/client/pagination";
import { useSearchUsersInfiniteQuery } from "../../api/usersApi";
import { UserRow } from "../../components/accounts/UserRow";
import { ChipRow } from "../../components/ui/ChipRow";
import type { Option } from "../../components/ui/Option";
import { QueryList } from "../../components/ui/query/QueryList";
import { Screen } from "../../components/ui/Screen";
import { SearchField } from "../../components/ui/SearchField";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { RoleSheet } from "./RoleSheet";

export function UsersScreen() {
  const { t } = useTranslation("manage");
  const [searchText, setSearchText] = useState("");
  const [role, setRole] = useState<Role>();
  const [selectedUser, setSelectedUser] = useState<User>();
  const usersQuery = useSearchUsersInfiniteQuery({ query: useDebouncedValue(searchText.trim()), role });
  const refetchedUser =
    usersQuery.data && flattenPages(usersQuery.data).find(({ id }) => id === selectedUser?.id);

  const roleOptions: Option<Role | undefined>[] = [
    { value: undefined, label: t("users.everyone") },
    { value: "staff", label: t("roles.staff") },
    { value: "collaborator", label: t("collaborators.title") }
  ];

  return (
    <Screen title={t("users.title")} isScrollable={false}>
      <QueryList
        query={usersQuery}
        header={
          <>
            <SearchField value={searchText} onChangeText={setSearchText} placeholder={t("users.search")} />
            <ChipRow options={roleOptions} value={role} onChange={setRole} />
          </>
        }
        separator="divider"
        getKey={(user) => user.id}
        renderItem={(user) => <UserRow user={user} onPress={() => setSelectedUser(user)} />}
        empty={{ icon: UserSearch, title: t("users.empty"), message: t("users.searchHint") }}
      />
      {selectedUser && (
        <RoleSheet user={refetchedUser ?? selectedUser} onClose={() => setSelectedUser(undefined)} />
      )}
    </Screen>
  );
}
