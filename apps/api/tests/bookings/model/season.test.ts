import assert from "node:assert/strict";
import { test } from "node:test";

import { sumBy, without } from "es-toolkit";
import * as fc from "fast-check";

import { auditDatabase } from "../../../src/audit/auditDatabase.ts";
import {
  createBookingFixture,
  createEventFixture,
  createUser,
  database,
  fakes,
  requireData,
  runConcurrently,
  staff
} from "../../support/harness.ts";
import { createCode, createSeatRoute } from "../salesFixtures.ts";
import * as bookingCommands from "./bookingCommands.ts";
import * as seasonCommands from "./seasonCommands.ts";
import {
  CODE_PERCENT,
  MAX_CODE_USES,
  MIN_FIRST_PAYMENT_CENTS,
  ModelBooking,
  SeasonModel,
  SEAT_CENTS,
  SEAT_COUNT,
  SHIRT_CENTS,
  SHIRT_STOCK
} from "./seasonModel.ts";
import { seenOutcomes } from "./staleViews.ts";

const commands = { ...bookingCommands, ...seasonCommands };

const STEP_COUNT = 200;
const USER_COUNT = 8;
const COMPARED_FIELDS = [
  "userId",
  "isAttendeeRegistered",
  "status",
  "codeDiscountCents",
  "discountCents",
  "totalCents",
  "paidCents",
  "refundedCents",
  "retainedCents",
  "outstandingCents",
  "refundDueCents"
];

const paymentArbitraries = {
  cents: fc.integer({ min: 100, max: 20_000 }),
  outcome: fc.constantFrom("succeed", "fail", "timeout")
};

const stepArbitrary = fc.record({
  ...paymentArbitraries,
  commandName: fc.constantFrom(
    "createBooking",
    "cancelBooking",
    "payInCash",
    "addShirts",
    ...Object.keys(commands)
  ),
  clientIndex: fc.nat(1),
  reloadsView: fc.boolean(),
  hasCode: fc.boolean(),
  userIndex: fc.nat(USER_COUNT - 1),
  roomOptionIndex: fc.nat(1),
  bookingOffset: fc.integer({ min: 1, max: 3 }),
  count: fc.integer({ min: 1, max: 3 })
});

async function assertMatchesModel(modelBooking, stepLabel) {
  const booking = await modelBooking.owner.getBooking(modelBooking.id);
  for (const field of COMPARED_FIELDS)
    assert.equal(booking[field], modelBooking[field], `${field} after ${stepLabel}`);
  const dueDates = booking.instalments.map((instalment) => instalment.dueDate);
  assert.deepEqual(dueDates, dueDates.toSorted(), `due dates after ${stepLabel}`);
}

/** Mostly a booking to which the step's command applies; every fourth step takes any. */
function chooseBooking(model, { commandName, bookingOffset }, stepIndex) {
  if (stepIndex % 4 === 0) return model.bookings.at(-bookingOffset);
  if (commandName === "claimBooking")
    return model.activeBookings.find((booking) => !booking.isAttendeeRegistered);
  const isRefund = commandName === "recordRefund" || commandName === "retainAmount";
  const refundableBooking = isRefund && model.bookings.find((booking) => booking.refundDueCents > 0);
  return refundableBooking || model.activeBookings.at(-bookingOffset);
}

async function createSeasonFixture() {
  const sizeStocks = [
    { size: "M", stock: SHIRT_STOCK },
    { size: "L", stock: 50 }
  ];
  const fixture = await createEventFixture({
    startDate: "2029-06-01",
    minFirstPaymentCents: MIN_FIRST_PAYMENT_CENTS,
    extras: [{ name: "T-shirt", priceCents: SHIRT_CENTS, sizes: ["M", "L"], stock: 0, sizeStocks }],
    roomOptions: [
      { type: "shared_double", priceCents: 30_000, capacity: 3 },
      {
        type: "pass",
        priceCents: 9_999,
        priceSteps: [{ startDate: "2027-02-15", priceCents: 12_345 }],
        capacity: 5
      }
    ]
  });
  await createCode(fixture.event, { percent: CODE_PERCENT, maxUses: MAX_CODE_USES });
  const { stops } = await createSeatRoute(fixture.event, { seatCount: SEAT_COUNT, priceCents: SEAT_CENTS });
  return { ...fixture, stop: stops[0] };
}

for (const seed of [1, 2]) {
  test(`matches the model and passes the audit after each of ${STEP_COUNT} random steps, seed ${seed}`, async () => {
    const { event, extra, collaborator, stop } = await createSeasonFixture();
    const users = await runConcurrently(USER_COUNT, () => createUser());
    const model = new SeasonModel(event, fakes.clock);

    const steps = await fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT });

    for (const [index, step] of steps.entries()) {
      const booking = chooseBooking(model, step, index);
      const commandName = booking ? step.commandName : "createBooking";
      const stepLabel = `step ${index} (${commandName})`;

      await commands[commandName]({
        ...step,
        commandName,
        model,
        booking,
        extra,
        collaborator,
        stop,
        user: users[step.userIndex],
        roomOption: event.roomOptions[step.roomOptionIndex]
      });

      assert.deepEqual(await auditDatabase(database), [], `audit after ${stepLabel}`);
      if (booking) await assertMatchesModel(booking, stepLabel);
    }
    for (const booking of model.bookings) await assertMatchesModel(booking, "the last step");
  });
}

test("reaches every command's success and the stale-view conflicts in those steps", () => {
  const expectedOutcomes = [
    ...without(Object.keys(commands), "expireBookings").map((commandName) => `${commandName} accepted`),
    "addSeat BUS_FULL",
    "bookWithCompanion DISCOUNT_CODE_EXHAUSTED",
    "payByCard BALANCE_CHANGED",
    "payInCash BALANCE_CHANGED",
    "addShirts PRICE_CHANGED",
    "setDiscount VERSION_CONFLICT",
    "changeRoomOption VERSION_CONFLICT",
    "postponeLastInstalment VERSION_CONFLICT"
  ];

  assert.deepEqual(without(expectedOutcomes, ...seenOutcomes), []);
});

test("keeps paidCents equal to the succeeded sum after any sequence of payments", async () => {
  const eventFixture = await createEventFixture();
  const paymentStep = fc.record({
    ...paymentArbitraries,
    commandName: fc.constantFrom("payByCard", "payInCash", "voidLastPayment")
  });

  const property = fc.asyncProperty(fc.array(paymentStep, { minLength: 1, maxLength: 8 }), async (steps) => {
    const {
      attendee,
      roomOption,
      booking: { id }
    } = await createBookingFixture({ eventFixture, instalmentCount: 3 });
    const roomPrices = { [roomOption.id]: roomOption.priceCents };
    const booking = new ModelBooking({ id, owner: attendee, roomOption, roomPrices, minimumCents: 100 });
    for (const step of steps) await commands[step.commandName]({ ...eventFixture, ...step, booking });

    const payments = await requireData(staff.get(`/bookings/${id}/payments`));
    const succeededCents = sumBy(payments, ({ state, amountCents }) =>
      state === "succeeded" ? amountCents : 0
    );
    assert.equal((await attendee.getBooking(id)).paidCents, succeededCents);
  });
  await fc.assert(property, { seed: 1, numRuns: 15 });
});
