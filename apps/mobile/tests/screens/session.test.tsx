import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { addHours } from "date-fns/addHours";
import { range } from "es-toolkit";
import { Image } from "expo-image";

import { baseApi } from "../../src/api/client/baseApi";
import { createFakeDeviceServices } from "../support/fakeDeviceServices";
import { pressLabel, pressText } from "../support/interactions";
import { network } from "../support/network";
import { renderApp } from "../support/renderApp";
import { submitSignIn, submitSignOut, waitUntilIdle } from "../support/sessionSteps";
import { fixtures } from "../support/testApi";

const { requestProfile } = baseApi.injectEndpoints({
  endpoints: (build) => ({ requestProfile: build.mutation({ query: () => "/me" }) })
}).endpoints;

async function expireAccessTokens() {
  await fixtures.setServerTime(addHours(await fixtures.getServerTime(), 1));
}

async function renderWithExpiredToken() {
  const user = await fixtures.createUser();
  const app = await renderApp({ user });
  await waitUntilIdle(app.store);
  await expireAccessTokens();
  return { ...app, user, sendRequest: () => app.store.dispatch(requestProfile.initiate()) };
}

async function readStoredText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

describe("token refresh", () => {
  test("5 concurrent 401s cause 1 refresh and 5 successful retries", async () => {
    const { sendRequest, user } = await renderWithExpiredToken();
    const initialRequestCount = network.countRequests("GET /me");

    const results = await Promise.all(range(5).map(sendRequest));

    expect(results.map(({ data }) => data.id)).toEqual(Array(5).fill(user.id));
    expect(network.countRequests("GET /me") - initialRequestCount).toBe(10);
    expect(network.countRequests("POST /auth/refresh")).toBe(1);
  });

  test("stores the rotated refresh token", async () => {
    const { sendRequest, services, store, user } = await renderWithExpiredToken();

    await sendRequest();

    const { refreshToken } = store.getState().auth.tokens;
    expect(refreshToken).not.toBe(user.refreshToken);
    expect([...services.storedItems.values()].join()).toContain(refreshToken);
  });

  test.each([
    ["a 503", { status: 503 }, "INTERNAL_ERROR"],
    ["a 429", { status: 429, body: { error: { code: "RATE_LIMITED" } } }, "RATE_LIMITED"],
    ["a timeout", "no-response", "TIMEOUT"],
    ["a lost response", "drop-response", "OFFLINE"]
  ])("keeps the session after %s from the refresh", async (_name, interception, expectedCode) => {
    const { sendRequest, user } = await renderWithExpiredToken();
    const restoreRoute = network.interceptRoute("POST /auth/refresh", interception);

    const failedResult = await sendRequest();
    restoreRoute();
    const retriedResult = await sendRequest();

    expect(failedResult.error.code).toBe(expectedCode);
    expect(retriedResult.data.id).toBe(user.id);
  });

  test("signs out with a notice when the refresh is refused", async () => {
    network.setSocketDown(true);
    const user = await fixtures.createUser();
    const { store } = await renderApp({ user });
    await user.post("/auth/logout", { refreshToken: user.refreshToken });

    await store.dispatch(requestProfile.initiate());

    expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
  });
});

describe("cold start", () => {
  test("keeps both tokens out of AsyncStorage", async () => {
    const user = await fixtures.createUser();
    const { restartApp } = await renderApp({ user });

    await restartApp();

    const storedText = await readStoredText();
    expect(storedText).toContain(user.id);
    expect(storedText).not.toContain(user.accessToken);
    expect(storedText).not.toContain(user.refreshToken);
  });

  test("shows cached bookings offline with an expired access token", async () => {
    const { attendee, event } = await fixtures.createBookingFixture({ paidCents: 100 });
    const { restartApp } = await renderApp({ user: attendee, path: "/bookings" });
    await screen.findByText(event.name);
    await expireAccessTokens();

    await network.setOffline(true);
    await restartApp({ path: "/bookings" });

    expect(await screen.findByText(event.name)).toBeOnTheScreen();
    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });

  test("shows cached bookings before their request is answered", async () => {
    const { attendee, event } = await fixtures.createBookingFixture({ paidCents: 100 });
    const { restartApp } = await renderApp({ user: attendee, path: "/bookings" });
    await screen.findByText(event.name);

    network.interceptRoute("GET /me/bookings", "no-response");
    const { store } = await restartApp({ path: "/bookings" });

    expect(await screen.findByText(event.name)).toBeOnTheScreen();
    expect(store.getState().api.queries["getMyBookings(undefined)"].status).toBe("pending");
  });

  test("discards tokens that survived a reinstallation", async () => {
    const services = createFakeDeviceServices();
    services.storedItems.set("rueda.tokens", JSON.stringify({ accessToken: "a", refreshToken: "r" }));

    await renderApp({ services });

    await screen.findByRole("button", { name: "Sign in" });
    expect(services.storedItems.size).toBe(0);
  });
});

describe("sign-out", () => {
  test("revokes the session on the server", async () => {
    const user = await fixtures.createUser();
    await renderApp({ user });

    await submitSignOut();

    await waitFor(async () => expect((await user.get("/me")).status).toBe(401));
  });

  test("reaches the server on reconnection, after a restart without a connection", async () => {
    const user = await fixtures.createUser();
    const { restartApp } = await renderApp({ user });
    await network.setOffline(true);
    await submitSignOut();
    const { store } = await restartApp();
    expect((await user.get("/me")).status).toBe(200);

    await network.setOffline(false);

    await waitFor(() => expect(store.getState().device.pendingRevocations).toEqual([]));
    expect((await user.get("/me")).status).toBe(401);
  });

  test("by the server closes a form that has unsaved input", async () => {
    const { event } = await fixtures.createEventFixture();
    const user = await fixtures.createUser();
    await renderApp({ user, path: `/events/${event.id}/book` });
    await pressText("Cash");

    await user.post("/auth/logout", { refreshToken: user.refreshToken });

    expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
  });

  test("clears the tokens and every cache, also offline", async () => {
    const clearDiskCache = jest.spyOn(Image, "clearDiskCache");
    const { attendee, booking } = await fixtures.createBookingFixture({ paidCents: 100 });
    const { services } = await renderApp({ user: attendee });
    await waitFor(async () => expect(await readStoredText()).toContain(booking.id));
    await services.notifications.scheduleNotification({ id: "reminder" });
    await network.setOffline(true);
    jest.clearAllMocks();

    await submitSignOut();

    await waitFor(async () =>
      expect(await readStoredText()).not.toMatch(new RegExp(`${booking.id}|${attendee.id}`))
    );
    expect(services.storedItems.size).toBe(0);
    expect(services.notifications.scheduledById.size).toBe(0);
    expect(services.fileSharing.deleteCachedFiles).toHaveBeenCalled();
    expect(clearDiskCache).toHaveBeenCalled();
  });

  test("A signs out, B signs in: B sees none of A's cached data", async () => {
    const { attendee: userA, event } = await fixtures.createBookingFixture({ paidCents: 100 });
    const { attendee: userB } = await fixtures.createBookingFixture();
    await renderApp({ user: userA, path: "/bookings" });
    await screen.findByText(event.name);
    await submitSignOut();

    network.interceptRoute("GET /me/bookings", { status: 503 });
    await submitSignIn(userB.user.email);
    await pressLabel("My bookings");

    expect(await screen.findByText("We couldn't load this")).toBeOnTheScreen();
    expect(screen.queryByText(event.name)).toBeNull();
  });
});
