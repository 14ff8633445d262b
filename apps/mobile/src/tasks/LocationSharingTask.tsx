import { isHubOpen } from "@rueda/shared/rules/eventTime";
import { useEffect } from "react";
import { isPermanentError } from "../api/client/ApiError";
import {
  useListLocationSharesQuery,
  useSetLocationShareMutation,
  useUpdateSharedPositionMutation
} from "../api/locationsApi";
import { useDeviceServices } from "../device/DeviceServicesProvider";
import { useCachedEntryBookings } from "../hooks/checkIn/useCachedEntryBookings";
import { useHasSharingEnded } from "../hooks/locations/useHasSharingEnded";
import { useAppDispatch, useAppSelector, useAppStore } from "../hooks/useAppStore";
import { useForegroundInterval } from "../hooks/useForegroundInterval";
import { useNetworkStatus } from "../hooks/useNetworkStatus";
import { useNow } from "../hooks/useNow";
import { useToast } from "../hooks/useToast";
import {
  permissionRevoked,
  selectPendingStopEventIds,
  selectSharingEventIds,
  sharingStopRequested
} from "../store/locations/locationSharingSlice";

const POSITION_INTERVAL_MS = 60_000;
const STOP_RETRY_INTERVAL_MS = 20_000;

function PositionSender({ eventId }: { eventId: string }) {
  const { location } = useDeviceServices();
  const { showError } = useToast();
  const store = useAppStore();
  const [updateSharedPosition] = useUpdateSharedPositionMutation();

  useForegroundInterval(async () => {
    if ((await location.getPermission()) !== "granted") {
      store.dispatch(sharingStopRequested(eventId));
      store.dispatch(permissionRevoked());
      showError({ code: "LOCATION_PERMISSION_REVOKED" });
      return;
    }

    // Without a fix, the group keeps the previous position and sees its age.
    const coordinates = await location.getCurrentPosition().catch(() => null);
    const isStillSharing = selectSharingEventIds(store.getState()).includes(eventId);
    if (!coordinates || !isStillSharing) return;

    const { error } = await updateSharedPosition({ eventId, body: coordinates });
    if (isPermanentError(error)) store.dispatch(sharingStopRequested(eventId));
  }, POSITION_INTERVAL_MS);

  return null;
}

function StopSender({ eventId }: { eventId: string }) {
  const [setLocationShare] = useSetLocationShareMutation();

  useForegroundInterval(() => setLocationShare({ eventId, enabled: false }), STOP_RETRY_INTERVAL_MS);

  return null;
}

function SharingExpiry({ eventId }: { eventId: string }) {
  const dispatch = useAppDispatch();
  const hasEnded = useHasSharingEnded(eventId);

  useEffect(() => {
    if (hasEnded) dispatch(sharingStopRequested(eventId));
  }, [dispatch, eventId, hasEnded]);

  return null;
}

/** Sends the user's position while sharing is on, and each switch-off until the server confirms it. */
export function LocationSharingTask() {
  const now = useNow();
  const hasOpenHub = useCachedEntryBookings().some(({ event }) => isHubOpen(event, now));
  const { isOffline } = useNetworkStatus();
  const sharingEventIds = useAppSelector(selectSharingEventIds);
  const pendingStopEventIds = useAppSelector(selectPendingStopEventIds);
  useListLocationSharesQuery(undefined, { skip: !hasOpenHub });

  // Online, the server ends sharing by refusing a position, whatever the phone's clock shows.
  if (isOffline) return sharingEventIds.map((eventId) => <SharingExpiry key={eventId} eventId={eventId} />);

  return (
    <>
      {sharingEventIds.map((eventId) => (
        <PositionSender key={eventId} eventId={eventId} />
      ))}
      {pendingStopEventIds.map((eventId) => (
        <StopSender key={eventId} eventId={eventId} />
      ))}
    </>
  );
}
