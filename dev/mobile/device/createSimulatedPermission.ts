import type { PermissionControl, PermissionStatus } from "@rueda/mobile/src/device/types/permission";

/** A permission that every request grants. */
export function createSimulatedPermission(initialStatus: PermissionStatus): PermissionControl {
  let status = initialStatus;
  return {
    getPermission: async () => status,
    async requestPermission() {
      status = "granted";
      return status;
    }
  };
}
