import { requireData } from "@rueda/dev-api/client/ApiClient";
import { screen, waitFor } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";

import { renderApp } from "./renderApp";
import { fixtures } from "./testApi";

/** A €300 booking of which €100 is paid, and a member of its event's door crew. */
export async function createDoorFixture(bookingOptions = {}) {
  const fixture = await fixtures.createBookingFixture({ paidCents: 10_000, ...bookingOptions });
  const { id: eventId } = fixture.event;
  const doorCrew = await fixtures.createUser({ name: "Dora Puerta" });
  const crewPath = `/events/${eventId}/crew/door/${doorCrew.id}`;
  await requireData(fixtures.staff.put(crewPath));
  return {
    ...fixture,
    doorCrew,
    crewPath,
    scannerPath: `/manage/events/${eventId}/scanner`,
    scanRoute: `POST /events/${eventId}/scans`
  };
}

/** Resolves once the guest list is downloaded. */
export async function openScanner(fixture) {
  const app = await renderApp({ user: fixture.doorCrew, path: fixture.scannerPath });
  await screen.findByText(/^\d+ of \d+ checked in$/);
  return { ...fixture, ...app, scanCode: app.services.scanCode };
}

export function scanAtAnotherDoor({ eventId, qrToken }) {
  return requireData(fixtures.staff.post(`/events/${eventId}/scans`, { id: randomUUID(), qrToken }));
}

export async function getCheckedInAt(booking) {
  return (await fixtures.staff.getBooking(booking.id)).checkedInAt;
}

export function waitUntilUploaded(store) {
  return waitFor(() => expect(store.getState().scanQueue).toEqual([]));
}
