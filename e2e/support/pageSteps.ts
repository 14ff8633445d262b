import { TEST_PASSWORD } from "@rueda/dev-api/testLogins";
import type { Page } from "playwright-core";

/** A string must equal the button's whole accessible name. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name, exact: true }).click();
}

export function fillField(page: Page, label: string, text: string): Promise<void> {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

export async function submitSignIn(page: Page, email: string): Promise<void> {
  await fillField(page, "E-mail", email);
  await fillField(page, "Password", TEST_PASSWORD);
  await pressButton(page, "Sign in");
}

/** Signs in to an account whose language is English, and declines biometric unlock. */
export async function signIn(page: Page, email: string): Promise<void> {
  await page.goto("/sign-in");
  await submitSignIn(page, email);
  await pressButton(page, "Not now");
  await waitUntilPersisted(page, '"biometrics"');
}

/** The store saves its state after a throttle interval. */
export async function waitUntilPersisted(page: Page, jsonFragment: string): Promise<void> {
  await page.waitForFunction(
    (fragment) => Object.values(localStorage).some((value) => value.includes(fragment)),
    jsonFragment
  );
}
