import { randomUUID } from "node:crypto";

import {
  createDatabaseIfMissing,
  dropDatabase,
  getDevDatabaseUrl,
  replaceDatabaseName
} from "@rueda/dev-api/databases";

/** Returns the URL of a database without tables, which is dropped when the test ends. */
export async function createEmptyDatabase(testContext) {
  const databaseUrl = replaceDatabaseName(
    getDevDatabaseUrl(),
    `rueda_test_${randomUUID().replaceAll("-", "")}`
  );
  await createDatabaseIfMissing(databaseUrl);
  testContext.after(() => dropDatabase(databaseUrl));
  return databaseUrl;
}
