import { requireData, type ApiClient } from "@rueda/dev-api/client/ApiClient";
import type { BookingListItem } from "@rueda/shared/schemas/bookingList";
import type { Event, EventDetail } from "@rueda/shared/schemas/events";
import type { Page } from "playwright-core";

import type { Scenario } from "../screenshots/Scenario.ts";
import { fillField, pressButton } from "../support/pageSteps.ts";

export const OPEN_EVENT = "Cádiz Salsa Weekend";
const RUNNING_EVENT = "Salsa del Mar";
export const DRAFT_EVENT = "Salsa del Mar II";

export async function findEventId(client: ApiClient, eventName: string) {
  const events = await requireData(client.get<Event[]>("/events"));
  return events.find((event) => event.name === eventName)?.id;
}

export function openEventTool(eventName: string, tool = "") {
  return {
    role: "staff",
    path: async (client: ApiClient) => `/manage/events/${await findEventId(client, eventName)}${tool}`
  } as const;
}

function openBooking(search: string) {
  async function getPath(client: ApiClient) {
    const eventId = await findEventId(client, OPEN_EVENT);
    const [booking] = await requireData(
      client.get<BookingListItem[]>(`/events/${eventId}/bookings?${search}`)
    );
    return `/manage/bookings/${booking?.id}`;
  }
  return { role: "staff", path: getPath } as const;
}

async function getCashAccountPath(client: ApiClient) {
  const event = await requireData(
    client.get<EventDetail>(`/events/${await findEventId(client, RUNNING_EVENT)}`)
  );
  return `/events/${event.id}/cash/${event.collaborators.at(-1)?.id}`;
}

function pressButtons(...names: (string | RegExp)[]) {
  return async (page: Page) => {
    for (const name of names) await pressButton(page, name);
  };
}

export const openTools = (page: Page) => page.getByText("Tools", { exact: true }).click();

async function writeAnnouncement(page: Page) {
  await pressButton(page, "New announcement");
  await fillField(page, "Title", "Rumba moves to the terrace");
  await fillField(page, "Message", "Same time, better view. Bring a hat.");
}

const editor = openEventTool(OPEN_EVENT, "/edit");
const cashAccount = { role: "staff", path: getCashAccountPath } as const;

export const scenarios: Scenario[] = [
  { name: "events", role: "staff", path: "/manage", viewportHeight: 1700 },
  { name: "dashboard-running", ...openEventTool(RUNNING_EVENT) },
  { name: "dashboard-draft", ...openEventTool(DRAFT_EVENT) },
  { name: "users", role: "staff", path: "/manage/users" },
  { name: "role", role: "staff", path: "/manage/users", steps: pressButtons(/Camille/) },

  { name: "dashboard", ...openEventTool(OPEN_EVENT), viewportHeight: 1500 },
  { name: "tools", ...openEventTool(OPEN_EVENT), steps: openTools, viewportHeight: 1500 },
  { name: "new-event", role: "staff", path: "/manage/events/new", viewportHeight: 1500 },
  { name: "editor", ...openEventTool(DRAFT_EVENT, "/edit"), viewportHeight: 1500 },
  { name: "booking", ...openBooking("filter=cancellation_requested"), viewportHeight: 1500 },

  { name: "time-zone", ...openEventTool(OPEN_EVENT, "/details"), steps: pressButtons(/Time zone/) },
  { name: "room-option", ...editor, steps: pressButtons("Add a room or pass") },
  { name: "extra", ...editor, steps: pressButtons(/Official T-shirt/) },
  { name: "add-collaborator", ...editor, steps: pressButtons("Add a collaborator") },
  { name: "publish", ...openEventTool(DRAFT_EVENT, "/edit"), steps: pressButtons("Publish") },

  { name: "bookings", ...openEventTool(OPEN_EVENT, "/bookings") },
  {
    name: "booking-filter",
    ...openEventTool(OPEN_EVENT, "/bookings"),
    steps: (page) => page.getByText("Show", { exact: true }).click()
  },
  { name: "approve", ...openBooking("filter=cancellation_requested"), steps: pressButtons("Approve") },
  { name: "void", ...openBooking("query=javier"), steps: pressButtons(/· Cash/, "Void payment") },
  { name: "booking-actions", ...openBooking("query=javier") },
  { name: "booking-cancelled", ...openBooking("filter=refund_due") },

  { name: "refunds", ...openEventTool(OPEN_EVENT, "/refunds") },
  {
    name: "refund",
    ...openEventTool(OPEN_EVENT, "/refunds"),
    steps: (page) => page.getByRole("button", { name: "Mark as refunded" }).first().click()
  },
  { name: "announcements", ...openEventTool(RUNNING_EVENT, "/announcements") },
  { name: "composer", ...openEventTool(RUNNING_EVENT, "/announcements"), steps: writeAnnouncement },
  {
    name: "announcement-preview",
    ...openEventTool(RUNNING_EVENT, "/announcements"),
    steps: (page) => writeAnnouncement(page).then(() => pressButton(page, "Preview"))
  },
  {
    name: "duplicate",
    ...openEventTool(OPEN_EVENT),
    steps: (page) => openTools(page).then(() => pressButton(page, /Duplicate/))
  },

  { name: "cash-ledger", ...openEventTool(RUNNING_EVENT, "/cash-ledger") },
  { name: "cash-account", ...cashAccount },
  { name: "handover", ...cashAccount, steps: pressButtons("Record a handover") },
  { name: "cash-tab", role: "collaborator", path: "/cash" },
  { name: "exports", ...openEventTool(OPEN_EVENT, "/exports") }
];
