import { useTranslation } from "react-i18next";

import { useAnnouncement } from "../hooks/useAnnouncement";
import { useAppSelector } from "../hooks/useAppStore";
import { useNetworkStatus } from "../hooks/useNetworkStatus";
import { selectIsServerBusy } from "../store/network/busyRetriesSlice";
import { selectHasWriteFailed } from "../store/persistence/storageStatusSlice";

/** Every mounted screen has the status banners, so their texts are announced once, from here. */
export function StatusAnnouncementTask() {
  const { t } = useTranslation();
  useAnnouncement(useNetworkStatus().isOffline && t("offline"));
  useAnnouncement(useAppSelector(selectIsServerBusy) && t("serverBusy"));
  useAnnouncement(useAppSelector(selectHasWriteFailed) && t("storageFailed"));
  return null;
}
