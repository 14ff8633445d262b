import { useTranslation } from "react-i18next";
import { useGetEventQuery } from "../../api/eventsApi";
import { useSetLocationShareMutation } from "../../api/locationsApi";
import { LocationFailureBanner } from "../../components/locations/LocationFailureBanner";
import { ErrorBanner } from "../../components/ui/ErrorBanner";
import { ListGroup } from "../../components/ui/ListGroup";
import { SwitchRow } from "../../components/ui/SwitchRow";
import { useLocationRequest } from "../../hooks/locations/useLocationRequest";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useNetworkStatus } from "../../hooks/useNetworkStatus";
import { usePendingAction } from "../../hooks/usePendingAction";
import { useFormatters } from "../../i18n/useFormatters";
import {
  selectPendingStopEventIds,
  selectSharingEventIds,
  sharingStopRequested
} from "../../store/locations/locationSharingSlice";

export function LocationSharingCard({ eventId }: { eventId: string }) {
  const { t } = useTranslation("map");
  const { formatDay } = useFormatters();
  const dispatch = useAppDispatch();
  const { isOffline } = useNetworkStatus();
  const { failure, requestPosition } = useLocationRequest();
  const { currentData: event } = useGetEventQuery(eventId);
  const [setLocationShare, { error }] = useSetLocationShareMutation();
  const isSharing = useAppSelector(selectSharingEventIds).includes(eventId);
  const isStopping = useAppSelector(selectPendingStopEventIds).includes(eventId);

  const { runAction: startSharing, isPending: isStarting } = usePendingAction(async () => {
    const coordinates = await requestPosition();
    if (coordinates) await setLocationShare({ eventId, enabled: true, ...coordinates });
  });

  if (!event) return null;
  const { status, startDate, endDate } = event;
  const canStart = status === "running" && !isOffline && !isStarting && !isStopping;

  function getExplanation() {
    if (status === "finished") return t("sharing.finished");
    if (status !== "running") return t("sharing.notRunning", { day: formatDay(startDate) });
    if (isOffline && isStopping) return t("sharing.stopPending");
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
      <LocationFailureBanner failure={failure} />
      <ErrorBanner error={error} />
    </>
  );
}
