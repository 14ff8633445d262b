import assert from "node:assert/strict";
import { globSync, readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";

const APPS_DIRECTORY = path.join(import.meta.dirname, "../../..");

for (const pattern of ["api/src/**/*Texts.ts", "mobile/src/i18n/locales/es/*.json"]) {
  test(`an instalment is "plazo" and never "cuota" in ${pattern}`, () => {
    const filePaths = globSync(path.join(APPS_DIRECTORY, pattern));
    const listMatchingFiles = (term) =>
      filePaths.filter((filePath) => term.test(readFileSync(filePath, "utf8")));

    assert.notDeepEqual(listMatchingFiles(/\bplazos?\b/i), []);
    assert.deepEqual(listMatchingFiles(/\bcuotas?\b/i), []);
  });
}
