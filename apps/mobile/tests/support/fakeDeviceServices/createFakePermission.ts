import { jest } from "@jest/globals";
import type { PermissionStatus } from "../../../src/device/types/permission";

/** Starts `undetermined` and is granted on request. As on a phone, a denial is not prompted for again. */
export function createFakePermission() {
  let status: PermissionStatus = "undetermined";

  return {
    getPermission: jest.fn(async () => status),
    requestPermission: jest.fn(async (): Promise<PermissionStatus> => {
      if (status === "undetermined") status = "granted";
      return status;
    }),
    setPermission(nextStatus: PermissionStatus) {
      status = nextStatus;
    }
  };
}
