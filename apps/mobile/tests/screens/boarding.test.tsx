import { createSeatedRoute } from "@rueda/api/tests/boarding/busFixtures";
import { requireData } from "@rueda/dev-api/client/ApiClient";
import { addDaysToDate, getLocalDate } from "@rueda/shared/rules/eventTime";
import { screen, waitFor } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";

import { getCheckedInAt, waitUntilUploaded } from "../support/doorSteps";
import { pressButton, pressText } from "../support/interactions";
import { network } from "../support/network";
import { renderApp } from "../support/renderApp";
import { fixtures } from "../support/testApi";

/** An event in two days. Ana and Bruno have seats on `route`, and Celia has one on another route. */
async function createBusFixture() {
  const today = getLocalDate(await fixtures.getServerTime(), "Europe/Madrid");
  const eventFixture = await fixtures.createEventFixture({
    startDate: addDaysToDate(today, 2),
    lastDueDate: today
  });
  const { event } = eventFixture;
  const route = await createSeatedRoute(fixtures.staff, event, "From Madrid", ["Atocha", "Getafe"]);
  const otherRoute = await createSeatedRoute(fixtures.staff, event, "From Seville", ["Santa Justa"]);

  async function bookSeat(name, stop) {
    const attendee = await fixtures.createUser({ name });
    return fixtures.createBookingFixture({ eventFixture, attendee, paidCents: 100, busStopIds: [stop.id] });
  }
  const ana = await bookSeat("Ana García", route.stops[1]);
  const bruno = await bookSeat("Bruno Díaz", route.stops[0]);
  const celia = await bookSeat("Celia Cruz", otherRoute.stops[0]);

  const busCrew = await fixtures.createUser();
  await requireData(fixtures.staff.put(`/events/${event.id}/crew/bus/${busCrew.id}`));
  return { event, route, ana, bruno, celia, busCrew };
}

async function openBoarding() {
  const fixture = await createBusFixture();
  const path = `/manage/events/${fixture.event.id}/boarding?routeId=${fixture.route.id}`;
  const app = await renderApp({ user: fixture.busCrew, path });
  await screen.findByText("0 of 2 on board");
  return { ...fixture, ...app };
}

async function listBoardedNames(route) {
  const passengers = await requireData(fixtures.staff.get(`/bus-routes/${route.id}/passengers`));
  return passengers.filter(({ seats }) => seats[0].boarding).map(({ name }) => name);
}

test("lists the route's passengers by stop", async () => {
  await openBoarding();

  const texts = screen.getAllByText(/Atocha|Getafe|Ana|Bruno|Celia/).map(({ props }) => props.children);

  expect(texts.join("\n")).toMatch(/Atocha\nBruno Díaz\n.*Getafe\nAna García$/);
});

test("calls the passenger who is still missing after another phone's scan", async () => {
  const { route, ana, bruno, services } = await openBoarding();
  const body = { id: randomUUID(), qrToken: ana.booking.qrToken };
  await requireData(fixtures.staff.post(`/bus-routes/${route.id}/boardings`, body));
  await screen.findByText("1 of 2 on board");

  await pressText("Missing");
  await pressButton("Call Bruno Díaz");

  expect(screen.queryByText("Ana García")).toBeNull();
  expect(services.links.openUrl).toHaveBeenCalledWith(`tel:${bruno.attendee.user.phone}`);
});

test("boards by name and by code from an offline cold start, and leaves the entry unused", async () => {
  const { event, route, ana, busCrew } = await createBusFixture();
  const { services, store, restartApp } = await renderApp({ user: busCrew });
  await waitFor(() => expect(store.getState().passengerLists).toHaveProperty([event.id]));
  await network.setOffline(true);
  const restartedApp = await restartApp();
  await pressButton(/Board the passengers/);

  await pressText("Bruno Díaz");
  await pressButton("Scan codes");
  await services.scanCode(ana.booking.qrToken);
  await pressButton("Scan next");

  expect(screen.getByText("2 of 2 on board")).toBeOnTheScreen();
  await network.setOffline(false);
  await waitUntilUploaded(restartedApp.store);
  expect(await listBoardedNames(route)).toEqual(["Ana García", "Bruno Díaz"]);
  expect(await getCheckedInAt(ana.booking)).toBeNull();
});

test("tells another bus's passenger their route and stop offline", async () => {
  const { celia, services } = await openBoarding();
  await network.setOffline(true);
  await pressButton("Scan codes");

  await services.scanCode(celia.booking.qrToken);

  for (const text of ["Booked on another bus", "From Seville", /^Santa Justa/]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test.each([{ isOffline: false }, { isOffline: true }])(
  "undoes a boarding with isOffline $isOffline",
  async ({ isOffline }) => {
    const { route, store } = await openBoarding();
    await network.setOffline(isOffline);
    await pressText("Bruno Díaz");

    await pressText(/^On board since/);
    await pressButton("Mark as missing");

    await screen.findByText("0 of 2 on board");
    await network.setOffline(false);
    await waitUntilUploaded(store);
    expect(await listBoardedNames(route)).toEqual([]);
  }
);
