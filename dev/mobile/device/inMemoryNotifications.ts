import type { Notifications } from "@rueda/mobile/src/device/types/notifications";
import { randomUUID } from "expo-crypto";
import { createSimulatedPermission } from "./createSimulatedPermission";

const token = randomUUID();
const scheduledIds = new Set<string>();

/** Displays nothing. Pushes sent to its token are listed at the dev API's `GET /dev/pushes`. */
export const inMemoryNotifications: Notifications = {
  ...createSimulatedPermission("undetermined"),
  exactAlarms: createSimulatedPermission("granted"),
  configureDisplay: async () => {},
  suppressMatching: () => () => {},
  getPushToken: async () => ({ token, platform: "android" }),
  scheduleNotification: async ({ id }) => void scheduledIds.add(id),
  cancelNotification: async (id) => void scheduledIds.delete(id),
  listScheduledIds: async () => [...scheduledIds],
  clearAll: async () => scheduledIds.clear(),
  subscribeToTaps: () => () => {}
};
