import type { UserClient } from "@rueda/dev-api/client/UserClient";
import type { Page } from "playwright-core";
import type { Scenario } from "../screenshots/Scenario.ts";
import { fillField, pressButton } from "../support/pageSteps.ts";
import { findRunningEventId } from "../support/findRunningEventId.ts";

/** Switches sharing off, so that its indicator does not carry over to later scenarios. */
async function prepareHubMap(client: UserClient) {
  const eventId = await findRunningEventId(client);
  await client.put(`/events/${eventId}/location-share`, { enabled: false });
  return `/events/${eventId}/hub/map`;
}

const hubMap = { role: "attendee", path: prepareHubMap } as const;
const editor = {
  role: "staff",
  path: async (client) => `/manage/events/${await findRunningEventId(client)}/venue`
} satisfies Partial<Scenario>;

async function enableSharing(page: Page) {
  await page.getByRole("switch", { name: "Share my location" }).click();
  await page.getByText("Sharing your location with your group").last().waitFor();
}

async function addPoint(page: Page) {
  await pressButton(page, "Add place");
  await fillField(page, "Name", "Terraza Malecón");
  await page
    .getByTestId("map-surface")
    .last()
    .click({ position: { x: 90, y: 170 } });
}

export const scenarios: Scenario[] = [
  { name: "map", ...hubMap },
  { name: "sharing", ...hubMap, steps: enableSharing },
  {
    name: "switch-off-failed",
    ...hubMap,
    async steps(page) {
      await enableSharing(page);
      await page.route("**/location-share", (route) => route.fulfill({ status: 500, json: {} }));
      await page.getByRole("switch", { name: "Share my location" }).click();
      await page.getByText("We'll keep trying").waitFor();
    }
  },
  { name: "selected-member", ...hubMap, steps: (page) => pressButton(page, /María.*updated/) },
  { name: "editor", ...editor },
  { name: "new-point", ...editor, steps: addPoint },
  { name: "edit-point", ...editor, steps: (page) => pressButton(page, /Pool bar.*Key point/) }
];
