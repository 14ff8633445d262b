import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { TEST_PASSWORD } from "@rueda/dev-api/testLogins";

import { auditDatabase } from "../../src/audit/auditDatabase.ts";
import {
  createBookingFixture,
  createEventFixture,
  createUser,
  database,
  requireData,
  runConcurrently,
  runJob,
  staff,
  waitUntil
} from "../support/harness.ts";
import { isLockAwaited } from "../support/isLockAwaited.ts";
import { deleteAccount, listTablesContaining } from "./accountFixtures.ts";

const pool = database.$client;

async function createFullEvent() {
  return createBookingFixture({ eventFixture: await createEventFixture({ capacity: 1 }), paidCents: 100 });
}

function joinWaitlist(user, { roomOption }) {
  return user.post(`/room-options/${roomOption.id}/waitlist-entries`);
}

function offerTransfer({ attendee, booking }, recipient) {
  return attendee.post(`/bookings/${booking.id}/transfers`, {
    id: randomUUID(),
    email: recipient.user.email
  });
}

/** Runs `statement` in a transaction that stays open until the request of `sendRequest` waits for it. */
async function sendBehindLock(statement, sendRequest, beforeCommit) {
  const client = await pool.connect();
  try {
    await client.query("begin");
    await client.query(statement);
    const pendingResponse = sendRequest();
    await waitUntil(() => isLockAwaited(database));
    await beforeCommit?.(client);
    await client.query("commit");
    return await pendingResponse;
  } finally {
    client.release(true);
  }
}

function buildDeletionStatement(user, deletedAt = new Date()) {
  return { text: "update users set deleted_at = $2 where id = $1", values: [user.id, deletedAt] };
}

test("refuses a waiting-list entry that is requested during the deletion", async () => {
  const [user, fullEvent] = [await createUser(), await createFullEvent()];

  const response = await sendBehindLock(buildDeletionStatement(user), () => joinWaitlist(user, fullEvent));

  assert.equal(response.error.code, "UNAUTHENTICATED");
});

test("refuses a transfer that is offered during the recipient's deletion", async () => {
  const [user, fixture] = [await createUser(), await createBookingFixture({ paidCents: 100 })];

  const response = await sendBehindLock(buildDeletionStatement(user), () => offerTransfer(fixture, user));

  assert.equal(response.error.code, "RECIPIENT_NOT_FOUND");
});

test("refuses a booking that is requested during the deletion", async () => {
  const [user, { roomOption }] = [await createUser(), await createEventFixture()];

  const response = await sendBehindLock(buildDeletionStatement(user), () =>
    user.createBooking({ roomOptionId: roomOption.id })
  );

  assert.equal(response.error.code, "UNAUTHENTICATED");
});

test("completes beside a transaction that locks the booking before the user", async () => {
  const { attendee, booking } = await createBookingFixture();

  const response = await sendBehindLock(
    { text: "select from bookings where id = $1 for no key update", values: [booking.id] },
    () => attendee.delete("/me", { password: TEST_PASSWORD }),
    (client) => client.query("select from users where id = $1 for share", [attendee.id])
  );

  assert.equal(response.status, 200);
});

test("answers no 500 and passes the audit when deletions race other writes", async () => {
  const [fullEvent, eventFixture] = [await createFullEvent(), await createEventFixture()];
  const pairs = await runConcurrently(6, async () => {
    const fixture = await createBookingFixture({ eventFixture, paidCents: 100 });
    return { fixture, recipient: await createUser() };
  });

  const responses = await Promise.all(
    pairs.flatMap(({ fixture, recipient }) => [
      recipient.delete("/me", { password: TEST_PASSWORD }),
      fixture.attendee.delete("/me", { password: TEST_PASSWORD }),
      joinWaitlist(recipient, fullEvent),
      offerTransfer(fixture, recipient),
      fixture.attendee.put(`/me/blocks/${recipient.id}`),
      fixture.attendee.patch("/me", { name: "Ana Renamed" }),
      eventFixture.collaborator.createCashPayment(fixture.booking.id, { amountCents: 100 }),
      staff.post(`/events/${eventFixture.event.id}/announcements`, {
        id: randomUUID(),
        title: "Bus",
        body: "At 10"
      })
    ])
  );

  assert.deepEqual(
    responses.filter(({ status }) => status >= 500),
    []
  );
  assert.deepEqual(await auditDatabase(database), []);
});

test("deletes a row that a slow request stored after the deletion", async () => {
  const user = await createUser();
  await deleteAccount(user);
  await pool.query("insert into blocks (blocker_id, blocked_id, known_name) values ($1, $2, 'Late Write')", [
    staff.id,
    user.id
  ]);

  await runJob("complete-account-deletions");

  assert.deepEqual(await listTablesContaining("Late Write"), []);
});

test("reports the waiting-list entries and transfers of a deleted user in the audit", async (testContext) => {
  const user = await createUser();
  await requireData(joinWaitlist(user, await createFullEvent()));
  await requireData(offerTransfer(await createBookingFixture({ paidCents: 100 }), user));
  testContext.after(() => pool.query(buildDeletionStatement(user, null)));

  await pool.query(buildDeletionStatement(user));

  assert.deepEqual(
    (await auditDatabase(database)).map(({ invariant }) => invariant),
    ["waitlist entries per deleted user", "open transfers per deleted user"]
  );
});
