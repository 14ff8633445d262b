import { buildApp } from "./app.ts";
import { requireDatabaseConnection, runCommand } from "./commands/runCommand.ts";
import { ConfigError, loadConfig } from "./config.ts";
import { scheduleJobs, startWorkers } from "./jobs/workers.ts";
import { createLogger } from "./logger.ts";
import { createGorushPushSender, createSmtpMailer } from "./modules/notifications/index.ts";
import { createHyperswitchGateway } from "./modules/payments/index.ts";
import { LibreTranslateTranslator } from "./modules/translations/index.ts";
import { openDependencies } from "./openDependencies.ts";
import { systemClock } from "./ports/clock.ts";
import { registerShutdown } from "./registerShutdown.ts";

/** Node's default of 511 overflows when a whole hotel reconnects at once. */
const CONNECTION_BACKLOG = 4_096;

await runCommand(async () => {
  const config = loadConfig();
  const { databaseUrl, settings, host, port } = config;
  const logger = createLogger(config.logLevel);
  await requireDatabaseConnection(databaseUrl);

  const dependencies = await openDependencies({
    databaseUrl,
    settings,
    logger,
    clock: systemClock,
    mailer: config.smtp ? createSmtpMailer(config.smtp) : null,
    paymentGateway: config.hyperswitch ? createHyperswitchGateway(config.hyperswitch) : null,
    pushSender: config.gorush ? createGorushPushSender({ ...config.gorush, logger }) : null,
    translator: config.libreTranslate ? new LibreTranslateTranslator(config.libreTranslate) : null
  });
  const app = await buildApp(dependencies);

  registerShutdown(app, dependencies);

  await startWorkers(dependencies);
  await scheduleJobs(dependencies);
  await app.ready();
  await app.listen({ host, port, backlog: CONNECTION_BACKLOG }).catch((error: Error) => {
    throw new ConfigError(`HOST, PORT: ${error.message}`);
  });
});
