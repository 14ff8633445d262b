import { hashQrToken } from "@rueda/shared/rules/entry";
import { screen } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";

import { pressButton } from "../support/interactions";
import { network } from "../support/network";
import { openEventTool } from "../support/openEventTool";
import { waitUntilIdle } from "../support/sessionSteps";
import { fixtures } from "../support/testApi";

/** Bea Soler has accepted Ana García's €300 booking, of which €100 is paid. */
async function createAcceptedTransferFixture() {
  const fixture = await fixtures.createBookingFixture({ paidCents: 10_000 });
  const recipient = await fixtures.createUser({ name: "Bea Soler" });
  const id = randomUUID();
  await fixture.attendee.post(`/bookings/${fixture.booking.id}/transfers`, {
    id,
    email: recipient.user.email
  });
  const setState = (user, state) => user.patch(`/transfers/${id}`, { state });
  await setState(recipient, "accepted");
  return { ...fixture, setState };
}

test("shows why the approval of a withdrawn transfer failed, after its card is gone", async () => {
  const { event, attendee, setState } = await createAcceptedTransferFixture();
  const { store } = await openEventTool(event, "/transfers");
  await pressButton("Approve");
  await waitUntilIdle(store);
  network.setSocketDown(true);
  await setState(attendee, "withdrawn");

  await pressButton("Confirm");

  await screen.findByText("No open transfers");
  expect(screen.getByText(/This offer was withdrawn/)).toBeOnTheScreen();
});

test("explains a confirmation that closes because the transfer was withdrawn", async () => {
  const { event, attendee, setState } = await createAcceptedTransferFixture();
  await openEventTool(event, "/transfers");
  await pressButton("Approve");

  await setState(attendee, "withdrawn");

  expect(await screen.findByText("This transfer has changed in the meantime.")).toBeOnTheScreen();
});

test("disables Approve while the sender is owed a refund", async () => {
  const { event, booking } = await createAcceptedTransferFixture();
  await fixtures.staff.patch(`/bookings/${booking.id}`, { discountCents: 22_500, note: "Volunteer" });

  await openEventTool(event, "/transfers");

  await screen.findByText(/still owed €25.00/);
  expect(screen.getByRole("button", { name: "Approve" })).toBeDisabled();
});

test("names the previous holder under Scans to review", async () => {
  const { event, booking, setState } = await createAcceptedTransferFixture();
  await setState(fixtures.staff, "approved");
  const sentAt = (await fixtures.getServerTime()).toISOString();
  const scan = {
    id: randomUUID(),
    bookingId: booking.id,
    tokenHash: hashQrToken(booking.qrToken),
    scannedAt: sentAt
  };
  await fixtures.staff.post(`/events/${event.id}/offline-scans`, { sentAt, scans: [scan] });

  await openEventTool(event, "/scan-conflicts");

  await screen.findByText("Code no longer valid");
  expect(screen.getByText("Ana García")).toBeOnTheScreen();
});
