import assert from "node:assert/strict";
import { test } from "node:test";

import * as fc from "fast-check";

import { localesByLanguage } from "../src/rules/locales.ts";
import { parseAmount } from "../src/rules/money.ts";

const centsByText = {
  "8,50": 850,
  "8.50": 850,
  "€ 8,5": 850,
  "8'50": 850,
  ",5": 50,
  "100.": 10_000,
  "100 euros": 10_000,
  "1.250,00": 125_000,
  "1,250.00": 125_000,
  "1 250": 125_000
};
for (const [text, expectedCents] of Object.entries(centsByText)) {
  test(`parses "${text}" as ${expectedCents} cents`, () => {
    assert.deepEqual(parseAmount(text), { cents: expectedCents });
  });
}

for (const text of ["1.000", "1,000", "€12.500"]) {
  test(`reports "${text}" as ambiguous`, () => {
    assert.deepEqual(parseAmount(text), { error: "AMOUNT_AMBIGUOUS" });
  });
}

for (const text of ["", "€", ",", "-5", "1e3", "ten", "1,2,3", "0.005", "1.25.00", "8 50", "9".repeat(20)]) {
  test(`reports "${text}" as invalid`, () => {
    assert.deepEqual(parseAmount(text), { error: "AMOUNT_INVALID" });
  });
}

test("parses every amount as any of the app's locales formats it", async () => {
  const locales = fc.constantFrom(...Object.values(localesByLanguage));
  const property = fc.property(fc.nat(1_000_000_000), locales, (cents, locale) => {
    const text = (cents / 100).toLocaleString(locale, { style: "currency", currency: "EUR" });
    assert.deepEqual(parseAmount(text), { cents });
  });
  await fc.assert(property, { seed: 1, numRuns: 1_000 });
});
