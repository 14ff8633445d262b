import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import { createTestDatabase } from "@rueda/api/tests/support/testDatabase";
import { dropDatabase } from "@rueda/dev-api/databases";
import { seedDatabase } from "@rueda/dev-api/seed/seedDatabase";
import { startDevApi } from "@rueda/dev-api/startDevApi";
import type { BrowserContextOptions, Page } from "playwright-core";
import sirv from "sirv";

import { exportApp } from "./exportApp.ts";
import { launchChromium } from "./launchChromium.ts";

/** The size and the safe-area insets of an iPhone 14, in points. */
export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const PHONE_INSETS = { top: 47, bottom: 34 };

export function exportWebApp() {
  return exportApp("dev/mobile", ["--platform", "web", "--no-minify"]);
}

/**
 * Serves the web export of dev/mobile and a seeded dev API, on a temporary database and ephemeral ports.
 * Without `webExportPath`, it exports the app first.
 */
export async function startBrowserApp(webExportPath?: string) {
  await using resources = new AsyncDisposableStack();

  const webRoot = webExportPath ?? resources.use(await exportWebApp()).path;
  const webServer = resources.use(createServer(sirv(webRoot, { single: true })));
  await once(webServer.listen(0, "127.0.0.1"), "listening");
  const baseURL = `http://127.0.0.1:${(webServer.address() as AddressInfo).port}`;

  const databaseUrl = resources.adopt(await createTestDatabase(), dropDatabase);
  await seedDatabase(databaseUrl);
  const api = await startDevApi({ databaseUrl });
  resources.defer(api.close);
  const browser = resources.use(await launchChromium());

  /** Opens a blank page with its own storage, as one phone. `page.goto` takes an app route. */
  async function openPage(options: BrowserContextOptions = {}): Promise<Page> {
    const context = await browser.newContext({
      baseURL,
      viewport: PHONE_VIEWPORT,
      locale: "en-GB",
      timezoneId: "Europe/Madrid",
      reducedMotion: "reduce",
      ...options
    });
    await context.addInitScript(`globalThis.ruedaApiUrl = ${JSON.stringify(api.url)}`);
    const page = await context.newPage();
    const session = await context.newCDPSession(page);
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets: PHONE_INSETS });
    return page;
  }

  const openResources = resources.move();
  return { api, openPage, close: () => openResources.disposeAsync() };
}

export type BrowserApp = Awaited<ReturnType<typeof startBrowserApp>>;
