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

async function openTimePicker(page: Page) {
  await pressButton(page, /San Juan/);
  await pressButton(page, /^Time/);
}

export const scenarios: Scenario[] = [
  { name: "bus", ...hubBus },
  { name: "return-route", ...hubBus, steps: (page) => pressButton(page, "Return to Madrid") },
  { name: "editor", ...editor },
  { name: "new-route", ...editor, steps: (page) => pressButton(page, "Add route") },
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
