import { useMemo } from "react";

import { useListBlockedUsersQuery } from "../../api/attendeesApi";

export function useBlockedUserIds(): ReadonlySet<string> {
  const { data: blockedUsers } = useListBlockedUsersQuery();
  return useMemo(() => new Set(blockedUsers?.map((user) => user.id)), [blockedUsers]);
}
