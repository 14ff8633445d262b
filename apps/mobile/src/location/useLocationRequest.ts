import type { Coordinates } from "@rueda/shared/schemas/coordinates";
import { useState } from "react";
import { useDeviceServices } from "../device/DeviceServicesProvider";

export type LocationFailure = "denied" | "unavailable";

/** Location access for a user's action. Show `failure` with `LocationFailureBanner`. */
export function useLocationRequest() {
  const { location } = useDeviceServices();
  const [failure, setFailure] = useState<LocationFailure | null>(null);

  async function requestPermission(): Promise<boolean> {
    const isGranted = (await location.requestPermission()) === "granted";
    setFailure(isGranted ? null : "denied");
    return isGranted;
  }

  async function requestPosition(): Promise<Coordinates | null> {
    if (!(await requestPermission())) return null;
    try {
      return await location.getCurrentPosition();
    } catch {
      setFailure("unavailable");
      return null;
    }
  }

  return { failure, requestPermission, requestPosition };
}
