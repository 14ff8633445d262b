import assert from "node:assert/strict";
import { test } from "node:test";

import { pick, range, sumBy } from "es-toolkit";
import * as fc from "fast-check";

import { calculateBookingChange } from "../src/rules/bookingChanges.ts";
import { calculateBookingPrice } from "../src/rules/bookingPrice.ts";
import { addDaysToDate } from "../src/rules/eventTime.ts";
import { allocatePayment, buildInstalmentSchedule, getUnpaidCents } from "../src/rules/instalments.ts";

const BOOKING_DATE = "2027-01-15";
const event = { timeZone: "Europe/Madrid", lastDueDate: "2027-06-01", startDate: "2027-07-02" };
const shirt = { priceCents: 2_000, qty: 1 };
const propertyOptions = { seed: 1, numRuns: 1_000 };

function createBooking(roomPriceCents, instalmentCount, paidCents = 0) {
  const price = calculateBookingPrice({ roomPriceCents, extras: [] });
  const now = new Date(`${BOOKING_DATE}T11:00:00Z`);
  return {
    ...price,
    event,
    extras: [],
    paidCents,
    refundedCents: 0,
    retainedCents: 0,
    instalmentPlan: null,
    instalments: buildInstalmentSchedule({ ...price, instalmentCount, method: "card", terms: event, now })
  };
}

function applyChange(booking, change, today = BOOKING_DATE) {
  const { price, ...schedule } = calculateBookingChange(booking, { changedBy: "staff", ...change }, today);
  return { ...booking, ...price, ...schedule, extras: change.extras ?? booking.extras };
}

const listAmounts = (booking) => booking.instalments.map((instalment) => instalment.amountCents);
const listDueDates = (booking) => booking.instalments.map((instalment) => instalment.dueDate);

function sumOverdueCents(booking, today) {
  const instalments = allocatePayment(booking.instalments, booking.paidCents);
  return sumBy(instalments, (instalment) => (instalment.dueDate < today ? getUnpaidCents(instalment) : 0));
}

const roomPrices = fc.nat(60_000);

/** A booking after any series of payments, refunds and changes, with the date that it has reached. */
const histories = fc
  .record({
    roomPriceCents: fc.integer({ min: 100, max: 60_000 }),
    instalmentCount: fc.integer({ min: 1, max: 5 }),
    steps: fc.array(
      fc.record({
        roomPriceCents: fc.option(roomPrices, { freq: 3 }),
        dayCount: fc.oneof(fc.constant(0), fc.nat(45)),
        paidCents: fc.option(fc.nat(60_000), { freq: 3 })
      }),
      { maxLength: 6 }
    )
  })
  .map(({ roomPriceCents, instalmentCount, steps }) => {
    let booking = createBooking(roomPriceCents, instalmentCount);
    let today = BOOKING_DATE;
    for (const step of steps) {
      if (step.roomPriceCents !== null) booking = applyChange(booking, pick(step, ["roomPriceCents"]), today);
      booking = { ...booking, paidCents: step.paidCents ?? booking.paidCents };
      today = addDaysToDate(today, step.dayCount);
    }
    return { booking, today };
  });

function assertAfterAnyChange(assertResult) {
  const property = fc.property(histories, roomPrices, ({ booking, today }, roomPriceCents) => {
    assertResult({ booking, today, changed: applyChange(booking, { roomPriceCents }, today) });
  });
  return fc.assert(property, propertyOptions);
}

test("restores the instalments when any change is reversed", () =>
  assertAfterAnyChange(({ booking, today, changed }) => {
    const reversed = applyChange(changed, { roomPriceCents: booking.roomPriceCents }, today);
    assert.deepEqual(reversed.instalments, booking.instalments);
  }));

test("reschedules to instalments that sum to the new total", () =>
  assertAfterAnyChange(({ changed }) => {
    assert.equal(
      sumBy(changed.instalments, (instalment) => instalment.amountCents),
      changed.totalCents
    );
  }));

test("reschedules to ascending due dates", () =>
  assertAfterAnyChange(({ changed }) => {
    assert.deepEqual(listDueDates(changed), listDueDates(changed).toSorted());
  }));

test("reschedules to consecutive indexes", () =>
  assertAfterAnyChange(({ changed: { instalments } }) => {
    assert.deepEqual(
      instalments.map((instalment) => instalment.index),
      range(instalments.length)
    );
  }));

test("adds nothing to the overdue amount through a change on a later day", () =>
  assertAfterAnyChange(({ booking, today, changed }) => {
    const tomorrow = addDaysToDate(today, 1);
    const reversed = applyChange(changed, { roomPriceCents: booking.roomPriceCents }, tomorrow);
    assert.ok(sumOverdueCents(reversed, tomorrow) <= sumOverdueCents(changed, tomorrow));
  }));

for (const correctionDate of [BOOKING_DATE, "2027-01-20"]) {
  test(`keeps four instalments when a discount of €350 is corrected to €35 on ${correctionDate}`, () => {
    const discounted = applyChange(createBooking(43_000, 4, 10_750), { discountCents: 35_000 });

    const corrected = applyChange(discounted, { discountCents: 3_500 }, correctionDate);

    assert.deepEqual(listAmounts(corrected), [10_750, 10_750, 10_750, 7_250]);
  });
}

test("takes a reduction off the last instalments", () => {
  const changed = applyChange(createBooking(30_000, 3), { roomPriceCents: 15_000 });

  assert.deepEqual(listAmounts(changed), [10_000, 5_000]);
});

test("adds no increase to an overdue instalment", () => {
  const changed = applyChange(createBooking(30_000, 3, 10_000), { extras: [shirt] }, "2027-02-20");

  assert.deepEqual(listAmounts(changed), [10_000, 10_000, 12_000]);
});

const dueDatesByUpgradeDate = {
  "2027-01-20": "2027-02-20",
  "2027-05-20": event.lastDueDate,
  "2027-06-20": event.startDate,
  "2027-07-03": "2027-07-03"
};
for (const [today, expectedDueDate] of Object.entries(dueDatesByUpgradeDate)) {
  test(`makes the upgrade of a paid booking on ${today} due on ${expectedDueDate}`, () => {
    const upgraded = applyChange(createBooking(30_000, 1, 30_000), { roomPriceCents: 43_000 }, today);

    assert.deepEqual(listDueDates(upgraded), [BOOKING_DATE, expectedDueDate]);
  });
}

test("gives a month to pay for an upgrade that follows a refund on the same day", () => {
  const downgraded = applyChange(createBooking(43_000, 1, 43_000), { roomPriceCents: 9_900 });

  const upgraded = applyChange({ ...downgraded, refundedCents: 33_100 }, { roomPriceCents: 43_000 });

  assert.deepEqual(listDueDates(upgraded), [BOOKING_DATE, "2027-02-15"]);
});

test("gives an attendee a month to pay for an extra on a free booking", () => {
  const free = applyChange(createBooking(43_000, 1), { discountCents: 43_000 });

  const changed = applyChange(free, { extras: [shirt], changedBy: "attendee" });

  assert.deepEqual(listDueDates(changed), ["2027-02-15"]);
});

test("charges for extras while a cheaper bed leaves part of a discount unused", () => {
  const free = applyChange(createBooking(43_000, 1), { discountCents: 43_000 });

  const changed = applyChange(free, { roomPriceCents: 9_900, extras: [shirt] });

  assert.equal(changed.totalCents, 2_000);
});

test("keeps the discount on extras after a move to a more expensive bed and back", () => {
  const free = applyChange(createBooking(30_000, 1), { extras: [shirt], discountCents: 32_000 });

  const reversed = applyChange(applyChange(free, { roomPriceCents: 43_000 }), { roomPriceCents: 30_000 });

  assert.equal(reversed.totalCents, 0);
});
