import type { PermissionControl } from "./permission";

export interface PushToken {
  token: string;
  platform: "ios" | "android";
}

/** The payload of a push or local notification. Validate it before use. */
export type NotificationData = Record<string, unknown>;

export type NotificationPredicate = (data: NotificationData) => boolean;

export interface LocalNotification {
  /** Scheduling an existing `id` replaces that notification. */
  id: string;
  title: string;
  body: string;
  triggerAt: Date;
  data: NotificationData;
}

export interface Notifications extends PermissionControl {
  /** Without it, Android can delay a scheduled notification by up to an hour. Always granted on iOS. */
  exactAlarms: PermissionControl;
  /**
   * Enables banners while the app is in the foreground and creates the Android channel, which must exist
   * before `requestPermission`. `channelName` appears in the system settings.
   */
  configureDisplay(channelName: string): Promise<void>;
  /**
   * While the app is in the foreground, a notification that matches `predicate` has no banner, sound or list
   * entry. Returns the function that ends the suppression.
   */
  suppressMatching(predicate: NotificationPredicate): () => void;
  /** The APNs or FCM token. Rejects when the device cannot register. */
  getPushToken(): Promise<PushToken>;
  /** iOS keeps only the 64 earliest scheduled notifications. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Removes scheduled and displayed notifications and invalidates the push token. Never rejects. */
  clearAll(): Promise<void>;
  /** Reports each tap once, including the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (data: NotificationData) => void): () => void;
}
