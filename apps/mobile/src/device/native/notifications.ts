import * as ExpoNotifications from "expo-notifications";
import type { Notifications } from "../types/notifications";
import { createPermissionControl } from "./createPermissionControl";

// Equals defaultChannel in app.config.ts, which receives the pushes.
const ANDROID_CHANNEL_ID = "default";

export const notifications: Notifications = {
  ...createPermissionControl(
    ExpoNotifications.getPermissionsAsync,
    ExpoNotifications.requestPermissionsAsync
  ),

  async configureDisplay(channelName) {
    ExpoNotifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false
      })
    });
    await ExpoNotifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: channelName,
      importance: ExpoNotifications.AndroidImportance.HIGH
    });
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
