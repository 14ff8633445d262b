import { randomUUID } from "node:crypto";

import { fireEvent, screen } from "@testing-library/react-native";

import { fillField, pressButton } from "../support/interactions";
import { network } from "../support/network";
import { queueCheckoutOutcome } from "../support/paymentSteps";
import { renderApp } from "../support/renderApp";
import { waitUntilIdle } from "../support/sessionSteps";
import { fixtures } from "../support/testApi";

async function fetchBookingsByName(attendee) {
  const { data: bookings } = await attendee.get("/me/bookings?includeCompanions=true");
  return Object.fromEntries(bookings.map((booking) => [booking.attendeeName, booking]));
}

/** Confirmed bookings for Ana García and her companion Luis Pérez. */
async function createCoupleFixture() {
  const eventFixture = await fixtures.createEventFixture();
  const companion = {
    id: randomUUID(),
    name: "Luis Pérez",
    roomOptionId: eventFixture.roomOption.id,
    extras: []
  };
  const fixture = await fixtures.createBookingFixture({
    eventFixture,
    companions: [companion],
    paidCents: 100
  });
  await fixture.attendee.payByCard(companion.id, 100);
  return { ...fixture, companionBooking: await fixture.attendee.getBooking(companion.id) };
}

test("books a companion with their own extra and pays both first instalments in one checkout", async () => {
  const { event, roomOption } = await fixtures.createEventFixture();
  const attendee = await fixtures.createUser();
  const { services } = await renderApp({
    user: attendee,
    path: `/events/${event.id}/book?roomOptionId=${roomOption.id}`
  });
  queueCheckoutOutcome(services, "succeed");

  await pressButton("Add a companion");
  await fillField("Full name", "Luis Pérez");
  await fireEvent.press(screen.getAllByRole("button", { name: "T-shirt, size L" }).at(-1));
  await pressButton("Add");
  await pressButton("2 instalments");
  await pressButton("Book and pay €310.00");
  await pressButton("Done");

  expect(await screen.findByText(/Confirmed · €160 left to pay/)).toBeOnTheScreen();
  expect(services.checkoutBrowser.openCheckout).toHaveBeenCalledTimes(1);
  expect(await fetchBookingsByName(attendee)).toMatchObject({
    "Ana García": { paidCents: 15_000, extras: [] },
    "Luis Pérez": { paidCents: 16_000, extras: [{ size: "L" }] }
  });
});

test("shows a companion's QR code after a restart without a network", async () => {
  const { attendee, booking, companionBooking } = await createCoupleFixture();
  const { restartApp } = await renderApp({ user: attendee, path: "/bookings" });
  await screen.findByText("For Luis Pérez");
  await network.setOffline(true);
  await restartApp({ path: `/bookings/${booking.id}/qr` });

  await pressButton("Luis Pérez");

  expect(screen.getByText(`Single room · ${companionBooking.reference}`)).toBeOnTheScreen();
});

test("requests the cancellation of the companion's booking only", async () => {
  const { attendee, companionBooking } = await createCoupleFixture();
  await renderApp({ user: attendee, path: `/bookings/${companionBooking.id}` });
  await screen.findByText("Luis Pérez can't make it?");

  await pressButton("Cancel");
  await pressButton("Request cancellation");

  await screen.findByText("Cancellation requested");
  expect(await fetchBookingsByName(attendee)).toMatchObject({
    "Ana García": { cancellationRequestedAt: null },
    "Luis Pérez": { cancellationRequestedAt: expect.any(String) }
  });
});

test("offers Book to a user whose only active booking is a companion's", async () => {
  const fixture = await createCoupleFixture();
  await fixtures.cancelBooking(fixture);

  const { store } = await renderApp({ user: fixture.attendee, path: `/events/${fixture.event.id}` });
  await screen.findByText("Single room");
  await waitUntilIdle(store);

  expect(screen.getByRole("button", { name: "Book" })).toBeEnabled();
});
