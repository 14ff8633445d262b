import { useGetProfileQuery } from "../api/accountsApi";
import { useGetConfigQuery } from "../api/configApi";
import { useServerChanges } from "../hooks/changes/useServerChanges";
import { useChatFrames } from "../hooks/chat/useChatFrames";
import { useOutboxDelivery } from "../hooks/chat/useOutboxDelivery";
import { useStoredPhotoCleanup } from "../hooks/chat/useStoredPhotoCleanup";
import { usePendingPath } from "../hooks/navigation/usePendingPath";
import { useNotificationTaps } from "../hooks/notifications/useNotificationTaps";
import { usePushRegistration } from "../hooks/notifications/usePushRegistration";
import { useCheckoutReturn } from "../hooks/payments/useCheckoutReturn";
import { useSessionReminders } from "../hooks/programme/useSessionReminders";
import { BusBroadcastTask } from "./BusBroadcastTask";
import { FavouriteSyncTask } from "./FavouriteSyncTask";
import { LocationSharingTask } from "./LocationSharingTask";
import { OfflinePrefetch } from "./OfflinePrefetch";
import { PassengerListPrefetch } from "./PassengerListPrefetch";
import { ScanUploadTask } from "./ScanUploadTask";

/** Runs the hooks that must stay active on every screen while a user is signed in. */
export function BackgroundTasks() {
  useGetConfigQuery();
  useGetProfileQuery();
  useChatFrames();
  useOutboxDelivery();
  useStoredPhotoCleanup();
  useServerChanges();
  useNotificationTaps();
  usePendingPath();
  usePushRegistration();
  useCheckoutReturn();
  useSessionReminders();

  return (
    <>
      <BusBroadcastTask />
      <FavouriteSyncTask />
      <LocationSharingTask />
      <OfflinePrefetch />
      <PassengerListPrefetch />
      <ScanUploadTask />
    </>
  );
}
