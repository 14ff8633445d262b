import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { useDeviceServices } from "../../device/DeviceServicesProvider";
import type { PermissionStatus } from "../../device/types/permission";

/** Prompts on mount, and reads the status again when the user returns from Settings. */
export function useCameraPermission(): PermissionStatus | undefined {
  const { scanner } = useDeviceServices();
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    void scanner.requestPermission().then(setStatus);
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") void scanner.getPermission().then(setStatus);
    });
    return () => subscription.remove();
  }, [scanner]);

  return status;
}
