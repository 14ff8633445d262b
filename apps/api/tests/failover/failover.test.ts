import assert from "node:assert/strict";
import { after, test } from "node:test";

import { requireData } from "@rueda/dev-api/client/ApiClient";
import { retry } from "es-toolkit";

import { auditDatabase } from "../../src/audit/auditDatabase.ts";
import { CARD_CENTS, CASH_CENTS, runFailureScenario } from "./runFailureScenario.ts";

const scenario = await runFailureScenario({ after });
const { database, subscriber, staff } = scenario;

const sortIds = (records) => records.map(({ id }) => id).sort();

function listAcknowledgedIds(table) {
  return sortIds(scenario.acknowledgedWrites.filter((write) => write.table === table));
}

test("the faults interrupt requests and the LISTEN connection", () => {
  assert.ok(scenario.client.failedAttemptCount > 0);
  assert.match(scenario.survivingServer.output.stdout, /LISTEN connection lost/);
});

for (const table of ["bookings", "payments", "messages"]) {
  test(`the stored ${table} are exactly the acknowledged ones`, async () => {
    const { rows } = await database.execute(`select id from ${table}`);

    assert.deepEqual(sortIds(rows), listAcknowledgedIds(table));
  });
}

test("each payment is credited once", async () => {
  const { rows } = await database.execute("select distinct paid_cents from bookings");

  assert.deepEqual(rows, [{ paid_cents: CARD_CENTS + CASH_CENTS }]);
});

test("each write is in its booking's history once", async () => {
  const { rows } = await database.execute(
    "select distinct array_agg(action order by id) as actions from booking_history group by booking_id"
  );

  assert.deepEqual(rows, [{ actions: ["created", "card_paid", "cash_paid"] }]);
});

test("the gateway has one checkout per booking", () => {
  assert.equal(scenario.hyperswitch.payments.size, listAcknowledgedIds("bookings").length);
});

test("the audit passes", async () => {
  assert.deepEqual(await auditDatabase(database), []);
});

test("a socket on the surviving process receives each message once", async () => {
  const expectedIds = listAcknowledgedIds("messages");
  const listReceivedMessages = () =>
    subscriber.frames.filter(({ type }) => type === "message").map(({ message }) => message);

  while (listReceivedMessages().length < expectedIds.length) await subscriber.waitForFrame("message");

  assert.deepEqual(sortIds(listReceivedMessages()), expectedIds);
});

test("the surviving process still completes jobs", async () => {
  const countCompletedJobs = async () =>
    (await database.execute("select from pgboss.job where name = 'deliver-push' and state = 'completed'"))
      .rowCount;
  const initialCount = await countCompletedJobs();
  const [{ event }] = scenario.eventFixtures;

  await requireData(staff.post(`/events/${event.id}/announcements`, { title: "Bus", body: "At ten." }));

  await retry(async () => assert.ok((await countCompletedJobs()) > initialCount), {
    retries: 300,
    delay: 100
  });
});
