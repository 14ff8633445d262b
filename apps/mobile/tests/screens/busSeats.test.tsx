import { createSeatedRoute } from "@rueda/api/tests/boarding/busFixtures";
import { requireData } from "@rueda/dev-api/client/ApiClient";
import { screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

import { fillField, pressButton, pressLabel, pressText } from "../support/interactions";
import { network } from "../support/network";
import { renderApp } from "../support/renderApp";
import { fixtures } from "../support/testApi";

/** A €25 route from Atocha and Getafe, and a €300 booking that has a seat from Atocha when `hasSeat`. */
async function createSeatFixture({ hasSeat = true } = {}) {
  const eventFixture = await fixtures.createEventFixture();
  const route = await createSeatedRoute(fixtures.staff, eventFixture.event, "From Madrid", [
    "Atocha",
    "Getafe"
  ]);
  const busStopIds = hasSeat ? [route.stops[0].id] : [];
  return { ...(await fixtures.createBookingFixture({ eventFixture, paidCents: 100, busStopIds })), route };
}

async function openMyBooking(options = {}) {
  const fixture = await createSeatFixture(options);
  const app = await renderApp({ user: fixture.attendee, path: `/bookings/${fixture.booking.id}` });
  return { ...fixture, ...app, getBooking: () => fixture.attendee.getBooking(fixture.booking.id) };
}

async function openBusEditor() {
  const fixture = await createSeatFixture();
  const app = await renderApp({ user: fixtures.staff, path: `/manage/events/${fixture.event.id}/bus` });
  return { ...fixture, ...app };
}

describe("My booking", () => {
  test("opens the stop in the platform's maps app while offline", async () => {
    const { services } = await openMyBooking();
    await screen.findByText("Atocha");
    await network.setOffline(true);

    await pressButton("Open in Maps");

    expect(services.links.openUrl).toHaveBeenCalledWith(
      Platform.select({
        ios: "https://maps.apple.com/?ll=40.4,-3.7&q=Atocha",
        android: "geo:40.4,-3.7?q=40.4,-3.7(Atocha)"
      })
    );
  });

  test("adds one seat when the first response is lost", async () => {
    const { booking, getBooking } = await openMyBooking({ hasSeat: false });
    await pressText("Add a bus seat");
    await pressText("Getafe");
    const restoreRoute = network.interceptRoute(`POST /bookings/${booking.id}/bus-seats`, "drop-response");
    await pressButton("Add seat");
    await screen.findByRole("alert");
    restoreRoute();

    await pressButton("Add seat");

    await screen.findByText("Seat added");
    expect(await getBooking()).toMatchObject({
      totalCents: 32_500,
      busSeats: [{ stop: { name: "Getafe" } }]
    });
  });

  test("changes the stop at the sold price after the route's price has risen", async () => {
    const { attendee, booking, route } = await createSeatFixture();
    await requireData(fixtures.staff.patch(`/bus-routes/${route.id}`, { priceCents: 4_000 }));
    await renderApp({ user: attendee, path: `/bookings/${booking.id}` });

    await pressButton("Change stop");
    await pressText("Getafe");
    await pressButton("Save");

    await screen.findByText("Stop changed");
    expect(await attendee.getBooking(booking.id)).toMatchObject({
      totalCents: 32_500,
      busSeats: [{ stop: { name: "Getafe" } }]
    });
  });
});

describe("bus editor", () => {
  test("creates a route with seats and a price", async () => {
    await openBusEditor();

    await pressButton("Add route");
    await fillField("Route name", "From Seville");
    await fillField(/^Seats/, "46");
    await fillField(/^Price per seat/, "18.50");
    await pressButton("Save");

    expect(await screen.findByText("0 of 46 sold · €18.50")).toBeOnTheScreen();
  });

  test("explains why seatCount cannot be below the sold seats", async () => {
    await openBusEditor();

    await pressButton("Edit route");
    await fillField(/^Seats/, "0");
    await pressButton("Save");

    expect(await screen.findByText(/with 1 already booked/)).toBeOnTheScreen();
  });

  test("creates the return route from its departure time", async () => {
    const { services } = await openBusEditor();

    await pressButton("More for From Madrid");
    await pressText("Create return route");
    await pressLabel(/^Time/);
    await services.confirmDateTime("18:00");
    await pressButton("Create route");

    expect(await screen.findByText("From Madrid (return)")).toBeOnTheScreen();
  });

  test("asks for the passengers' new stop before deleting theirs", async () => {
    const { attendee, booking } = await openBusEditor();
    await pressText("Atocha");
    await pressButton("Delete stop");
    await pressButton("Delete");

    await pressLabel(/^Their new stop/);
    await pressText("Getafe · From Madrid");
    await pressButton("Move and delete");

    await screen.findByText("Passengers moved");
    expect((await attendee.getBooking(booking.id)).busSeats).toMatchObject([{ stop: { name: "Getafe" } }]);
  });

  test("shares a route's passenger list", async () => {
    const { services, booking } = await openBusEditor();
    const { shareFile } = services.fileSharing;

    await pressButton("More for From Madrid");
    await pressText("Export passengers (CSV)");

    await waitFor(() => expect(shareFile).toHaveBeenCalled());
    expect(Buffer.from(shareFile.mock.lastCall[0].content).toString()).toContain(booking.reference);
  });
});
