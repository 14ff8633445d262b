import { jest } from "@jest/globals";
import type { PermissionStatus } from "../../../src/device/types/permission";

/** A request grants it. As on a phone, a denial is not prompted for again. */
export function createFakePermission(initialStatus: PermissionStatus = "undetermined") {
  let status = initialStatus;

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
