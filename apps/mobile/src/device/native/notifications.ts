import { ANDROID_CHANNEL_ID } from "@rueda/shared/schemas/notifications";
import * as ExpoNotifications from "expo-notifications";
import { Platform } from "react-native";
import type { NotificationPredicate, Notifications } from "../types/notifications";
import type { PermissionStatus } from "../types/permission";
import { createPermissionControl } from "./createPermissionControl";

const ANDROID_13_API_LEVEL = 33;

const suppressionPredicates = new Set<NotificationPredicate>();

/** Android 13 and later report `denied` before the first prompt. */
async function getNotificationPermission(): Promise<{ status: PermissionStatus }> {
  const { status, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
  const canPrompt = Platform.OS === "android" && Platform.Version >= ANDROID_13_API_LEVEL && canAskAgain;
  return { status: status === "denied" && canPrompt ? "undetermined" : status };
}

async function handleNotification({ request }: ExpoNotifications.Notification) {
  const isDisplayed = ![...suppressionPredicates].some((predicate) => predicate(request.content.data ?? {}));
  return {
    shouldShowBanner: isDisplayed,
    shouldShowList: isDisplayed,
    shouldPlaySound: isDisplayed,
    shouldSetBadge: false
  };
}

export const notifications: Notifications = {
  ...createPermissionControl(getNotificationPermission, ExpoNotifications.requestPermissionsAsync),

  exactAlarms: createPermissionControl(
    ExpoNotifications.getExactAlarmPermissionsAsync,
    ExpoNotifications.requestExactAlarmPermissionsAsync
  ),

  async configureDisplay(channelName) {
    ExpoNotifications.setNotificationHandler({ handleNotification });
    await ExpoNotifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: channelName,
      importance: ExpoNotifications.AndroidImportance.HIGH
    });
  },

  suppressMatching(predicate) {
    suppressionPredicates.add(predicate);
    return () => void suppressionPredicates.delete(predicate);
  },

  async getPushToken() {
    const { type, data } = await ExpoNotifications.getDevicePushTokenAsync();
    return { token: data, platform: type === "ios" ? "ios" : "android" };
  },

  async scheduleNotification({ id, title, body, data, triggerAt }) {
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: true },
      trigger: {
        type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
        date: triggerAt,
        channelId: ANDROID_CHANNEL_ID
      }
    });
  },

  cancelNotification: ExpoNotifications.cancelScheduledNotificationAsync,

  async listScheduledIds() {
    const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },

  async clearAll() {
    // Unregistering rejects on an Android phone that is offline or has no push service.
    await Promise.allSettled([
      ExpoNotifications.cancelAllScheduledNotificationsAsync(),
      ExpoNotifications.dismissAllNotificationsAsync(),
      ExpoNotifications.unregisterForNotificationsAsync()
    ]);
  },

  subscribeToTaps(listener) {
    function reportTap(response: ExpoNotifications.NotificationResponse) {
      // Otherwise the next subscriber would read this response as a launch tap.
      ExpoNotifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data ?? {});
    }

    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(reportTap);
    const launchResponse = ExpoNotifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
    return () => subscription.remove();
  }
};
