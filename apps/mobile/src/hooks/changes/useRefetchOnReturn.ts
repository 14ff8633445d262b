import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";

export const MAX_AVAILABILITY_AGE_MS = 60_000;

/** For a query that shows the places left, which the server does not signal for each booking. */
export function useRefetchOnReturn(query: { fulfilledTimeStamp?: number; refetch: () => unknown }): void {
  const isFocused = useIsFocused();
  const refetchIfOld = useEffectEvent(() => {
    const { fulfilledTimeStamp } = query;
    if (fulfilledTimeStamp && Date.now() - fulfilledTimeStamp > MAX_AVAILABILITY_AGE_MS) query.refetch();
  });

  useEffect(() => {
    if (isFocused) refetchIfOld();
  }, [isFocused]);
}
