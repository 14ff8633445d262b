import type { UserClient } from "@rueda/dev-api/client/UserClient";
import type { Event } from "@rueda/shared/schemas/events";
import type { Page } from "playwright-core";

import type { Scenario } from "../screenshots/Scenario.ts";
import { pressButton } from "../support/pageSteps.ts";

function createEventPath(city: string, subpath = "") {
  return async (client: UserClient) => {
    const { data: events } = await client.get<Event[]>("/events");
    return `/events/${events.find((event) => event.city === city)?.id}${subpath}`;
  };
}

const selectOption = (page: Page, name: string) => page.getByRole("radio", { name }).click();

async function fillForm(page: Page) {
  await selectOption(page, "Shared double room");
  await pressButton(page, "Official T-shirt, size M");
  await pressButton(page, "3 instalments");
}

const form = { role: "newcomer", path: createEventPath("Cádiz", "/book") } as const;

export const scenarios: Scenario[] = [
  { name: "events", role: "attendee", path: "/" },
  { name: "event-detail", role: "newcomer", path: createEventPath("Granada"), viewportHeight: 1400 },
  { name: "form-empty", ...form },
  { name: "form", ...form, steps: fillForm, viewportHeight: 1900 },
  {
    name: "collaborators",
    ...form,
    async steps(page) {
      await fillForm(page);
      await selectOption(page, "Cash");
      await pressButton(page, "Collaborator");
    }
  },
  {
    name: "discard",
    ...form,
    async steps(page) {
      await fillForm(page);
      await pressButton(page, "Back");
    }
  },
  { name: "my-bookings", role: "attendee", path: "/bookings" },
  { name: "my-bookings-empty", role: "newcomer", path: "/bookings" }
];
