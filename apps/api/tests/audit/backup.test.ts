import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { test } from "node:test";

import { UserClient } from "@rueda/dev-api/client/UserClient";
import { dropDatabase, replaceDatabaseName } from "@rueda/dev-api/databases";

import { formatReceiptNo } from "../../src/modules/payments/index.ts";
import { createEmptyDatabase } from "../support/createEmptyDatabase.ts";
import { api, cancelBooking, createBookingFixture, requireData } from "../support/harness.ts";
import { runEntryPoint, startServerProcess } from "../support/productionProcess.ts";
import { createCheckout, getComposeEnvironment } from "./documentedCommands.ts";

const { booking, collaborator, roomOption } = await createBookingFixture({
  instalmentCount: 3,
  paidCents: 15_000
});
await cancelBooking(await createBookingFixture({ paidCents: 5_000 }));

/** Runs the backup and restore commands of docs/operations.md, and returns the new database's URL. */
async function restoreBackup(testContext) {
  const databaseUrl = await createEmptyDatabase(testContext);
  const { runDocumentedCommands } = await createCheckout(testContext, `DATABASE_URL="${api.databaseUrl}"`);
  await runDocumentedCommands("Back up");
  await runDocumentedCommands("Restore", { RESTORED_DATABASE_URL: databaseUrl });
  return databaseUrl;
}

function runAuditData(databaseUrl) {
  return runEntryPoint("commands/auditData.ts", { environment: { DATABASE_URL: databaseUrl } });
}

test("audit-data passes on a restored backup", async (testContext) => {
  const result = await runAuditData(await restoreBackup(testContext));

  assert.deepEqual(result, { exitCode: 0, stdout: "Violations: 0\n", stderr: "" });
});

test("audit-data prints each violation and exits with 2", async (testContext) => {
  const databaseUrl = await restoreBackup(testContext);
  execFileSync("psql", [`--dbname=${databaseUrl}`, "--command=update room_inventory set booked = 0"]);

  const { exitCode, stdout } = await runAuditData(databaseUrl);

  assert.equal(exitCode, 2);
  assert.equal(stdout, `room_inventory.booked of ${roomOption.id}: found 0, expected 1\nViolations: 1\n`);
});

test("a server on a restored backup continues the receipt numbers", async (testContext) => {
  const { url } = await startServerProcess(testContext, { DATABASE_URL: await restoreBackup(testContext) });
  const client = await UserClient.signIn(url, collaborator.user.email);

  const payment = await requireData(client.createCashPayment(booking.id, { amountCents: 1_000 }));

  assert.equal(payment.receiptNo, formatReceiptNo(3));
});

test("the documented backup fails when DATABASE_URL is set nowhere", async (testContext) => {
  const { runDocumentedCommands } = await createCheckout(testContext);

  await assert.rejects(runDocumentedCommands("Back up"), { stderr: /DATABASE_URL is not set/ });
});

test("the documented Compose restore replaces a database that has tables", async (testContext) => {
  const databaseUrl = await restoreBackup(testContext);
  const environment = getComposeEnvironment(databaseUrl);
  testContext.after(() =>
    dropDatabase(replaceDatabaseName(databaseUrl, `${environment.DATABASE_PREFIX}_replaced`))
  );
  const { runDocumentedCommands } = await createCheckout(testContext);
  await runDocumentedCommands("Back up under Compose", environment);
  execFileSync("psql", [`--dbname=${databaseUrl}`, "--command=delete from receipts"]);

  await runDocumentedCommands("Restore under Compose", environment);

  const receiptCount = execFileSync("psql", [
    `--dbname=${databaseUrl}`,
    "-Atc",
    "select count(*) from receipts"
  ]);
  assert.equal(Number(receiptCount), 2);
});
