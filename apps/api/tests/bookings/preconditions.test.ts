import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import {
  createBookingFixture,
  createEventFixture,
  createUser,
  fakes,
  getEvent,
  requireData,
  staff
} from "../support/harness.ts";

function raisePrice({ roomOption }) {
  return requireData(staff.patch(`/room-options/${roomOption.id}`, { priceCents: 48_000 }));
}

function addShirt({ attendee, booking, extra }, request = {}) {
  const extras = [{ extraId: extra.id, size: "M", qty: 1 }];
  return attendee.post(`/bookings/${booking.id}/extras`, { id: randomUUID(), extras, ...request });
}

/** Sends the version that the booking had when its fixture was created. */
function changeBooking({ booking }, changes) {
  return staff.patch(`/bookings/${booking.id}`, { expectedVersion: booking.version, ...changes });
}

async function bookAtOldPrice() {
  const fixture = await createEventFixture({ priceCents: 43_000 });
  const attendee = await createUser();
  await raisePrice(fixture);
  const response = await attendee.createBooking({
    roomOptionId: fixture.roomOption.id,
    expectedTotalCents: 43_000
  });
  return { ...fixture, response };
}

test("answers a booking at an old price with the new total", async () => {
  const { response } = await bookAtOldPrice();

  assert.partialDeepStrictEqual(response, {
    status: 409,
    error: { code: "PRICE_CHANGED", details: { totalCents: 48_000 } }
  });
});

test("reserves no bed for a booking at an old price", async () => {
  const { event } = await bookAtOldPrice();

  assert.equal((await getEvent(event.id)).roomOptions[0].booked, 0);
});

test("returns the first booking to a repeat that has seen a new price", async () => {
  const fixture = await createBookingFixture({ totalCents: 43_000, expectedTotalCents: 43_000 });
  const { attendee, booking, roomOption } = fixture;
  await raisePrice(fixture);

  const { data } = await attendee.createBooking({
    id: booking.id,
    roomOptionId: roomOption.id,
    expectedTotalCents: 48_000
  });

  assert.equal(data.totalCents, 43_000);
});

test("refuses extras at an old price", async () => {
  const fixture = await createBookingFixture();
  await requireData(staff.patch(`/extras/${fixture.extra.id}`, { priceCents: 2_500 }));

  const { error } = await addShirt(fixture, { expectedTotalCents: 32_000 });

  assert.partialDeepStrictEqual(error, { code: "PRICE_CHANGED", details: { totalCents: 32_500 } });
});

test("accepts the id of refused extras with the new total", async () => {
  const fixture = await createBookingFixture();
  const id = randomUUID();
  await addShirt(fixture, { id, expectedTotalCents: 31_000 });

  const { data } = await addShirt(fixture, { id, expectedTotalCents: 32_000 });

  assert.equal(data.totalCents, 32_000);
});

test("refuses a change from before the attendee added an extra", async () => {
  const fixture = await createBookingFixture();
  const bookingWithShirt = await requireData(addShirt(fixture));

  const { error } = await changeBooking(fixture, { extras: [] });

  assert.equal(error.code, "VERSION_CONFLICT");
  assert.deepEqual(await fixture.attendee.getBooking(fixture.booking.id), bookingWithShirt);
});

test("reports a conflict, not a missing note, for a discount that a colleague has changed", async () => {
  const fixture = await createBookingFixture();
  await requireData(changeBooking(fixture, { discountCents: 1_000, note: "Volunteer" }));

  const { error } = await changeBooking(fixture, { discountCents: 0 });

  assert.equal(error.code, "VERSION_CONFLICT");
});

test("leaves the attendee's checkout open when a change conflicts", async () => {
  const fixture = await createBookingFixture();
  await requireData(addShirt(fixture));
  const payment = await requireData(
    fixture.attendee.createCardPayment(fixture.booking.id, { amountCents: 32_000 })
  );

  await changeBooking(fixture, { extras: [] });

  assert.equal(await fakes.paymentGateway.getCheckoutStatus(payment.id), "unused");
});

test("accepts a change after a payment, which alters no item", async () => {
  const fixture = await createBookingFixture();
  await fixture.attendee.payByCard(fixture.booking.id, 10_000);

  const { data } = await changeBooking(fixture, { discountCents: 1_000, note: "Volunteer" });

  assert.equal(data.totalCents, 29_000);
});

test("accepts the repeat of a change whose response was lost", async () => {
  const fixture = await createBookingFixture();
  const changes = { discountCents: 1_000, note: "Volunteer" };
  const firstResult = await requireData(changeBooking(fixture, changes));

  assert.deepEqual(await requireData(changeBooking(fixture, changes)), firstResult);
});

test("refuses a change whose total differs from its preview", async () => {
  const fixture = await createBookingFixture();
  await requireData(staff.patch(`/extras/${fixture.extra.id}`, { priceCents: 2_500 }));

  const extras = [{ extraId: fixture.extra.id, size: "M", qty: 1 }];
  const { error } = await changeBooking(fixture, { extras, expectedTotalCents: 32_000 });

  assert.equal(error.code, "PRICE_CHANGED");
});
