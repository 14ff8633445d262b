import type { Scenario } from "../screenshots/Scenario.ts";
import { pressButton } from "../support/pageSteps.ts";

const profile = { role: "attendee", path: "/profile" } as const;

export const scenarios: Scenario[] = [
  { name: "profile", ...profile },
  { name: "staff", ...profile, role: "staff", viewportHeight: 1400 },
  { name: "details", ...profile, steps: (page) => pressButton(page, /Personal details/) },
  { name: "email", ...profile, steps: (page) => pressButton(page, "Change e-mail") },
  { name: "password", ...profile, steps: (page) => pressButton(page, "Change password") },
  { name: "photo", ...profile, steps: (page) => pressButton(page, "Change photo") },
  { name: "language", ...profile, steps: (page) => pressButton(page, /Language/) },
  { name: "sign-out", ...profile, steps: (page) => pressButton(page, "Sign out") },
  { name: "delete-account", ...profile, steps: (page) => pressButton(page, "Delete account") }
];
