import type { PermissionControl } from "./permission";

export interface Coordinates {
  lat: number;
  lng: number;
}

/** Foreground location only. */
export interface LocationService extends PermissionControl {
  /** Rejects without the permission, with location services off, or when no fix arrives in time. */
  getCurrentPosition(): Promise<Coordinates>;
}
