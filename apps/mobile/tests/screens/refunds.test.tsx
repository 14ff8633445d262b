import { fireEvent, screen } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";

import { fillField, pressButton } from "../support/interactions";
import { openEventTool } from "../support/openEventTool";
import { renderApp } from "../support/renderApp";
import { fixtures } from "../support/testApi";

async function createCancelledFixture() {
  const fixture = await fixtures.createBookingFixture({ paidCents: 15_900 });
  await fixtures.cancelBooking(fixture);
  return fixture;
}

function recordRefund(booking, amountCents) {
  return fixtures.staff.post(`/bookings/${booking.id}/refunds`, { id: randomUUID(), amountCents });
}

test("shows the attendee €25.25 to be refunded, and then the refund", async () => {
  const { attendee, booking } = await fixtures.createBookingFixture({
    totalCents: 30_000,
    paidCents: 15_000
  });
  await fixtures.staff.patch(`/bookings/${booking.id}`, { discountCents: 17_525, note: "Volunteer" });
  await renderApp({ user: attendee, path: `/bookings/${booking.id}` });
  await screen.findByText("€25.25 to be refunded");
  expect(screen.getByText("€124.75 of €124.75 paid")).toBeOnTheScreen();

  await recordRefund(booking, 2_525);

  expect((await screen.findByText("Refunded")).parent).toHaveTextContent("Refunded€25.25");
});

test("removes a booking from the refund list when its remainder is retained", async () => {
  const { event, booking } = await createCancelledFixture();
  await recordRefund(booking, 12_900);
  await openEventTool(event, "/refunds");

  await pressButton("Retain");
  await fillField("Reason", "Cancellation fee");
  await pressButton("Record retained amount");

  await screen.findByText("Nothing to refund");
  expect((await fixtures.staff.getBooking(booking.id)).retainedCents).toBe(3_000);
});

test("asks again when a colleague records a refund while the sheet is open", async () => {
  const { event, booking } = await createCancelledFixture();
  await openEventTool(event, "/refunds");
  await pressButton("Mark as refunded");
  await fillField("Amount refunded", "40");
  await recordRefund(booking, 4_000);

  await pressButton("Record refund");
  await screen.findByText(/changed from €159.00 to €119.00/);
  await pressButton("Record refund");

  expect(await screen.findByText("€79.00")).toBeOnTheScreen();
});

test("exports a refund with the method that staff chose", async () => {
  const { event } = await createCancelledFixture();
  await openEventTool(event, "/refunds");

  await pressButton("Mark as refunded");
  await pressButton(/Payment method/);
  await fireEvent.press(await screen.findByText("Bizum"));
  await pressButton("Record refund");

  await screen.findByText("Nothing to refund");
  const response = await fixtures.staff.fetchResponse("GET", `/events/${event.id}/exports/payments.csv`);
  expect(await response.text()).toContain("refund,bizum");
});

test("makes a voided refund due again", async () => {
  const { booking } = await createCancelledFixture();
  await recordRefund(booking, 15_900);
  await renderApp({ user: fixtures.staff, path: `/manage/bookings/${booking.id}` });

  await pressButton("Void the entry of €159.00");
  await fillField("Reason", "Wrong dancer");
  await pressButton("Void €159.00");

  expect(await screen.findByText("€159.00 to be refunded")).toBeOnTheScreen();
});
