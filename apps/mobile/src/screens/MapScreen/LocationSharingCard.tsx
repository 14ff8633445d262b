import { getEventStatus } from "@rueda/shared/rules/eventTime";
import { useTranslation } from "react-i18next";
import { useGetEventQuery } from "../../api/eventsApi";
import { useSetLocationShareMutation } from "../../api/locationsApi";
import { LocationFailureBanner } from "../../components/locations/LocationFailureBanner";
import { Banner } from "../../components/ui/Banner";
import { ErrorBanner } from "../../components/ui/ErrorBanner";
import { ListGroup } from "../../components/ui/ListGroup";
import { SwitchRow } from "../../components/ui/SwitchRow";
import { useLocationRequest } from "../../hooks/locations/useLocationRequest";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useNetworkStatus } from "../../hooks/useNetworkStatus";
import { useNow } from "../../hooks/useNow";
import { usePendingAction } from "../../hooks/usePendingAction";
import { useFormatters } from "../../i18n/useFormatters";
import {
  selectHasStopFailed,
  selectIsPermissionRevoked,
  selectPendingStopEventIds,
  selectSharingEventIds,
  sharingStopRequested
} from "../../store/locations/locationSharingSlice";

export function LocationSharingCard({ eventId }: { eventId: string }) {
  const { t } = useTranslation(["map", "common"]);
  const { formatDay } = useFormatters();
  const dispatch = useAppDispatch();
  const now = useNow();
  const { isOffline } = useNetworkStatus();
  const { failure, requestPosition } = useLocationRequest();
  const { currentData: event } = useGetEventQuery(eventId);
  const [setLocationShare, { error }] = useSetLocationShareMutation();
  const [retryStop] = useSetLocationShareMutation();
  const isSharing = useAppSelector(selectSharingEventIds).includes(eventId);
  const isStopping = useAppSelector(selectPendingStopEventIds).includes(eventId);
  const hasStopFailed = useAppSelector(selectHasStopFailed);
  const isPermissionRevoked = useAppSelector(selectIsPermissionRevoked);

  const { runAction: startSharing, isPending: isStarting } = usePendingAction(async () => {
    const coordinates = await requestPosition();
    if (coordinates) await setLocationShare({ eventId, enabled: true, ...coordinates });
  });

  if (!event) return null;
  const { startDate, endDate } = event;
  const status = getEventStatus(event, now);
  const canStart = status === "running" && !isOffline && !isStarting && !isStopping;

  function getExplanation() {
    if (status === "finished" || status === "cancelled") return t("sharing.finished");
    if (status !== "running") return t("sharing.notRunning", { day: formatDay(startDate) });
    if (isStopping) return t(isOffline ? "sharing.stopPending" : "sharing.stopping");
    if (isOffline && !isSharing) return t("sharing.offline");
    return t("sharing.description", { day: formatDay(endDate) });
  }

  return (
    <>
      <ListGroup>
        <SwitchRow
          title={t("sharing.title")}
          subtitle={getExplanation()}
          value={isSharing || isStarting}
          isDisabled={!isSharing && !canStart}
          onChange={(isOn) => (isOn ? startSharing() : dispatch(sharingStopRequested(eventId)))}
        />
      </ListGroup>
      {status === "running" && isStopping && hasStopFailed && !isOffline && (
        <Banner
          tone="danger"
          message={t("sharing.stopFailed")}
          action={{ label: t("common:actions.retry"), onPress: () => retryStop({ eventId, enabled: false }) }}
        />
      )}
      {status === "running" && (
        <LocationFailureBanner failure={failure ?? (isPermissionRevoked ? "revoked" : null)} />
      )}
      <ErrorBanner error={error} />
    </>
  );
}
