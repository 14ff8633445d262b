import type { Coordinates } from "@rueda/shared/schemas/coordinates";
import type { PermissionControl } from "./permission";

/** Foreground location only. */
export interface LocationService extends PermissionControl {
  /** Rejects without the permission, with location services off, or when no fix arrives in time. */
  getCurrentPosition(): Promise<Coordinates>;
}
