import { useMemo } from "react";

import { useListBlockedUsersQuery } from "../../api/attendeesApi";

export function useBlockedUserIds({ skip = false } = {}): ReadonlySet<string> {
  const { data: blockedUsers } = useListBlockedUsersQuery(undefined, { skip });
  return useMemo(() => new Set(blockedUsers?.map((user) => user.id)), [blockedUsers]);
}
