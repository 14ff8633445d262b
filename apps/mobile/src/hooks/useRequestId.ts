import { useState } from "react";

import { useDeviceServices } from "../device/DeviceServicesProvider";

/** One `id` per mounted form, so that a retry after a lost response stores nothing twice. */
export function useRequestId(): string {
  const [id] = useState(useDeviceServices().generateUuid);
  return id;
}
