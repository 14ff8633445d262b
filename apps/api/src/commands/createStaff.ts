import { parseArgs } from "node:util";

import { registerRequestSchema } from "@rueda/shared/schemas/accounts";

import { ConfigError, loadDatabaseUrl, parseConfig } from "../config.ts";
import { openDatabase } from "../database/connection.ts";
import { migrateDatabase } from "../database/migrateDatabase.ts";
import { createLogger } from "../logger.ts";
import { createAccount } from "../modules/accounts/index.ts";
import { systemClock } from "../ports/clock.ts";
import { readPassword } from "./readPassword.ts";
import { requireDatabaseConnection, runCommand } from "./runCommand.ts";

const USAGE = `Usage: npm run create-staff -- --email <address> --name <name> --phone <number> [--language <code>]
The password is read from stdin.`;

const stringOption = { type: "string" } as const;
const options = { email: stringOption, name: stringOption, phone: stringOption, language: stringOption };
const profileSchema = registerRequestSchema.omit({ password: true, termsAccepted: true });

function parseProfileArguments() {
  try {
    return parseConfig(profileSchema, parseArgs({ options }).values);
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    throw new ConfigError(`${error.message}\n\n${USAGE}`);
  }
}

await runCommand(async () => {
  const profile = parseProfileArguments();
  const databaseUrl = loadDatabaseUrl();
  await requireDatabaseConnection(databaseUrl);
  const request = parseConfig(registerRequestSchema, {
    ...profile,
    password: await readPassword(),
    termsAccepted: true
  });

  await migrateDatabase(databaseUrl);
  const database = openDatabase(databaseUrl, createLogger("warn"));
  const user = await createAccount({ database, clock: systemClock }, { ...request, role: "staff" });
  await database.$client.end();
  console.log(`Created the staff account ${user.email}`);
});
