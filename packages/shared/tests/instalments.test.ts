import assert from "node:assert/strict";
import { test } from "node:test";

import { sum, sumBy } from "es-toolkit";
import * as fc from "fast-check";

import { addDaysToDate, getLocalDate } from "../src/rules/eventTime.ts";
import {
  allocatePayment,
  buildInstalmentSchedule,
  getInstalmentState,
  getMaxInstalmentCount,
  getPaymentDeadline
} from "../src/rules/instalments.ts";

const terms = {
  timeZone: "Europe/Madrid",
  maxInstalments: 6,
  startDate: "2027-07-07",
  lastDueDate: "2027-06-30",
  cardHoldMinutes: 60,
  cashHoldDays: 7
};
const defaultInput = {
  totalCents: 30_000,
  instalmentCount: 3,
  method: "card",
  terms,
  now: new Date("2027-01-15T11:00:00Z")
};
const propertyOptions = { seed: 1, numRuns: 500 };

const listAmounts = (schedule) => schedule.map((instalment) => instalment.amountCents);
const listDueDates = (schedule) => schedule.map((instalment) => instalment.dueDate);

function getFirstDueDate(input, termChanges) {
  return buildInstalmentSchedule({ ...defaultInput, ...input, terms: { ...terms, ...termChanges } })[0]
    .dueDate;
}

const scheduleInputs = fc
  .record({
    totalCents: fc.nat(2_000_000),
    requestedCount: fc.integer({ min: 1, max: 6 }),
    method: fc.constantFrom("card", "cash"),
    timeZone: fc.constantFrom("Europe/Madrid", "America/Havana", "Pacific/Auckland"),
    now: fc.date({ min: new Date("2027-01-01"), max: new Date("2029-01-01"), noInvalidDate: true }),
    remainingDays: fc.nat(300),
    cashHoldDays: fc.integer({ min: 1, max: 90 })
  })
  .map(({ timeZone, remainingDays, cashHoldDays, requestedCount, ...input }) => {
    const lastDueDate = addDaysToDate(getLocalDate(input.now, timeZone), remainingDays);
    const eventTerms = {
      ...terms,
      timeZone,
      cashHoldDays,
      lastDueDate,
      startDate: addDaysToDate(lastDueDate, 7)
    };
    return {
      ...input,
      terms: eventTerms,
      instalmentCount: Math.min(requestedCount, getMaxInstalmentCount(eventTerms, input.now))
    };
  });

test("builds a schedule that sums to totalCents", async () => {
  await fc.assert(
    fc.property(scheduleInputs, (input) => {
      assert.equal(sum(listAmounts(buildInstalmentSchedule(input))), input.totalCents);
    }),
    propertyOptions
  );
});

test("builds a schedule whose due dates ascend and end by lastDueDate", async () => {
  await fc.assert(
    fc.property(scheduleInputs, (input) => {
      const dates = [...listDueDates(buildInstalmentSchedule(input)), input.terms.lastDueDate];
      assert.deepEqual(dates, dates.toSorted());
    }),
    propertyOptions
  );
});

test("allocates exactly the money paid, up to the total", async () => {
  await fc.assert(
    fc.property(scheduleInputs, fc.nat(2_000_000), (input, paidCents) => {
      const allocated = allocatePayment(buildInstalmentSchedule(input), paidCents);
      assert.equal(
        sumBy(allocated, (instalment) => instalment.paidCents),
        Math.min(paidCents, input.totalCents)
      );
    }),
    propertyOptions
  );
});

test("takes today from the event's time zone", () => {
  assert.equal(getFirstDueDate({ now: new Date("2027-01-15T23:30:00Z") }), "2027-01-16");
});

test("allows only one instalment, due today, after lastDueDate", () => {
  const now = new Date("2027-07-02T10:00:00Z");

  assert.equal(getMaxInstalmentCount(terms, now), 1);
  assert.equal(getFirstDueDate({ now, instalmentCount: 1 }), "2027-07-02");
});

test("gives a cash booking one deadline: it expires on its first due date", async () => {
  await fc.assert(
    fc.property(scheduleInputs, (anyInput) => {
      const input = { ...anyInput, method: "cash" };
      assert.equal(
        getLocalDate(getPaymentDeadline(input), input.terms.timeZone),
        buildInstalmentSchedule(input)[0].dueDate
      );
    }),
    propertyOptions
  );
});

test("ends a cash hold with the event's first day once lastDueDate has passed", () => {
  const input = {
    ...defaultInput,
    method: "cash",
    instalmentCount: 1,
    now: new Date("2027-07-05T10:00:00Z")
  };

  assert.equal(getPaymentDeadline(input).toISOString(), "2027-07-07T21:59:59.999Z");
});

test("makes a cash booking's first instalment due on its expiry date", () => {
  assert.equal(getFirstDueDate({ method: "cash" }), "2027-01-22");
});

test("caps a cash booking's first due date at the second", () => {
  assert.equal(getFirstDueDate({ method: "cash" }, { cashHoldDays: 45 }), "2027-02-15");
});

const statesByCase = [
  [0, "2027-02-15", "due"],
  [50, "2027-02-15", "partial"],
  [0, "2027-02-16", "overdue"],
  [50, "2027-02-16", "overdue"],
  [100, "2027-02-16", "paid"]
];
for (const [paidCents, today, expectedState] of statesByCase) {
  test(`reads ${paidCents} of 100 cents due on 2027-02-15 as ${expectedState} on ${today}`, () => {
    assert.equal(
      getInstalmentState({ amountCents: 100, paidCents, dueDate: "2027-02-15" }, today),
      expectedState
    );
  });
}
