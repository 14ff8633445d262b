import { requireData, type ApiClient } from "@rueda/dev-api/client/ApiClient";
import { addDaysToDate } from "@rueda/shared/rules/eventTime";
import type { Booking } from "@rueda/shared/schemas/bookings";
import type { Event } from "@rueda/shared/schemas/events";
import type { RoomGuest } from "@rueda/shared/schemas/roomAssignments";
import type { Page } from "playwright-core";

import type { Scenario } from "../screenshots/Scenario.ts";
import { fillField, pressButton } from "../support/pageSteps.ts";
import { DRAFT_EVENT, findEventId, OPEN_EVENT, openEventTool, openTools } from "./manage.ts";

const CANCELLATION_NOTE = "The hotel has closed for repairs. We'll refund you by bank transfer this week.";

async function getEventPath(client: ApiClient) {
  return `/events/${await findEventId(client, OPEN_EVENT)}`;
}

async function saveAfterColleague(page: Page, client: ApiClient) {
  await fillField(page, "City", "Jerez");
  await requireData(client.patch(await getEventPath(client), { city: "El Puerto", maxInstalments: 6 }));
  await pressButton(page, "Save");
  await page.getByText(/City: El Puerto/).waitFor();
}

async function previewMove(page: Page, client: ApiClient) {
  const event = await requireData(client.get<Event>(await getEventPath(client)));
  const datesByLabel = {
    "First day": event.startDate,
    "Last day": event.endDate,
    "Last due date": event.lastDueDate
  };
  for (const [label, date] of Object.entries(datesByLabel)) {
    await pressButton(page, new RegExp(`^${label}`));
    await page.locator("input[type=date]").fill(addDaysToDate(date, -84));
    await pressButton(page, "Done");
  }
  await pressButton(page, "Save");
  await page.getByText("Check what changes").waitFor();
}

async function pairGuestsWithRooms(page: Page, client: ApiClient) {
  const guests = await requireData(
    client.get<RoomGuest[]>(`${await getEventPath(client)}/room-guests?filter=unmatched&limit=2`)
  );
  for (const [index, { bookingId }] of guests.entries()) {
    await requireData(client.put(`/bookings/${bookingId}/room-number`, { roomNumber: `${index + 3}14` }));
  }
  await pressButton(page, `Roommate for ${guests[0]?.name}`);
  await pressButton(page, new RegExp(`^${guests[1]?.name}`));
  await page.getByText("Which room will they share?").waitFor();
}

async function writeCancellation(page: Page) {
  await openTools(page);
  await pressButton(page, "Cancel event");
  await fillField(page, "Message to dancers", CANCELLATION_NOTE);
}

async function confirmCancellation(page: Page) {
  await writeCancellation(page);
  await pressButton(page, "Cancel the event for everyone");
  await page.getByText("Overview", { exact: true }).click();
}

async function findCancelledBooking(client: ApiClient) {
  const bookings = await requireData(client.get<Booking[]>("/me/bookings"));
  return bookings.find((booking) => booking.event.status === "cancelled");
}

export const scenarios: Scenario[] = [
  { name: "conflict", ...openEventTool(OPEN_EVENT, "/details"), steps: saveAfterColleague },
  { name: "move-preview", ...openEventTool(OPEN_EVENT, "/details"), steps: previewMove },
  { name: "room-choice", ...openEventTool(OPEN_EVENT, "/rooms"), steps: pairGuestsWithRooms },
  {
    name: "delete-draft",
    ...openEventTool(DRAFT_EVENT),
    steps: (page) => openTools(page).then(() => pressButton(page, "Delete draft"))
  },
  { name: "cancel", ...openEventTool(OPEN_EVENT), steps: writeCancellation },

  { name: "cancelled-dashboard", ...openEventTool(OPEN_EVENT), steps: confirmCancellation },
  {
    name: "cancelled-booking",
    role: "attendee",
    path: async (client) => `/bookings/${(await findCancelledBooking(client))?.id}`
  },
  {
    name: "cancelled-event",
    role: "attendee",
    path: async (client) => `/events/${(await findCancelledBooking(client))?.eventId}`
  }
];
