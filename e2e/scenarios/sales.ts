import type { ApiClient } from "@rueda/dev-api/client/ApiClient";
import type { Page } from "playwright-core";

import type { Scenario } from "../screenshots/Scenario.ts";
import { pressButton } from "../support/pageSteps.ts";
import { findEventId, openEventTool } from "./manage.ts";

const ADVANCED_EVENT = "Son y Sol";

const editor = openEventTool(ADVANCED_EVENT, "/edit");
const codes = openEventTool(ADVANCED_EVENT, "/codes");

async function getLinkPath(client: ApiClient) {
  return `/e/${await findEventId(client, ADVANCED_EVENT)}?code=NURIA10`;
}

function createPressStep(name: string | RegExp) {
  return (page: Page) => pressButton(page, name);
}

export const scenarios: Scenario[] = [
  { name: "browse", path: "/browse", viewportHeight: 1300 },
  { name: "linked-event", path: getLinkPath, viewportHeight: 2300 },
  { name: "sign-up-to-book", path: getLinkPath, steps: createPressStep(/^Book$/) },
  { name: "editor", ...editor, viewportHeight: 1500 },
  { name: "option", ...editor, steps: createPressStep(/^Sea-view double/), viewportHeight: 1700 },
  { name: "extra", ...editor, steps: createPressStep(/^Vest top/), viewportHeight: 1300 },
  {
    name: "advanced-details",
    ...openEventTool(ADVANCED_EVENT, "/details"),
    steps: createPressStep(/^Advanced/),
    viewportHeight: 2700
  },
  { name: "codes", ...codes },
  { name: "code", ...codes, steps: createPressStep(/^AMIGOS/), viewportHeight: 1700 }
];
