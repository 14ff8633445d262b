import assert from "node:assert/strict";
import { describe, test } from "node:test";

import { paymentAccounts, saveSettings } from "../payments/paymentFixtures.ts";
import {
  createBookingFixture,
  createEventFixture,
  createUser,
  database,
  requireData,
  staff,
  waitUntil
} from "../support/harness.ts";
import { isLockAwaited } from "../support/isLockAwaited.ts";

await requireData(saveSettings(paymentAccounts));

describe("a booking that was quoted before its event changed", () => {
  /** A lock on the buyer's row suspends the request between its quote and its insert. */
  async function bookDuringChange(changes, instalmentCount = 1) {
    const { event, roomOption } = await createEventFixture({ startDate: "2027-07-09" });
    const attendee = await createUser();
    const client = await database.$client.connect();
    try {
      await client.query("begin");
      await client.query("select from users where id = $1 for update", [attendee.id]);
      const pendingResponse = attendee.createBooking({ roomOptionId: roomOption.id, instalmentCount });
      await waitUntil(() => isLockAwaited(database));
      await requireData(staff.patch(`/events/${event.id}`, changes));
      await client.query("commit");
      return await pendingResponse;
    } finally {
      client.release(true);
    }
  }

  const marchDates = { startDate: "2027-03-12", endDate: "2027-03-14", lastDueDate: "2027-03-01" };

  test("is stored for the new dates", async () => {
    const booking = await requireData(bookDuringChange(marchDates));

    assert.equal(booking.event.startDate, "2027-03-12");
  });

  test("is rejected when its instalments end after the new lastDueDate", async () => {
    const response = await bookDuringChange(marchDates, 4);

    assert.equal(response.error?.code, "INSTALMENT_COUNT_TOO_HIGH");
  });

  test("is rejected when the event has become a draft", async () => {
    const response = await bookDuringChange({ status: "draft" });

    assert.equal(response.error?.code, "NOT_FOUND");
  });
});

for (const action of ["cancellation", "cancellation-approval"]) {
  describe(`POST /bookings/:id/${action}`, () => {
    /** Returns a request from a view in which the €300 booking is unpaid. */
    async function prepareCancellation({ paidCents }) {
      const { attendee, booking } = await createBookingFixture({ paidCents });
      await requireData(attendee.post(`/bookings/${booking.id}/cancellation-request`));
      return () => staff.post(`/bookings/${booking.id}/${action}`, { expectedOutstandingCents: 30_000 });
    }

    test("is rejected after a payment that staff have not seen", async () => {
      const sendCancellation = await prepareCancellation({ paidCents: 10_000 });

      assert.equal((await sendCancellation()).error?.code, "BALANCE_CHANGED");
    });

    test("accepts the repeat of a request whose response was lost", async () => {
      const sendCancellation = await prepareCancellation({ paidCents: 0 });
      await requireData(sendCancellation());

      assert.equal((await sendCancellation()).status, 200);
    });
  });
}

describe("the bulk release of a booking that is reported as paid", () => {
  async function releaseReportedBooking(options) {
    const { attendee, booking, event } = await createBookingFixture({ method: "bank_transfer" });
    await requireData(attendee.post(`/bookings/${booking.id}/payment-report`));
    return requireData(
      staff.post(`/events/${event.id}/bookings/release`, { ...options, bookingIds: [booking.id] })
    );
  }

  test("keeps it by default", async () => {
    assert.deepEqual(await releaseReportedBooking({}), { releasedCount: 0, keptCount: 1 });
  });

  test("releases it with includeReported", async () => {
    assert.deepEqual(await releaseReportedBooking({ includeReported: true }), {
      releasedCount: 1,
      keptCount: 0
    });
  });
});
