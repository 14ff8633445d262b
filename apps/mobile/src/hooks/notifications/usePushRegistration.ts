import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useGetPushPermissionQuery, useRegisterPushTokenQuery } from "../../api/pushApi";
import { useDeviceServices } from "../../device/DeviceServicesProvider";

/** Enables local display, and registers the device's push token once the permission is granted. */
export function usePushRegistration(): void {
  const { notifications } = useDeviceServices();
  const channelName = useTranslation("inbox").t("channelName");
  const { data: permission } = useGetPushPermissionQuery();

  useEffect(() => void notifications.configureDisplay(channelName), [channelName, notifications]);
  useRegisterPushTokenQuery(undefined, { skip: permission !== "granted" });
}
