import type { PermissionControl, PermissionStatus } from "../types/permission";

type PermissionQuery = () => Promise<{ status: PermissionStatus }>;

export function createPermissionControl(
  getPermission: PermissionQuery,
  requestPermission: PermissionQuery
): PermissionControl {
  return {
    getPermission: async () => (await getPermission()).status,
    requestPermission: async () => (await requestPermission()).status
  };
}
