import { useStopBroadcastMutation, useUpdateBusPositionMutation } from "../api/busApi";
import { isPermanentError } from "../api/client/ApiError";
import { useDeviceServices } from "../device/DeviceServicesProvider";
import { useAppSelector, useAppStore } from "../hooks/useAppStore";
import { useForegroundInterval } from "../hooks/useForegroundInterval";
import { useKeepAwake } from "../hooks/useKeepAwake";
import { useToast } from "../hooks/useToast";
import {
  broadcastPermissionRevoked,
  broadcastStopped,
  selectBroadcastRouteId
} from "../store/bus/busBroadcastSlice";

const BROADCAST_INTERVAL_MS = 15_000;

function BusPositionSender({ routeId }: { routeId: string }) {
  const { location } = useDeviceServices();
  const { showError } = useToast();
  const store = useAppStore();
  const [updateBusPosition] = useUpdateBusPositionMutation();
  const [stopBroadcast] = useStopBroadcastMutation();

  // Location is read in the foreground only, so a locked screen would pause the broadcast.
  useKeepAwake(routeId);

  useForegroundInterval(async () => {
    if ((await location.getPermission()) !== "granted") {
      store.dispatch(broadcastPermissionRevoked(routeId));
      showError({ code: "LOCATION_PERMISSION_REVOKED" });
      await stopBroadcast(routeId);
      return;
    }

    // Without a fix, attendees keep the previous position and see its age.
    const coordinates = await location.getCurrentPosition().catch(() => null);
    if (!coordinates || selectBroadcastRouteId(store.getState()) !== routeId) return;

    const { error } = await updateBusPosition({ routeId, body: coordinates });
    if (!isPermanentError(error)) return;
    store.dispatch(broadcastStopped(routeId));
    showError(error);
  }, BROADCAST_INTERVAL_MS);

  return null;
}

/** Sends this phone's position as the bus position while the broadcast is on, on any screen. */
export function BusBroadcastTask() {
  const routeId = useAppSelector(selectBroadcastRouteId);
  return routeId ? <BusPositionSender key={routeId} routeId={routeId} /> : null;
}
