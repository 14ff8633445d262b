import AsyncStorage from "@react-native-async-storage/async-storage";
import { requireData } from "@rueda/dev-api/client/ApiClient";
import { BYTES_PER_MEGABYTE, MAX_PAGE_SIZE } from "@rueda/shared/limits";
import { hashQrToken } from "@rueda/shared/rules/entry";
import { screen, waitFor } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";

import { queuedScanUndone, scanQueueSlice, scansDequeued } from "../../src/store/checkIn/scanQueueSlice";
import {
  createDoorFixture,
  getCheckedInAt,
  openScanner,
  scanAtAnotherDoor,
  waitUntilUploaded
} from "../support/doorSteps";
import { pressButton, pressLabel } from "../support/interactions";
import { network } from "../support/network";
import { renderApp } from "../support/renderApp";
import { submitSignIn } from "../support/sessionSteps";
import { fixtures } from "../support/testApi";

async function openScannerOffline(fixture) {
  const scanner = await openScanner(fixture);
  await network.setOffline(true);
  return scanner;
}

/** Leaves the phone offline, with the admission of `fixture.booking` in its queue. */
async function admitOffline(fixture) {
  const scanner = await openScannerOffline(fixture);
  await scanner.scanCode(fixture.booking.qrToken);
  await screen.findByText("Valid");
  await pressButton("Scan next");
  return scanner;
}

describe("validation", () => {
  test("reports the second scan of a queued admission as used", async () => {
    const { booking, scanCode } = await admitOffline(await createDoorFixture());

    await scanCode(booking.qrToken);

    expect(await screen.findByText(/^Already checked in at /)).toBeOnTheScreen();
  });

  test("reports a code that another door admitted before the signal was lost as used", async () => {
    const { booking, scanCode } = await openScanner(await createDoorFixture());
    await scanAtAnotherDoor(booking);
    await screen.findByText("1 of 1 checked in");
    await network.setOffline(true);

    await scanCode(booking.qrToken);

    expect(await screen.findByText(/^Already checked in at /)).toBeOnTheScreen();
  });

  test("gives the reason for an unpaid booking", async () => {
    const { booking, scanCode } = await openScannerOffline(await createDoorFixture({ paidCents: 0 }));

    await scanCode(booking.qrToken);

    expect(await screen.findByText("Booking not paid")).toBeOnTheScreen();
  });

  test("refuses a code that holds the token's hash instead of the token", async () => {
    const { booking, scanCode } = await openScannerOffline(await createDoorFixture());

    await scanCode(hashQrToken(booking.qrToken));

    expect(await screen.findByText("Not on this event's guest list")).toBeOnTheScreen();
  });

  test("validates from a cold start although the scanner was never opened online", async () => {
    const { event, booking, doorCrew } = await createDoorFixture();
    await fixtures.startEvent(event);
    const { services, store, restartApp } = await renderApp({ user: doorCrew });
    await waitFor(() => expect(store.getState().guestLists).toHaveProperty([event.id]));
    await waitFor(() => expect(store.getState().offlineCache).toHaveProperty([`getEvent("${event.id}")`]));
    await network.setOffline(true);
    await restartApp();

    await pressButton(/Scan at the door/);
    await services.scanCode(booking.qrToken);

    expect(await screen.findByText("Valid")).toBeOnTheScreen();
  });

  test("validates a guest on the second page of the list", async () => {
    const fixture = await createDoorFixture();
    const attendee = await fixtures.createUser();
    for (let index = 0; index < MAX_PAGE_SIZE; index += 1) {
      const booking = await requireData(attendee.createBooking({ roomOptionId: fixture.roomOption.id }));
      await fixtures.cancelBooking({ attendee, booking });
    }
    const { booking, scanCode } = await openScannerOffline(fixture);

    await scanCode(booking.qrToken);

    expect(await screen.findByText("Valid")).toBeOnTheScreen();
  });

  test("restores a list of 10,000 guests from storage rows below Android's 2 MB limit", async () => {
    const { event, doorCrew, scannerPath } = await createDoorFixture();
    const [guest] = await requireData(doorCrew.get(`/events/${event.id}/guests`));
    const data = Array.from({ length: 10_000 }, () => ({ ...guest, bookingId: randomUUID() }));
    network.interceptRoute(`GET /events/${event.id}/guests`, {
      status: 200,
      body: { data, nextCursor: null }
    });
    const { restartApp } = await renderApp({ user: doorCrew, path: scannerPath });
    await screen.findByText("0 of 10,000 checked in");
    await network.setOffline(true);

    await restartApp({ path: scannerPath });

    expect(await screen.findByText("0 of 10,000 checked in")).toBeOnTheScreen();
    const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(Math.max(...rows.map(([, value]) => Buffer.byteLength(value)))).toBeLessThan(
      2 * BYTES_PER_MEGABYTE
    );
  });

  test("gives no verdict without a guest list", async () => {
    const { event, booking, doorCrew, scannerPath } = await createDoorFixture();
    network.interceptRoute(`GET /events/${event.id}/guests`, { status: 503 });
    const { services } = await renderApp({ user: doorCrew, path: scannerPath });
    await screen.findByText(/^The guest list isn't on this phone yet/);
    await network.setOffline(true);

    await services.scanCode(booking.qrToken);

    expect(await screen.findByText(/^This code can't be checked/)).toBeOnTheScreen();
  });
});

describe("Wi-Fi without an uplink", () => {
  test("decides from the list before the request's own timeout", async () => {
    const { booking, scanCode, scanRoute } = await openScanner(await createDoorFixture());
    network.interceptRoute(scanRoute, "no-response");
    const fetchSpy = jest.spyOn(globalThis, "fetch");

    await scanCode(booking.qrToken);
    await screen.findByText("Valid");

    const [, { signal }] = fetchSpy.mock.calls.find(([url]) => url.endsWith("/scans"));
    fetchSpy.mockRestore();
    expect(signal.aborted).toBe(false);
  });

  test("waits for the server on the first scan only", async () => {
    const fixture = await createDoorFixture();
    const second = await fixtures.createConfirmedAttendee(fixture);
    const { event, scanCode, scanRoute } = await openScanner(fixture);
    network.interceptRoute(scanRoute, "no-response");
    network.interceptRoute(`POST /events/${event.id}/offline-scans`, "no-response");

    for (const { booking } of [fixture, second]) {
      await scanCode(booking.qrToken);
      await pressButton("Scan next");
    }

    expect(screen.getByText("2 scans waiting to upload")).toBeOnTheScreen();
    expect(network.countRequests(scanRoute)).toBe(1);
  });

  test("reports no duplicate when only the response to a scan was lost", async () => {
    const { event, booking, scanCode, scanRoute, store } = await openScanner(await createDoorFixture());
    network.interceptRoute(scanRoute, "drop-response");

    await scanCode(booking.qrToken);
    await screen.findByText("Checked against the offline list");

    await waitUntilUploaded(store);
    expect(await requireData(fixtures.staff.get(`/events/${event.id}/scan-conflicts`))).toEqual([]);
  });

  test("accepts the rescan of an unlisted code whose first response was lost", async () => {
    const scanner = await openScanner(await createDoorFixture());
    const { booking } = await fixtures.createConfirmedAttendee(scanner);
    const restoreRoute = network.interceptRoute(scanner.scanRoute, "drop-response");
    await scanner.scanCode(booking.qrToken);
    await screen.findByText("Invalid");
    await pressButton("Scan next");
    restoreRoute();

    await scanner.scanCode(booking.qrToken);

    expect(await screen.findByText("Valid")).toBeOnTheScreen();
  });
});

describe("queue", () => {
  test("survives a restart and uploads outside the scanner", async () => {
    const { booking, restartApp } = await admitOffline(await createDoorFixture());
    const { store } = await restartApp();
    await screen.findByText("1 scan waiting to upload");

    await network.setOffline(false);

    await waitUntilUploaded(store);
    expect(await getCheckedInAt(booking)).not.toBeNull();
  });

  test("uploads a check-in by name", async () => {
    const { booking, store } = await openScannerOffline(await createDoorFixture());
    await pressButton("Find by name");
    await pressButton(/Ana García/);
    await pressButton("Check in");
    await screen.findByText("Valid");

    await network.setOffline(false);

    await waitUntilUploaded(store);
    expect(await getCheckedInAt(booking)).not.toBeNull();
  });

  test("leaves no check-in after an offline undo", async () => {
    const { booking, scanCode, store } = await openScannerOffline(await createDoorFixture());
    await scanCode(booking.qrToken);
    await pressButton("Undo entry");
    await pressButton("Undo check-in");
    await screen.findByText("0 of 1 checked in");

    await network.setOffline(false);

    await waitUntilUploaded(store);
    expect(await getCheckedInAt(booking)).toBeNull();
  });

  test("keeps a scan that is undone during its upload", () => {
    const uploadedScan = { id: randomUUID(), isUndone: false };
    const queue = scanQueueSlice.reducer([uploadedScan], queuedScanUndone(uploadedScan.id));

    const remainingScans = scanQueueSlice.reducer(queue, scansDequeued([uploadedScan]));

    expect(remainingScans).toEqual([{ id: uploadedScan.id, isUndone: true }]);
  });

  test("keeps the earlier scan of two offline phones and shows the other as a duplicate", async () => {
    const { event, booking } = await admitOffline(await createDoorFixture());
    const sentAt = new Date();
    const laterScan = {
      id: randomUUID(),
      bookingId: booking.id,
      tokenHash: hashQrToken(booking.qrToken),
      scannedAt: sentAt
    };
    await requireData(
      fixtures.staff.post(`/events/${event.id}/offline-scans`, { sentAt, scans: [laterScan] })
    );

    await network.setOffline(false);
    await pressButton("1 to review");

    expect(await screen.findByText("Code admitted twice")).toBeOnTheScreen();
    expect(screen.getByText(fixtures.staff.user.name)).toBeOnTheScreen();
  });

  test("shows an admission whose booking was cancelled in the meantime", async () => {
    const scanner = await admitOffline(await createDoorFixture());
    await fixtures.cancelBooking(scanner);

    await network.setOffline(false);
    await pressButton("1 to review");

    expect(await screen.findByText("Booking cancelled")).toBeOnTheScreen();
  });

  test("keeps the scans and says why when the server refuses the upload", async () => {
    const { crewPath } = await admitOffline(await createDoorFixture());
    await requireData(fixtures.staff.delete(crewPath));
    await pressButton("Back");

    await network.setOffline(false);

    expect(await screen.findByRole("alert")).toHaveTextContent(
      /1 scan waiting to upload.*no longer on the door crew/
    );
  });

  test("warns before sign-out discards the scans", async () => {
    await admitOffline(await createDoorFixture());
    await pressButton("Back");
    await pressLabel("Profile");

    await pressButton("Sign out");

    expect(await screen.findByText(/^Signing out deletes unsent scans/)).toBeOnTheScreen();
  });

  test("uploads after the session expires and the user signs in again", async () => {
    const { event, booking, doorCrew, store } = await admitOffline(await createDoorFixture());
    const refusal = { status: 401, body: { error: { code: "UNAUTHENTICATED" } } };
    const restoreRoute = network.interceptRoute(`POST /events/${event.id}/offline-scans`, refusal);
    network.interceptRoute("POST /auth/refresh", refusal);
    await network.setOffline(false);
    await screen.findByLabelText("E-mail");
    restoreRoute();

    await submitSignIn(doorCrew.user.email);

    await waitUntilUploaded(store);
    expect(await getCheckedInAt(booking)).not.toBeNull();
  });
});
