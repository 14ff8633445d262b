// Release 1 kept a deleted user's bookings, and the rows that a request stored during the deletion.
import assert from "node:assert/strict";
import { after, test } from "node:test";

import pg from "pg";

import { auditDatabase } from "../../src/audit/auditDatabase.ts";
import { startApiOnDatabase } from "../support/startTestApi.ts";
import { createVersion1Database } from "../support/testDatabase.ts";

const databaseUrl = await createVersion1Database();
const client = new pg.Client(databaseUrl);
await client.connect();

async function markUsersDeleted(userIdQuery) {
  const { rowCount } = await client.query(`update users set deleted_at = now() where id in (${userIdQuery})`);
  assert.notEqual(rowCount, 0, `no user matches ${userIdQuery}`);
}

const [booking] = (
  await client.query(`select * from bookings
    where status = 'confirmed' and checked_in_at is null and cancellation_requested_at is null
    order by serial_number limit 1`)
).rows;
await client.query("update events set end_date = greatest(end_date, current_date + 1) where id = $1", [
  booking.event_id
]);
await markUsersDeleted(`'${booking.user_id}'`);
await markUsersDeleted("select user_id from waitlist_entries");
await markUsersDeleted("select to_user_id from booking_transfers where state in ('offered', 'accepted')");
await client.end();

const api = await startApiOnDatabase(databaseUrl);
const { database } = api.dependencies;
after(api.close);

test("passes the audit although deleted users had waiting-list entries and open transfers", async () => {
  assert.deepEqual(await auditDatabase(database), []);
});

test("turns a deleted user's upcoming booking into a cancellation request", async () => {
  const { rows } = await database.$client.query("select * from bookings where id = $1", [booking.id]);

  assert.notEqual(rows[0].cancellation_requested_at, null);
});
