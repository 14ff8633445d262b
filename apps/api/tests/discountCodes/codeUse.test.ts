import assert from "node:assert/strict";
import { test } from "node:test";

import {
  buildCompanion,
  cancelAsStaff,
  createCode,
  createCompanionFixture
} from "../bookings/salesFixtures.ts";
import {
  advanceClock,
  createBookingFixture,
  createEventFixture,
  createUser,
  fakes,
  requireData,
  runJob,
  staff
} from "../support/harness.ts";

const roomOptions = [
  { type: "single", priceCents: 30_000, capacity: 10 },
  { type: "pass", priceCents: 9_900, capacity: 10 }
];

async function createCodeFixture(getFields) {
  const eventFixture = await createEventFixture({ roomOptions });
  const code = await createCode(eventFixture.event, getFields(eventFixture));
  return { ...eventFixture, code, pass: eventFixture.event.roomOptions[1] };
}

async function bookWithCode({ roomOption }, request = {}) {
  return (await createUser()).createBooking({
    roomOptionId: roomOption.id,
    discountCode: "SALSA",
    ...request
  });
}

function checkCode(user, event, code) {
  return user.post(`/events/${event.id}/discount-code-checks`, { code });
}

test("takes a percentage off the option's price only, apart from the staff discount", async () => {
  const fixture = await createCodeFixture(() => ({ percent: 10 }));
  const extras = [{ extraId: fixture.extra.id, size: "M", qty: 1 }];

  const booking = await requireData(bookWithCode(fixture, { extras }));

  assert.partialDeepStrictEqual(booking, { codeDiscountCents: 3_000, discountCents: 0, totalCents: 29_000 });
});

test("ignores case and spaces", async () => {
  const fixture = await createCodeFixture(() => ({ code: "Salsa 27", amountCents: 2_500 }));

  assert.equal((await requireData(bookWithCode(fixture, { discountCode: " sal sa27" }))).totalCents, 27_500);
});

test("stores the code's collaborator as referrerId of a card booking", async () => {
  const fixture = await createCodeFixture(({ collaborator }) => ({ collaboratorId: collaborator.id }));

  const booking = await requireData(bookWithCode(fixture));

  assert.partialDeepStrictEqual(booking, {
    referrerId: fixture.collaborator.id,
    collaboratorId: null,
    totalCents: 30_000
  });
});

test("applies the terms of the sale to a changed option", async () => {
  const fixture = await createCodeFixture(({ roomOption }) => ({
    percent: 10,
    roomOptionIds: [roomOption.id]
  }));
  const { id } = await requireData(bookWithCode(fixture));
  await requireData(staff.patch(`/discount-codes/${fixture.code.id}`, { percent: 50 }));

  const booking = await requireData(staff.patch(`/bookings/${id}`, { roomOptionId: fixture.pass.id }));

  assert.equal(booking.totalCents, 8_910);
});

test("keeps the code's discount when a staff discount is granted and removed", async () => {
  const { id } = await requireData(bookWithCode(await createCodeFixture(() => ({ percent: 10 }))));
  const setDiscount = async (discountCents) =>
    (await requireData(staff.patch(`/bookings/${id}`, { discountCents, note: "Volunteer" }))).totalCents;

  assert.deepEqual([await setDiscount(5_000), await setDiscount(0)], [22_000, 27_000]);
});

test("rejects a staff discount above what the code leaves", async () => {
  const { id } = await requireData(bookWithCode(await createCodeFixture(() => ({ percent: 10 }))));

  const { error } = await staff.patch(`/bookings/${id}`, { discountCents: 27_001, note: "Volunteer" });

  assert.partialDeepStrictEqual(error, { code: "DISCOUNT_ABOVE_TOTAL", details: { subtotalCents: 27_000 } });
});

test("rejects a code for another option", async () => {
  const fixture = await createCodeFixture(({ roomOption }) => ({ roomOptionIds: [roomOption.id] }));

  const { error } = await bookWithCode(fixture, { roomOptionId: fixture.pass.id });

  assert.equal(error.code, "DISCOUNT_CODE_NOT_APPLICABLE");
});

test("applies only to the people of a group whose option fits", async () => {
  const eventFixture = await createCodeFixture(({ roomOption }) => ({
    percent: 10,
    maxUses: 1,
    roomOptionIds: [roomOption.id]
  }));
  const companionFields = { roomOptionId: eventFixture.pass.id };

  const { booking, companionBooking } = await createCompanionFixture({
    eventFixture,
    companionFields,
    discountCode: "SALSA"
  });

  assert.deepEqual([booking.totalCents, companionBooking.totalCents], [27_000, 9_900]);
});

test("counts each companion as one use", async () => {
  const fixture = await createCodeFixture(() => ({ maxUses: 1 }));

  const { error } = await bookWithCode(fixture, { companions: [buildCompanion(fixture.roomOption)] });

  assert.equal(error.code, "DISCOUNT_CODE_EXHAUSTED");
});

test("returns the first booking to a repeat that used the last use", async () => {
  const eventFixture = await createCodeFixture(() => ({ percent: 10, maxUses: 1 }));
  const { attendee, booking, roomOption } = await createBookingFixture({
    eventFixture,
    discountCode: "SALSA"
  });

  const { data } = await attendee.createBooking({
    id: booking.id,
    roomOptionId: roomOption.id,
    discountCode: "SALSA"
  });

  assert.deepEqual(data, booking);
});

async function expireHolds() {
  advanceClock({ minutes: 61 });
  await runJob("expire-bookings");
}

for (const [status, closeBooking] of Object.entries({ cancelled: cancelAsStaff, expired: expireHolds })) {
  test(`returns the use of a booking that is ${status}`, async () => {
    const fixture = await createCodeFixture(() => ({ maxUses: 1 }));

    await closeBooking(await requireData(bookWithCode(fixture)));

    assert.equal((await bookWithCode(fixture)).status, 200);
  });
}

test("expires at the event's midnight after expiryDate", async () => {
  const fixture = await createCodeFixture(() => ({ expiryDate: "2027-01-31" }));
  const getErrorCodeAt = async (time) => {
    fakes.clock.setTime(time);
    return (await bookWithCode(fixture)).error?.code;
  };

  const errorCodes = [
    await getErrorCodeAt("2027-01-31T22:55:00Z"),
    await getErrorCodeAt("2027-01-31T23:00:00Z")
  ];

  assert.deepEqual(errorCodes, [undefined, "DISCOUNT_CODE_EXPIRED"]);
});

test("rejects a disabled code", async () => {
  const fixture = await createCodeFixture(() => ({ isEnabled: false }));

  assert.equal((await bookWithCode(fixture)).error.code, "DISCOUNT_CODE_INVALID");
});

test("rejects another event's code", async () => {
  await createCodeFixture(() => ({ percent: 10 }));

  assert.equal((await bookWithCode(await createEventFixture())).error.code, "DISCOUNT_CODE_INVALID");
});

test("answers a check with the terms, without the referrer or the commission", async () => {
  const { event } = await createCodeFixture(({ collaborator }) => ({
    percent: 10,
    maxUses: 3,
    collaboratorId: collaborator.id,
    commissionPercent: 5
  }));

  const offer = await requireData(checkCode(await createUser(), event, "salsa"));

  assert.deepEqual(offer, {
    code: "SALSA",
    percent: 10,
    amountCents: null,
    roomOptionIds: [],
    remainingUses: 3
  });
});

test("refuses even the right code in a booking after ten wrong checks", async () => {
  const { event, roomOption } = await createCodeFixture(() => ({ percent: 10 }));
  const user = await createUser();
  for (let index = 0; index < 10; index += 1) await checkCode(user, event, `WRONG${index}`);

  const { error } = await user.createBooking({ roomOptionId: roomOption.id, discountCode: "SALSA" });

  assert.equal(error.code, "RATE_LIMITED");
});
