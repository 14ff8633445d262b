import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { EVENT_LINK_PREFIX } from "@rueda/shared/rules/eventLink";
import { languages } from "@rueda/shared/schemas/fields";
import { ANDROID_CHANNEL_ID } from "@rueda/shared/schemas/notifications";

import { APP_DIRECTORY, runAppCommand } from "../support/runAppCommand.ts";

process.env.EXPO_PUBLIC_API_URL = "https://api.rueda.test";
const config = runAppCommand("expo", "config", "--type", "introspect");
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

const expectedUsageKeys = [
  "NSCalendarsFullAccessUsageDescription",
  "NSCalendarsUsageDescription",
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
    "READ_CALENDAR",
    "SCHEDULE_EXACT_ALARM",
    "USE_BIOMETRIC",
    "USE_FINGERPRINT",
    "VIBRATE",
    "WRITE_CALENDAR",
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
    const texts = JSON.parse(readFileSync(join(APP_DIRECTORY, config.locales[language]), "utf8"));

    assert.deepEqual(Object.keys(texts.ios), expectedUsageKeys);
  });
}

test("raises the size limit of Android's AsyncStorage to 200 MB", () => {
  const { gradleProperties } = config._internal.modResults.android;

  assert.equal(gradleProperties.find(({ key }) => key === "AsyncStorage_db_size_in_MB").value, "200");
});

test("delivers background pushes to the Android channel that the app creates", () => {
  const { $: attributes } = manifest.application[0]["meta-data"].find(({ $ }) =>
    $["android:name"].endsWith("default_notification_channel_id")
  );

  assert.equal(attributes["android:value"], ANDROID_CHANNEL_ID);
});

test("associates the iOS app with the API's host", () => {
  const { entitlements } = config._internal.modResults.ios;

  assert.deepEqual(entitlements["com.apple.developer.associated-domains"], ["applinks:api.rueda.test"]);
});

test("opens only the API's event links on Android", () => {
  const verifiedFilters = manifest.application[0].activity[0]["intent-filter"].filter(
    ({ $ }) => $?.["android:autoVerify"] === "true"
  );

  assert.deepEqual(
    verifiedFilters.flatMap(({ data }) => data.map(({ $ }) => $)),
    [{ "android:scheme": "https", "android:host": "api.rueda.test", "android:pathPrefix": EVENT_LINK_PREFIX }]
  );
});

test("has no sitemap route", () => {
  assert.equal(config.extra.router.sitemap, false);
});
