import { addDaysToDate, getInstant } from "@rueda/shared/rules/eventTime";
import { screen, waitFor } from "@testing-library/react-native";

import { biometricUnlockChanged } from "../../src/store/accounts/accountSlice";
import { createFakeDeviceServices } from "../support/fakeDeviceServices";
import { pressButton, pressLabel, pressText } from "../support/interactions";
import { network } from "../support/network";
import { renderApp, setAppState } from "../support/renderApp";
import { findTabBar, submitSignIn, submitSignOut, waitUntilIdle } from "../support/sessionSteps";
import { fixtures } from "../support/testApi";

function createPermittedDevice() {
  const services = createFakeDeviceServices();
  services.notifications.setPermission("granted");
  return services;
}

async function sendAnnouncement(event, title: string) {
  await fixtures.staff.post(`/events/${event.id}/announcements`, { title, body: "Meet in the lobby." });
}

/** Running the reminder job also delivers every queued push. */
async function deliverPushes({ notifications }, kind: string) {
  await fixtures.runJob("send-reminders");
  const { data: pushes } = await fixtures.anonymous.get("/dev/pushes");
  return pushes.filter(({ token, data }) => token === notifications.pushToken.token && data.kind === kind);
}

function waitUntilRegistered(store) {
  return waitFor(() =>
    expect(store.getState().api.queries["registerPushToken(undefined)"]?.status).toBe("fulfilled")
  );
}

async function createReminderTarget() {
  const { attendee, booking, event } = await fixtures.createBookingFixture({ paidCents: 100 });
  const target = { kind: "reminder", eventId: event.id, bookingId: booking.id };
  return { attendee, target, referenceText: `Reference ${booking.reference}` };
}

test("acceptance check 5: the reminder job sends a push and an inbox item 3 days before a due date", async () => {
  const { attendee, booking, event } = await fixtures.createBookingFixture({
    totalCents: 30_000,
    instalmentCount: 3,
    paidCents: 10_000
  });
  await fixtures.setServerTime(
    getInstant(addDaysToDate(booking.instalments[1].dueDate, -3), "10:00", event.timeZone)
  );
  const { services, store } = await renderApp({ user: attendee, services: createPermittedDevice() });
  await waitUntilRegistered(store);

  const pushes = await deliverPushes(services, "reminder");

  expect(pushes).toMatchObject([{ title: "Instalment due soon", body: expect.stringContaining("€100.00") }]);
  await pressLabel("Inbox, 1 unread");
  expect(await screen.findByText(pushes[0].body)).toBeOnTheScreen();
});

describe("inbox", () => {
  test("explains an empty list", async () => {
    await renderApp({ user: await fixtures.createUser(), path: "/inbox" });

    expect(await screen.findByText("Nothing here yet")).toBeOnTheScreen();
  });

  test("opening an item lowers the unread count", async () => {
    const { attendee, event } = await fixtures.createBookingFixture();
    await sendAnnouncement(event, "Bus delayed");
    await sendAnnouncement(event, "Pool party");
    await renderApp({ user: attendee, path: "/inbox" });
    await screen.findByLabelText("Inbox, 2 unread");

    await pressText("Bus delayed");
    await pressButton("Close");

    expect(await screen.findByLabelText("Inbox, 1 unread")).toBeOnTheScreen();
  });

  test("marking all as read removes the badge", async () => {
    const { attendee, event } = await fixtures.createBookingFixture();
    await sendAnnouncement(event, "Bus delayed");
    await renderApp({ user: attendee, path: "/inbox" });

    await pressButton("Mark all as read");

    expect(await screen.findByLabelText("Inbox")).toBeOnTheScreen();
  });

  test("a cash notice opens its booking", async () => {
    const { attendee, booking, collaborator } = await fixtures.createBookingFixture();
    await collaborator.createCashPayment(booking.id, { amountCents: 5_000 });
    await renderApp({ user: attendee, path: "/inbox" });

    await pressText(/€50\.00/);

    expect(await screen.findByText(`Reference ${booking.reference}`)).toBeOnTheScreen();
  });

  test("a cash notice updates the open booking", async () => {
    const { attendee, booking, collaborator } = await fixtures.createBookingFixture({ totalCents: 30_000 });
    const { store } = await renderApp({ user: attendee, path: `/bookings/${booking.id}` });
    await waitUntilIdle(store);

    await collaborator.createCashPayment(booking.id, { amountCents: 5_000 });

    expect(await screen.findByText("€50 of €300 paid")).toBeOnTheScreen();
  });

  test("loads an item that arrived while the socket was down", async () => {
    const { attendee, event } = await fixtures.createBookingFixture();
    network.setSocketDown(true);
    await renderApp({ user: attendee, path: "/inbox" });
    await screen.findByText("Nothing here yet");
    await sendAnnouncement(event, "Bus delayed");

    network.setSocketDown(false);

    expect(await screen.findByText("Bus delayed")).toBeOnTheScreen();
  });
});

describe("notification permission", () => {
  test("is not requested at sign-in", async () => {
    const { services, store } = await renderApp({ user: await fixtures.createUser() });

    await waitUntilIdle(store);

    expect(services.notifications.requestPermission).not.toHaveBeenCalled();
  });

  test("is requested from the booking, with its reason, and enables pushes", async () => {
    const { attendee, booking, event } = await fixtures.createBookingFixture();
    const { services, store } = await renderApp({ user: attendee, path: `/bookings/${booking.id}` });
    await screen.findByText(/Get a reminder before each instalment/);

    await pressButton("Notify me");

    await waitUntilRegistered(store);
    await sendAnnouncement(event, "Bus delayed");
    expect(await deliverPushes(services, "announcement")).toMatchObject([{ title: "Bus delayed" }]);
  });

  test("is not offered again after it is declined", async () => {
    const { attendee, booking } = await fixtures.createBookingFixture();
    const path = `/bookings/${booking.id}`;
    const { restartApp } = await renderApp({ user: attendee, path });
    await pressButton("Not now");

    const { store } = await restartApp({ path });

    await waitUntilIdle(store);
    expect(screen.queryByText("Never miss a due date")).toBeNull();
  });

  test("registers the push token after it is granted in Settings", async () => {
    const { services, store } = await renderApp({ user: await fixtures.createUser() });
    await waitUntilIdle(store);

    services.notifications.setPermission("granted");
    await setAppState("active");

    await waitFor(() => expect(network.countRequests("PUT /me/push-token")).toBe(1));
  });
});

describe("notification tap", () => {
  test("opens the booking while the app is running", async () => {
    const { attendee, target, referenceText } = await createReminderTarget();
    const { services } = await renderApp({ user: attendee });
    await findTabBar();

    await services.notifications.emitTap(target);

    expect(await screen.findByText(referenceText)).toBeOnTheScreen();
  });

  test("opens the booking from a cold start, with the tabs below it", async () => {
    const { attendee, target, referenceText } = await createReminderTarget();
    const services = createFakeDeviceServices();
    await services.notifications.emitTap(target);

    await renderApp({ user: attendee, services });

    await screen.findByText(referenceText);
    await pressButton("Back");
    expect(await findTabBar()).toBeOnTheScreen();
  });

  test("opens the booking after the app is unlocked", async () => {
    const { attendee, target, referenceText } = await createReminderTarget();
    const { services, store, restartApp } = await renderApp({ user: attendee });
    store.dispatch(biometricUnlockChanged(true));
    services.biometrics.isAvailable.mockResolvedValue(true);
    services.biometrics.authenticate.mockResolvedValueOnce("failed");
    await restartApp();

    await services.notifications.emitTap(target);
    await pressButton("Unlock");

    expect(await screen.findByText(referenceText)).toBeOnTheScreen();
  });

  test("opens the inbox for an unknown payload", async () => {
    const { services } = await renderApp({ user: await fixtures.createUser() });
    await findTabBar();

    await services.notifications.emitTap({ kind: "unknown", path: "https://example.test" });

    expect(await screen.findByText("Nothing here yet")).toBeOnTheScreen();
  });
});

test.each([
  ["online", false],
  ["offline", true]
])("A signs out %s, B signs in: the phone gets none of A's pushes", async (_name, isOffline) => {
  const bookingA = await fixtures.createBookingFixture();
  const bookingB = await fixtures.createBookingFixture();
  const { services, store } = await renderApp({ user: bookingA.attendee, services: createPermittedDevice() });
  await waitUntilRegistered(store);
  await network.setOffline(isOffline);
  await submitSignOut();
  await network.setOffline(false);
  await submitSignIn(bookingB.attendee.user.email);
  await waitUntilRegistered(store);

  await sendAnnouncement(bookingA.event, "For A");
  await sendAnnouncement(bookingB.event, "For B");

  expect(await deliverPushes(services, "announcement")).toMatchObject([{ title: "For B" }]);
});
