import { randomUUID } from "node:crypto";

import { SocketClient } from "@rueda/dev-api/client/SocketClient";
import { getDatabaseName, runOnServer } from "@rueda/dev-api/databases";
import { createStaffAccount } from "@rueda/dev-api/seed/createStaffAccount";
import { addDaysToDate, getLocalDate } from "@rueda/shared/rules/eventTime";
import { range } from "es-toolkit";

import { openDatabase } from "../../src/database/connection.ts";
import { createLogger } from "../../src/logger.ts";
import { systemClock } from "../../src/ports/clock.ts";
import { HyperswitchSimulator } from "../adapters/support/HyperswitchSimulator.ts";
import { createEmptyDatabase } from "../support/createEmptyDatabase.ts";
import { createFixtures } from "../support/fixtures.ts";
import { startServerProcess } from "../support/productionProcess.ts";
import { FailoverClient } from "./FailoverClient.ts";

export const CARD_CENTS = 5_000;
export const CASH_CENTS = 2_000;
const ATTENDEE_COUNT = 16;
const EVENT_COUNT = 8;

// Faults are triggered by the number of acknowledged writes, of which there are four per booking.
const WRITE_COUNT_AT_KILL = 150;
const WRITE_COUNTS_AT_TERMINATION = [70, 230, 310, 390];

function terminateConnections(databaseUrl) {
  return runOnServer(databaseUrl, (client) =>
    client.query(
      "select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user",
      [getDatabaseName(databaseUrl)]
    )
  );
}

async function startCluster(testContext) {
  const databaseUrl = await createEmptyDatabase(testContext);
  const database = openDatabase(databaseUrl, createLogger("silent"));
  const hyperswitch = await HyperswitchSimulator.start();
  testContext.after(() => Promise.all([hyperswitch.close(), database.$client.end()]));

  const environment = { ...hyperswitch.environment, DATABASE_URL: databaseUrl };
  const [survivingServer, killedServer] = await Promise.all(
    range(2).map(() => startServerProcess(testContext, environment))
  );
  await createStaffAccount({ database, clock: systemClock });
  return { databaseUrl, database, hyperswitch, survivingServer, killedServer };
}

/** Books, pays by card, pays in cash and sends a message, and yields each write once it is acknowledged. */
async function* generateWrites(
  { client, hyperswitch },
  attendee,
  { event, roomOption, extra, collaborator }
) {
  const booking = await client.post(attendee, "/bookings", {
    id: randomUUID(),
    roomOptionId: roomOption.id,
    extras: [{ extraId: extra.id, size: "M", qty: 1 }],
    instalmentCount: 3,
    method: "card"
  });
  yield { table: "bookings", id: booking.id };

  const createPayment = (user, method, amountCents) =>
    client.post(user, `/bookings/${booking.id}/${method}-payments`, { id: randomUUID(), amountCents });

  const cardPayment = await createPayment(attendee, "card", CARD_CENTS);
  hyperswitch.setStatus(cardPayment.id, "succeeded");
  await client.post(attendee, `/payments/${cardPayment.id}/confirmation`);
  yield { table: "payments", id: cardPayment.id };

  const cashPayment = await createPayment(collaborator, "cash", CASH_CENTS);
  yield { table: "payments", id: cashPayment.id };

  const message = await client.sendMessage(attendee, `event:${event.id}`);
  yield { table: "messages", id: message.id };
}

/** Loads two production servers, while one is killed and the database connections are terminated. */
export async function runFailureScenario(testContext) {
  const cluster = await startCluster(testContext);
  const { databaseUrl, hyperswitch, survivingServer, killedServer } = cluster;
  const { staff, createUser, createEventFixture } = await createFixtures(survivingServer.url);
  const startDate = addDaysToDate(getLocalDate(new Date(), "UTC"), 180);
  const eventFixtures = await Promise.all(range(EVENT_COUNT).map(() => createEventFixture({ startDate })));
  const attendees = await Promise.all(range(ATTENDEE_COUNT).map(() => createUser()));

  const subscriber = await SocketClient.open(staff);
  for (const { event } of eventFixtures) await subscriber.subscribe(`event:${event.id}`);

  const client = new FailoverClient([survivingServer.url, killedServer.url]);
  const acknowledgedWrites = [];
  await Promise.all(
    attendees.map(async (attendee) => {
      for (const eventFixture of eventFixtures) {
        for await (const write of generateWrites({ client, hyperswitch }, attendee, eventFixture)) {
          const writeCount = acknowledgedWrites.push(write);
          if (writeCount === WRITE_COUNT_AT_KILL) await killedServer.stopProcess("SIGKILL");
          if (WRITE_COUNTS_AT_TERMINATION.includes(writeCount)) await terminateConnections(databaseUrl);
        }
      }
    })
  );
  return { ...cluster, staff, eventFixtures, subscriber, client, acknowledgedWrites };
}
