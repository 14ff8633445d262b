import * as ExpoNotifications from "expo-notifications";
import { Platform } from "react-native";
import { notifications } from "../../src/device/native/notifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn()
}));

const subscription = { remove: jest.fn() };

function buildResponse(data) {
  return { notification: { request: { content: { data } } } };
}

function getForegroundBehavior(data) {
  const [handler] = ExpoNotifications.setNotificationHandler.mock.lastCall;
  return handler.handleNotification(buildResponse(data).notification);
}

beforeEach(() => {
  jest.clearAllMocks();
  ExpoNotifications.addNotificationResponseReceivedListener.mockReturnValue(subscription);
  ExpoNotifications.clearLastNotificationResponse.mockImplementation(() =>
    ExpoNotifications.getLastNotificationResponse.mockReturnValue(null)
  );
});

test.each([
  { apiLevel: 33, canAskAgain: true, expectedOnAndroid: "undetermined" },
  { apiLevel: 33, canAskAgain: false, expectedOnAndroid: "denied" },
  { apiLevel: 32, canAskAgain: true, expectedOnAndroid: "denied" }
])(
  "reads a denial as $expectedOnAndroid at apiLevel $apiLevel with canAskAgain $canAskAgain",
  async ({ apiLevel, canAskAgain, expectedOnAndroid }) => {
    jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
    ExpoNotifications.getPermissionsAsync.mockResolvedValue({ status: "denied", canAskAgain });

    expect(await notifications.getPermission()).toBe(
      Platform.OS === "android" ? expectedOnAndroid : "denied"
    );
  }
);

test("shows a banner while the app is in the foreground", async () => {
  await notifications.configureDisplay("Reminders");

  expect(await getForegroundBehavior({})).toMatchObject({ shouldShowBanner: true });
});

describe("suppressMatching", () => {
  let endSuppression;

  beforeEach(async () => {
    await notifications.configureDisplay("Reminders");
    endSuppression = notifications.suppressMatching(({ kind }) => kind === "chat_message");
  });
  afterEach(() => endSuppression());

  test("gives a matching notification no banner, list entry or sound", async () => {
    expect(await getForegroundBehavior({ kind: "chat_message" })).toMatchObject({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false
    });
  });

  test("displays a notification that does not match", async () => {
    expect(await getForegroundBehavior({ kind: "announcement" })).toMatchObject({ shouldShowBanner: true });
  });

  test("displays a matching notification after the suppression ends", async () => {
    endSuppression();

    expect(await getForegroundBehavior({ kind: "chat_message" })).toMatchObject({ shouldShowBanner: true });
  });
});

test("creates the Android channel under channelName", async () => {
  await notifications.configureDisplay("Avisos");

  expect(ExpoNotifications.setNotificationChannelAsync).toHaveBeenCalledWith("default", {
    name: "Avisos",
    importance: ExpoNotifications.AndroidImportance.HIGH
  });
});

test("returns the device push token with its platform", async () => {
  ExpoNotifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: "device-token" });

  expect(await notifications.getPushToken()).toEqual({ token: "device-token", platform: Platform.OS });
});

test("schedules a notification at triggerAt under its id", async () => {
  const triggerAt = new Date("2027-04-03T07:45:00Z");

  await notifications.scheduleNotification({
    id: "session-1",
    title: "Rueda",
    body: "In 15 min",
    data: {},
    triggerAt
  });

  expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "session-1",
    content: { title: "Rueda", body: "In 15 min", data: {}, sound: true },
    trigger: { type: "date", date: triggerAt, channelId: "default" }
  });
});

test("lists the ids of scheduled notifications", async () => {
  ExpoNotifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: "session-1" }]);

  expect(await notifications.listScheduledIds()).toEqual(["session-1"]);
});

test("clears scheduled notifications even when unregistering rejects", async () => {
  ExpoNotifications.unregisterForNotificationsAsync.mockRejectedValue(new Error("SERVICE_NOT_AVAILABLE"));

  await notifications.clearAll();

  expect(ExpoNotifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
});

test("reports a tap while the app is running", () => {
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);

  const [emitResponse] = ExpoNotifications.addNotificationResponseReceivedListener.mock.lastCall;
  emitResponse(buildResponse({ kind: "announcement" }));

  expect(listener.mock.calls).toEqual([[{ kind: "announcement" }]]);
});

test("reports the launch tap once across two subscriptions", () => {
  const listener = jest.fn();
  ExpoNotifications.getLastNotificationResponse.mockReturnValue(buildResponse({ kind: "reminder" }));

  notifications.subscribeToTaps(listener);
  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[{ kind: "reminder" }]]);
});

test("removes the native listener on unsubscribe", () => {
  const unsubscribe = notifications.subscribeToTaps(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
