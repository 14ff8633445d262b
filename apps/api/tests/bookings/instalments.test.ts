import assert from "node:assert/strict";
import { test } from "node:test";

import { readCsvExport } from "../reports/exportFiles.ts";
import {
  cancelBooking,
  createBookingFixture,
  createEventFixture,
  fakes,
  requireData,
  runJob,
  staff
} from "../support/harness.ts";

/** A €430 single room, at an event that also has a €99 pass. */
async function createPlanFixture({ optionIndex = 0, isCash = false, ...options } = {}) {
  const eventFixture = await createEventFixture({
    startDate: "2027-07-02",
    lastDueDate: "2027-06-01",
    roomOptions: [
      { type: "single", priceCents: 43_000, capacity: 5 },
      { type: "pass", priceCents: 9_900, capacity: 5 }
    ]
  });
  const { roomOptions } = eventFixture.event;
  const fixture = await createBookingFixture({
    eventFixture,
    roomOptionId: roomOptions[optionIndex].id,
    ...(isCash && { method: "cash", collaboratorId: eventFixture.collaborator.id }),
    ...options
  });
  return { ...fixture, single: roomOptions[0], pass: roomOptions[1] };
}

/** €107.50 is paid, and the same is due on the 15th of February, March and April. */
function createPartlyPaidFixture() {
  return createPlanFixture({ instalmentCount: 4, paidCents: 10_750 });
}

function changeBooking({ booking }, changes) {
  return requireData(staff.patch(`/bookings/${booking.id}`, { note: "Agreed by phone", ...changes }));
}

async function moveToPassAndBack(fixture) {
  await changeBooking(fixture, { roomOptionId: fixture.pass.id });
  return changeBooking(fixture, { roomOptionId: fixture.single.id });
}

function moveDueDate({ booking }, index, dueDate) {
  return staff.patch(`/bookings/${booking.id}/instalments/${index}`, {
    dueDate,
    expectedVersion: booking.version
  });
}

const listDueDates = (booking) => booking.instalments.map((instalment) => instalment.dueDate);
const formatPlan = (booking) =>
  booking.instalments.map(({ dueDate, amountCents }) => `${dueDate} ${amountCents}`);

test("keeps the plan when a discount of €350 is corrected to €35", async () => {
  const fixture = await createPartlyPaidFixture();
  await changeBooking(fixture, { discountCents: 35_000 });

  const booking = await changeBooking(fixture, { discountCents: 3_500 });

  assert.deepEqual(formatPlan(booking), [
    "2027-01-15 10750",
    "2027-02-15 10750",
    "2027-03-15 10750",
    "2027-04-15 7250"
  ]);
});

test("restores the plan after a move to a pass and back", async () => {
  const fixture = await createPartlyPaidFixture();

  assert.deepEqual(formatPlan(await moveToPassAndBack(fixture)), formatPlan(fixture.booking));
});

test("keeps a fully discounted room free after a move to a pass and back", async () => {
  const fixture = await createPlanFixture();
  await changeBooking(fixture, { discountCents: 43_000 });

  assert.partialDeepStrictEqual(await moveToPassAndBack(fixture), { status: "paid", totalCents: 0 });
});

test("makes the upgrade of a paid booking due in a month", async () => {
  const fixture = await createPlanFixture({ optionIndex: 1, paidCents: 9_900 });

  const booking = await changeBooking(fixture, { roomOptionId: fixture.single.id });

  assert.deepEqual(formatPlan(booking), ["2027-01-15 9900", "2027-02-15 33100"]);
});

test("moves a due date together with the later ones that it passes", async () => {
  const { data } = await moveDueDate(await createPartlyPaidFixture(), 1, "2027-03-20");

  assert.deepEqual(listDueDates(data), ["2027-01-15", "2027-03-20", "2027-03-20", "2027-04-15"]);
});

test("notifies the attendee once of a due date that is moved twice by a repeat", async () => {
  const fixture = await createPartlyPaidFixture();

  await requireData(moveDueDate(fixture, 1, "2027-03-01"));
  await requireData(moveDueDate(fixture, 1, "2027-03-01"));

  const notifications = await requireData(fixture.attendee.get("/me/notifications"));
  assert.deepEqual(
    notifications.map(({ body }) => body),
    ["Your instalment of €107.50 for Cádiz Salsa Weekend is now due on 1 March."]
  );
});

test("sends one reminder for two instalments that are due on the same day", async () => {
  const fixture = await createPartlyPaidFixture();
  await requireData(moveDueDate(fixture, 1, "2027-03-15"));

  fakes.clock.setTime("2027-03-14T12:00:00Z");
  await runJob("send-reminders");

  const notifications = await requireData(fixture.attendee.get("/me/notifications"));
  assert.deepEqual(
    notifications.filter(({ kind }) => kind === "reminder").map(({ body }) => body),
    ["€215.00 for Cádiz Salsa Weekend is due on 15 March."]
  );
});

test("keeps a moved due date through a change and its reversal", async () => {
  const fixture = await createPartlyPaidFixture();
  const booking = await moveToPassAndBack(fixture);
  const movedBooking = await requireData(moveDueDate({ booking }, 3, "2027-07-02"));

  assert.deepEqual(formatPlan(await moveToPassAndBack(fixture)), formatPlan(movedBooking));
});

test("moves the deadline of a pending booking with its first due date", async () => {
  const { data } = await moveDueDate(await createPlanFixture({ isCash: true }), 0, "2027-01-31");

  assert.equal(data.expiresAt, "2027-01-31T22:59:59.999Z");
});

const refusedMoves = [
  ["a paid instalment", 0, "2027-02-01", "INSTALMENT_ALREADY_PAID"],
  ["an instalment to before the previous one", 2, "2027-02-14", "DUE_DATE_OUT_OF_RANGE"],
  ["an instalment to after the event", 3, "2027-07-05", "DUE_DATE_OUT_OF_RANGE"],
  ["an instalment that does not exist", 4, "2027-05-01", "NOT_FOUND"]
];
for (const [description, index, dueDate, expectedCode] of refusedMoves) {
  test(`refuses to move ${description}`, async () => {
    const { error } = await moveDueDate(await createPartlyPaidFixture(), index, dueDate);

    assert.equal(error.code, expectedCode);
  });
}

test("refuses to move a due date of an outdated version", async () => {
  const fixture = await createPartlyPaidFixture();
  await requireData(moveDueDate(fixture, 1, "2027-03-01"));

  assert.equal((await moveDueDate(fixture, 1, "2027-02-20")).error.code, "VERSION_CONFLICT");
});

/** On 20 March, €87.50 is late since 15 February and €107.50 since 15 March. */
async function createOverdueFixture() {
  const fixture = await createPlanFixture({ instalmentCount: 4, paidCents: 12_750 });
  fakes.clock.setTime("2027-03-20T12:00:00Z");
  return fixture;
}

test("sums every overdue instalment in the booking", async () => {
  const { attendee, booking } = await createOverdueFixture();

  assert.partialDeepStrictEqual(await attendee.getBooking(booking.id), {
    overdueCents: 19_500,
    overdueDays: 33
  });
});

test("sums every overdue instalment in the overdue list", async () => {
  const { event } = await createOverdueFixture();

  const { data } = await staff.get(`/events/${event.id}/bookings?filter=overdue`);

  assert.partialDeepStrictEqual(data, [{ overdueCents: 19_500, overdueDays: 33 }]);
});

test("sums every overdue instalment in the export", async () => {
  const { event } = await createOverdueFixture();

  assert.partialDeepStrictEqual(await readCsvExport(event, "bookings"), [
    { overdue: "195", overdueDays: "33" }
  ]);
});

test("reports nothing overdue on a cancelled booking", async () => {
  const booking = await cancelBooking(await createOverdueFixture());

  assert.partialDeepStrictEqual(booking, { overdueCents: 0, overdueDays: 0 });
});

test("gives a cash booking two days before the event one deadline, the end of its first day", async () => {
  const eventFixture = await createEventFixture({ startDate: "2027-03-12" });
  fakes.clock.setTime("2027-03-10T12:00:00Z");

  const { booking } = await createBookingFixture({
    eventFixture,
    method: "cash",
    collaboratorId: eventFixture.collaborator.id
  });

  assert.partialDeepStrictEqual(booking, {
    expiresAt: "2027-03-12T22:59:59.999Z",
    instalments: [{ dueDate: "2027-03-12" }]
  });
});
