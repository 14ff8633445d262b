import { requireData } from "@rueda/dev-api/client/ApiClient";
import { getLocalTime } from "@rueda/shared/rules/eventTime";
import { act, screen, waitFor } from "@testing-library/react-native";

import { createDoorFixture, getCheckedInAt, openScanner, scanAtAnotherDoor } from "../support/doorSteps";
import { createFakeDeviceServices } from "../support/fakeDeviceServices";
import { fillField, pressButton } from "../support/interactions";
import { network } from "../support/network";
import { renderApp, setAppState } from "../support/renderApp";
import { fixtures } from "../support/testApi";

/** Reports `code` in consecutive camera frames, without a render between them. */
function reportFrames(code: string, frameCount: number) {
  const { onScan } = screen.getByTestId("scanner-view", { includeHiddenElements: true }).props;
  return act(async () => {
    for (let frame = 0; frame < frameCount; frame += 1) onScan(code);
  });
}

describe("scanning", () => {
  test("acceptance check 6: the first scan is valid and the second is already checked in", async () => {
    const { booking, event, scanCode } = await openScanner({
      ...(await createDoorFixture()),
      doorCrew: await fixtures.createUser({ role: "staff" })
    });

    await scanCode(booking.qrToken);
    expect(await screen.findByText("Valid")).toBeOnTheScreen();
    await pressButton("Scan next");
    await scanCode(booking.qrToken);

    const expectedTime = getLocalTime(new Date(await getCheckedInAt(booking)), event.timeZone);
    expect(await screen.findByText(`Already checked in at ${expectedTime}`)).toBeOnTheScreen();
  });

  test("sends one request for 30 identical camera callbacks and keeps Valid on screen", async () => {
    const { booking, scanRoute } = await openScanner(await createDoorFixture());

    await reportFrames(booking.qrToken, 15);
    await screen.findByText("Valid");
    await reportFrames(booking.qrToken, 15);

    expect(await getCheckedInAt(booking)).not.toBeNull();
    expect(network.countRequests(scanRoute)).toBe(1);
    expect(screen.getByText("Valid")).toBeOnTheScreen();
  });

  test("ignores a code that is still in view after its result is dismissed", async () => {
    const { booking, scanCode } = await openScanner(await createDoorFixture());
    await scanCode(booking.qrToken);
    await screen.findByText("Valid");
    const frozenClock = jest.spyOn(Date, "now").mockReturnValue(Date.now());
    await scanCode(booking.qrToken);
    await pressButton("Scan next");

    await scanCode(booking.qrToken);
    frozenClock.mockRestore();
    await scanCode("next code");

    expect(await screen.findByText("Unknown code")).toBeOnTheScreen();
  });

  test("shows the name, room option, extras and outstanding balance of a valid scan", async () => {
    const eventFixture = await fixtures.createEventFixture();
    const extras = [{ extraId: eventFixture.extra.id, size: "M", qty: 2 }];
    const { booking, scanCode } = await openScanner(await createDoorFixture({ eventFixture, extras }));

    await scanCode(booking.qrToken);

    for (const text of ["Ana García", "Single room", /^2 × T-shirt.*M/, "€240.00 still to pay"]) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  test("accepts a paid booking and returns to the camera by itself", async () => {
    const { booking, scanCode } = await openScanner(await createDoorFixture({ paidCents: 30_000 }));

    await scanCode(booking.qrToken);

    const verdict = await screen.findByText("Valid");
    await waitFor(() => expect(verdict).not.toBeOnTheScreen());
  });

  test("gives the reason for a code from another event", async () => {
    const { booking: otherBooking } = await fixtures.createBookingFixture({ paidCents: 100 });
    const { scanCode } = await openScanner(await createDoorFixture());

    await scanCode(otherBooking.qrToken);

    expect(await screen.findByRole("alert")).toHaveTextContent(/Invalid.*Code for another event/);
  });

  test("plays a distinct haptic for each result", async () => {
    const { booking, scanCode, services } = await openScanner(await createDoorFixture());

    for (const code of [booking.qrToken, booking.qrToken, "unknown"]) {
      await scanCode(code);
      await pressButton("Scan next");
    }

    expect(services.haptics.playFeedback.mock.calls.flat()).toEqual(["success", "warning", "error"]);
  });

  test("counts a valid scan", async () => {
    const { booking, scanCode } = await openScanner(await createDoorFixture());

    await scanCode(booking.qrToken);
    await pressButton("Scan next");

    expect(screen.getByText("1 of 1 checked in")).toBeOnTheScreen();
  });

  test("undoes a check-in from its result", async () => {
    const { booking, scanCode } = await openScanner(await createDoorFixture());
    await scanCode(booking.qrToken);

    await pressButton("Undo entry");
    await pressButton("Undo check-in");

    expect(await screen.findByText("0 of 1 checked in")).toBeOnTheScreen();
    expect(await getCheckedInAt(booking)).toBeNull();
  });

  test("switches the torch on", async () => {
    await openScanner(await createDoorFixture());

    await pressButton("Torch");

    expect(screen.getByTestId("scanner-view")).toHaveProp("isTorchOn", true);
  });

  test("starts the camera after a denied permission is granted in Settings", async () => {
    const { doorCrew, scannerPath } = await createDoorFixture();
    const services = createFakeDeviceServices();
    services.scanner.setPermission("denied");
    services.links.openSettings.mockImplementation(async () => services.scanner.setPermission("granted"));
    await renderApp({ user: doorCrew, path: scannerPath, services });

    await pressButton("Open Settings");
    await setAppState("active");

    expect(await screen.findByTestId("scanner-view")).toBeOnTheScreen();
  });
});

describe("guest list", () => {
  test("checks in a guest who is found without accents and in any word order", async () => {
    const fixture = await createDoorFixture();
    const { booking } = await fixtures.createConfirmedAttendee(fixture, { name: "María de la Cruz Díaz" });
    await openScanner(fixture);
    await pressButton("Find by name");
    await screen.findByText("Ana García");

    await fillField("Name or booking number", "diaz maria");
    await waitFor(() => expect(screen.queryByText("Ana García")).toBeNull());
    await pressButton(/María de la Cruz Díaz/);
    await pressButton("Check in");

    expect(await screen.findByText("Valid")).toBeOnTheScreen();
    expect(await getCheckedInAt(booking)).not.toBeNull();
  });

  test("undoes a check-in from another door", async () => {
    const fixture = await createDoorFixture();
    await scanAtAnotherDoor(fixture.booking);
    await openScanner(fixture);
    await pressButton("Find by name");

    await pressButton(/Ana García/);
    await pressButton("Undo check-in");

    await screen.findByText("Check-in undone");
    expect(await getCheckedInAt(fixture.booking)).toBeNull();
  });
});

describe("crew", () => {
  async function openCrewScreen(event) {
    const user = await fixtures.createUser({ role: "staff" });
    await renderApp({ user, path: `/manage/events/${event.id}/crew` });
  }

  test("lets a user whom staff add to the door reach the scanner without a Manage tab", async () => {
    const { event } = await fixtures.createBookingFixture({ paidCents: 100 });
    const volunteer = await fixtures.createUser({ name: "Víctor Voluntario" });
    await openCrewScreen(event);
    await pressButton("Add to the door");
    await pressButton(/Víctor Voluntario/);
    await screen.findByRole("button", { name: "Remove Víctor Voluntario" });

    await renderApp({ user: volunteer });
    await screen.findByText("Scan at the door");
    expect(screen.queryByLabelText("Manage")).toBeNull();
    await pressButton(/Scan at the door/);

    expect(await screen.findByText("0 of 1 checked in")).toBeOnTheScreen();
  });

  test("leads bus crew to the broadcast and not to the scanner", async () => {
    const { event } = await fixtures.createEventFixture();
    const busCrew = await fixtures.createUser();
    await requireData(fixtures.staff.put(`/events/${event.id}/crew/bus/${busCrew.id}`));
    await requireData(fixtures.staff.post(`/events/${event.id}/bus-routes`, { name: "From Madrid" }));
    await renderApp({ user: busCrew });
    await screen.findByText("Share the bus position");
    expect(screen.queryByText("Scan at the door")).toBeNull();

    await pressButton(/Share the bus position/);

    expect(await screen.findByRole("switch")).toBeOnTheScreen();
  });

  test("closes the scanner to a member whom staff remove", async () => {
    const { event, doorCrew, scannerPath } = await createDoorFixture();
    await openCrewScreen(event);
    await pressButton("Remove Dora Puerta");
    await pressButton("Remove");
    await waitFor(() => expect(screen.queryByText(/Dora Puerta/)).toBeNull());

    await renderApp({ user: doorCrew, path: scannerPath });

    expect(await screen.findByText("You're not on this door")).toBeOnTheScreen();
  });

  test("deletes the guest list when a removed member scans", async () => {
    const { booking, crewPath, scanCode, store } = await openScanner(await createDoorFixture());
    await requireData(fixtures.staff.delete(crewPath));

    await scanCode(booking.qrToken);

    await waitFor(() => expect(store.getState().guestLists).toEqual({}));
  });
});
