import { useTranslation } from "react-i18next";

import { useNetworkStatus } from "../../../hooks/useNetworkStatus";
import { Banner } from "../Banner";
import type { QueryState } from "./QueryState";

/** Marks cached data whose refetch failed. Offline, the screen's own banner already says why. */
export function RefetchErrorBanner({ query }: { query: QueryState<unknown> }) {
  const { t } = useTranslation();
  const { isOffline } = useNetworkStatus();
  if (!query.error || query.isFetching || isOffline) return null;

  return (
    <Banner
      tone="neutral"
      message={t("refreshFailed")}
      action={{ label: t("actions.retry"), onPress: query.refetch }}
    />
  );
}
