import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import {
  advanceClock,
  cancelBooking,
  createEventFixture,
  createUser,
  requireData,
  runJob,
  staff
} from "../support/harness.ts";
import { addExtras, buildCompanion, createCompanionFixture, listBookedBeds } from "./salesFixtures.ts";

const double = { type: "shared_double", priceCents: 20_000, capacity: 10 };
const pass = { type: "pass", priceCents: 9_900, capacity: 10 };

async function getRoommateName(booking) {
  return (await requireData(staff.get(`/bookings/${booking.id}/room-assignment`))).roommateName;
}

async function listOwnBookingIds(user, query = "") {
  return (await requireData(user.get(`/me/bookings${query}`))).map((booking) => booking.id);
}

test("gives a companion their own booking, option and extras", async () => {
  const eventFixture = await createEventFixture({ roomOptions: [double, pass] });
  const extras = [{ extraId: eventFixture.extra.id, size: "L", qty: 1 }];

  const { attendee, companionBooking } = await createCompanionFixture({
    eventFixture,
    companionFields: { roomOptionId: eventFixture.event.roomOptions[1].id, extras }
  });

  assert.partialDeepStrictEqual(companionBooking, {
    attendeeName: "Luis Pérez",
    origin: "companion",
    bookedBy: attendee.id,
    isAttendeeRegistered: false,
    roomType: "pass",
    totalCents: 11_900
  });
});

test("compares expectedTotalCents with the total of everyone", async () => {
  const { roomOption } = await createEventFixture();
  const request = { roomOptionId: roomOption.id, companions: [buildCompanion(roomOption)] };

  const { error } = await (await createUser()).createBooking({ ...request, expectedTotalCents: 30_000 });

  assert.partialDeepStrictEqual(error, { code: "PRICE_CHANGED", details: { totalCents: 60_000 } });
});

const refusedGroups = {
  "a bed for only one": [{ capacity: 1 }, "ROOM_FULL"],
  "a T-shirt for only one": [{ stock: 1 }, "EXTRA_OUT_OF_STOCK"]
};
for (const [description, [definition, expectedCode]] of Object.entries(refusedGroups)) {
  test(`books nobody when there is ${description}`, async () => {
    const { event, roomOption, extra } = await createEventFixture(definition);
    const extras = [{ extraId: extra.id, size: "M", qty: 1 }];
    const companions = [buildCompanion(roomOption, { extras })];

    const { error } = await (
      await createUser()
    ).createBooking({ roomOptionId: roomOption.id, extras, companions });

    const bookings = await requireData(staff.get(`/events/${event.id}/bookings`));
    assert.deepEqual([error.code, bookings], [expectedCode, []]);
  });
}

const invalidCompanions = {
  "six companions": [
    ({ roomOption }) => Array.from({ length: 6 }, () => buildCompanion(roomOption)),
    "VALIDATION_FAILED"
  ],
  "a companion with the booker's booking id": [
    ({ roomOption, id }) => [buildCompanion(roomOption, { id })],
    "VALIDATION_FAILED"
  ],
  "a companion in another event's option": [
    async () => [buildCompanion((await createEventFixture()).roomOption)],
    "NOT_FOUND"
  ],
  "a companion with the id of a stored booking": [
    async ({ roomOption }) => [
      buildCompanion(roomOption, { id: (await createCompanionFixture()).booking.id })
    ],
    "IDEMPOTENCY_CONFLICT"
  ]
};
for (const [description, [buildCompanions, expectedCode]] of Object.entries(invalidCompanions)) {
  test(`rejects ${description}`, async () => {
    const { roomOption } = await createEventFixture();
    const id = randomUUID();
    const companions = await buildCompanions({ roomOption, id });

    const { error } = await (
      await createUser()
    ).createBooking({ id, roomOptionId: roomOption.id, companions });

    assert.equal(error.code, expectedCode);
  });
}

test("books no companion for a dancer who already has a booking", async () => {
  const { attendee, event, roomOption } = await createCompanionFixture();

  const { error } = await attendee.createBooking({
    roomOptionId: roomOption.id,
    companions: [buildCompanion(roomOption)]
  });

  assert.deepEqual([error.code, await listBookedBeds(event)], ["ALREADY_BOOKED", [2]]);
});

const roommateRequests = [
  [undefined, "Luis Pérez"],
  ["luis", "Luis Pérez"],
  ["Carmen Vidal", null]
];
for (const [roommateName, expectedName] of roommateRequests) {
  test(`pairs a booker whose roommateName is ${roommateName} with ${expectedName ?? "nobody"}`, async () => {
    const eventFixture = await createEventFixture({ roomOptions: [double] });

    const { booking } = await createCompanionFixture({ eventFixture, roommateName });

    assert.equal(await getRoommateName(booking), expectedName);
  });
}

test("does not pair people in different shared options", async () => {
  const eventFixture = await createEventFixture({ roomOptions: [double, double] });
  const companionFields = { roomOptionId: eventFixture.event.roomOptions[1].id };

  const { booking } = await createCompanionFixture({ eventFixture, companionFields });

  assert.equal(await getRoommateName(booking), null);
});

test("omits companions from GET /me/bookings by default", async () => {
  const { attendee, booking } = await createCompanionFixture();

  assert.deepEqual(await listOwnBookingIds(attendee), [booking.id]);
});

test("lists companions after the booker with includeCompanions", async () => {
  const { attendee, booking, companionBooking } = await createCompanionFixture();

  assert.deepEqual(await listOwnBookingIds(attendee, "?includeCompanions=true"), [
    booking.id,
    companionBooking.id
  ]);
});

test("confirms only the companion for whom the booker pays", async () => {
  const { attendee, booking, companionBooking } = await createCompanionFixture();

  await attendee.payByCard(companionBooking.id, 10_000);

  const bookings = [await attendee.getBooking(booking.id), await attendee.getBooking(companionBooking.id)];
  assert.deepEqual(
    bookings.map(({ status }) => status),
    ["pending", "confirmed"]
  );
});

test("releases only the bed of a cancelled companion", async () => {
  const { attendee, event, companionBooking } = await createCompanionFixture();

  await cancelBooking({ attendee, booking: companionBooking });

  assert.deepEqual(await listBookedBeds(event), [1]);
});

test("keeps a companion's booking when the booker's is cancelled", async () => {
  const fixture = await createCompanionFixture();

  await cancelBooking(fixture);

  assert.equal((await fixture.attendee.getBooking(fixture.companionBooking.id)).status, "pending");
});

test("expires an unpaid companion", async () => {
  const { attendee, companionBooking } = await createCompanionFixture({ paidCents: 10_000 });

  advanceClock({ minutes: 61 });
  await runJob("expire-bookings");

  assert.equal((await attendee.getBooking(companionBooking.id)).status, "expired");
});

test("rejects extras for a companion after sales have closed", async () => {
  const { attendee, event, extra, companionBooking } = await createCompanionFixture();
  await requireData(staff.patch(`/events/${event.id}`, { status: "closed" }));

  const { error } = await addExtras(attendee, companionBooking, [{ extraId: extra.id, size: "M", qty: 1 }]);

  assert.equal(error.code, "EVENT_NOT_OPEN");
});
