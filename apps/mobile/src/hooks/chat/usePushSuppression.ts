import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { useDeviceServices } from "../../device/DeviceServicesProvider";

/** Suppresses the pushes of `channel` while its screen is focused. */
export function usePushSuppression(channel: string): void {
  const { notifications } = useDeviceServices();
  useFocusEffect(
    useCallback(
      () =>
        notifications.suppressMatching((data) => data.kind === "chat_message" && data.channel === channel),
      [channel, notifications]
    )
  );
}
