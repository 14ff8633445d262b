import { MAX_PAGE_SIZE } from "@rueda/shared/limits";
import { useEffect } from "react";

import { useSearchBookingsInfiniteQuery } from "../../api/staffBookingsApi";

/** Loads every page, so that "Select all" covers every unpaid booking. */
export function useUnpaidBookingsQuery(eventId: string) {
  const query = useSearchBookingsInfiniteQuery({ eventId, status: "pending", limit: MAX_PAGE_SIZE });
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;

  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  return query;
}
