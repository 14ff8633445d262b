import { requireData } from "@rueda/dev-api/client/ApiClient";
import { screen, waitFor } from "@testing-library/react-native";

import { fillField, pressButton, pressLabel, pressText } from "../support/interactions";
import { network } from "../support/network";
import { renderApp } from "../support/renderApp";
import { fixtures } from "../support/testApi";

const madrid = { lat: 40.4066, lng: -3.6903 };

/** The bus editor, with one stop on Saturday 3 April 2027 at 23:00 in Madrid. */
async function openBusEditor() {
  const { staff } = fixtures;
  const { event } = await fixtures.createEventFixture();
  const routesPath = `/events/${event.id}/bus-routes`;
  const route = await requireData(staff.post(routesPath, { name: "Night bus" }));
  const stop = await requireData(
    staff.post(`/bus-routes/${route.id}/stops`, { ...madrid, name: "Hotel", time: "2027-04-03T21:00:00Z" })
  );
  const { services } = await renderApp({ user: staff, path: `/manage/events/${event.id}/bus` });

  async function fillNewStop(time) {
    await pressButton("Add stop");
    await fillField("Stop name", "Beach");
    await pressLabel(/^Time/);
    await services.confirmDateTime(time);
    await services.pressMap(madrid);
  }

  return {
    route,
    stop,
    fillNewStop,
    listStops: async () => (await requireData(staff.get(routesPath)))[0].stops
  };
}

async function saveSheet() {
  await pressButton("Save");
  await waitFor(() => expect(screen.queryByRole("button", { name: "Save" })).toBeNull());
}

async function saveWithLostResponse(route) {
  const restoreRoute = network.interceptRoute(route, "drop-response");
  await pressButton("Save");
  await screen.findByRole("alert");
  restoreRoute();
}

describe("bus editor", () => {
  test("offers the next day for a stop at 00:30 after one at 23:00", async () => {
    const { fillNewStop, listStops } = await openBusEditor();
    await fillNewStop("00:30");

    await pressButton("Move to Sun 4 Apr");
    await saveSheet();

    expect((await listStops()).at(-1)).toMatchObject({ name: "Beach", time: "2027-04-03T22:30:00.000Z" });
  });

  test("stores one stop when its response is lost and the save is repeated", async () => {
    const { route, fillNewStop, listStops } = await openBusEditor();
    await fillNewStop("23:30");
    await saveWithLostResponse(`POST /bus-routes/${route.id}/stops`);

    await saveSheet();

    expect(await listStops()).toMatchObject([{ name: "Hotel" }, { name: "Beach" }]);
  });

  test("shows a concurrent edit of a stop and then keeps both changes", async () => {
    const { stop, listStops } = await openBusEditor();
    await pressText("Hotel");
    await fillField("Stop name", "Hotel entrance");
    await fixtures.staff.put(`/bus-stops/${stop.id}`, { ...stop, time: "2027-04-03T16:15:00Z" });

    await pressButton("Save");
    await screen.findByText(/Time: Sat 3 Apr, 18:15/);
    await saveSheet();

    expect(await listStops()).toMatchObject([{ name: "Hotel entrance", time: "2027-04-03T16:15:00.000Z" }]);
  });

  test("keeps the error of a stop whose route was deleted", async () => {
    const { route } = await openBusEditor();
    await pressText("Hotel");
    await fixtures.staff.delete(`/bus-routes/${route.id}`);

    await pressButton("Save");

    await screen.findByText("No bus routes yet", { includeHiddenElements: true });
    expect(await screen.findByText(/It may have been removed/)).toBeOnTheScreen();
  });
});

test("stores one venue point when its response is lost and the save is repeated", async () => {
  const { event } = await fixtures.createEventFixture();
  const pointsPath = `/events/${event.id}/venue-points`;
  const { services } = await renderApp({ user: fixtures.staff, path: `/manage/events/${event.id}/venue` });
  await pressButton(/^Add/);
  await fillField("Name", "Pool bar");
  await services.pressMap(madrid);
  await saveWithLostResponse(`POST ${pointsPath}`);

  await saveSheet();

  expect(await requireData(fixtures.staff.get(pointsPath))).toHaveLength(1);
});
