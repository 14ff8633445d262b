import { requireData } from "@rueda/dev-api/client/ApiClient";
import type { UserClient } from "@rueda/dev-api/client/UserClient";
import type { Event, EventDetail } from "@rueda/shared/schemas/events";
import { once } from "es-toolkit";
import type { Page } from "playwright-core";
import type { Scenario } from "../screenshots/Scenario.ts";
import { pressButton } from "../support/pageSteps.ts";
import { findRunningEventId } from "../support/findRunningEventId.ts";

const hubBus = {
  role: "attendee",
  path: async (client) => `/events/${await findRunningEventId(client)}/hub/bus`
} satisfies Partial<Scenario>;
const editor = {
  role: "staff",
  path: async (client) => `/manage/events/${await findRunningEventId(client)}/bus`
} satisfies Partial<Scenario>;

/** Books the event in Conil with a seat on its outbound route, and returns the booking's path. */
const bookOutboundSeat = once(async (client: UserClient) => {
  const eventId = (await requireData(client.get<Event[]>("/events"))).find(
    ({ city }) => city === "Conil"
  )?.id;
  const { roomOptions, busRoutes, conditions } = await requireData(
    client.get<EventDetail>(`/events/${eventId}`)
  );
  const booking = await requireData(
    client.createBooking({
      roomOptionId: roomOptions[0]?.id ?? "",
      busStopIds: [busRoutes[0]?.stops[0]?.id ?? ""],
      acceptedConditions: conditions
    })
  );
  await client.payByCard(booking.id, booking.totalCents);
  return `/bookings/${booking.id}`;
});
const passenger = { role: "collaborator", path: bookOutboundSeat } satisfies Partial<Scenario>;

const openRouteMenu = (page: Page) => pressButton(page, "More for Bus from Valencia");

async function openTimePicker(page: Page) {
  await pressButton(page, /San Juan/);
  await pressButton(page, /^Time/);
}

export const scenarios: Scenario[] = [
  { name: "bus", ...hubBus },
  { name: "return-route", ...hubBus, steps: (page) => pressButton(page, "Return to Madrid") },
  { name: "editor", ...editor },
  { name: "new-route", ...editor, steps: (page) => pressButton(page, "Add route") },
  {
    name: "route-seats",
    ...editor,
    steps: (page) => page.getByRole("button", { name: "Edit route" }).nth(1).click()
  },
  { name: "route-menu", ...editor, steps: openRouteMenu },
  {
    name: "create-return-route",
    ...editor,
    async steps(page) {
      await openRouteMenu(page);
      await pressButton(page, "Create return route");
    }
  },
  {
    name: "move-passengers",
    ...editor,
    async steps(page) {
      await pressButton(page, /Gandía/);
      await pressButton(page, "Delete stop");
      await pressButton(page, /^Delete$/);
      await page.getByText("Move the passengers first").waitFor();
    }
  },
  { name: "my-seat", ...passenger, viewportHeight: 1_100 },
  { name: "add-seat", ...passenger, steps: (page) => pressButton(page, /Add a bus seat/) },
  { name: "edit-stop", ...editor, steps: (page) => pressButton(page, /San Juan/) },
  {
    name: "delete-stop",
    ...editor,
    async steps(page) {
      await pressButton(page, /San Juan/);
      await pressButton(page, "Delete stop");
    }
  },
  { name: "time-picker", ...editor, steps: openTimePicker },
  {
    name: "stop-after-midnight",
    ...editor,
    async steps(page) {
      await pressButton(page, /Hotel entrance.*11:00/);
      await pressButton(page, /^Time/);
      await page.locator("input[type=time]").fill("00:30");
      await pressButton(page, "Done");
    }
  }
];
