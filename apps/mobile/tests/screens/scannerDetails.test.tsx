import { requireData } from "@rueda/dev-api/client/ApiClient";
import { hashQrToken } from "@rueda/shared/rules/entry";
import { screen } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";

import { createDoorFixture, openScanner, waitUntilUploaded } from "../support/doorSteps";
import { pressButton, pressText } from "../support/interactions";
import { network } from "../support/network";
import { fixtures } from "../support/testApi";

/** A guest in a "Sea view single", with one T-shirt. */
async function createShirtFixture() {
  const roomOptions = [{ type: "single", name: "Sea view single", priceCents: 30_000, capacity: 5 }];
  const eventFixture = await fixtures.createEventFixture({ roomOptions });
  return createDoorFixture({ eventFixture, extras: [{ extraId: eventFixture.extra.id, size: "M", qty: 1 }] });
}

function handOverAtAnotherDoor({ event, booking, extra }) {
  return requireData(
    fixtures.staff.post(`/events/${event.id}/extra-handovers`, {
      id: randomUUID(),
      bookingId: booking.id,
      tokenHash: hashQrToken(booking.qrToken),
      handover: { extraId: extra.id, size: "M", totalQty: 1 }
    })
  );
}

test("shows the option's name and the room number offline", async () => {
  const fixture = await createShirtFixture();
  await requireData(fixtures.staff.put(`/bookings/${fixture.booking.id}/room-number`, { roomNumber: "214" }));
  await openScanner(fixture);
  await network.setOffline(true);
  await pressButton("Find by name");

  await pressText(/^Sea view single · /);
  await pressButton("Check in");

  await screen.findByText("Valid");
  expect(screen.getByText("Sea view single")).toBeOnTheScreen();
  expect(screen.getByText("Room 214")).toBeOnTheScreen();
});

test("warns in the scanner and in the result outside the event's days", async () => {
  const { booking, scanCode } = await openScanner(await createDoorFixture());

  await scanCode(booking.qrToken);

  await screen.findByText("Valid");
  expect(screen.getAllByText("The event isn't on today")).toHaveLength(2);
});

test("shows another door a handover that was ticked offline", async () => {
  const fixture = await createShirtFixture();
  const { scanCode, store } = await openScanner(fixture);
  await network.setOffline(true);
  await scanCode(fixture.booking.qrToken);
  await pressText(/^1 × T-shirt/);
  await screen.findByText("Handed over");
  await network.setOffline(false);
  await waitUntilUploaded(store);

  const otherDoor = await openScanner({ ...fixture, doorCrew: await fixtures.createUser({ role: "staff" }) });
  await network.setOffline(true);
  await otherDoor.scanCode(fixture.booking.qrToken);

  expect(await screen.findByRole("checkbox", { name: /T-shirt/ })).toBeChecked();
});

test("warns when another door has just handed the extra over", async () => {
  const scanner = await openScanner(await createShirtFixture());
  network.interceptRoute(`GET /events/${scanner.event.id}/door-activity`, "no-response");
  await scanner.scanCode(scanner.booking.qrToken);
  await screen.findByText("Valid");
  await handOverAtAnotherDoor(scanner);

  await pressText(/^1 × T-shirt/);

  expect(await screen.findByText(/^Someone else has already handed this over/)).toBeOnTheScreen();
});

test("keeps the check-in when a tick is removed offline", async () => {
  const { event, booking, scanCode, store } = await openScanner(await createShirtFixture());
  await network.setOffline(true);
  await scanCode(booking.qrToken);
  await pressText(/^1 × T-shirt/);

  await pressText("Handed over");
  await pressButton("Remove tick");

  await screen.findByText("Tick when you hand it over");
  await network.setOffline(false);
  await waitUntilUploaded(store);
  const [guest] = await requireData(fixtures.staff.get(`/events/${event.id}/guests`));
  expect(guest).toMatchObject({ handovers: [], checkedInAt: expect.any(String) });
});
