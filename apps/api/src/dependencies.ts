import type { PgBoss } from "pg-boss";
import type { Logger } from "pino";

import type { Settings } from "./config.ts";
import type { Database } from "./database/connection.ts";
import type { DatabaseTimeouts } from "./database/timeouts.ts";
import type { Clock } from "./ports/clock.ts";
import type { Mailer } from "./ports/mailer.ts";
import type { PaymentGateway } from "./ports/paymentGateway.ts";
import type { PushSender } from "./ports/pushSender.ts";
import type { Translator } from "./ports/translator.ts";
import type { Worker } from "./worker/openWorker.ts";

/** What an entry point supplies. An adapter is null where the operator has not configured it. */
export interface Services {
  databaseUrl: string;
  databaseTimeouts?: DatabaseTimeouts;
  settings: Settings;
  logger: Logger;
  clock: Clock;
  mailer: Mailer | null;
  paymentGateway: PaymentGateway | null;
  pushSender: PushSender | null;
  translator: Translator | null;
}

export interface Dependencies extends Services {
  database: Database;
  jobQueue: PgBoss;
  worker: Worker;
}
