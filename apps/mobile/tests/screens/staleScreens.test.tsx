// How a screen catches up when no signal reaches it.
import { requireData } from "@rueda/dev-api/client/ApiClient";
import { act, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { MAX_AVAILABILITY_AGE_MS } from "../../src/hooks/changes/useRefetchOnReturn";
import { pressLabel } from "../support/interactions";
import { network } from "../support/network";
import { renderApp, setAppState } from "../support/renderApp";
import { setDeviceTime } from "../support/setDeviceTime";
import { fixtures } from "../support/testApi";

const returnToForeground = () => setAppState("background").then(() => setAppState("active"));
const returnToTab = () => pressLabel("Profile").then(() => pressLabel("Events"));
const pullToRefresh = () => act(async () => RefreshControl.latestRef.props.onRefresh());

test.each([
  ["a return to the foreground", returnToForeground],
  ["a return to the tab", returnToTab],
  ["a pull on the list below it", pullToRefresh],
  ["the socket's reconnection", () => network.setSocketDown(false)]
])("shows a crew duty that was assigned without a socket after %s", async (_name, catchUp) => {
  const { event } = await fixtures.createEventFixture();
  const user = await fixtures.createUser();
  network.setSocketDown(true);
  await renderApp({ user });
  await screen.findAllByText(event.name);
  await requireData(fixtures.staff.put(`/events/${event.id}/crew/door/${user.id}`));

  await catchUp();

  expect(await screen.findByText("Scan at the door")).toBeOnTheScreen();
});

test("says that it could not refresh when the request for the changes fails", async () => {
  const { event } = await fixtures.createEventFixture();
  network.setSocketDown(true);
  await renderApp({ user: await fixtures.createUser() });
  await screen.findAllByText(event.name);
  network.interceptRoute("GET /me/changes", { status: 502 });

  await returnToForeground();

  expect(await screen.findByText(/^Couldn't refresh/)).toBeOnTheScreen();
});

test("shows a change that was made while the app was closed", async () => {
  const { attendee, booking, collaborator } = await fixtures.createBookingFixture();
  const path = `/bookings/${booking.id}`;
  const { restartApp } = await renderApp({ user: attendee, path });
  await screen.findByText(booking.event.name);
  await network.setOffline(true);
  await requireData(collaborator.createCashPayment(booking.id, { amountCents: 100 }));

  await restartApp({ path });
  await network.setOffline(false);

  expect(await screen.findByText("Confirmed")).toBeOnTheScreen();
});

test.each([
  ["the foreground", 9, returnToForeground],
  ["the tab", 7, returnToTab]
])("shows the current places left on a return to %s", async (_name, capacity, returnToList) => {
  const startDate = new Date(Date.now() + 30 * 86_400_000).toISOString().slice(0, 10);
  const eventFixture = await fixtures.createEventFixture({ capacity, startDate });
  await renderApp({ user: await fixtures.createUser() });
  await screen.findByText(`${capacity} places left`);
  await fixtures.createBookingFixture({ eventFixture });
  setDeviceTime(new Date(Date.now() + MAX_AVAILABILITY_AGE_MS).toISOString());

  await returnToList();

  expect(await screen.findByText(`${capacity - 1} places left`)).toBeOnTheScreen();
});
