import CloudAlert from "lucide-react-native/icons/cloud-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";

import { isPermanentError } from "../../../api/client/ApiError";
import { useNetworkStatus } from "../../../hooks/useNetworkStatus";
import { useErrorMessage } from "../../../i18n/useErrorMessage";
import { EmptyState } from "../EmptyState";
import { LoadingState } from "../LoadingState";
import type { QueryState } from "./QueryState";

/** The loading, offline or error state of a query that has no data. */
export function QueryFallback({ query }: { query: QueryState<unknown> }) {
  const { t } = useTranslation();
  const { isOffline } = useNetworkStatus();
  const getErrorMessage = useErrorMessage();
  // A temporary failure stays on the screen during its automatic retries.
  if (!query.error || (query.isFetching && isPermanentError(query.error))) return <LoadingState />;

  return (
    <EmptyState
      icon={isOffline ? WifiOff : CloudAlert}
      tone="neutral"
      title={t("loadFailed")}
      message={isOffline ? t("offlineHint") : getErrorMessage(query.error)}
      action={{ label: t("actions.retry"), onPress: query.refetch }}
    />
  );
}
