import closeWithGrace from "close-with-grace";

import { buildApp } from "./app.ts";
import { loadConfig } from "./config.ts";
import { closeDependencies, openDependencies } from "./dependencies.ts";
import { scheduleJobs, startWorkers } from "./jobs/workers.ts";
import { createLogger } from "./logger.ts";
import { systemClock } from "./ports/clock.ts";

const config = loadConfig();
const dependencies = await openDependencies({
  databaseUrl: config.databaseUrl,
  settings: config.settings,
  logger: createLogger("info"),
  clock: systemClock,
  mailer: null,
  paymentGateway: null,
  pushSender: null,
  translator: null
});
const app = await buildApp(dependencies);

await startWorkers(dependencies);
await scheduleJobs(dependencies);
await app.listen({ host: config.host, port: config.port });

closeWithGrace(async () => {
  await app.close();
  await closeDependencies(dependencies);
});
