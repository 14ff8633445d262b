import assert from "node:assert/strict";
import { test } from "node:test";

import { sql } from "drizzle-orm";

import { runTransaction } from "../../src/database/connection.ts";
import { moveInventory } from "../../src/modules/bookings/index.ts";
import {
  advanceClock,
  createBookingFixture,
  createEventFixture,
  createUser,
  database,
  requireData,
  runJob,
  staff,
  startEvent
} from "../support/harness.ts";

const NOTE = "The hotel has flooded.";

function cancelEvent({ event }, request = {}) {
  return staff.post(`/events/${event.id}/cancellation`, { note: NOTE, ...request });
}

function getBooking({ attendee, booking }) {
  return attendee.getBooking(booking.id);
}

async function countNotices(user) {
  const notifications = await requireData(user.get("/me/notifications"));
  return notifications.filter(({ body }) => body.includes(NOTE)).length;
}

/** Runs `operation` while the database rejects the cancellation of `booking`. */
async function runWithFailingClosure({ booking }, operation) {
  await database.execute(
    sql.raw(
      `alter table bookings add constraint failing check (id <> '${booking.id}' or status <> 'cancelled')`
    )
  );
  await operation().finally(() => database.execute(sql`alter table bookings drop constraint failing`));
}

test("shows the status and the note to an attendee", async () => {
  const fixture = await createBookingFixture();

  await requireData(cancelEvent(fixture));

  assert.partialDeepStrictEqual((await getBooking(fixture)).event, {
    status: "cancelled",
    cancellationNote: NOTE
  });
});

test("cancels a running event", async () => {
  const fixture = await createEventFixture();
  await startEvent(fixture.event);

  assert.equal((await requireData(cancelEvent(fixture))).status, "cancelled");
});

test("closes a booking and puts its money on the refund list", async () => {
  const fixture = await createBookingFixture({ paidCents: 10_000 });

  await requireData(cancelEvent(fixture));

  assert.partialDeepStrictEqual(
    (await staff.get(`/events/${fixture.event.id}/bookings?filter=refund_due`)).data,
    [{ id: fixture.booking.id, status: "cancelled", refundDueCents: 10_000 }]
  );
});

test("makes a card payment that succeeds after the cancellation due for refund", async () => {
  const fixture = await createBookingFixture();
  const { attendee, booking } = fixture;
  const payment = await requireData(attendee.createCardPayment(booking.id, { amountCents: 30_000 }));
  await requireData(cancelEvent(fixture));

  await requireData(attendee.post(`/dev/payments/${payment.id}`, { outcome: "succeed" }));
  await runJob("reconcile-payments");

  assert.partialDeepStrictEqual(await getBooking(fixture), { status: "cancelled", refundDueCents: 30_000 });
});

test("sends the note once to an attendee and a collaborator, also for a repeated request", async () => {
  const fixture = await createBookingFixture();
  const request = { expectedVersion: fixture.event.version };

  await requireData(cancelEvent(fixture, request));
  await requireData(cancelEvent(fixture, request));

  assert.deepEqual([await countNotices(fixture.attendee), await countNotices(fixture.collaborator)], [1, 1]);
});

test("sends no reminder, even for a booking that is not closed yet", async () => {
  const fixture = await createBookingFixture({ instalmentCount: 2, paidCents: 15_000 });
  await runWithFailingClosure(fixture, () => requireData(cancelEvent(fixture)));

  advanceClock({ days: 28 });
  await runJob("send-reminders");

  const notifications = await requireData(fixture.attendee.get("/me/notifications"));
  assert.deepEqual(
    notifications.filter(({ kind }) => kind === "reminder"),
    []
  );
});

test("ends a waiting-list hold and sends its user the note", async () => {
  const fixture = await createBookingFixture({ eventFixture: await createEventFixture({ capacity: 1 }) });
  const user = await createUser();
  await requireData(user.post(`/room-options/${fixture.roomOption.id}/waitlist-entries`));
  await requireData(staff.patch(`/room-options/${fixture.roomOption.id}`, { capacity: 2 }));

  await requireData(cancelEvent(fixture));

  assert.deepEqual(await requireData(user.get("/me/waitlist-entries")), []);
  assert.equal(await countNotices(user), 1);
});

test("refuses a new booking", async () => {
  const fixture = await createEventFixture();
  await requireData(cancelEvent(fixture));

  const response = await (await createUser()).createBooking({ roomOptionId: fixture.roomOption.id });

  assert.equal(response.error.code, "EVENT_NOT_OPEN");
});

test("refuses the bed of a booking that read the event before its cancellation", async () => {
  const fixture = await createEventFixture();
  await requireData(cancelEvent(fixture));

  const reservation = runTransaction(database, (transaction) =>
    moveInventory(transaction, { reserve: [{ roomOptionId: fixture.roomOption.id }] })
  );

  await assert.rejects(reservation, { code: "ROOM_FULL" });
});

test("closes the later bookings when one closure fails", async () => {
  const first = await createBookingFixture();
  const second = await createBookingFixture({ eventFixture: first });

  await runWithFailingClosure(first, () => requireData(cancelEvent(first)));

  assert.deepEqual(
    [(await getBooking(first)).status, (await getBooking(second)).status],
    ["pending", "cancelled"]
  );
});

test("closes in the job a booking that the request left active", async () => {
  const fixture = await createBookingFixture();
  await runWithFailingClosure(fixture, () => requireData(cancelEvent(fixture)));

  await runJob("close-cancelled-event-bookings");

  assert.equal((await getBooking(fixture)).status, "cancelled");
});

for (const changes of [{ status: "open" }, { status: "draft" }, { endDate: "2028-01-01" }]) {
  test(`refuses ${JSON.stringify(changes)} for a cancelled event`, async () => {
    const fixture = await createEventFixture();
    await requireData(cancelEvent(fixture));

    assert.equal((await staff.patch(`/events/${fixture.event.id}`, changes)).error.code, "EVENT_CANCELLED");
  });
}

test("refuses a stale expectedVersion", async () => {
  const fixture = await createEventFixture();
  await requireData(staff.patch(`/events/${fixture.event.id}`, { city: "Jerez" }));

  const response = await cancelEvent(fixture, { expectedVersion: fixture.event.version });

  assert.equal(response.error.code, "VERSION_CONFLICT");
});

for (const [status, definition] of Object.entries({
  draft: { status: "draft" },
  finished: { startDate: "2026-05-01" }
})) {
  test(`refuses to cancel an event with status ${status}`, async () => {
    const response = await cancelEvent(await createEventFixture(definition));

    assert.equal(response.error.code, "EVENT_NOT_CANCELLABLE");
  });
}

test("duplicates a cancelled event as a draft without the note", async () => {
  const fixture = await createEventFixture();
  await requireData(cancelEvent(fixture));

  const { data } = await staff.post(`/events/${fixture.event.id}/duplicate`, {
    name: "Again",
    startDate: "2028-07-07"
  });

  assert.partialDeepStrictEqual(data, { status: "draft", cancellationNote: null });
});
