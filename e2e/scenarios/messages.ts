import { requireData, type ApiClient } from "@rueda/dev-api/client/ApiClient";
import type { Booking } from "@rueda/shared/schemas/bookings";
import type { Page } from "playwright-core";

import type { Scenario } from "../screenshots/Scenario.ts";
import { fillField, pressButton } from "../support/pageSteps.ts";
import { OPEN_EVENT, openEventTool } from "./manage.ts";

async function findFinishedBooking(attendee: ApiClient) {
  const bookings = await requireData(attendee.get<Booking[]>("/me/bookings"));
  return bookings.find(({ event }) => event.status === "finished");
}

async function writeMessage(page: Page) {
  await pressButton(page, /^Message these/);
  await fillField(page, "Title", "Last instalment");
  await fillField(page, "Message", "Please pay what's left by Friday.");
}

async function previewEmail(page: Page) {
  await writeMessage(page);
  await page.getByRole("switch", { name: "Also send by e-mail" }).click();
  await page.getByText(/^\d+ by e-mail/).waitFor();
  await pressButton(page, "Preview");
}

const filteredList = openEventTool(OPEN_EVENT, "/bookings?filter=outstanding");

export const scenarios: Scenario[] = [
  { name: "filtered-list", ...filteredList },
  { name: "composer", ...filteredList, steps: writeMessage },
  { name: "preview", ...filteredList, steps: previewEmail },
  { name: "sent", ...openEventTool(OPEN_EVENT, "/announcements") },
  { name: "staff-inbox", role: "staff", path: "/inbox" },
  {
    name: "finished-booking",
    role: "attendee",
    path: async (client) => `/bookings/${(await findFinishedBooking(client))?.id}`
  },
  {
    name: "people",
    role: "attendee",
    path: async (client) => `/events/${(await findFinishedBooking(client))?.eventId}/people`
  }
];
