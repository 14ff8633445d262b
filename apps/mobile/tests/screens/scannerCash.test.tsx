import { requireData } from "@rueda/dev-api/client/ApiClient";
import { fireEvent, screen } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";

import { createDoorFixture, openScanner } from "../support/doorSteps";
import { fillField, pressButton, pressText } from "../support/interactions";
import { network } from "../support/network";
import { fixtures } from "../support/testApi";

/** A running event whose collaborator scans. The guest owes €178. */
async function createSellerFixture() {
  const roomOptions = [
    { type: "single", priceCents: 30_000, capacity: 5 },
    { type: "pass", name: "Party pass", priceCents: 4_500, capacity: 5 }
  ];
  const eventFixture = await fixtures.createEventFixture({ roomOptions });
  const { event, collaborator } = eventFixture;
  const fixture = await createDoorFixture({ eventFixture, paidCents: 12_200 });
  await requireData(fixtures.staff.put(`/events/${event.id}/crew/door/${collaborator.id}`));
  await fixtures.startEvent(event);
  return { ...fixture, volunteer: fixture.doorCrew, doorCrew: collaborator };
}

async function getHeldCents({ event, doorCrew }) {
  return (await requireData(fixtures.staff.get(`/events/${event.id}/cash-accounts/${doorCrew.id}`)))
    .heldCents;
}

let pressSpy;
beforeEach(() => void (pressSpy = jest.spyOn(fireEvent, "press")));
afterEach(() => pressSpy.mockRestore());

describe("selling", () => {
  test("sells a pass, takes the cash and checks in within 6 taps", async () => {
    const scanner = await openScanner(await createSellerFixture());

    await pressButton("Sell");
    await fillField("Full name", "Rosa Vidal");
    await pressText("Party pass");
    await pressButton("Take €45 and check in");
    await screen.findByText("€45.00 recorded");
    await pressButton("Scan next");

    expect(pressSpy.mock.calls.length).toBeLessThanOrEqual(6);
    expect(screen.getByText("1 of 2 checked in")).toBeOnTheScreen();
    expect(await getHeldCents(scanner)).toBe(4_500);
  });

  test("stores one sale when the seller retries after a lost response", async () => {
    const scanner = await openScanner(await createSellerFixture());
    const restoreRoute = network.interceptRoute(
      `POST /events/${scanner.event.id}/door-sales`,
      "drop-response"
    );
    await pressButton("Sell");
    await fillField("Full name", "Rosa Vidal");
    await pressText("Party pass");
    await pressButton("Take €45 and check in");
    await screen.findByText(/^Rosa Vidal is already on the list/);
    restoreRoute();

    await pressButton("Take €45 and check in");

    await screen.findByText("Valid");
    expect(await getHeldCents(scanner)).toBe(4_500);
  });

  test("sells an extra to a guest who has a booking", async () => {
    const scanner = await openScanner(await createSellerFixture());
    await scanner.scanCode(scanner.booking.qrToken);

    await pressButton("Sell extras");
    await pressButton("T-shirt, size M");
    await pressButton("Take €20 in cash");

    expect(await screen.findByRole("checkbox", { name: /1 × T-shirt/ })).not.toBeChecked();
    expect(await getHeldCents(scanner)).toBe(2_000);
  });

  test("offers neither selling nor collecting to crew who may not record cash", async () => {
    const fixture = await createSellerFixture();
    const { scanCode } = await openScanner({ ...fixture, doorCrew: fixture.volunteer });
    expect(screen.queryByText("Sell")).toBeNull();

    await scanCode(fixture.booking.qrToken);

    await screen.findByText("€178.00 still to pay");
    expect(screen.queryByText(/^(Sell|Collect)/)).toBeNull();
  });
});

describe("collecting", () => {
  test("collects the balance and returns to the camera in 3 taps", async () => {
    const scanner = await openScanner(await createSellerFixture());
    await scanner.scanCode(scanner.booking.qrToken);

    await pressButton("Collect €178");
    await pressButton("Confirm €178.00");
    await screen.findByText("€178.00 recorded");
    expect(screen.queryByText("€178.00 still to pay")).toBeNull();
    await pressButton("Scan next");

    expect(pressSpy).toHaveBeenCalledTimes(3);
    expect(await getHeldCents(scanner)).toBe(17_800);
  });

  test("offers the new balance when it changes before the confirmation", async () => {
    const { booking, collaborator, scanCode } = await openScanner(await createSellerFixture());
    await scanCode(booking.qrToken);
    await pressButton("Collect €178");
    await requireData(collaborator.createCashPayment(booking.id, { id: randomUUID(), amountCents: 7_800 }));

    await pressButton("Confirm €178.00");

    expect(await screen.findByRole("button", { name: "Confirm €100.00" })).toBeOnTheScreen();
  });

  test("lets unassigned staff assign themselves and collect", async () => {
    const doorCrew = await fixtures.createUser({ role: "staff" });
    const scanner = await openScanner({ ...(await createSellerFixture()), doorCrew });
    await scanner.scanCode(scanner.booking.qrToken);

    await pressButton("Collect €178");
    await pressButton("Add me as a collaborator");
    await pressButton("Confirm €178.00");

    await screen.findByText("€178.00 recorded");
    expect(await getHeldCents(scanner)).toBe(17_800);
  });
});
