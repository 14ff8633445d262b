import { UserClient } from "@rueda/dev-api/client/UserClient";
import { testLogins } from "@rueda/dev-api/testLogins";
import type { Page } from "playwright-core";

import type { Scenario } from "../screenshots/Scenario.ts";
import { fillField, pressButton, submitSignIn, waitUntilPersisted } from "../support/pageSteps.ts";

/** Uses a new account, so that the test logins stay unlocked. Playwright dismisses the biometric prompt. */
async function openUnlockScreen(page: Page, { baseUrl }: UserClient) {
  const email = `${crypto.randomUUID()}@rueda.test`;
  await UserClient.signUp(baseUrl, { name: "Marta Beltrán", email, language: "en" });
  await submitSignIn(page, email);
  page.once("dialog", (dialog) => dialog.accept());
  await pressButton(page, "Turn on");
  await waitUntilPersisted(page, '"isBiometricUnlockEnabled":true');
  await page.reload();
  await page.getByText("Welcome back").waitFor();
}

export const scenarios: Scenario[] = [
  { name: "sign-in", path: "/sign-in" },
  { name: "sign-in-refused", path: "/sign-in", steps: (page) => submitSignIn(page, "nobody@rueda.test") },
  { name: "sign-up", path: "/sign-up" },
  { name: "sign-up-errors", path: "/sign-up", steps: (page) => pressButton(page, "Create account") },
  { name: "reset-request", path: "/reset-password" },
  {
    name: "reset-code",
    path: "/reset-password",
    async steps(page) {
      await fillField(page, "E-mail", testLogins.attendee);
      await pressButton(page, "Send code");
    }
  },
  { name: "biometric-offer", path: "/sign-in", steps: (page) => submitSignIn(page, testLogins.attendee) },
  { name: "unlock", path: "/sign-in", steps: openUnlockScreen },
  {
    name: "unlock-password",
    path: "/sign-in",
    async steps(page, client) {
      await openUnlockScreen(page, client);
      await pressButton(page, "Use password");
    }
  },
  { name: "not-found", role: "attendee", path: "/unknown" }
];
