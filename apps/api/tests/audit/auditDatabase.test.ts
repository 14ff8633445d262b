import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { auditDatabase } from "../../src/audit/auditDatabase.ts";
import { invariants } from "../../src/audit/invariants.ts";
import { checkoutCorruptions } from "../payments/checkoutCorruptions.ts";
import {
  cancelBooking,
  createBookingFixture,
  createEventFixture,
  createUser,
  database,
  requireData,
  staff
} from "../support/harness.ts";
import { salesCorruptions } from "./salesCorruptions.ts";
import { statementCorruptions } from "./statementCorruptions.ts";

const eventFixture = await createEventFixture();
const extras = [{ extraId: eventFixture.extra.id, size: "M", qty: 2 }];
const { booking } = await createBookingFixture({
  eventFixture,
  extras,
  instalmentCount: 3,
  paidCents: 15_000
});

const soldOutFixture = await createBookingFixture({
  eventFixture: await createEventFixture({ capacity: 1 }),
  paidCents: 100
});
const waitingUser = await createUser();
await requireData(waitingUser.post(`/room-options/${soldOutFixture.roomOption.id}/waitlist-entries`));
const transferRequest = { id: randomUUID(), email: waitingUser.user.email };
await requireData(
  soldOutFixture.attendee.post(`/bookings/${soldOutFixture.booking.id}/transfers`, transferRequest)
);

const deleteWaitingUser = {
  apply: `update users set deleted_at = now() where id = '${waitingUser.id}'`,
  revert: `update users set deleted_at = null where id = '${waitingUser.id}'`
};

function incrementColumn(qualifiedColumn) {
  const [table, column] = qualifiedColumn.split(".");
  return {
    apply: `update ${table} set ${column} = ${column} + 7`,
    revert: `update ${table} set ${column} = ${column} - 7`
  };
}

/** Any other invariant is named after a numeric column, which `incrementColumn` corrupts. */
const corruptions = {
  ...checkoutCorruptions,
  ...salesCorruptions,
  ...statementCorruptions,
  "bookings.status": {
    apply: `update bookings set status = 'paid' where id = '${booking.id}'`,
    revert: `update bookings set status = 'confirmed' where id = '${booking.id}'`
  },
  "bookings.pending_payment_id": incrementColumn("bookings.pending_payment_cents"),
  "events.has_questions": {
    apply: "update events set has_questions = not has_questions",
    revert: "update events set has_questions = not has_questions"
  },
  "guests per room": {
    apply: `insert into room_assignments (booking_id, event_id, room_id)
      values ('${booking.id}', '${booking.eventId}', '${randomUUID()}')`,
    revert: `delete from room_assignments where booking_id = '${booking.id}'`
  },
  "open transfers per deleted user": deleteWaitingUser,
  "waitlist entries per deleted user": deleteWaitingUser,
  "receipts.collector_id": {
    apply: `update receipts set collector_id = '${randomUUID()}'`,
    revert: "update receipts set collector_id = collected_by from payments where payments.id = payment_id"
  },
  "receipts per payment": {
    apply: `update payments set state = 'failed' where booking_id = '${booking.id}'`,
    revert: `update payments set state = 'succeeded' where booking_id = '${booking.id}'`
  }
};

async function corruptDatabase(testContext, { apply, revert }) {
  await database.execute(apply);
  testContext.after(() => database.execute(revert));
}

for (const invariant of Object.keys(invariants)) {
  test(`detects a violation of ${invariant}`, async (testContext) => {
    await corruptDatabase(testContext, corruptions[invariant] ?? incrementColumn(invariant));

    const violations = await auditDatabase(database);

    assert.ok(violations.some((violation) => violation.invariant === invariant));
  });
}

test("reports the record with its actual and expected values", async (testContext) => {
  const { apply, revert } = incrementColumn("room_inventory.booked");
  const condition = ` where room_option_id = '${eventFixture.roomOption.id}'`;
  await corruptDatabase(testContext, { apply: apply + condition, revert: revert + condition });

  assert.deepEqual(await auditDatabase(database), [
    { invariant: "room_inventory.booked", recordId: eventFixture.roomOption.id, actual: "8", expected: "1" }
  ]);
});

test("passes after a failed payment, a void, a cancellation and a refund", async () => {
  const fixture = await createBookingFixture({ eventFixture, extras, paidCents: 5_000 });
  const bookingId = fixture.booking.id;
  await fixture.attendee.payByCard(bookingId, 1_000, "fail");
  const cashPayment = await requireData(
    fixture.collaborator.createCashPayment(bookingId, { amountCents: 2_000 })
  );
  await requireData(staff.post(`/payments/${cashPayment.id}/void`, { note: "Wrong booking" }));
  await cancelBooking(fixture);
  await requireData(staff.post(`/bookings/${bookingId}/refunds`, { id: randomUUID(), amountCents: 3_000 }));

  assert.deepEqual(await auditDatabase(database), []);
});

test("counts a waiting-list hold, but no other entry, as a reserved bed", async () => {
  const fixture = await createBookingFixture({ eventFixture: await createEventFixture({ capacity: 1 }) });
  for (const user of [await createUser(), await createUser()]) {
    await requireData(user.post(`/room-options/${fixture.roomOption.id}/waitlist-entries`));
  }
  await cancelBooking(fixture);

  assert.deepEqual(await auditDatabase(database), []);
});
