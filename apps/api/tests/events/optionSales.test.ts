import assert from "node:assert/strict";
import { test } from "node:test";

import { addExtras, bookAttendee, cancelAsStaff } from "../bookings/salesFixtures.ts";
import {
  createBookingFixture,
  createEventFixture,
  createUser,
  fakes,
  getEvent,
  requireData,
  staff
} from "../support/harness.ts";

const BEFORE_STEP_MIDNIGHT = "2027-01-31T22:55:00Z";
const STEP_MIDNIGHT = "2027-01-31T23:00:00Z";
const priceSteps = [{ startDate: "2027-02-01", priceCents: 19_900 }];
const earlyBird = { type: "single", name: "Sea view", priceCents: 17_900, priceSteps, capacity: 10 };
const pass = { type: "pass", priceCents: 4_500, capacity: 10 };
const extraNight = { name: "Extra night", priceCents: 6_000, sizes: [], stock: 10, requiresBed: true };

function updateOption(option, changes) {
  return staff.patch(`/room-options/${option.id}`, changes);
}

for (const [time, expectedCents] of [
  [BEFORE_STEP_MIDNIGHT, 17_900],
  [STEP_MIDNIGHT, 19_900]
]) {
  test(`lists, offers and charges ${expectedCents} cents at ${time}`, async () => {
    const eventFixture = await createEventFixture({ roomOptions: [earlyBird] });
    fakes.clock.setTime(time);

    const { event, attendee, booking } = await createBookingFixture({ eventFixture });

    const listItem = (await requireData(attendee.get("/events"))).find(({ id }) => id === event.id);
    const [option] = (await getEvent(event.id)).roomOptions;
    assert.deepEqual(
      [listItem.fromPriceCents, option.priceCents, booking.totalCents],
      Array(3).fill(expectedCents)
    );
  });
}

test("rejects the early price as expectedTotalCents after midnight", async () => {
  const { roomOption } = await createEventFixture({ roomOptions: [earlyBird] });
  fakes.clock.setTime(STEP_MIDNIGHT);

  const { error } = await (
    await createUser()
  ).createBooking({ roomOptionId: roomOption.id, expectedTotalCents: 17_900 });

  assert.equal(error.code, "PRICE_CHANGED");
});

test("restores the early price when a change of option is reversed", async () => {
  const eventFixture = await createEventFixture({ roomOptions: [earlyBird, pass] });
  const { event, booking } = await createBookingFixture({ eventFixture, paidCents: 1_000 });
  fakes.clock.setTime(STEP_MIDNIGHT);

  for (const { id } of event.roomOptions.toReversed())
    await requireData(staff.patch(`/bookings/${booking.id}`, { roomOptionId: id }));

  assert.equal((await staff.getBooking(booking.id)).totalCents, 17_900);
});

test("keeps basePriceCents and the steps when another field is edited after a step", async () => {
  const { roomOption } = await createEventFixture({ roomOptions: [earlyBird] });
  fakes.clock.setTime(STEP_MIDNIGHT);

  const option = await requireData(updateOption(roomOption, { capacity: 20 }));

  assert.partialDeepStrictEqual(option, { name: "Sea view", basePriceCents: 17_900, priceSteps });
});

test("sorts price steps by startDate", async () => {
  const { roomOption } = await createEventFixture();
  const lateStep = { startDate: "2027-05-01", priceCents: 22_900 };

  const option = await requireData(updateOption(roomOption, { priceSteps: [lateStep, ...priceSteps] }));

  assert.deepEqual(option.priceSteps, [...priceSteps, lateStep]);
});

test("rejects two price steps on one date", async () => {
  const { roomOption } = await createEventFixture();

  assert.equal((await updateOption(roomOption, { priceSteps: [...priceSteps, ...priceSteps] })).status, 400);
});

test("shows an option's new name on its bookings", async () => {
  const { booking, roomOption } = await createBookingFixture();

  await requireData(updateOption(roomOption, { name: "Garden view" }));

  assert.equal((await staff.getBooking(booking.id)).roomOptionName, "Garden view");
});

for (const [saleStatus, expectedStaffError] of [
  ["staff_only", undefined],
  ["off_sale", "OPTION_NOT_ON_SALE"]
]) {
  const createHiddenPassFixture = () =>
    createEventFixture({ roomOptions: [{ ...pass, saleStatus }, earlyBird] });

  test(`leaves an option that is ${saleStatus} out of a dancer's event`, async () => {
    const { event } = await createHiddenPassFixture();

    const { roomOptions, fromPriceCents, remainingPlaces } = await requireData(
      (await createUser()).get(`/events/${event.id}`)
    );

    assert.deepEqual([roomOptions.length, fromPriceCents, remainingPlaces], [1, 17_900, 10]);
  });

  test(`rejects a dancer's booking of an option that is ${saleStatus}`, async () => {
    const { roomOption } = await createHiddenPassFixture();

    const { error } = await (await createUser()).createBooking({ roomOptionId: roomOption.id });

    assert.equal(error.code, "OPTION_NOT_ON_SALE");
  });

  test(`${expectedStaffError ? "rejects" : "accepts"} the staff's booking of an option that is ${saleStatus}`, async () => {
    const { roomOption } = await createHiddenPassFixture();

    assert.equal((await bookAttendee(staff, roomOption)).error?.code, expectedStaffError);
  });
}

test("ends the waiting list of an option that is taken off sale", async () => {
  const { booking, roomOption } = await createBookingFixture({
    eventFixture: await createEventFixture({ capacity: 1 })
  });
  const user = await createUser();
  await requireData(user.post(`/room-options/${roomOption.id}/waitlist-entries`, {}));
  await cancelAsStaff(booking);

  const { booked } = await requireData(updateOption(roomOption, { saleStatus: "off_sale" }));

  assert.deepEqual([booked, await requireData(user.get("/me/waitlist-entries"))], [0, []]);
});

const requestsWithoutBed = {
  "with a new pass": async ({ passId, extras }) =>
    (await createUser()).createBooking({ roomOptionId: passId, extras }),
  "added to a pass": async ({ eventFixture, passId, extras }) => {
    const { attendee, booking } = await createBookingFixture({ eventFixture, roomOptionId: passId });
    return addExtras(attendee, booking, extras);
  },
  "in a booking that changes to a pass": async ({ eventFixture, passId, extras }) => {
    const { booking } = await createBookingFixture({ eventFixture, extras });
    return staff.patch(`/bookings/${booking.id}`, { roomOptionId: passId });
  }
};
for (const [description, sendRequest] of Object.entries(requestsWithoutBed)) {
  test(`rejects an extra that requires a bed ${description}`, async () => {
    const eventFixture = await createEventFixture({ roomOptions: [earlyBird, pass], extras: [extraNight] });
    const extras = [{ extraId: eventFixture.extra.id, qty: 1 }];

    const { error } = await sendRequest({
      eventFixture,
      passId: eventFixture.event.roomOptions[1].id,
      extras
    });

    assert.partialDeepStrictEqual(error, { code: "EXTRA_REQUIRES_BED", details: { name: "Extra night" } });
  });
}

test("copies the sales settings to a duplicate and moves its price steps", async () => {
  const eventFields = {
    venueAddress: "Calle Ancha 1",
    conditions: "No refunds.",
    minFirstPaymentCents: 5_000
  };
  const optionFields = {
    type: "shared_double",
    description: "With a balcony",
    bedsPerRoom: 3,
    saleStatus: "staff_only"
  };
  const { event } = await createEventFixture({
    ...eventFields,
    startDate: "2027-07-09",
    roomOptions: [{ ...earlyBird, ...optionFields }],
    extras: [extraNight]
  });

  const copy = await requireData(
    staff.post(`/events/${event.id}/duplicate`, { name: "Next", startDate: "2027-07-16" })
  );

  assert.partialDeepStrictEqual(copy, {
    ...eventFields,
    roomOptions: [
      { ...earlyBird, ...optionFields, priceSteps: [{ startDate: "2027-02-08", priceCents: 19_900 }] }
    ],
    extras: [extraNight]
  });
});
