import type { Scenario } from "../screenshots/Scenario.ts";

export const scenarios: Scenario[] = [
  { name: "inbox", role: "attendee", path: "/inbox" },
  { name: "empty", role: "newcomer", path: "/inbox" }
];
