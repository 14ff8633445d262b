import { users } from "@rueda/api/modules/accounts/index";

import { startDevApi } from "../startDevApi.ts";
import { createStaffAccount } from "./createStaffAccount.ts";
import { seedAccounts } from "./seedAccounts.ts";
import { seedEvents } from "./seedEvents.ts";
import { seedSteps } from "./seedSteps.ts";

/** Migrates the database and, if it has no user, fills it through the API's own routes. */
export async function seedDatabase(databaseUrl: string): Promise<void> {
  const api = await startDevApi({ databaseUrl });
  try {
    if ((await api.dependencies.database.$count(users)) > 0) return;
    await createStaffAccount(api.dependencies);

    const { clock } = api.fakes;
    const now = clock.now();
    const accounts = await seedAccounts(api.url);
    const events = await seedEvents(accounts, now);
    for (const seedStep of seedSteps) {
      clock.setTime(now);
      await seedStep({ ...accounts, ...events, now, clock });
    }
  } finally {
    await api.close();
  }
}
