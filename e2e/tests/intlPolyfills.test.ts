import assert from "node:assert/strict";
import { before, test } from "node:test";

import { getInstant, getLocalTime, isTimeZone } from "@rueda/shared/rules/eventTime";

// V8 has every Intl feature, so the polyfills install only after the native constructors are removed.
before(async () => {
  delete Intl.PluralRules;
  delete Intl.DateTimeFormat;
  delete Intl.Locale;
  await import("../../apps/mobile/src/i18n/intlPolyfills.ts");
});

for (const [timeZone, instant, expectedTime] of [
  ["Atlantic/Canary", "2027-01-15T08:00:00.000Z", "08:00"],
  ["Atlantic/Canary", "2027-07-15T08:00:00.000Z", "09:00"],
  ["Europe/Madrid", "2027-07-15T08:00:00.000Z", "10:00"],
  ["America/Havana", "2027-07-15T08:00:00.000Z", "04:00"]
]) {
  test(`the polyfill converts between ${instant} and ${expectedTime} in ${timeZone}`, () => {
    assert.equal(getLocalTime(new Date(instant), timeZone), expectedTime);
    assert.equal(getInstant(instant.slice(0, 10), expectedTime, timeZone).toISOString(), instant);
  });
}

test("the polyfill rejects an unknown time zone", () => {
  assert.deepEqual(["Atlantic/Canary", "Atlantic/Atlantis"].map(isTimeZone), [true, false]);
});

test("the polyfill has each language's own plural rules", () => {
  const categories = ["es", "fr"].map((language) => new Intl.PluralRules(language).select(0));

  assert.deepEqual(categories, ["other", "one"]);
});
