import { requireData, type ApiClient } from "@rueda/dev-api/client/ApiClient";
import type { BookingListItem } from "@rueda/shared/schemas/bookingList";
import type { Page } from "playwright-core";

import type { Scenario } from "../screenshots/Scenario.ts";
import { pressButton } from "../support/pageSteps.ts";
import { findEventId, openEventTool } from "./manage.ts";

const EVENT_NAME = "Son y Sol";

const editor = openEventTool(EVENT_NAME, "/questions");
const rooms = openEventTool(EVENT_NAME, "/rooms");

function createPressSteps(...names: (string | RegExp)[]) {
  return async (page: Page) => {
    for (const name of names) await pressButton(page, name);
  };
}

async function findUnansweredBookingId(client: ApiClient) {
  const path = `/events/${await findEventId(client, EVENT_NAME)}/bookings?filter=missing_answers`;
  return (await requireData(client.get<BookingListItem[]>(path)))[0]?.id;
}

async function selectSurplusRole(page: Page) {
  await page.getByText("Sea-view double").filter({ visible: true }).click();
  await createPressSteps("Continue", "Dance role: Follower")(page);
}

export const scenarios: Scenario[] = [
  { name: "editor", ...editor },
  { name: "question", ...editor, steps: createPressSteps(/^Your level/), viewportHeight: 1150 },
  { name: "roles", ...editor, steps: createPressSteps(/^Dance roles/) },
  {
    name: "details-step",
    role: "newcomer",
    path: async (client) => `/events/${await findEventId(client, EVENT_NAME)}/book`,
    steps: selectSurplusRole,
    viewportHeight: 1150
  },
  { name: "suggestions", ...rooms },
  { name: "dashboard", ...openEventTool(EVENT_NAME), viewportHeight: 1500 },
  {
    name: "booking-detail",
    role: "staff",
    path: async (client) => `/manage/bookings/${await findUnansweredBookingId(client)}`,
    viewportHeight: 1900
  },
  {
    name: "room-range",
    ...rooms,
    steps: createPressSteps(
      "Confirm all suggestions",
      "Confirm 2 rooms",
      "Needs a room",
      "Number a range of rooms"
    )
  },
  { name: "room-of-four", ...rooms, steps: createPressSteps("Room for Irene Salas") }
];
