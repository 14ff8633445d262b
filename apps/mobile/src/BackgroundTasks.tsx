import { useGetProfileQuery } from "./api/accountApi";
import { useGetConfigQuery } from "./api/configApi";
import { useChatFrames } from "./chat/useChatFrames";
import { useOutboxDelivery } from "./chat/useOutboxDelivery";
import { ScanUploadTask } from "./entry/ScanUploadTask";
import { BusBroadcastTask } from "./location/BusBroadcastTask";
import { LocationSharingTask } from "./location/LocationSharingTask";
import { useInboxUpdates } from "./notifications/useInboxUpdates";
import { useNotificationTaps } from "./notifications/useNotificationTaps";
import { usePushRegistration } from "./notifications/usePushRegistration";
import { useSessionReminders } from "./notifications/useSessionReminders";
import { OfflinePrefetch } from "./offline/OfflinePrefetch";

/** Runs the hooks that must stay active on every screen while a user is signed in. */
export function BackgroundTasks() {
  useGetConfigQuery();
  useGetProfileQuery();
  useChatFrames();
  useOutboxDelivery();
  useInboxUpdates();
  useNotificationTaps();
  usePushRegistration();
  useSessionReminders();

  return (
    <>
      <BusBroadcastTask />
      <LocationSharingTask />
      <OfflinePrefetch />
      <ScanUploadTask />
    </>
  );
}
