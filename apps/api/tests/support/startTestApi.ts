import { dropDatabase } from "@rueda/dev-api/databases";
import { createStaffAccount } from "@rueda/dev-api/seed/createStaffAccount";
import { startDevApi } from "@rueda/dev-api/startDevApi";

import type { Services } from "../../src/dependencies.ts";
import { createTestDatabase } from "./testDatabase.ts";

/** `close` drops the database. */
export async function startApiOnDatabase(databaseUrl: string, serviceOverrides: Partial<Services> = {}) {
  const api = await startDevApi({ databaseUrl, serviceOverrides });

  async function close() {
    await api.close();
    await dropDatabase(databaseUrl);
  }
  return { ...api, databaseUrl, close };
}

/** Serves the API on a new database that holds one staff account. */
export async function startTestApi(serviceOverrides: Partial<Services> = {}) {
  const api = await startApiOnDatabase(await createTestDatabase(), serviceOverrides);
  await createStaffAccount(api.dependencies);
  return api;
}
