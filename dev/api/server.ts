import { scheduleJobs, startWorkers } from "@rueda/api/jobs/workers";
import closeWithGrace from "close-with-grace";

import { createDatabaseIfMissing, DatabaseUnreachableError, getDevDatabaseUrl } from "./databases.ts";
import { seedDatabase } from "./seed/seedDatabase.ts";
import { startDevApi } from "./startDevApi.ts";

const databaseUrl = getDevDatabaseUrl();
try {
  await createDatabaseIfMissing(databaseUrl);
} catch (error) {
  if (!(error instanceof DatabaseUnreachableError)) throw error;
  console.error(error.message);
  process.exit(1);
}
await seedDatabase(databaseUrl);

const { HOST, PORT = "3000", PUBLIC_URL } = process.env;
const api = await startDevApi({ databaseUrl, host: HOST, port: Number(PORT), publicUrl: PUBLIC_URL });
await startWorkers(api.dependencies);
await scheduleJobs(api.dependencies);
closeWithGrace(api.close);

console.log(`API listening on ${api.url}`);
