export type PermissionStatus = "granted" | "denied" | "undetermined";

export interface PermissionControl {
  /** Reads the status without a prompt. */
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system prompt when the system still allows one, then returns the status. */
  requestPermission(): Promise<PermissionStatus>;
}
