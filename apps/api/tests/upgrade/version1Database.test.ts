import assert from "node:assert/strict";
import { hash } from "node:crypto";
import { readFileSync } from "node:fs";
import { after, test } from "node:test";

import { requireData } from "@rueda/dev-api/client/ApiClient";
import { UserClient } from "@rueda/dev-api/client/UserClient";
import recording from "@rueda/dev-api/releases/version1/responses.json" with { type: "json" };
import { runJobToCompletion } from "@rueda/dev-api/runJobToCompletion";
import { testLogins } from "@rueda/dev-api/testLogins";

import { auditDatabase } from "../../src/audit/auditDatabase.ts";
import { openDatabase } from "../../src/database/connection.ts";
import { MIGRATIONS_DIRECTORY } from "../../src/database/migrateDatabase.ts";
import { jobDefinitions } from "../../src/jobs/jobDefinitions.ts";
import { createLogger } from "../../src/logger.ts";
import { formatReceiptNo } from "../../src/modules/payments/index.ts";
import { startApiOnDatabase } from "../support/startTestApi.ts";
import { createVersion1Database } from "../support/testDatabase.ts";

/** Every row of every table, without generated columns and search vectors. */
async function readTables(databaseUrl) {
  const database = openDatabase(databaseUrl, createLogger("error"));
  const { rows: tables } = await database.execute(`
    select table_name as name, string_agg(quote_ident(column_name), ',') as columns
    from information_schema.columns where table_schema = 'public'
    and is_generated = 'NEVER' and data_type <> 'tsvector' group by 1`);
  const rowsByTable = {};
  for (const { name, columns } of tables) {
    rowsByTable[name] = (await database.execute(`select ${columns} from ${name}`)).rows;
  }
  await database.$client.end();
  return rowsByTable;
}

const databaseUrl = await createVersion1Database();
const releasedTables = await readTables(databaseUrl);
const api = await startApiOnDatabase(databaseUrl);
const upgradedTables = await readTables(databaseUrl);
api.fakes.clock.setTime(recording.capturedAt);
after(api.close);

test("the released migration is unchanged", () => {
  const content = readFileSync(`${MIGRATIONS_DIRECTORY}/0000_initial.sql`);

  assert.equal(hash("sha256", content), "40aebba16c57b6b7b073ccf4c84f3fba34a7d1fe21ebda11bf390b64754ac43f");
});

for (const [name, releasedRows] of Object.entries(releasedTables)) {
  test(`keeps every row and value of ${name}`, () => {
    assert.equal(upgradedTables[name].length, releasedRows.length);
    // `room_id` replaces `roommate_booking_id`.
    for (const { roommate_booking_id, ...row } of releasedRows) {
      assert.partialDeepStrictEqual(upgradedTables[name], [row]);
    }
  });
}

test("gives each released pair its own room_id", () => {
  const rows = upgradedTables.room_assignments;
  const findRoommateId = ({ booking_id, room_id }) =>
    rows.find((row) => room_id && row.room_id === room_id && row.booking_id !== booking_id)?.booking_id ??
    null;

  assert.deepEqual(
    new Map(rows.map((row) => [row.booking_id, findRoommateId(row)])),
    new Map(releasedTables.room_assignments.map((row) => [row.booking_id, row.roommate_booking_id]))
  );
});

test("passes the audit", async () => {
  assert.deepEqual(await auditDatabase(api.dependencies.database), []);
});

for (const [role, responses] of Object.entries(recording.responses)) {
  for (const [path, releasedData] of Object.entries(responses)) {
    test(`returns every released field of GET ${path}`, async () => {
      const client = await UserClient.signIn(api.url, testLogins[role]);

      assert.partialDeepStrictEqual(await requireData(client.get(path)), releasedData);
    });
  }
}

test("delivers a push that was queued before the upgrade", async () => {
  await runJobToCompletion(api.dependencies, "deliver-push");

  assert.partialDeepStrictEqual(api.fakes.pushSender.pushes, [{ title: "Pool party" }]);
});

test("continues the receipt numbers with a payment on a released booking", async () => {
  const attendee = await UserClient.signIn(api.url, testLogins.attendee);
  const booking = recording.responses.attendee["/me/bookings"].find(
    ({ outstandingCents }) => outstandingCents > 0
  );

  const payment = await attendee.payByCard(booking.id, booking.outstandingCents);

  assert.equal(payment.receiptNo, formatReceiptNo(releasedTables.receipts.length + 1));
});

test("passes the audit after every job has run", async () => {
  for (const { name } of jobDefinitions) await runJobToCompletion(api.dependencies, name);

  assert.deepEqual(await auditDatabase(api.dependencies.database), []);
});
