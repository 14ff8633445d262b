import { jest } from "@jest/globals";
import { act } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { Platform } from "react-native";
import type {
  LocalNotification,
  NotificationData,
  NotificationPredicate,
  PushToken
} from "../../../src/device/types/notifications";
import { createFakePermission } from "./createFakePermission";

type TapListener = (data: NotificationData) => void;

export function createFakeNotifications() {
  const pushToken: PushToken = { token: randomUUID(), platform: Platform.OS === "ios" ? "ios" : "android" };
  const scheduledById = new Map<string, LocalNotification>();
  const tapListeners = new Set<TapListener>();
  const suppressionPredicates = new Set<NotificationPredicate>();
  let launchTap: NotificationData | null = null;

  return {
    ...createFakePermission(),
    exactAlarms: createFakePermission("granted"),
    pushToken,
    scheduledById,
    configureDisplay: jest.fn(async () => {}),
    suppressMatching(predicate: NotificationPredicate) {
      suppressionPredicates.add(predicate);
      return () => void suppressionPredicates.delete(predicate);
    },
    /** True when a push with `data` would not be displayed in the foreground. */
    isSuppressed: (data: NotificationData) => [...suppressionPredicates].some((predicate) => predicate(data)),
    getPushToken: jest.fn(async () => pushToken),
    async scheduleNotification(notification: LocalNotification) {
      scheduledById.set(notification.id, notification);
    },
    async cancelNotification(id: string) {
      scheduledById.delete(id);
    },
    listScheduledIds: async () => [...scheduledById.keys()],
    clearAll: jest.fn(async () => scheduledById.clear()),
    subscribeToTaps(listener: TapListener) {
      if (launchTap) listener(launchTap);
      launchTap = null;
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
    /** A tap emitted before the app subscribes is delivered as the tap that launched it. */
    async emitTap(data: NotificationData) {
      if (tapListeners.size === 0) launchTap = data;
      await act(async () => tapListeners.forEach((listener) => listener(data)));
    }
  };
}
