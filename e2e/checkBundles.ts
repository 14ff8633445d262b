// Exports both Hermes bundles from the production entry point and checks their modules and size.
import assert from "node:assert/strict";
import { readFile, stat } from "node:fs/promises";
import { join } from "node:path";

import { exportApp } from "./support/exportApp.ts";

const MAX_BUNDLE_MEGABYTES = 10;
const platforms = ["ios", "android"];

/** Source map paths are relative to the repository root. */
const ENTRY_POINT = "/apps/mobile/index.tsx";
const FORBIDDEN_SOURCE = /^\/(dev|e2e|apps\/api|apps\/mobile\/tests)\//;

await using outputDirectory = await exportApp(
  "apps/mobile",
  [...platforms.flatMap((platform) => ["--platform", platform]), "--source-maps"],
  { EXPO_PUBLIC_API_URL: "https://api.example.com" }
);

async function readJson(relativePath: string) {
  return JSON.parse(await readFile(join(outputDirectory.path, relativePath), "utf8"));
}

const { fileMetadata } = await readJson("metadata.json");

for (const platform of platforms) {
  const bundlePath: string = fileMetadata[platform].bundle;
  const { sources }: { sources: string[] } = await readJson(`${bundlePath}.map`);
  const megabytes = (await stat(join(outputDirectory.path, bundlePath))).size / 1_000_000;
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  console.log(`${platform}: ${megabytes.toFixed(2)} MB, ${sources.length} modules`);

  assert.match(bundlePath, /\.hbc$/, `${platform} bundle ${bundlePath} is not Hermes bytecode`);
  assert.ok(sources.includes(ENTRY_POINT), `${platform} source map does not list ${ENTRY_POINT}`);
  assert.deepEqual(forbiddenSources, [], `${platform} bundle contains ${forbiddenSources.join(", ")}`);
  assert.ok(megabytes < MAX_BUNDLE_MEGABYTES, `${platform} bundle exceeds ${MAX_BUNDLE_MEGABYTES} MB`);
}
