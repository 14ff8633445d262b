import { requireData } from "@rueda/dev-api/client/ApiClient";
import { screen, waitFor } from "@testing-library/react-native";
import { subSeconds } from "date-fns/subSeconds";
import { fillField, pressButton, pressLabel, pressText, setSwitch } from "../support/interactions";
import { network } from "../support/network";
import { renderApp, setAppState } from "../support/renderApp";
import { fixtures } from "../support/testApi";

const BROADCAST_SWITCH = "Broadcast position";
const BROADCAST_INDICATOR = "Broadcasting the bus position";
const madrid = { lat: 40.4066, lng: -3.6903 };

async function createRoute(event, name, stop) {
  const route = await requireData(fixtures.staff.post(`/events/${event.id}/bus-routes`, { name }));
  await requireData(fixtures.staff.post(`/bus-routes/${route.id}/stops`, { ...madrid, ...stop }));
  return route;
}

/** A running event with one route, whose only stop is at 10:00 in Madrid. */
async function createBusFixture() {
  const { event, attendee } = await fixtures.createBookingFixture({ paidCents: 100 });
  await fixtures.startEvent(event);
  const route = await createRoute(event, "Return bus", {
    name: "Hotel entrance",
    time: "2097-07-03T08:00:00Z"
  });
  return { event, attendee, route, path: `/events/${event.id}/hub/bus` };
}

function startBroadcast(route, user = fixtures.staff) {
  return requireData(user.put(`/bus-routes/${route.id}/broadcast`, { ...madrid, takeOver: true }));
}

async function recordPosition(route, ageSeconds) {
  await fixtures.setServerTime(subSeconds(new Date(), ageSeconds));
  await startBroadcast(route);
  await fixtures.setServerTime(new Date());
}

describe("Bus", () => {
  test("shows stop times in the event's time zone", async () => {
    const { attendee, path } = await createBusFixture();

    await renderApp({ user: attendee, path });

    expect(await screen.findByRole("button", { name: /Hotel entrance/ })).toHaveTextContent(/10:00$/);
  });

  test("opens on the upcoming route and switches to a past one", async () => {
    const { event, attendee, path } = await createBusFixture();
    await createRoute(event, "Outbound bus", { name: "Madrid Atocha", time: "2020-01-01T08:00:00Z" });
    await renderApp({ user: attendee, path });
    await screen.findByText("Hotel entrance");

    await pressButton("Outbound bus");

    expect(screen.getByText("Madrid Atocha")).toBeOnTheScreen();
  });

  test("shows the age of the last position", async () => {
    const { attendee, route, path } = await createBusFixture();
    await recordPosition(route, 121);

    await renderApp({ user: attendee, path });

    expect(await screen.findByText("updated 2 min ago")).toBeOnTheScreen();
  });

  test("greys a position older than 10 minutes", async () => {
    const { attendee, route, path } = await createBusFixture();
    await recordPosition(route, 610);

    const { services } = await renderApp({ user: attendee, path });

    expect(await screen.findByText("Out of date")).toBeOnTheScreen();
    expect(services.getMapMarkers().at(-1)).toMatchObject({ kind: "bus", isStale: true });
  });

  test("applies a bus_position frame without a refetch", async () => {
    const { event, attendee, route, path } = await createBusFixture();
    await renderApp({ user: attendee, path });
    await screen.findByText("No live position yet");
    network.interceptRoute(`GET /events/${event.id}/bus-routes`, "no-response");

    // Repeated, because a position sent before the subscription is not delivered.
    await waitFor(async () => {
      await startBroadcast(route);
      expect(screen.getByText("Live")).toBeOnTheScreen();
    });
  });

  test("fetches the position that was missed while the socket was down", async () => {
    const { attendee, route, path } = await createBusFixture();
    network.setSocketDown(true);
    await renderApp({ user: attendee, path });
    await screen.findByText("No live position yet");
    await startBroadcast(route);

    network.setSocketDown(false);

    expect(await screen.findByText("Live")).toBeOnTheScreen();
  });

  test("shows the timetable after an offline restart", async () => {
    const { attendee, path } = await createBusFixture();
    const { restartApp } = await renderApp({ user: attendee, path });
    await screen.findByText("Hotel entrance");

    await network.setOffline(true);
    await restartApp({ path });

    expect(await screen.findByText("10:00")).toBeOnTheScreen();
  });
});

describe("Bus editor", () => {
  async function renderEditor() {
    const { event, route } = await createBusFixture();
    const { services } = await renderApp({ user: fixtures.staff, path: `/manage/events/${event.id}/bus` });
    return {
      route,
      services,
      listRoutes: () => requireData(fixtures.staff.get(`/events/${event.id}/bus-routes`))
    };
  }

  async function switchBroadcastOn() {
    await setSwitch(BROADCAST_SWITCH, true);
    await screen.findByText(BROADCAST_INDICATOR);
  }

  test("adds a route", async () => {
    await renderEditor();

    await pressButton("Add route");
    await fillField("Route name", "Airport shuttle");
    await pressButton("Save");

    expect(await screen.findByRole("heading", { name: "Airport shuttle" })).toBeOnTheScreen();
  });

  test("saves a stop's date and time in the event's time zone", async () => {
    const { services, listRoutes } = await renderEditor();

    await pressButton("Add stop");
    await fillField("Stop name", "Madrid Atocha");
    await pressLabel(/^Date/);
    await services.confirmDateTime("2027-04-03");
    await pressLabel(/^Time/);
    await services.confirmDateTime("16:30");
    await services.pressMap(madrid);
    await pressButton("Save");

    await screen.findByText("Madrid Atocha");
    const [{ stops }] = await listRoutes();
    expect(stops[0]).toMatchObject({ time: "2027-04-03T14:30:00.000Z", ...madrid });
  });

  test("deletes a stop after confirmation", async () => {
    await renderEditor();

    await pressText("Hotel entrance");
    await pressButton("Delete stop");
    await pressButton("Delete");

    expect(await screen.findByText("No stops yet")).toBeOnTheScreen();
  });

  test("broadcasts the phone's position", async () => {
    const { services, listRoutes } = await renderEditor();
    services.location.getCurrentPosition.mockResolvedValue(madrid);

    await switchBroadcastOn();

    expect(await listRoutes()).toMatchObject([{ position: madrid }]);
  });

  test("lets bus crew broadcast but not edit", async () => {
    const { event } = await createBusFixture();
    const driver = await fixtures.createUser();
    await requireData(fixtures.staff.put(`/events/${event.id}/crew/bus/${driver.id}`));
    await renderApp({ user: driver, path: `/manage/events/${event.id}/bus` });

    await switchBroadcastOn();

    expect(screen.queryByRole("button", { name: /Add route|Edit route|Add stop/ })).toBeNull();
  });

  test("keeps the screen awake only while broadcasting", async () => {
    const { services } = await renderEditor();

    await switchBroadcastOn();
    await waitFor(() => expect(services.keepAwakeTags.size).toBe(1));

    await setSwitch(BROADCAST_SWITCH, false);
    expect(services.keepAwakeTags.size).toBe(0);
  });

  test("stops and explains when the location permission is revoked", async () => {
    const { services, listRoutes } = await renderEditor();
    await switchBroadcastOn();

    await setAppState("background");
    services.location.setPermission("denied");
    await setAppState("active");

    expect(await screen.findByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
    expect(screen.queryByText(BROADCAST_INDICATOR)).toBeNull();
    await waitFor(async () => expect(await listRoutes()).toMatchObject([{ broadcaster: null }]));
  });

  test("does not start without a position fix", async () => {
    const { services } = await renderEditor();
    services.location.getCurrentPosition.mockRejectedValue(new Error("location services are disabled"));

    await setSwitch(BROADCAST_SWITCH, true);

    expect(await screen.findByText(/couldn't find your location/)).toBeOnTheScreen();
    expect(screen.getByRole("switch", { name: BROADCAST_SWITCH })).not.toBeChecked();
  });

  test("takes over another broadcast after confirmation", async () => {
    const { route, listRoutes } = await renderEditor();
    await startBroadcast(route, await fixtures.createUser({ name: "Paco Ruiz", role: "staff" }));

    await setSwitch(BROADCAST_SWITCH, true);
    await screen.findByText("Paco Ruiz is already broadcasting this bus.");
    await pressButton("Take over");

    await screen.findByText(BROADCAST_INDICATOR);
    expect(await listRoutes()).toMatchObject([{ broadcaster: { id: fixtures.staff.id } }]);
  });

  test("stops when another phone takes over", async () => {
    const { route } = await renderEditor();
    await switchBroadcastOn();

    await setAppState("background");
    await startBroadcast(route, await fixtures.createUser({ role: "staff" }));
    await setAppState("active");

    expect(await screen.findByText("You're no longer broadcasting this bus.")).toBeOnTheScreen();
    expect(screen.getByRole("switch", { name: BROADCAST_SWITCH })).not.toBeChecked();
  });
});
