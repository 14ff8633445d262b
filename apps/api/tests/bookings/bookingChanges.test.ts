import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import {
  createBookingFixture,
  createEventFixture,
  fakes,
  getEvent,
  requireData,
  runConcurrently,
  staff,
  startEvent
} from "../support/harness.ts";

/** A €300 shared double, at an event that also has a €400 single room. */
async function createChangeFixture({ singleCapacity = 5, stock = 50, ...options } = {}) {
  const eventFixture = await createEventFixture({
    stock,
    roomOptions: [
      { type: "shared_double", priceCents: 30_000, capacity: 5 },
      { type: "single", priceCents: 40_000, capacity: singleCapacity }
    ]
  });
  return {
    ...(await createBookingFixture({ eventFixture, ...options })),
    single: eventFixture.event.roomOptions[1]
  };
}

function changeBooking({ booking }, changes) {
  return staff.patch(`/bookings/${booking.id}`, changes);
}

function addShirts({ attendee, booking, extra }, qty, id = randomUUID()) {
  return attendee.post(`/bookings/${booking.id}/extras`, {
    id,
    extras: [{ extraId: extra.id, size: "M", qty }]
  });
}

async function listBookedCounts({ event }) {
  return (await getEvent(event.id)).roomOptions.map((option) => option.booked);
}

test("moves the bed to the new room option", async () => {
  const fixture = await createChangeFixture();

  await changeBooking(fixture, { roomOptionId: fixture.single.id });

  assert.deepEqual(await listBookedCounts(fixture), [0, 1]);
});

test("spreads an upgrade's price over the unpaid instalments", async () => {
  const fixture = await createChangeFixture({ instalmentCount: 3, paidCents: 10_000 });

  const { data } = await changeBooking(fixture, { roomOptionId: fixture.single.id });

  assert.deepEqual(
    data.instalments.map((instalment) => instalment.amountCents),
    [10_000, 15_000, 15_000]
  );
});

test("refuses an upgrade to a full option and keeps the old bed", async () => {
  const fixture = await createChangeFixture({ singleCapacity: 0 });

  const response = await changeBooking(fixture, { roomOptionId: fixture.single.id });

  assert.equal(response.error.code, "ROOM_FULL");
  assert.deepEqual(await fixture.attendee.getBooking(fixture.booking.id), fixture.booking);
  assert.deepEqual(await listBookedCounts(fixture), [1, 0]);
});

test("swaps two bookings between options concurrently without a deadlock", async () => {
  const first = await createChangeFixture();
  const second = await createBookingFixture({ eventFixture: first, roomOptionId: first.single.id });

  const responses = await Promise.all([
    changeBooking(first, { roomOptionId: first.single.id }),
    changeBooking(second, { roomOptionId: first.roomOption.id })
  ]);

  assert.deepEqual(
    responses.map(({ data }) => data.roomType),
    ["single", "shared_double"]
  );
});

test("refuses a room option of another event", async () => {
  const { roomOption } = await createEventFixture();

  const response = await changeBooking(await createChangeFixture(), { roomOptionId: roomOption.id });

  assert.equal(response.status, 404);
});

test("lists €50 for refund when a €300 total with €250 paid is lowered to €200", async () => {
  const fixture = await createChangeFixture({ instalmentCount: 3, paidCents: 25_000 });

  await changeBooking(fixture, { discountCents: 10_000, note: "Volunteer" });

  const { data } = await staff.get(`/events/${fixture.event.id}/bookings?filter=refund_due`);
  assert.partialDeepStrictEqual(data, [{ status: "paid", totalCents: 20_000, refundDueCents: 5_000 }]);
});

test("marks a fully discounted booking paid", async () => {
  const { data } = await changeBooking(await createChangeFixture(), {
    discountCents: 30_000,
    note: "Artist"
  });

  assert.partialDeepStrictEqual(data, { status: "paid", totalCents: 0, expiresAt: null });
});

test("keeps a free pass confirmed when its holder adds an extra", async () => {
  const fixture = await createChangeFixture();
  await changeBooking(fixture, { discountCents: 30_000, note: "Artist" });

  const { data } = await addShirts(fixture, 1);

  assert.partialDeepStrictEqual(data, { status: "confirmed", outstandingCents: 2_000, expiresAt: null });
});

test("requires a note for a discount", async () => {
  const response = await changeBooking(await createChangeFixture(), { discountCents: 1_000 });

  assert.equal(response.error.details.issues[0].field, "note");
});

test("rejects discountCents above the subtotal", async () => {
  const response = await changeBooking(await createChangeFixture(), {
    discountCents: 30_001,
    note: "Artist"
  });

  assert.equal(response.error.code, "DISCOUNT_ABOVE_TOTAL");
});

test("cancels an open checkout before changing the total", async () => {
  const fixture = await createChangeFixture();
  const payment = await requireData(
    fixture.attendee.createCardPayment(fixture.booking.id, { amountCents: 30_000 })
  );

  await changeBooking(fixture, { discountCents: 10_000, note: "Volunteer" });

  assert.equal(await fakes.paymentGateway.getCheckoutStatus(payment.id), "failed");
});

test("records a repeated change once in the history", async () => {
  const fixture = await createChangeFixture();

  await runConcurrently(2, () => changeBooking(fixture, { discountCents: 10_000, note: "Volunteer" }));

  const { data } = await staff.get(`/bookings/${fixture.booking.id}/history`);
  assert.deepEqual(
    data.map(({ action, note }) => [action, note]),
    [
      ["discount_changed", "Volunteer"],
      ["created", null]
    ]
  );
});

test("changes the size of a sold-out extra at its original price", async () => {
  const fixture = await createChangeFixture({ stock: 1 });
  await addShirts(fixture, 1);
  await staff.patch(`/extras/${fixture.extra.id}`, { priceCents: 2_500 });

  const { data } = await changeBooking(fixture, {
    extras: [{ extraId: fixture.extra.id, size: "L", qty: 1 }]
  });

  assert.partialDeepStrictEqual(data.extras, [{ size: "L", priceCents: 2_000 }]);
});

test("returns removed extras to stock", async () => {
  const fixture = await createChangeFixture({ stock: 50 });
  await requireData(addShirts(fixture, 3));

  await changeBooking(fixture, { extras: [] });

  assert.equal((await getEvent(fixture.event.id)).extras[0].stock, 50);
});

test("reopens a paid booking when its attendee adds an extra", async () => {
  const { data } = await addShirts(await createChangeFixture({ paidCents: 30_000 }), 1);

  assert.partialDeepStrictEqual(data, {
    status: "confirmed",
    instalments: [{ state: "paid" }, { state: "due", amountCents: 2_000 }]
  });
});

test("adds extras once for a repeated id", async () => {
  const fixture = await createChangeFixture({ stock: 50 });
  const id = randomUUID();

  await runConcurrently(3, () => requireData(addShirts(fixture, 2, id)));

  assert.equal((await getEvent(fixture.event.id)).extras[0].stock, 48);
});

test("refuses an attendee's extras once the event no longer sells", async () => {
  const fixture = await createChangeFixture();
  await startEvent(fixture.event);

  const response = await addShirts(fixture, 1);

  assert.equal(response.error.code, "EVENT_NOT_OPEN");
});
