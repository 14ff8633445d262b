import assert from "node:assert/strict";
import { after, test } from "node:test";

import { TEST_PASSWORD, testLogins } from "@rueda/dev-api/testLogins";

import { fillField, pressButton, signIn, waitUntilPersisted } from "../support/pageSteps.ts";
import { PHONE_INSETS, PHONE_VIEWPORT, startBrowserApp } from "../support/startBrowserApp.ts";

const app = await startBrowserApp();
after(app.close);

test("a new dancer signs up, books and pays by card without an uncaught error", async () => {
  const page = await app.openPage();
  await page.goto("/");

  await pressButton(page, "Create an account");
  await fillField(page, "Full name", "Ana García");
  await fillField(page, "Phone", "600 11 12 22");
  await fillField(page, "E-mail", "ana.garcia@rueda.test");
  await fillField(page, "Password", TEST_PASSWORD);
  await page.getByRole("checkbox").click();
  await pressButton(page, "Create account");
  await pressButton(page, "Not now");

  await page.getByText("Cádiz Salsa Weekend").click();
  await pressButton(page, "Book");
  await page.waitForURL(/\/book/);
  await page.getByRole("radio", { name: /Single room/ }).click();
  const [checkoutPage] = await Promise.all([page.waitForEvent("popup"), pressButton(page, /Book and pay/)]);
  await checkoutPage.getByRole("button", { name: "Pay", exact: true }).click({ noWaitAfter: true });
  await checkoutPage.waitForResponse(/\/dev\/checkout\//);
  await checkoutPage.close();

  assert.match(await page.getByText(/^You paid/).innerText(), /^You paid €\d+\.\d\d$/);
  assert.deepEqual(await page.pageErrors(), []);
});

test("a reload shows the cached bookings when the API is unreachable", async () => {
  const page = await app.openPage();
  await signIn(page, testLogins.attendee);
  await page.goto("/bookings");
  await waitUntilPersisted(page, "getMyBookings");

  await page.route(`${app.api.url}/**`, (route) => route.abort());
  await page.reload();

  await page.getByText("You're offline").filter({ visible: true }).waitFor();
  assert.equal(await page.getByText("Cádiz Salsa Weekend").filter({ visible: true }).count(), 1);
});

test("the header and the tab bar stay inside the phone's safe area", async () => {
  const page = await app.openPage();
  await signIn(page, testLogins.attendee);

  const heading = await page.getByRole("heading").first().boundingBox();
  const tab = await page.getByRole("tab", { name: "Profile" }).boundingBox();

  assert.ok(heading.y >= PHONE_INSETS.top, `The heading starts at y ${heading.y}`);
  assert.ok(
    tab.y + tab.height <= PHONE_VIEWPORT.height - PHONE_INSETS.bottom,
    `The tab starts at y ${tab.y}`
  );
});
