import { requireData } from "@rueda/dev-api/client/ApiClient";
import { addDaysToDate, getEventEnd, getLocalDate } from "@rueda/shared/rules/eventTime";
import { screen, waitFor } from "@testing-library/react-native";
import { addMinutes } from "date-fns/addMinutes";

import { biometricUnlockChanged } from "../../src/store/accounts/accountSlice";
import { pressButton, pressLabel, pressText } from "../support/interactions";
import { network } from "../support/network";
import { renderApp, setAppState } from "../support/renderApp";
import { findTabBar } from "../support/sessionSteps";
import { setDeviceTime } from "../support/setDeviceTime";
import { fixtures } from "../support/testApi";

const PREFETCHED_ENDPOINTS = [
  "getMyBookings",
  "getReceipts",
  "getEvent",
  "getProgramme",
  "listBusRoutes",
  "listVenuePoints"
];

afterEach(() => fixtures.setServerTime(new Date()));

/** A partly paid booking for an event that starts in two days, so that its hub is open. */
async function createHubFixture(bookingOptions = {}) {
  const { staff } = fixtures;
  const startDate = addDaysToDate(getLocalDate(new Date(), "Europe/Madrid"), 2);
  const eventFixture = await fixtures.createEventFixture({ startDate });
  const eventPath = `/events/${eventFixture.event.id}`;
  const coordinates = { lat: 36.5, lng: -6.3 };
  const start = `${startDate}T10:00:00Z`;

  await requireData(
    staff.post(`${eventPath}/programme`, {
      title: "Rueda basics",
      room: "Sala 1",
      start,
      end: `${startDate}T11:00:00Z`
    })
  );
  await requireData(
    staff.post(`${eventPath}/venue-points`, { kind: "key", name: "Reception", ...coordinates })
  );
  const route = await requireData(staff.post(`${eventPath}/bus-routes`, { name: "From Madrid" }));
  await requireData(
    staff.post(`/bus-routes/${route.id}/stops`, { name: "Atocha", time: start, ...coordinates })
  );
  return fixtures.createBookingFixture({ eventFixture, paidCents: 10_000, ...bookingOptions });
}

function waitUntilPrefetched(store) {
  return waitFor(() => {
    const cachedEndpoints = Object.values(store.getState().offlineCache).map((entry) => entry.endpointName);
    expect(cachedEndpoints).toEqual(expect.arrayContaining(PREFETCHED_ENDPOINTS));
  });
}

/** Launches the app on the Events tab and opens no other screen. */
async function launchAndPrefetch(user) {
  const app = await renderApp({ user });
  await waitUntilPrefetched(app.store);
  return app;
}

function findQrCode() {
  return screen.findByRole("img", { name: "Your entry code" });
}

describe("hub", () => {
  test("opens from the card on Events and switches tabs", async () => {
    const { attendee } = await createHubFixture();
    await renderApp({ user: attendee });

    await pressText("Open the event hub");
    await pressLabel("Bus");

    expect(await screen.findByText("From Madrid")).toBeOnTheScreen();
  });

  test("returns to Events with one press of Back from any tab", async () => {
    const { attendee } = await createHubFixture();
    await renderApp({ user: attendee });
    await pressText("Open the event hub");
    await pressLabel("Programme");

    await pressButton("Back");

    expect(await findTabBar()).toBeOnTheScreen();
  });

  test("shows a return bus that broadcasts after the event and its last stop", async () => {
    const { event, attendee } = await createHubFixture();
    const [route] = await requireData(attendee.get(`/events/${event.id}/bus-routes`));
    const now = addMinutes(getEventEnd(event), 120).toISOString();
    await fixtures.setServerTime(now);
    setDeviceTime(now);
    await requireData(fixtures.staff.put(`/bus-routes/${route.id}/broadcast`, { lat: 39, lng: -3 }));

    await renderApp({ user: attendee, path: `/events/${event.id}/hub/bus` });

    expect(await screen.findByText("Live")).toBeOnTheScreen();
  });

  test("opens for staff without a booking", async () => {
    const { event } = await createHubFixture();
    await requireData(fixtures.staff.patch(`/events/${event.id}`, { name: "Timba Camp", status: "closed" }));
    await renderApp({ user: await fixtures.createUser({ role: "staff" }) });

    await pressButton(/Timba Camp/);
    await pressLabel("Programme");

    expect(await screen.findByText("Rueda basics")).toBeOnTheScreen();
  });

  test("names its opening day more than 3 days before the event", async () => {
    const { attendee, event } = await fixtures.createBookingFixture({ paidCents: 100 });

    await renderApp({ user: attendee, path: `/events/${event.id}/hub/map` });

    expect(await screen.findByText(/^Opens on /)).toBeOnTheScreen();
  });

  test("asks the holder of a pending booking to pay", async () => {
    const { attendee, event } = await createHubFixture({ paidCents: 0 });
    await renderApp({ user: attendee, path: `/events/${event.id}/hub/map` });

    await pressButton("Open my booking");

    expect(await screen.findByLabelText("Pay amount")).toBeOnTheScreen();
  });

  test("stays closed for a user without a booking", async () => {
    const { event } = await createHubFixture();

    await renderApp({ user: await fixtures.createUser(), path: `/events/${event.id}/hub/map` });

    expect(await screen.findByText("For dancers with a booking")).toBeOnTheScreen();
  });
});

describe("QR screen", () => {
  async function openQrScreen() {
    const { attendee, booking } = await fixtures.createBookingFixture({ paidCents: 100 });
    const app = await renderApp({ user: attendee, path: `/bookings/${booking.id}` });
    await pressButton("QR code");
    await findQrCode();
    return app.services;
  }

  test("names the attendee and the event", async () => {
    await openQrScreen();

    expect(screen.getByText("Ana García")).toBeOnTheScreen();
    expect(screen.getByText("Cádiz Salsa Weekend")).toBeOnTheScreen();
  });

  test("raises the brightness", async () => {
    const { brightness } = await openQrScreen();

    expect(brightness.maximizeBrightness).toHaveBeenCalledTimes(1);
    expect(brightness.restoreBrightness).not.toHaveBeenCalled();
  });

  test("restores the brightness on leaving", async () => {
    const { brightness } = await openQrScreen();

    await pressButton("Back");

    await waitFor(() => expect(brightness.restoreBrightness).toHaveBeenCalled());
  });

  test("restores the brightness in the background", async () => {
    const { brightness } = await openQrScreen();

    await setAppState("background");

    expect(brightness.restoreBrightness).toHaveBeenCalledTimes(1);
  });

  test("raises the brightness again in the foreground", async () => {
    const { brightness } = await openQrScreen();
    await setAppState("background");

    await setAppState("active");

    expect(brightness.maximizeBrightness).toHaveBeenCalledTimes(2);
  });

  test("shows no code for a pending booking", async () => {
    const { attendee, booking } = await fixtures.createBookingFixture();

    await renderApp({ user: attendee, path: `/bookings/${booking.id}/qr` });

    expect(await screen.findByText("Your code appears here after your first payment.")).toBeOnTheScreen();
  });
});

describe("offline", () => {
  test("acceptance check 11: an offline cold start with an expired access token shows the QR code and the programme, and disables Pay", async () => {
    const { attendee } = await createHubFixture();
    const { restartApp } = await launchAndPrefetch(attendee);
    await network.setOffline(true);
    await fixtures.setServerTime(addMinutes(new Date(), 20));
    expect((await attendee.fetchResponse("GET", "/me")).status).toBe(401);

    await restartApp();

    await pressText("Open the event hub");
    await pressLabel("Programme");
    expect(await screen.findByText("Rueda basics")).toBeOnTheScreen();
    await pressButton("QR code");
    expect(await findQrCode()).toBeOnTheScreen();
    await pressButton("Back");
    await pressButton("Back");
    await pressLabel("My bookings");
    await pressButton(/Cádiz Salsa Weekend/);
    expect(await screen.findByRole("button", { name: /^Pay/ })).toBeDisabled();
  });

  test("reaches the QR code from a cold start while every request hangs", async () => {
    const { attendee } = await createHubFixture();
    const { restartApp } = await launchAndPrefetch(attendee);
    for (const route of network.requests) network.interceptRoute(route, "no-response");
    network.setSocketDown(true);

    const { store } = await restartApp();
    await pressButton("QR code");

    expect(await findQrCode()).toBeOnTheScreen();
    expect(store.getState().api.queries).toMatchObject({
      "getProfile(undefined)": { status: "pending" },
      "getMyBookings(undefined)": { status: "pending" }
    });
  });

  test("shows the QR code from the unlock screen after biometrics fail", async () => {
    const { attendee } = await createHubFixture();
    const { services, store, restartApp } = await launchAndPrefetch(attendee);
    store.dispatch(biometricUnlockChanged(true));
    services.biometrics.isAvailable.mockResolvedValue(true);
    services.biometrics.authenticate.mockResolvedValue("failed");
    await network.setOffline(true);
    await restartApp();
    await pressButton(/^Unlock/);
    await pressButton(/^Unlock/);
    await screen.findByLabelText("Password");

    await pressButton(/Show my QR code/);

    expect(await findQrCode()).toBeOnTheScreen();
  });

  test.each([
    ["bus", "Atocha"],
    ["map", "Reception"]
  ])("shows the %s tab that was never opened online", async (tab, expectedText) => {
    const { attendee, event } = await createHubFixture();
    const { restartApp } = await launchAndPrefetch(attendee);
    await network.setOffline(true);

    await restartApp({ path: `/events/${event.id}/hub/${tab}` });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test("caches the receipt as soon as a cash payment confirms the booking", async () => {
    const { attendee, booking, collaborator } = await createHubFixture({ paidCents: 0 });
    const { store, restartApp } = await renderApp({ user: attendee });
    await screen.findByText("Booked");

    const payment = await requireData(collaborator.createCashPayment(booking.id, { amountCents: 5_000 }));

    await waitFor(() => expect(JSON.stringify(store.getState().offlineCache)).toContain(payment.receiptNo));
    await network.setOffline(true);
    await restartApp({ path: `/bookings/${booking.id}` });
    expect(await screen.findByText(payment.receiptNo, { exact: false })).toBeOnTheScreen();
  });

  test("refreshes the cache on each launch", async () => {
    const { attendee, event } = await createHubFixture();
    const { restartApp } = await launchAndPrefetch(attendee);
    const venuePoint = { kind: "key", name: "Pool bar", lat: 36.5, lng: -6.3 };
    await requireData(fixtures.staff.post(`/events/${event.id}/venue-points`, venuePoint));

    const { store } = await restartApp();

    await waitFor(() => expect(JSON.stringify(store.getState().offlineCache)).toContain("Pool bar"));
  });
});
