import { dropDatabase } from "@rueda/dev-api/databases";
import { createStaffAccount } from "@rueda/dev-api/seed/createStaffAccount";
import { startDevApi } from "@rueda/dev-api/startDevApi";

import type { Services } from "../../src/dependencies.ts";
import { createTestDatabase } from "./testDatabase.ts";

/** Serves the API on a new database that holds one staff account. `close` drops the database. */
export async function startTestApi(serviceOverrides: Partial<Services> = {}) {
  const databaseUrl = await createTestDatabase();
  const api = await startDevApi({ databaseUrl, serviceOverrides });
  await createStaffAccount(api.dependencies);

  async function close() {
    await api.close();
    await dropDatabase(databaseUrl);
  }
  return { ...api, databaseUrl, close };
}
