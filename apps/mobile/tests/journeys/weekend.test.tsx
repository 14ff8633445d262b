import { screen, waitFor } from "@testing-library/react-native";
import { addHours } from "date-fns/addHours";

import { createChatFixture } from "../support/chatSteps";
import { network } from "../support/network";
import { renderApp, setAppState } from "../support/renderApp";
import { setDeviceTime } from "../support/setDeviceTime";
import { fixtures } from "../support/testApi";
import { countStepRequests, expectRecording, startRecorder } from "./recorder";

/** Noon tomorrow, so that no test passes midnight. */
const START_TIME = new Date(addHours(new Date(), 24).setUTCHours(11, 0, 0, 0));

async function setTime(now: Date) {
  await fixtures.setServerTime(now);
  setDeviceTime(now.toISOString());
}

/** A dancer at a running event, with its chat open in the hub. */
async function openHubChat() {
  await setTime(START_TIME);
  const { attendee, event, peerChat } = await createChatFixture();
  await fixtures.startEvent(event);
  await peerChat.sendMessage({ text: "See you at the pool" });
  const recorder = startRecorder();
  const { store } = await renderApp({ user: attendee, path: `/events/${event.id}/hub/chat` });
  await screen.findByText("See you at the pool");
  await recorder.finishStep(store);

  /** Records the step that `operation` starts, and measures it. */
  async function recordJourney(name, operation) {
    const { refreshToken } = store.getState().auth.tokens;
    const initialByteCount = network.countBytes();
    await operation();
    const step = await recorder.finishStep(store);
    expectRecording(name, step, { eventId: event.id, userId: attendee.id, refreshToken });
    return { requestCount: countStepRequests(step), byteCount: network.countBytes() - initialByteCount };
  }
  return { event, recordJourney };
}

test("a return to the foreground takes one request when nothing has changed", async () => {
  const { recordJourney } = await openHubChat();
  await setAppState("background");

  const { requestCount, byteCount } = await recordJourney("foreground", () => setAppState("active"));

  expect(requestCount).toBe(1);
  expect(byteCount).toBeLessThan(3_000);
});

test("a return to the foreground with an expired token takes two requests", async () => {
  const { recordJourney } = await openHubChat();
  await setAppState("background");
  await setTime(addHours(START_TIME, 1));

  const { requestCount, byteCount } = await recordJourney("foregroundExpired", () => setAppState("active"));

  expect(requestCount).toBe(2);
  expect(byteCount).toBeLessThan(3_000);
});

test("a reconnection with the chat open takes no request besides the socket's", async () => {
  const { recordJourney } = await openHubChat();
  await network.setOffline(true);
  await waitFor(() => expect(network.isSocketReady()).toBe(false));

  const { requestCount, byteCount } = await recordJourney("reconnect", () => network.setOffline(false));

  expect(requestCount).toBe(0);
  expect(byteCount).toBeLessThan(8_000);
});

test("an announcement refetches only the unread count", async () => {
  const { event, recordJourney } = await openHubChat();
  const route = "GET /me/notifications/unread-count";
  const initialCount = network.countRequests(route);

  const { requestCount } = await recordJourney("announcement", async () => {
    await fixtures.staff.post(`/events/${event.id}/announcements`, {
      title: "Bus",
      body: "It leaves at six."
    });
    await waitFor(() => expect(network.countRequests(route)).toBeGreaterThan(initialCount));
  });

  expect(requestCount).toBe(1);
});
