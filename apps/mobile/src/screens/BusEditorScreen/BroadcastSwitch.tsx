import type { BusRoute } from "@rueda/shared/schemas/bus";
import RadioTower from "lucide-react-native/icons/radio-tower";
import { useTranslation } from "react-i18next";
import { useStartBroadcastMutation, useStopBroadcastMutation } from "../../api/busApi";
import { isApiError } from "../../api/client/ApiError";
import { LocationFailureBanner } from "../../components/locations/LocationFailureBanner";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { ListGroup } from "../../components/ui/ListGroup";
import { SwitchRow } from "../../components/ui/SwitchRow";
import { useCurrentUser } from "../../hooks/accounts/useCurrentUser";
import { useLocationRequest } from "../../hooks/locations/useLocationRequest";
import { usePositionAge } from "../../hooks/locations/usePositionAge";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useNetworkStatus } from "../../hooks/useNetworkStatus";
import { usePendingAction } from "../../hooks/usePendingAction";
import { useToast } from "../../hooks/useToast";
import { useErrorMessage } from "../../i18n/useErrorMessage";
import {
  broadcastStarted,
  broadcastStopped,
  selectBroadcastRouteId,
  selectRevokedRouteId
} from "../../store/bus/busBroadcastSlice";

function isTakeOverError(error: unknown): boolean {
  return isApiError(error) && error.code === "BUS_ROUTE_HAS_BROADCASTER";
}

export function BroadcastSwitch({ route: { id: routeId, position, broadcaster } }: { route: BusRoute }) {
  const { t } = useTranslation("bus");
  const user = useCurrentUser();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const getPositionAge = usePositionAge();
  const { showError } = useToast();
  const { isOffline } = useNetworkStatus();
  const { failure, requestPosition } = useLocationRequest();
  const [requestStart, { error, reset: clearError }] = useStartBroadcastMutation();
  const [requestStop] = useStopBroadcastMutation();
  const isBroadcasting = useAppSelector(selectBroadcastRouteId) === routeId;
  const isPermissionRevoked = useAppSelector(selectRevokedRouteId) === routeId;
  const requiresTakeOver = isTakeOverError(error);

  async function startBroadcast() {
    const coordinates = await requestPosition();
    if (!coordinates) return;
    const result = await requestStart({ routeId, body: { ...coordinates, takeOver: requiresTakeOver } });
    if (!result.error) dispatch(broadcastStarted(routeId));
    // A toast, because the refetch unmounts this switch when the route or the duty has been removed.
    else if (!isTakeOverError(result.error)) showError(result.error);
  }

  function stopBroadcast() {
    // Positions stop at once. If the request fails, the route is released when its position becomes stale.
    dispatch(broadcastStopped(routeId));
    void requestStop(routeId);
  }

  function getStatusText() {
    const age = position && getPositionAge(position);
    if (age && isBroadcasting) return t("broadcast.active", { ageText: age.ageText });
    if (age && !age.isStale && broadcaster && broadcaster.id !== user.id)
      return t("broadcast.byOther", { name: broadcaster.name });
    return t("broadcast.description");
  }

  const { runAction: runStart, isPending: isStarting } = usePendingAction(startBroadcast);

  return (
    <>
      <ListGroup>
        <SwitchRow
          icon={RadioTower}
          title={t("broadcast.title")}
          subtitle={getStatusText()}
          value={isBroadcasting || isStarting}
          isDisabled={!isBroadcasting && (isOffline || isStarting)}
          onChange={(isOn) => (isOn ? runStart() : stopBroadcast())}
        />
      </ListGroup>
      <LocationFailureBanner failure={failure ?? (isPermissionRevoked ? "revoked" : null)} />
      <ConfirmSheet
        isVisible={requiresTakeOver}
        title={t("broadcast.takeOverTitle")}
        message={getErrorMessage(error)}
        confirmLabel={t("broadcast.takeOver")}
        onConfirm={runStart}
        onClose={clearError}
      />
    </>
  );
}
