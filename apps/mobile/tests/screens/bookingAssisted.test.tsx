import { screen } from "@testing-library/react-native";

import { fillField, pressButton } from "../support/interactions";
import { network } from "../support/network";
import { renderApp } from "../support/renderApp";
import { fixtures } from "../support/testApi";

async function openAddBooking(user, event, name = "Marta Ruiz") {
  await renderApp({ user, path: `/manage/events/${event.id}/add-booking` });
  await fillField("Full name", name);
}

async function fetchEventBookings(event) {
  return (await fixtures.staff.get(`/events/${event.id}/bookings`)).data;
}

test("a collaborator adds a booking with a name and the first cash, and opens it", async () => {
  const { event, collaborator } = await fixtures.createEventFixture();
  await openAddBooking(collaborator, event);

  await fillField("Cash received now", "50");
  await pressButton("Add and record €50.00");

  expect(await screen.findByText("€50 of €300 paid")).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Marta Ruiz" })).toBeOnTheScreen();
});

test("stores the last bed and its cash once when the response is lost and retried", async () => {
  const { event, collaborator } = await fixtures.createEventFixture({ capacity: 1 });
  await openAddBooking(collaborator, event);
  await fillField("Cash received now", "50");
  const restoreRoute = network.interceptRoute("POST /bookings", "drop-response");
  await pressButton("Add and record €50.00");
  await screen.findByRole("alert");

  restoreRoute();
  await pressButton("Try again");

  await screen.findByText("€50 of €300 paid");
  expect(await fetchEventBookings(event)).toMatchObject([{ name: "Marta Ruiz", paidCents: 5_000 }]);
});

test("reports a stored booking whose cash request failed, and records the cash on retry", async () => {
  const { event, collaborator } = await fixtures.createEventFixture();
  await openAddBooking(collaborator, event);
  await fillField("Cash received now", "50");
  let restoreRoute;
  network.delayResponse("POST /bookings", async () => {
    const [booking] = await fetchEventBookings(event);
    restoreRoute ??= network.interceptRoute(`POST /bookings/${booking.id}/cash-payments`, { status: 500 });
  });
  await pressButton("Add and record €50.00");
  await screen.findByText("The booking was added, but its cash has no receipt yet");

  restoreRoute();
  await pressButton("Try again");

  expect(await screen.findByText("€50 of €300 paid")).toBeOnTheScreen();
});

test("stores no booking when the cash exceeds the total", async () => {
  const { event, collaborator } = await fixtures.createEventFixture();
  await openAddBooking(collaborator, event);

  await fillField("Cash received now", "350");
  await pressButton("Add and record €350.00");

  expect(await screen.findByRole("alert")).toHaveTextContent(/€300\.00/);
  expect(await fetchEventBookings(event)).toEqual([]);
});

test("warns about an active booking with the same name", async () => {
  const { event, collaborator, booking } = await fixtures.createBookingFixture();

  await openAddBooking(collaborator, event, "ana garcia");

  expect(await screen.findByText(`Ana García · ${booking.reference}`)).toBeOnTheScreen();
});

test("staff add an artist as a paid booking with a private note", async () => {
  const { event } = await fixtures.createEventFixture();
  await openAddBooking(fixtures.staff, event);

  await fillField("Agreed price", "0");
  await fillField("Private note", "DJ on Saturday");
  await pressButton("Add booking");

  expect(await screen.findByText(`Booked by ${fixtures.staff.user.name}`)).toBeOnTheScreen();
  expect(await screen.findByText("DJ on Saturday")).toBeOnTheScreen();
  expect(await fetchEventBookings(event)).toMatchObject([{ status: "paid", totalCents: 0 }]);
});

test("shows a concurrent note before overwriting it", async () => {
  const { booking } = await fixtures.createBookingFixture();
  await renderApp({ user: fixtures.staff, path: `/manage/bookings/${booking.id}` });
  await pressButton("Add a private note");
  await fillField("Note", "Ground floor");
  await fixtures.staff.put(`/bookings/${booking.id}/note`, { text: "Arrives late" });

  await pressButton("Save");
  await screen.findByText(/• Note: Arrives late/);
  await pressButton("Save");

  expect(await screen.findByRole("button", { name: /Ground floor/ })).toBeOnTheScreen();
});
