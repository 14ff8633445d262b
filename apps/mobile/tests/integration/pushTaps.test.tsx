// Runs the server's gorush adapter, expo-notifications' JavaScript and the app. `deliverPush` stands in for what
// lies between them: gorush, the platform's push service and expo-notifications' native module.
import { createGorushPushSender } from "@rueda/api/modules/notifications/infrastructure/gorushPushSender";
import { act, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

import { notifications } from "../../src/device/native/notifications";
import { createChatFixture } from "../support/chatSteps";
import { createFakeDeviceServices } from "../support/fakeDeviceServices";
import { renderApp } from "../support/renderApp";
import { findTabBar } from "../support/sessionSteps";
import { fixtures } from "../support/testApi";

// The rest of the library needs native modules that jest-expo lacks.
jest.mock("expo-notifications", () => jest.requireActual("expo-notifications/build/NotificationsEmitter"));
jest.mock("expo-notifications/build/NotificationsEmitterModule", () => {
  const listeners = new Set();
  let lastResponse = null;
  return {
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emit() {},
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse() {
      lastResponse = null;
    },
    emitTap(content) {
      lastResponse = { notification: { request: { content } } };
      listeners.forEach((listener) => listener(lastResponse));
    }
  };
});
const nativeEmitter = jest.requireMock("expo-notifications/build/NotificationsEmitterModule");

/** Returns the push of `kind` that the API sends to `user` because of `triggerPush`. */
async function capturePush(user, kind, triggerPush) {
  const token = `token-${user.id}`;
  await user.put("/me/push-token", { token, platform: Platform.OS });
  await triggerPush();
  return waitFor(async () => {
    // Running a job also delivers every queued push.
    await fixtures.runJob("send-reminders");
    const { data: pushes } = await fixtures.anonymous.get("/dev/pushes");
    const push = pushes.find((candidate) => candidate.token === token && candidate.data.kind === kind);
    expect(push).toBeDefined();
    return push;
  });
}

/** Returns the notification content that the native module hands to JavaScript. */
async function deliverPush(push) {
  const fetchSpy = jest.spyOn(globalThis, "fetch").mockResolvedValue(Response.json({ counts: 1, logs: [] }));
  await createGorushPushSender({
    url: "http://gorush.test",
    iosBundleId: "app.rueda.mobile",
    logger: console
  }).sendPushes([push]);
  const [{ data }] = JSON.parse(fetchSpy.mock.lastCall[1].body).notifications;
  fetchSpy.mockRestore();

  // Both platforms read only the `body` key. FCM carries strings, so gorush encodes it as JSON.
  return Platform.OS === "ios" ? { data: data.body } : { dataString: JSON.stringify(data.body) };
}

function launchApp(user) {
  const services = createFakeDeviceServices();
  services.notifications.subscribeToTaps = notifications.subscribeToTaps;
  return renderApp({ user, services });
}

async function tapInRunningApp(user, content) {
  await launchApp(user);
  await findTabBar();
  await act(() => nativeEmitter.emitTap(content));
}

async function tapInClosedApp(user, content) {
  nativeEmitter.emitTap(content);
  await launchApp(user);
}

describe.each([
  ["running", tapInRunningApp],
  ["closed", tapInClosedApp]
])("in a %s app", (_state, tapNotification) => {
  test("the push of a cash payment opens its booking", async () => {
    const { attendee, booking, collaborator } = await fixtures.createBookingFixture();
    const push = await capturePush(attendee, "cash_received", () =>
      collaborator.createCashPayment(booking.id, { amountCents: 5_000 })
    );

    await tapNotification(attendee, await deliverPush(push));

    expect(await screen.findByText(`Reference ${booking.reference}`)).toBeOnTheScreen();
  });

  test("the push of a staff message opens the admin chat", async () => {
    const { attendee, staffChat } = await createChatFixture();
    const push = await capturePush(attendee, "chat_message", () =>
      staffChat.sendMessage({ text: "Your room is ready" })
    );

    await tapNotification(attendee, await deliverPush(push));

    expect(await screen.findByText("Your room is ready")).toBeOnTheScreen();
  });
});
