import { requireData } from "@rueda/dev-api/client/ApiClient";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { fillField, pressButton, pressLabel, pressText } from "../support/interactions";
import { network } from "../support/network";
import { renderApp } from "../support/renderApp";
import { fixtures } from "../support/testApi";

/** Opens the form with the event's first room option selected. */
async function openBookingForm({ event, roomOption }, query = "") {
  const attendee = await fixtures.createUser();
  await renderApp({ user: attendee, path: `/events/${event.id}/book?roomOptionId=${roomOption.id}${query}` });
  return attendee;
}

/** Adds the €35 route "Madrid" and returns its stop "Atocha". */
async function createBusStop({ event }, seatCount = 10) {
  const { staff } = fixtures;
  const route = await requireData(
    staff.post(`/events/${event.id}/bus-routes`, { name: "Madrid", seatCount, priceCents: 3_500 })
  );
  const stop = { name: "Atocha", lat: 40.4, lng: -3.7, time: `${event.startDate}T07:00:00.000Z` };
  return requireData(staff.post(`/bus-routes/${route.id}/stops`, stop));
}

async function createCodeEventFixture() {
  const eventFixture = await fixtures.createEventFixture();
  await requireData(
    fixtures.staff.post(`/events/${eventFixture.event.id}/discount-codes`, { code: "SALSA", percent: 10 })
  );
  return eventFixture;
}

async function selectBusStop() {
  await pressButton("Boarding stop: Madrid");
  await pressText("Atocha");
}

async function selectCash() {
  await pressText("Cash");
  await pressButton("Collaborator");
  await pressText("Yoel Marrero");
}

test("lists a named pass with its price step outside Accommodation", async () => {
  const priceSteps = [{ startDate: "2090-02-01", priceCents: 19_900 }];
  const roomOptions = [
    {
      type: "pass",
      name: "Full pass",
      description: "Every party",
      priceCents: 17_900,
      priceSteps,
      capacity: 5
    }
  ];

  await openBookingForm(await fixtures.createEventFixture({ startDate: "2090-06-02", roomOptions }));

  expect(await screen.findByRole("radio", { name: /Full pass/ })).toHaveTextContent(
    /Every party.*€179 until 31 January, then €199/
  );
  expect(screen.queryByText("Accommodation")).toBeNull();
});

test("books by bank transfer on one screen, with the minimum first payment and no collaborator", async () => {
  await requireData(
    fixtures.staff.patch("/organiser-settings", {
      accountHolder: "Rueda SL",
      iban: "ES9121000418450200051332"
    })
  );
  const attendee = await openBookingForm(await fixtures.createEventFixture({ minFirstPaymentCents: 5_000 }));
  await screen.findByText("A first payment of at least €50 confirms the booking.");

  await pressText("Bank transfer");
  await pressButton("Confirm booking");

  expect(await screen.findByText(/^ES91 2100/)).toBeOnTheScreen();
  expect((await attendee.get("/me/bookings")).data).toMatchObject([
    { method: "bank_transfer", collaboratorId: null }
  ]);
});

test("keeps the seat when the system's back action reopens the previous step, and books it", async () => {
  const eventFixture = await fixtures.createEventFixture();
  await createBusStop(eventFixture);
  await openBookingForm(eventFixture);
  await pressButton("Continue");
  await selectBusStop();

  await act(() => router.back());
  await screen.findByRole("progressbar", { name: "Step 1 of 3" });
  await pressButton("Continue");
  await pressButton("Continue");
  await selectCash();
  await pressButton("Confirm booking");

  expect(await screen.findByText("€0 of €335 paid")).toBeOnTheScreen();
  expect(screen.getByText("Bus seat: Madrid, from Atocha")).toBeOnTheScreen();
});

test("returns to the bus step when the last seat is taken meanwhile", async () => {
  const eventFixture = await fixtures.createEventFixture();
  const stop = await createBusStop(eventFixture, 1);
  await openBookingForm(eventFixture);
  await pressButton("Continue");
  await selectBusStop();
  await pressButton("Continue");
  await fixtures.createBookingFixture({ eventFixture, busStopIds: [stop.id] });

  await pressButton("Book and pay €335.00");

  expect(await screen.findByRole("progressbar", { name: "Step 2 of 3" })).toBeOnTheScreen();
  expect(screen.getByRole("alert")).toHaveTextContent("There aren't enough seats left on Madrid.");
});

test("applies the code parameter and lists its discount in My booking", async () => {
  await openBookingForm(await createCodeEventFixture(), "&code=salsa");
  await screen.findByText("Code SALSA is applied to the total.");

  await pressButton("Continue");
  await selectCash();
  await pressButton("Confirm booking");

  expect(await screen.findByText("€0 of €270 paid")).toBeOnTheScreen();
  expect(screen.getByText("Code SALSA")).toBeOnTheScreen();
});

test("applies a typed code instead of booking at the full price", async () => {
  await openBookingForm(await createCodeEventFixture());
  await pressButton("Continue");
  await fillField("Discount code", "sal sa");

  await pressButton("Book and pay €300.00");

  expect(await screen.findByRole("button", { name: "Book and pay €270.00" })).toBeOnTheScreen();
  expect(network.countRequests("POST /bookings")).toBe(0);
});

test("requires acceptance of the conditions, and keeps the accepted text after an edit", async () => {
  const eventFixture = await fixtures.createEventFixture({ conditions: "Refunds until May." });
  await openBookingForm(eventFixture);
  await pressButton("Continue");
  await selectCash();
  await pressButton("Continue");
  await pressButton("Confirm booking");
  await screen.findByText("Accept the booking conditions to continue.", { includeHiddenElements: true });

  await pressLabel("I accept the booking conditions");
  await pressButton("Confirm booking");
  await screen.findByText("Pending");
  await requireData(fixtures.staff.patch(`/events/${eventFixture.event.id}`, { conditions: "No refunds." }));
  await pressButton(/Booking conditions/);

  expect(await screen.findByText("Refunds until May.")).toBeOnTheScreen();
});

test("staff add a seat in Change booking", async () => {
  const fixture = await fixtures.createBookingFixture();
  await createBusStop(fixture);
  await renderApp({ user: fixtures.staff, path: `/manage/bookings/${fixture.booking.id}/change` });

  await selectBusStop();
  await pressButton("Save");

  expect(await screen.findByText("€0 of €335 paid")).toBeOnTheScreen();
});
