import assert from "node:assert/strict";
import { test } from "node:test";

import { getMinPaymentCents } from "../src/rules/bookingBalance.ts";
import { canControlBooking } from "../src/rules/bookingOwnership.ts";
import { calculateBookingPrice } from "../src/rules/bookingPrice.ts";
import { buildInstalmentSchedule } from "../src/rules/instalments.ts";
import { findNextPriceStep, getOptionPrice } from "../src/rules/optionPrice.ts";

const extras = [{ priceCents: 2_000, qty: 1 }];

test("rounds a code's percentage to the nearest cent", () => {
  const price = calculateBookingPrice({ roomPriceCents: 9_999, extras, discountCode: { percent: 15 } });

  assert.equal(price.codeDiscountCents, 1_500);
});

test("does not apply a code's amount to extras or seats", () => {
  const items = { roomPriceCents: 4_500, extras, busSeats: [{ priceCents: 3_500 }] };

  assert.equal(calculateBookingPrice({ ...items, discountCode: { amountCents: 9_000 } }).totalCents, 5_500);
});

test("applies a staff discount on the option to what the code leaves", () => {
  const discounts = { discountCode: { percent: 50 }, grantedRoomDiscountCents: 10_000 };

  assert.equal(calculateBookingPrice({ roomPriceCents: 10_000, extras, ...discounts }).totalCents, 2_000);
});

const option = {
  basePriceCents: 17_900,
  priceSteps: [
    { startDate: "2027-02-01", priceCents: 19_900 },
    { startDate: "2027-05-01", priceCents: 22_900 }
  ]
};
const stepCases = [
  ["2027-01-31", 17_900, "2027-02-01"],
  ["2027-02-01", 19_900, "2027-05-01"],
  ["2027-05-01", 22_900, undefined]
];
for (const [today, ...expected] of stepCases) {
  test(`finds the price and the next step on ${today}`, () => {
    assert.deepEqual([getOptionPrice(option, today), findNextPriceStep(option, today)?.startDate], expected);
  });
}

const scheduleCases = [
  [100, [10_000, 10_000, 10_000]],
  [10_000, [10_000, 10_000, 10_000]],
  [15_001, [15_001, 7_500, 7_499]],
  [40_000, [30_000]]
];
for (const [minFirstPaymentCents, expectedAmounts] of scheduleCases) {
  test(`splits 30000 into ${expectedAmounts} with minFirstPaymentCents ${minFirstPaymentCents}`, () => {
    const terms = { timeZone: "Europe/Madrid", minFirstPaymentCents };

    const schedule = buildInstalmentSchedule({
      totalCents: 30_000,
      instalmentCount: 3,
      method: "card",
      terms,
      now: new Date("2027-01-15")
    });

    assert.deepEqual(
      schedule.map(({ amountCents }) => amountCents),
      expectedAmounts
    );
  });
}

const minimumCases = {
  "the rest of the minimum while pending": [
    { status: "pending", paidCents: 2_000, outstandingCents: 28_000 },
    3_000
  ],
  "a total below the minimum": [{ status: "pending", paidCents: 0, outstandingCents: 4_500 }, 4_500],
  "100 cents once confirmed": [{ status: "confirmed", paidCents: 5_000, outstandingCents: 25_000 }, 100]
};
for (const [description, [balance, expectedCents]] of Object.entries(minimumCases)) {
  test(`requires ${description}`, () => {
    assert.equal(
      getMinPaymentCents({ ...balance, refundedCents: 0, retainedCents: 0, minFirstPaymentCents: 5_000 }),
      expectedCents
    );
  });
}

const ownershipCases = {
  "the booker and staff before the claim": [
    { isAttendeeRegistered: false, bookedBy: "booker" },
    ["booker", "staff"]
  ],
  "the attendee after the claim": [{ isAttendeeRegistered: true, bookedBy: "booker" }, ["attendee"]],
  "staff without a booker": [{ isAttendeeRegistered: false, bookedBy: null }, ["staff"]]
};
for (const [description, [ownership, expectedIds]] of Object.entries(ownershipCases)) {
  test(`gives control only to ${description}`, () => {
    const users = [
      { id: "attendee", role: "attendee" },
      { id: "booker", role: "attendee" },
      { id: "staff", role: "staff" }
    ];

    const controllers = users.filter((user) => canControlBooking({ ...ownership, userId: "attendee" }, user));

    assert.deepEqual(
      controllers.map(({ id }) => id),
      expectedIds
    );
  });
}
