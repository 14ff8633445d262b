import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { sql } from "drizzle-orm";

import {
  api,
  cancelBooking,
  createEventFixture,
  createUser,
  database,
  requireData,
  runJob,
  staff,
  startEvent
} from "../support/harness.ts";
import { createWaitlistFixture, joinWaitlist, listHolderIds, runJobAfter } from "./waitlistFixtures.ts";

/** The single room is held for `first`. */
async function createHoldFixture() {
  const fixture = await createWaitlistFixture();
  await cancelBooking(fixture);
  return fixture;
}

async function countEndNotices(user) {
  const notifications = await requireData(user.get("/me/notifications"));
  return notifications.filter(({ kind }) => kind === "waitlist_ended").length;
}

function closeSales({ event }) {
  return requireData(staff.patch(`/events/${event.id}`, { status: "closed" }));
}

const salesEndings = {
  "staff close sales": closeSales,
  "the event starts": ({ event }) => startEvent(event)
};
for (const [description, endSales] of Object.entries(salesEndings)) {
  test(`books a hold in its last minute after ${description}`, async () => {
    const fixture = await createHoldFixture();
    await endSales(fixture);
    await runJobAfter("expire-waitlist-holds", { hours: 23, minutes: 59 });

    const response = await fixture.first.createBooking({ roomOptionId: fixture.roomOption.id });

    assert.equal(response.status, 200);
  });
}

test("refuses another option to the holder after sales close", async () => {
  const fixture = await createHoldFixture();
  await closeSales(fixture);

  const response = await fixture.first.createBooking({ roomOptionId: fixture.pass.id });

  assert.equal(response.error.code, "EVENT_NOT_OPEN");
});

test("notifies the user whose hold expires", async () => {
  const { first } = await createHoldFixture();

  await runJobAfter("expire-waitlist-holds", { hours: 24 });

  assert.equal(await countEndNotices(first), 1);
});

test("notifies the user whom staff remove", async () => {
  const { first, firstEntry } = await createHoldFixture();

  await requireData(staff.delete(`/waitlist-entries/${firstEntry.id}`));

  assert.equal(await countEndNotices(first), 1);
});

test("sends no notice to a user who leaves", async () => {
  const { first, firstEntry } = await createHoldFixture();

  await requireData(first.delete(`/waitlist-entries/${firstEntry.id}`));

  assert.equal(await countEndNotices(first), 0);
});

test("notifies a user without a hold when the event has started", async () => {
  const { event, second } = await createHoldFixture();
  await startEvent(event);

  await runJob("expire-waitlist-holds");

  assert.equal(await countEndNotices(second), 1);
});

const listRemovals = {
  "its option is deleted": ({ roomOption }) => staff.delete(`/room-options/${roomOption.id}`),
  "its event is unpublished": ({ event }) => staff.patch(`/events/${event.id}`, { status: "draft" })
};
for (const [description, removeList] of Object.entries(listRemovals)) {
  test(`notifies the waiting list when ${description}`, async () => {
    const fixture = await createEventFixture({
      roomOptions: [
        { type: "single", priceCents: 30_000, capacity: 0 },
        { type: "pass", priceCents: 10_000, capacity: 9 }
      ]
    });
    const user = await createUser();
    await requireData(joinWaitlist(user, fixture.roomOption));

    await requireData(removeList(fixture));

    assert.equal(await countEndNotices(user), 1);
  });
}

test("returns the entry for a repeated id after sales close", async () => {
  const fixture = await createWaitlistFixture();
  const user = await createUser();
  const request = { id: randomUUID() };
  const path = `/room-options/${fixture.roomOption.id}/waitlist-entries`;
  await requireData(user.post(path, request));
  await closeSales(fixture);

  assert.equal((await requireData(user.post(path, request))).id, request.id);
});

test("rejects the id of another user's entry", async () => {
  const { roomOption, firstEntry } = await createWaitlistFixture();
  const user = await createUser();

  const response = await user.post(`/room-options/${roomOption.id}/waitlist-entries`, { id: firstEntry.id });

  assert.equal(response.error.code, "IDEMPOTENCY_CONFLICT");
});

test("logs the id of a failing entry and expires the other holds", async (testContext) => {
  const failing = await createHoldFixture();
  const other = await createHoldFixture();
  // The foreign key makes the deletion of that one entry fail.
  await database.execute(sql`create table entry_references (id uuid references waitlist_entries)`);
  testContext.after(() => database.execute(sql`drop table entry_references`));
  await database.execute(sql`insert into entry_references values (${failing.firstEntry.id})`);
  const logError = testContext.mock.method(api.dependencies.logger, "error", () => {});

  await runJobAfter("expire-waitlist-holds", { hours: 24 });

  assert.deepEqual(
    logError.mock.calls.map((call) => call.arguments[0].rowId),
    [failing.firstEntry.id]
  );
  assert.deepEqual(await listHolderIds(other), [other.second.id]);
});
