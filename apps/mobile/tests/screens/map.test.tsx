import { requireData } from "@rueda/dev-api/client/ApiClient";
import { connectUsers } from "@rueda/dev-api/client/connectUsers";
import { getEventEnd } from "@rueda/shared/rules/eventTime";
import { act, screen, waitFor } from "@testing-library/react-native";
import { addHours } from "date-fns/addHours";
import { subHours } from "date-fns/subHours";
import { locationsApi } from "../../src/api/locationsApi";
import { createFakeDeviceServices } from "../support/fakeDeviceServices";
import { fillField, pressButton, pressText, setSwitch } from "../support/interactions";
import { network } from "../support/network";
import { renderApp, setAppState } from "../support/renderApp";
import { setDeviceTime } from "../support/setDeviceTime";
import { fixtures } from "../support/testApi";

const SHARING_SWITCH = "Share my location";
const SHARING_INDICATOR = "Sharing your location with your group";
const poolside = { lat: 38.5366, lng: -0.1124 };
const ballroom = { kind: "class", name: "Salón Habana", lat: 38.5378, lng: -0.1122 };

/** An event with one venue point, in which Ana and Bruno are connected and Carla has no connection. */
async function createMapFixture({ isRunning = true } = {}) {
  const inTwoDays = new Date(Date.now() + 2 * 86_400_000).toISOString().slice(0, 10);
  const eventFixture = await fixtures.createEventFixture({ startDate: inTwoDays });
  const { event } = eventFixture;
  const [ana, bruno, carla] = await Promise.all(
    ["Ana", "Bruno", "Carla"].map(async (name) => {
      const { attendee } = await fixtures.createConfirmedAttendee(eventFixture, { name, listed: true });
      return attendee;
    })
  );
  await connectUsers(event.id, ana, bruno);
  await requireData(fixtures.staff.post(`/events/${event.id}/venue-points`, ballroom));
  if (isRunning) await fixtures.startEvent(event);
  return { event, ana, bruno, carla, path: `/events/${event.id}/hub/map` };
}

function enableSharing(user, event) {
  return requireData(user.put(`/events/${event.id}/location-share`, { enabled: true, ...poolside }));
}

function listPositions(user, event) {
  return requireData(user.get(`/events/${event.id}/locations`));
}

function createServicesWithPermission() {
  const services = createFakeDeviceServices();
  services.location.setPermission("granted");
  return services;
}

function getPeopleOnMap(services) {
  return services.getMapMarkers().flatMap(({ kind, label }) => (kind === "person" ? [label] : []));
}

describe("Map", () => {
  test("acceptance check 8: connected attendees see each other and a third sees neither", async () => {
    const { event, ana, bruno, carla, path } = await createMapFixture();
    await enableSharing(bruno, event);

    const anaApp = await renderApp({ user: ana, path });
    await setSwitch(SHARING_SWITCH, true);
    await waitFor(() => expect(getPeopleOnMap(anaApp.services)).toEqual(["You", "Bruno"]));

    const brunoApp = await renderApp({ user: bruno, path, services: createServicesWithPermission() });
    await waitFor(() => expect(getPeopleOnMap(brunoApp.services)).toEqual(["You", "Ana"]));

    const carlaApp = await renderApp({ user: carla, path });
    await waitFor(() =>
      expect(
        locationsApi.endpoints.listGroupPositions.select(event.id)(carlaApp.store.getState()).isSuccess
      ).toBe(true)
    );
    await screen.findByText("Salón Habana");
    expect(getPeopleOnMap(carlaApp.services)).toEqual([]);
  });

  test("selects the marker of a pressed row", async () => {
    const { ana, path } = await createMapFixture();
    const { services } = await renderApp({ user: ana, path });

    await pressText("Salón Habana");

    expect(screen.getByTestId("map-view")).toHaveProp("selectedMarkerId", services.getMapMarkers()[0].id);
  });

  test("keeps the marker list when the tiles fail", async () => {
    const { ana, path } = await createMapFixture();
    const { services } = await renderApp({ user: ana, path });

    await services.failMapLoad();

    expect(screen.getByText("The map couldn't load.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /Salón Habana/ })).toBeEnabled();
  });

  test("shows the venue but no group position after an offline restart", async () => {
    const { event, ana, bruno, path } = await createMapFixture();
    await enableSharing(bruno, event);
    const { restartApp } = await renderApp({ user: ana, path });
    await screen.findByText("Bruno");

    await network.setOffline(true);
    await restartApp({ path });

    expect(await screen.findByText("Salón Habana")).toBeOnTheScreen();
    expect(screen.queryByText("Bruno")).toBeNull();
  });
});

describe("Share my location", () => {
  test("acceptance check 7: the switch is disabled, with an explanation, before the event runs", async () => {
    const { ana, path } = await createMapFixture({ isRunning: false });

    await renderApp({ user: ana, path });

    expect(await screen.findByRole("switch", { name: SHARING_SWITCH })).toBeDisabled();
    expect(screen.getByText(/^Available from .+, while the event is running\.$/)).toBeOnTheScreen();
  });

  test("is off by default and reads no position", async () => {
    const { ana, path } = await createMapFixture();

    const { services } = await renderApp({ user: ana, path });

    expect(await screen.findByRole("switch", { name: SHARING_SWITCH })).not.toBeChecked();
    expect(services.location.getCurrentPosition).not.toHaveBeenCalled();
  });

  test("explains a denied permission and links to Settings", async () => {
    const { ana, path } = await createMapFixture();
    const { services } = await renderApp({ user: ana, path });
    services.location.setPermission("denied");

    await setSwitch(SHARING_SWITCH, true);
    await pressButton("Open Settings");

    expect(screen.getByText(/isn't allowed to use your location/)).toBeOnTheScreen();
    expect(screen.getByRole("switch", { name: SHARING_SWITCH })).not.toBeChecked();
    expect(services.links.openSettings).toHaveBeenCalledTimes(1);
  });

  /** Launches Ana's app with sharing on, and waits for its first position update. */
  async function renderSharingApp({ event, ana, bruno, path }) {
    await enableSharing(ana, event);
    const app = await renderApp({ user: ana, path, services: createServicesWithPermission() });
    await waitFor(async () => expect(await listPositions(bruno, event)).not.toMatchObject([poolside]));
    return app;
  }

  test("shows the indicator outside the hub", async () => {
    await renderSharingApp({ ...(await createMapFixture()), path: "/profile" });

    expect(screen.getByText(SHARING_INDICATOR)).toBeOnTheScreen();
  });

  test("sends a new position after 60 seconds, outside the hub", async () => {
    const fixture = await createMapFixture();
    const setIntervalSpy = jest.spyOn(globalThis, "setInterval");
    const { services } = await renderSharingApp({ ...fixture, path: "/profile" });
    const minuteTimers = setIntervalSpy.mock.calls.filter(([, intervalMs]) => intervalMs === 60_000);
    setIntervalSpy.mockRestore();
    services.location.getCurrentPosition.mockResolvedValue({ lat: 40, lng: -3 });

    await act(async () => minuteTimers.forEach(([callback]) => callback()));

    await waitFor(async () =>
      expect(await listPositions(fixture.bruno, fixture.event)).toMatchObject([{ lat: 40, lng: -3 }])
    );
  });

  test("switching off removes the indicator and the position", async () => {
    const fixture = await createMapFixture();
    await renderSharingApp(fixture);

    await setSwitch(SHARING_SWITCH, false);

    expect(screen.queryByText(SHARING_INDICATOR)).toBeNull();
    await waitFor(async () => expect(await listPositions(fixture.bruno, fixture.event)).toEqual([]));
  });

  test("completes an offline switch-off after a restart", async () => {
    const fixture = await createMapFixture();
    const { restartApp, services } = await renderSharingApp(fixture);
    await screen.findByRole("switch", { name: SHARING_SWITCH });
    await network.setOffline(true);
    await setSwitch(SHARING_SWITCH, false);
    services.location.getCurrentPosition.mockClear();

    await restartApp();
    await network.setOffline(false);

    await waitFor(async () => expect(await listPositions(fixture.bruno, fixture.event)).toEqual([]));
    expect(services.location.getCurrentPosition).not.toHaveBeenCalled();
  });

  test("switches off when the permission is revoked in the background", async () => {
    const fixture = await createMapFixture();
    const { services } = await renderSharingApp(fixture);

    await setAppState("background");
    services.location.setPermission("denied");
    await setAppState("active");

    await waitFor(async () => expect(await listPositions(fixture.bruno, fixture.event)).toEqual([]));
  });

  test("explains a revoked permission and links to Settings", async () => {
    const { services } = await renderSharingApp(await createMapFixture());

    await setAppState("background");
    services.location.setPermission("denied");
    await setAppState("active");
    await pressButton("Open Settings");

    expect(screen.getAllByText(/lost the location permission/)).not.toHaveLength(0);
    expect(services.links.openSettings).toHaveBeenCalledTimes(1);
  });

  test("says that the position is still visible until a refused switch-off succeeds", async () => {
    const fixture = await createMapFixture();
    await renderSharingApp(fixture);
    const restoreRoute = network.interceptRoute(`PUT /events/${fixture.event.id}/location-share`, {
      status: 500
    });
    await setSwitch(SHARING_SWITCH, false);
    await screen.findByText(/your group can still see your last position/);

    restoreRoute();
    await setAppState("background");
    await setAppState("active");

    await waitFor(() => expect(screen.queryByText(/last position/)).toBeNull());
    expect(await listPositions(fixture.bruno, fixture.event)).toEqual([]);
  });

  test("ends sharing and removes the group's markers after the event's last midnight, offline", async () => {
    const fixture = await createMapFixture();
    await enableSharing(fixture.bruno, fixture.event);
    const eventEnd = getEventEnd(await requireData(fixture.ana.get(`/events/${fixture.event.id}`)));
    // A session that runs past midnight keeps the hub open.
    const session = {
      title: "Farewell social",
      room: ballroom.name,
      start: subHours(eventEnd, 1),
      end: addHours(eventEnd, 3)
    };
    await requireData(fixtures.staff.post(`/events/${fixture.event.id}/programme`, session));
    const setIntervalSpy = jest.spyOn(globalThis, "setInterval");
    const { services } = await renderSharingApp(fixture);
    await screen.findByText("Bruno");
    await network.setOffline(true);
    const clockTimers = setIntervalSpy.mock.calls.filter(([, intervalMs]) => intervalMs === 30_000);
    setIntervalSpy.mockRestore();

    setDeviceTime(eventEnd.toISOString());
    await act(async () => clockTimers.forEach(([callback]) => callback()));
    jest.useRealTimers();

    expect(screen.getByText("The event is over, so sharing has ended.")).toBeOnTheScreen();
    expect(getPeopleOnMap(services)).toEqual([]);
    expect(screen.queryByText(/Sharing your location|still visible/)).toBeNull();
  });

  test("removes the indicator when the server refuses an update", async () => {
    const fixture = await createMapFixture();
    await renderSharingApp(fixture);
    const body = { error: { code: "EVENT_NOT_RUNNING", message: "event has status finished" } };
    network.interceptRoute(`PUT /events/${fixture.event.id}/location-share/position`, { status: 409, body });

    await setAppState("background");
    await setAppState("active");

    await waitFor(() => expect(screen.queryByText(SHARING_INDICATOR)).toBeNull());
  });
});

describe("Venue editor", () => {
  async function renderEditor() {
    const { event } = await fixtures.createEventFixture();
    const pointsPath = `/events/${event.id}/venue-points`;
    await requireData(fixtures.staff.post(pointsPath, ballroom));
    const { services } = await renderApp({ user: fixtures.staff, path: `/manage/events/${event.id}/venue` });
    await screen.findByText("Salón Habana");
    return { services, listPoints: () => requireData(fixtures.staff.get(pointsPath)) };
  }

  test("adds a point where the map was pressed", async () => {
    const { services, listPoints } = await renderEditor();

    await pressButton("Add place");
    await pressText("Key point");
    await fillField("Name", "Pool bar");
    await services.pressMap(poolside);
    await pressButton("Save");

    expect(await screen.findByText("Pool bar")).toBeOnTheScreen();
    expect(await listPoints()).toMatchObject([ballroom, { kind: "key", name: "Pool bar", ...poolside }]);
  });

  test("requires a position", async () => {
    await renderEditor();

    await pressButton("Add place");
    await fillField("Name", "Pool bar");
    await pressButton("Save");

    expect(await screen.findByText("Tap the map or use your location.")).toBeOnTheScreen();
  });

  test("moves a point to the phone's position", async () => {
    const { services, listPoints } = await renderEditor();
    services.location.getCurrentPosition.mockResolvedValue(poolside);

    await pressText("Salón Habana");
    await pressButton("Use my location");
    await pressButton("Save");

    await waitFor(async () => expect(await listPoints()).toMatchObject([{ ...ballroom, ...poolside }]));
  });

  test("deletes a point after confirmation", async () => {
    await renderEditor();

    await pressText("Salón Habana");
    await pressButton("Delete place");
    await pressButton("Delete");

    expect(await screen.findByText("No places yet")).toBeOnTheScreen();
  });
});
