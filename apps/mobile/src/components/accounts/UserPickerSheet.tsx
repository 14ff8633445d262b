import type { Role, User } from "@rueda/shared/schemas/accounts";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { flattenPages } from "../../api/client/pagination";
import { useSearchUsersInfiniteQuery } from "../../api/usersApi";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { createStyles } from "../../theme/createStyles";
import { BottomSheet } from "../sheets/BottomSheet";
import { QueryView } from "../ui/query/QueryView";
import { SearchField } from "../ui/SearchField";
import { Stack } from "../ui/Stack";
import { Text } from "../ui/Text";
import { UserRow } from "./UserRow";

interface UserPickerSheetProps {
  title: string;
  /** Limits the list while the search field is empty. A search always covers every account. */
  suggestedRole?: Role;
  /** The caller closes the sheet, or replaces it with its next step. */
  onSelect: (user: User) => void;
  onClose: () => void;
}

/** Lets staff choose an account by name or e-mail address. It is open while mounted. */
export function UserPickerSheet({ title, suggestedRole, onSelect, onClose }: UserPickerSheetProps) {
  const { t } = useTranslation("manage");
  const styles = useStyles();
  const [searchText, setSearchText] = useState("");
  const query = useDebouncedValue(searchText.trim());
  const usersQuery = useSearchUsersInfiniteQuery({ query, role: query ? undefined : suggestedRole });

  return (
    <BottomSheet isVisible title={title} onClose={onClose}>
      <SearchField value={searchText} onChangeText={setSearchText} placeholder={t("users.search")} />
      <Stack gap="none" style={styles.results}>
        <QueryView query={usersQuery}>
          {(data) => (
            <>
              {flattenPages(data).map((user) => (
                <UserRow key={user.id} user={user} onPress={() => onSelect(user)} />
              ))}
              <Stack padding="lg">
                <Text variant="caption" color="textMuted" align="center">
                  {t("users.searchHint")}
                </Text>
              </Stack>
            </>
          )}
        </QueryView>
      </Stack>
    </BottomSheet>
  );
}

// The minimum height keeps the search field in position while the results change.
const useStyles = createStyles(() => ({ results: { minHeight: 320 } }));
