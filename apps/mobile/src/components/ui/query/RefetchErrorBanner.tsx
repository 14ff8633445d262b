import { useTranslation } from "react-i18next";

import { useAppDispatch, useAppSelector } from "../../../hooks/useAppStore";
import { useNetworkStatus } from "../../../hooks/useNetworkStatus";
import { selectAreChangesUnknown } from "../../../store/changes/changesSlice";
import { refreshQueries } from "../../../store/changes/refetchThunks";
import { Banner } from "../Banner";
import type { QueryState } from "./QueryState";

/** Marks cached data that could not be refreshed. Offline, the screen's own banner already says why. */
export function RefetchErrorBanner({ query }: { query: QueryState<unknown> }) {
  const { t } = useTranslation();
  const { isOffline } = useNetworkStatus();
  const dispatch = useAppDispatch();
  const areChangesUnknown = useAppSelector(selectAreChangesUnknown);
  if (!(query.error || areChangesUnknown) || query.isFetching || isOffline) return null;

  const retryRefresh = () => Promise.all([query.refetch(), dispatch(refreshQueries())]);

  return (
    <Banner
      tone="neutral"
      message={t("refreshFailed")}
      action={{ label: t("actions.retry"), onPress: retryRefresh }}
    />
  );
}
