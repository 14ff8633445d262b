import type { UserClient } from "@rueda/dev-api/client/UserClient";
import type { Page } from "playwright-core";

import type { Scenario } from "../screenshots/Scenario.ts";
import { pressButton } from "../support/pageSteps.ts";
import { getRunningEvent } from "../support/seededEvents.ts";

async function getPeoplePath(client: UserClient) {
  return `/events/${(await getRunningEvent(client)).id}/hub/people`;
}

const people = { role: "attendee", path: getPeoplePath } as const;

async function openOptions(page: Page, name: RegExp) {
  await pressButton(page, name);
  await pressButton(page, "More options");
}

async function openBlockSheet(page: Page) {
  await openOptions(page, /Matteo/);
  await pressButton(page, "Block");
  await page.getByText("Block Matteo D'Angelo?").waitFor();
}

export const scenarios: Scenario[] = [
  { name: "everyone", ...people },
  { name: "group", ...people, steps: (page) => page.getByRole("tab", { name: "My group" }).click() },
  { name: "profile", ...people, steps: (page) => pressButton(page, /Inês/) },
  {
    name: "request",
    ...people,
    steps: (page) =>
      page
        .getByRole("button", { name: /Giulia/ })
        .first()
        .click()
  },
  {
    name: "options",
    ...people,
    async steps(page) {
      await page.getByRole("tab", { name: "My group" }).click();
      await openOptions(page, /Camille/);
    }
  },
  { name: "block", ...people, steps: openBlockSheet },
  {
    name: "unlisted",
    role: "attendee",
    async path(client) {
      await client.patch("/me", { listed: false });
      return getPeoplePath(client);
    }
  },
  {
    name: "blocked",
    ...people,
    async steps(page, client) {
      await client.patch("/me", { listed: true });
      await openBlockSheet(page);
      await pressButton(page, "Block");
      await page.getByText("You blocked Matteo D'Angelo").waitFor();
      await page.goto("/blocked-users");
    }
  }
];
