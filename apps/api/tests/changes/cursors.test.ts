import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { resourceTags } from "@rueda/shared/schemas/changes";

import { migrateDatabase } from "../../src/database/migrateDatabase.ts";
import {
  advanceClock,
  api,
  createBookingFixture,
  createEventFixture,
  createUser,
  database,
  fakes,
  requireData,
  runJob
} from "../support/harness.ts";
import { listChangedTags, readChanges } from "./changeFixtures.ts";

const editProfile = (user) => requireData(user.patch("/me", { city: "Cádiz" }));

async function openTransaction(testContext) {
  const client = await database.$client.connect();
  testContext.after(() => client.release());
  await client.query("begin");
  return client;
}

test("the first cursor comes without changes", async () => {
  const { attendee } = await createBookingFixture();

  assert.deepEqual((await readChanges(attendee)).tags, []);
});

test("a change is reported once", async () => {
  const user = await createUser();
  const { cursor } = await readChanges(user);
  await editProfile(user);

  const first = await readChanges(user, cursor);
  const second = await readChanges(user, first.cursor);

  assert.deepEqual([first.tags, second.tags], [["Profile", "User"], []]);
});

test("a change that commits after a later one has been read is still reported", async (testContext) => {
  const [user, other] = [await createUser(), await createUser()];
  const { cursor } = await readChanges(user);
  const transaction = await openTransaction(testContext);
  await transaction.query("insert into blocks (blocker_id, blocked_id) values ($1, $2)", [user.id, other.id]);
  await editProfile(user);

  const beforeCommit = await readChanges(user, cursor);
  await transaction.query("commit");
  const afterCommit = await readChanges(user, beforeCommit.cursor);

  assert.deepEqual([beforeCommit.tags, afterCommit.tags], [["Profile", "User"], ["Block"]]);
});

test("a write that is rolled back reports nothing", async (testContext) => {
  const user = await createUser();
  const transaction = await openTransaction(testContext);

  const tags = await listChangedTags(user, async () => {
    await transaction.query("update users set city = 'Cádiz' where id = $1", [user.id]);
    await transaction.query("rollback");
  });

  assert.deepEqual(tags, []);
});

test("midnight in an event's time zone changes its status and its bookings' overdue instalments", async () => {
  const { attendee } = await createBookingFixture();
  fakes.clock.setTime("2027-01-15T22:50:00Z");

  const tags = await listChangedTags(attendee, () => advanceClock({ minutes: 20 }));

  assert.deepEqual(tags, ["Booking", "Crew", "Event", "Transfer", "Waitlist"]);
});

test("hours that pass within one day change nothing", async () => {
  const { attendee } = await createBookingFixture();

  assert.deepEqual(await listChangedTags(attendee, () => advanceClock({ hours: 5 })), []);
});

test("a cursor that is older than the log reports every resource", async () => {
  const user = await createUser();

  assert.deepEqual(await listChangedTags(user, () => advanceClock({ hours: 25 })), resourceTags);
});

test("a malformed cursor reports every resource", async () => {
  assert.deepEqual((await readChanges(await createUser(), "1.2.x")).tags, resourceTags);
});

test("a restart keeps the triggers and the cursors", async () => {
  assert.deepEqual(await listChangedTags(await createUser(), () => migrateDatabase(api.databaseUrl)), []);
});

test("an upgrade that replaces the triggers reports every resource", async () => {
  await database.execute("comment on schema change_triggers is 'an earlier checksum'");

  const tags = await listChangedTags(await createUser(), () => migrateDatabase(api.databaseUrl));

  assert.deepEqual(tags, resourceTags);
});

test("the response to a write reports its changes and moves the cursor past them", async () => {
  const { roomOption } = await createEventFixture();
  const user = await createUser();
  const booking = {
    id: randomUUID(),
    roomOptionId: roomOption.id,
    extras: [],
    instalmentCount: 1,
    method: "card"
  };

  const { headers } = await api.app.inject({
    method: "POST",
    url: "/bookings",
    body: booking,
    headers: {
      authorization: `Bearer ${user.accessToken}`,
      "change-cursor": (await readChanges(user)).cursor
    }
  });

  assert.match(headers["changed-tags"], /Booking/);
  assert.deepEqual((await readChanges(user, headers["change-cursor"])).tags, []);
});

test("the cleanup job deletes only changes that no valid cursor precedes", async () => {
  await database.execute(`
    insert into resource_changes (audience, tag_mask, logged_at)
    values ('test:old', 1, now() - interval '26 hours'), ('test:recent', 1, now() - interval '24 hours')`);

  await runJob("delete-old-changes");

  const { rows } = await database.execute(
    "select audience from resource_changes where audience like 'test:%'"
  );
  assert.deepEqual(rows, [{ audience: "test:recent" }]);
});
