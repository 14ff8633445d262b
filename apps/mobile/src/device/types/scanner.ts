import type { ComponentType } from "react";
import type { PermissionControl } from "./permission";

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Called for every camera frame that contains a QR code, so the same `code` repeats. */
  onScan: (code: string) => void;
}

export interface Scanner extends PermissionControl {
  /** The back camera's preview. Fills its parent; mount it only with the permission granted. */
  View: ComponentType<ScannerViewProps>;
}
