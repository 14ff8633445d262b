import "../support/removeMessageEvent";

import { waitFor } from "@testing-library/react-native";
import { addHours } from "date-fns/addHours";

import { refreshTokens } from "../../src/api/client/refreshTokens";
import { createHeartbeat, PING_INTERVAL_MS, PONG_TIMEOUT_MS } from "../../src/realtime/createHeartbeat";
import { RealtimeClient } from "../../src/realtime/RealtimeClient";
import { network } from "../support/network";
import { fixtures } from "../support/testApi";
import { openStore } from "../support/testStore";

describe("RealtimeClient", () => {
  let disconnectClient;
  afterEach(() => disconnectClient());

  async function connectClient(user) {
    const store = await openStore({ user });
    const client = new RealtimeClient();
    const frameTypes = [];
    client.addFrameListener(({ type }) => frameTypes.push(type));
    disconnectClient = client.connect(store);
    await waitFor(() => expect(client.isConnected).toBe(true));
    const waitForFrames = (expectedTypes) => waitFor(() => expect(frameTypes).toEqual(expectedTypes));
    return { store, client, waitForFrames };
  }

  async function connectAttendee() {
    const { attendee, event } = await fixtures.createBookingFixture({ paidCents: 100 });
    return { attendee, channel: `bus:${event.id}`, ...(await connectClient(attendee)) };
  }

  async function advanceServerTime() {
    await fixtures.setServerTime(addHours(await fixtures.getServerTime(), 1));
  }

  test("receives frames in a runtime without a MessageEvent global", async () => {
    const { client, waitForFrames } = await connectClient(await fixtures.createUser());

    client.sendFrame({ type: "ping" });

    await waitForFrames(["ready", "pong"]);
    expect(MessageEvent.name).toBe("MessageEventPolyfill");
  });

  test("subscribes with the first reference to a channel and unsubscribes with the last", async () => {
    const { client, channel, waitForFrames } = await connectAttendee();
    const releaseFirst = client.subscribeToChannel(channel);
    const releaseSecond = client.subscribeToChannel(channel);

    releaseFirst();
    client.sendFrame({ type: "ping" });
    releaseSecond();

    await waitForFrames(["ready", "subscribed", "pong", "unsubscribed"]);
  });

  test("restores its subscriptions after a reconnection", async () => {
    const { client, channel, waitForFrames } = await connectAttendee();
    client.subscribeToChannel(channel);
    await waitForFrames(["ready", "subscribed"]);

    network.setSocketDown(true);
    network.setSocketDown(false);

    await waitForFrames(["ready", "subscribed", "ready", "subscribed"]);
  });

  test("reports a frame as unsent while the socket is down", async () => {
    const { client } = await connectClient(await fixtures.createUser());

    network.setSocketDown(true);

    await waitFor(() => expect(client.sendFrame({ type: "ping" })).toBe(false));
  });

  test("refreshes an expired access token once and connects", async () => {
    const user = await fixtures.createUser();
    await advanceServerTime();

    await connectClient(user);

    expect(network.countRequests("POST /auth/refresh")).toBe(1);
  });

  test("authenticates the open socket again after a token refresh", async () => {
    const { attendee, client, channel, store, waitForFrames } = await connectAttendee();
    client.subscribeToChannel(channel);
    await advanceServerTime();

    await store.dispatch(refreshTokens(attendee.refreshToken));
    client.sendFrame({ type: "ping" });

    await waitForFrames(["ready", "subscribed", "ready", "pong"]);
  });

  test("signs out when the server revokes the session", async () => {
    const user = await fixtures.createUser();
    const { store } = await connectClient(user);

    await user.post("/auth/logout", { refreshToken: user.refreshToken });

    await waitFor(() => expect(store.getState().auth.status).toBe("signedOut"));
  });
});

describe("createHeartbeat", () => {
  function sendFirstPing() {
    jest.useFakeTimers();
    const [sendPing, onTimeout] = [jest.fn(), jest.fn()];
    const heartbeat = createHeartbeat(sendPing, onTimeout);
    heartbeat.schedulePing();
    jest.advanceTimersByTime(PING_INTERVAL_MS);
    return { heartbeat, sendPing, onTimeout };
  }

  test("times out when a ping gets no frame within PONG_TIMEOUT_MS", () => {
    const { onTimeout } = sendFirstPing();

    jest.advanceTimersByTime(PONG_TIMEOUT_MS);

    expect(onTimeout).toHaveBeenCalledTimes(1);
  });

  test("pings again PING_INTERVAL_MS after a frame", () => {
    const { heartbeat, sendPing, onTimeout } = sendFirstPing();

    heartbeat.schedulePing();
    jest.advanceTimersByTime(PING_INTERVAL_MS);

    expect(sendPing).toHaveBeenCalledTimes(2);
    expect(onTimeout).not.toHaveBeenCalled();
  });
});
