// Usage: npm run screenshots -- [area | area/scenario]… [--language de] [--width 320]
import { readdir, rm } from "node:fs/promises";
import { basename, join } from "node:path";
import { parseArgs } from "node:util";

import { captureScenario } from "./screenshots/captureScenario.ts";
import type { Scenario } from "./screenshots/Scenario.ts";
import { writeContactSheets } from "./screenshots/writeContactSheets.ts";
import { exportWebApp, PHONE_VIEWPORT, startBrowserApp, type BrowserApp } from "./support/startBrowserApp.ts";

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    language: { type: "string", default: "en" },
    width: { type: "string", default: String(PHONE_VIEWPORT.width) }
  }
});

const scenarioFiles = await readdir(join(import.meta.dirname, "scenarios"));
const knownAreas = scenarioFiles.map((fileName) => basename(fileName, ".ts"));
const filters = positionals.length > 0 ? positionals : knownAreas;
const areas = new Set(filters.map((filter) => filter.replace(/\/.*/, "")));

async function captureArea(app: BrowserApp, area: string): Promise<void> {
  const { scenarios }: { scenarios: Scenario[] } = await import(`./scenarios/${area}.ts`);
  const outputDirectory = join(import.meta.dirname, "output", area);
  const options = { outputDirectory, language: values.language, width: Number(values.width) };
  const capturedNames: string[] = [];
  await rm(outputDirectory, { recursive: true, force: true });

  for (const scenario of scenarios) {
    const qualifiedName = `${area}/${scenario.name}`;
    if (!filters.includes(area) && !filters.includes(qualifiedName)) continue;
    try {
      await captureScenario(app, scenario, options);
      capturedNames.push(scenario.name);
    } catch (error) {
      console.error(`${qualifiedName} failed: ${String(error)}`);
      process.exitCode = 1;
    }
  }
  await writeContactSheets(capturedNames, options);
}

const [unknownArea] = areas.difference(new Set(knownAreas));
if (unknownArea) throw new Error(`Unknown area "${unknownArea}"; expected one of ${knownAreas.join(", ")}`);

await using webExport = await exportWebApp();
// Scenarios change the seeded data, such as by cancelling an event, so each area gets its own database.
for (const area of areas) {
  const app = await startBrowserApp(webExport.path);
  try {
    await captureArea(app, area);
  } finally {
    await app.close();
  }
}
