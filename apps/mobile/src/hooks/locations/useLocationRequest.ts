import type { Coordinates } from "@rueda/shared/schemas/coordinates";
import { useState } from "react";
import { useDeviceServices } from "../../device/DeviceServicesProvider";

export type LocationFailure = "denied" | "revoked" | "unavailable";

/** Reads the position for a user's action, prompting if needed. Show `failure` with `LocationFailureBanner`. */
export function useLocationRequest() {
  const { location } = useDeviceServices();
  const [failure, setFailure] = useState<LocationFailure | null>(null);

  async function requestPosition(): Promise<Coordinates | null> {
    if ((await location.requestPermission()) !== "granted") {
      setFailure("denied");
      return null;
    }

    const coordinates = await location.getCurrentPosition().catch(() => null);
    setFailure(coordinates ? null : "unavailable");
    return coordinates;
  }

  return { failure, requestPosition };
}
