import { randomUUID } from "node:crypto";

import { requireData } from "@rueda/dev-api/client/ApiClient";
import { screen, waitFor } from "@testing-library/react-native";

import { pressButton, pressText } from "../support/interactions";
import { renderWithoutSignals } from "../support/renderWithoutSignals";
import { fixtures } from "../support/testApi";

test("Booking asks again with the new total when the price has risen", async () => {
  const { event, roomOption } = await fixtures.createEventFixture({ priceCents: 43_000 });
  const attendee = await fixtures.createUser();
  const { services } = await renderWithoutSignals(attendee, `/events/${event.id}/book`);
  await pressText("Single room");
  await requireData(fixtures.staff.patch(`/room-options/${roomOption.id}`, { priceCents: 48_000 }));

  await pressButton("Book and pay €430.00");

  expect(await screen.findByRole("button", { name: "Book and pay €480.00" })).toBeOnTheScreen();
  expect(screen.getByText(/changed from €430.00 to €480.00/)).toBeOnTheScreen();
  expect(services.checkoutBrowser.openCheckout).not.toHaveBeenCalled();
});

test("Add extras asks again with the new total when the price has risen", async () => {
  const { attendee, booking, extra } = await fixtures.createBookingFixture({ paidCents: 30_000 });
  await renderWithoutSignals(attendee, `/bookings/${booking.id}/extras`);
  await pressText("M");
  await requireData(fixtures.staff.patch(`/extras/${extra.id}`, { priceCents: 2_500 }));

  await pressButton("Add to my booking");
  await screen.findByText(/changed from €320.00 to €325.00/);
  await screen.findByText("€25.00");
  await pressButton("Add to my booking");

  expect(await screen.findByText("€300 of €325 paid")).toBeOnTheScreen();
});

test("Change booking reports a dinner that was bought meanwhile, and keeps it", async () => {
  const eventFixture = await fixtures.createEventFixture({
    extras: [
      { name: "T-shirt", priceCents: 2_000, sizes: ["M"], stock: 5 },
      { name: "Dinner", priceCents: 3_500, sizes: [], stock: 5 }
    ]
  });
  const { attendee, booking, event } = await fixtures.createBookingFixture({ eventFixture });
  await renderWithoutSignals(fixtures.staff, `/manage/bookings/${booking.id}/change`);
  await pressText("M");
  const extras = [{ extraId: event.extras[1].id, qty: 1 }];
  await requireData(attendee.post(`/bookings/${booking.id}/extras`, { id: randomUUID(), extras }));

  await pressButton("Save");
  await screen.findByText(/Extras: 1 × Dinner/);
  await pressButton("Save");
  await screen.findByText("Saved");

  expect((await attendee.getBooking(booking.id)).extras).toMatchObject([
    { name: "Dinner" },
    { name: "T-shirt" }
  ]);
});

test("approving a cancellation that was just withdrawn shows the reason", async () => {
  const { attendee, booking } = await fixtures.createBookingFixture();
  const requestPath = `/bookings/${booking.id}/cancellation-request`;
  await requireData(attendee.post(requestPath));
  await renderWithoutSignals(fixtures.staff, `/manage/bookings/${booking.id}`);
  await pressButton("Approve");
  await requireData(attendee.delete(requestPath));

  await pressButton("Cancel the booking");
  await waitFor(() => expect(screen.queryByText("Approve", { includeHiddenElements: true })).toBeNull());

  expect(screen.getByText(/was withdrawn/)).toBeOnTheScreen();
});
