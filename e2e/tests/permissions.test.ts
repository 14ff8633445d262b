import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { languages } from "@rueda/shared/schemas/fields";

const appDirectory = join(import.meta.dirname, "../../apps/mobile");
const config = JSON.parse(
  execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    cwd: appDirectory,
    encoding: "utf8",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_NO_DOTENV: "1" }
  })
);
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

const expectedUsageKeys = [
  "NSCameraUsageDescription",
  "NSFaceIDUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSPhotoLibraryUsageDescription"
];

function listAndroidPermissions({ isRemoved }) {
  return manifest["uses-permission"]
    .filter(({ $: attributes }) => (attributes["tools:node"] === "remove") === isRemoved)
    .map(({ $: attributes }) => attributes["android:name"].replace("android.permission.", ""))
    .sort();
}

test("declares only the Android permissions that the app uses", () => {
  assert.deepEqual(listAndroidPermissions({ isRemoved: false }), [
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "CAMERA",
    "INTERNET",
    "SCHEDULE_EXACT_ALARM",
    "USE_BIOMETRIC",
    "USE_FINGERPRINT",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE"
  ]);
});

test("removes the unused Android permissions that libraries merge in", () => {
  assert.deepEqual(listAndroidPermissions({ isRemoved: true }), [
    "READ_EXTERNAL_STORAGE",
    "RECORD_AUDIO",
    "SYSTEM_ALERT_WINDOW",
    "WRITE_SETTINGS"
  ]);
});

test("declares only the iOS permissions that the app uses", () => {
  // expo-dev-launcher removes NSLocalNetworkUsageDescription from release builds.
  const { NSLocalNetworkUsageDescription, ...releasePlist } = infoPlist;

  const usageKeys = Object.keys(releasePlist).filter((key) => key.includes("UsageDescription"));

  assert.deepEqual(usageKeys.sort(), expectedUsageKeys);
});

test("declares no iOS background mode", () => {
  assert.equal(infoPlist.UIBackgroundModes, undefined);
});

test("replaces every default iOS permission text", () => {
  for (const key of expectedUsageKeys) assert.match(infoPlist[key], /^Rueda uses /);
});

for (const language of languages) {
  test(`has every iOS permission text in ${language}`, () => {
    const texts = JSON.parse(readFileSync(join(appDirectory, config.locales[language]), "utf8"));

    assert.deepEqual(Object.keys(texts.ios), expectedUsageKeys);
  });
}
