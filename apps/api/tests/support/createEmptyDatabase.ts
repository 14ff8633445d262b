import {
  createDatabaseIfMissing,
  dropDatabase,
  getDevDatabaseUrl,
  replaceDatabaseName
} from "@rueda/dev-api/databases";

import { generateDatabaseName } from "./testDatabase.ts";

/** Returns the URL of a database without tables, which is dropped when the test ends. */
export async function createEmptyDatabase(testContext) {
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), generateDatabaseName());
  await createDatabaseIfMissing(databaseUrl);
  testContext.after(() => dropDatabase(databaseUrl));
  return databaseUrl;
}
