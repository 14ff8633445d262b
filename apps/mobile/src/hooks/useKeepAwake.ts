import { useEffect } from "react";

import { useDeviceServices } from "../device/DeviceServicesProvider";

/** Keeps the display on while the caller is mounted. */
export function useKeepAwake(tag: string): void {
  const { keepAwake } = useDeviceServices();

  useEffect(() => {
    void keepAwake.acquireLock(tag);
    return () => void keepAwake.releaseLock(tag);
  }, [keepAwake, tag]);
}
