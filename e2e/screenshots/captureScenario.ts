import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { setTimeout } from "node:timers/promises";

import { UserClient } from "@rueda/dev-api/client/UserClient";
import { testLogins } from "@rueda/dev-api/testLogins";
import type { BrowserContextOptions, Page } from "playwright-core";

import { signIn } from "../support/pageSteps.ts";
import { PHONE_VIEWPORT, type BrowserApp } from "../support/startBrowserApp.ts";
import type { Role, Scenario } from "./Scenario.ts";

const IDLE_INTERVAL_MS = 400;
const STEP_TIMEOUT_MS = 15_000;

const systemBarsStyle = await readFile(join(import.meta.dirname, "systemBars.css"), "utf8");

export const colorSchemes = ["light", "dark"] as const;

export interface CaptureOptions {
  outputDirectory: string;
  language: string;
  width: number;
}

type StorageStates = Map<Role, BrowserContextOptions["storageState"]>;

const storageStatesByApp = new WeakMap<BrowserApp, StorageStates>();

async function getStorageState(app: BrowserApp, role: Role) {
  const storageStates: StorageStates = storageStatesByApp.get(app) ?? new Map();
  storageStatesByApp.set(app, storageStates);
  if (!storageStates.has(role)) {
    const page = await app.openPage();
    await using context = page.context();
    await signIn(page, testLogins[role]);
    storageStates.set(role, await context.storageState());
  }
  return storageStates.get(role);
}

/** Playwright's `networkidle` state is reached only once per page load, so it misses requests made by steps. */
function trackRequests(page: Page) {
  const pendingRequests = new Set();
  let requestCount = 0;
  page.on("request", (request) => {
    pendingRequests.add(request);
    requestCount += 1;
  });
  page.on("requestfinished", (request) => pendingRequests.delete(request));
  page.on("requestfailed", (request) => pendingRequests.delete(request));

  return async function waitUntilIdle() {
    const deadline = Date.now() + STEP_TIMEOUT_MS;
    let idleRequestCount;
    while (idleRequestCount !== requestCount && Date.now() < deadline) {
      idleRequestCount = pendingRequests.size === 0 ? requestCount : undefined;
      await page.evaluate("new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 }))");
      await setTimeout(IDLE_INTERVAL_MS);
    }
  };
}

/** Writes `<name>-light.png` and `<name>-dark.png`, or `<name>-failed.png` when the scenario throws. */
export async function captureScenario(app: BrowserApp, scenario: Scenario, options: CaptureOptions) {
  const { name, role, path, steps, viewportHeight = PHONE_VIEWPORT.height } = scenario;
  const { outputDirectory, language, width } = options;
  const client = await UserClient.signIn(app.api.url, testLogins[role ?? "staff"]);
  const page = await app.openPage({
    viewport: { width, height: viewportHeight },
    deviceScaleFactor: 2,
    storageState: role && (await getStorageState(app, role)),
    // A signed-out app uses the device's language.
    locale: steps ? "en-GB" : language
  });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  page.setDefaultNavigationTimeout(4 * STEP_TIMEOUT_MS);
  page.on("pageerror", (error) => console.error(`${name}: uncaught ${error.stack}`));
  const waitUntilIdle = trackRequests(page);
  const saveScreenshot = (suffix: string) =>
    page.screenshot({ path: join(outputDirectory, `${name}-${suffix}.png`), style: systemBarsStyle });

  try {
    await page.goto(typeof path === "string" ? path : await path(client));
    await page.locator("#root [role]").first().waitFor({ state: "attached" });
    await waitUntilIdle();
    await steps?.(page, client);
    if (role && language !== client.user.language) {
      await client.patch("/me", { language });
      // Focus makes the app refetch the profile.
      await page.evaluate("document.dispatchEvent(new Event('visibilitychange'))");
    }
    for (const colorScheme of colorSchemes) {
      await page.emulateMedia({ colorScheme });
      await waitUntilIdle();
      await saveScreenshot(colorScheme);
    }
  } catch (error) {
    await saveScreenshot("failed");
    throw error;
  } finally {
    await page.context().close();
    await client.patch("/me", { language: client.user.language });
  }
}
