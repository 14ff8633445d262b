import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";

import { countBy } from "es-toolkit";

import {
  createBookingFixture,
  createEventFixture,
  getEvent,
  requireData,
  runConcurrently,
  staff,
  startEvent
} from "../support/harness.ts";

/** An open event with a €45 pass. `collaborator` has the cash and door duties, and `booking` owes €35. */
async function createSellerFixture({ capacity = 50, priceCents = 4_500, stock } = {}) {
  const roomOptions = [{ type: "pass", name: "Party pass", priceCents, capacity }];
  const eventFixture = await createEventFixture({ roomOptions, stock });
  const { event, collaborator, extra } = eventFixture;
  await requireData(staff.put(`/events/${event.id}/crew/door/${collaborator.id}`));
  const fixture = await createBookingFixture({ eventFixture, paidCents: Math.min(1_000, priceCents) });
  return { ...fixture, shirts: [{ extraId: extra.id, size: "M", qty: 1 }] };
}

async function createRunningFixture(options) {
  const fixture = await createSellerFixture(options);
  await startEvent(fixture.event);
  return fixture;
}

function sellPass({ event, collaborator, roomOption }, fields = {}) {
  const body = { id: randomUUID(), name: "Rosa Vidal", roomOptionId: roomOption.id, extras: [], ...fields };
  return collaborator.post(`/events/${event.id}/door-sales`, body);
}

function sellShirt({ event, collaborator, booking, shirts }, fields = {}) {
  const body = { id: randomUUID(), bookingId: booking.id, extras: shirts, ...fields };
  return collaborator.post(`/events/${event.id}/door-extra-sales`, body);
}

async function getHeldCents({ event, collaborator }) {
  return (await requireData(staff.get(`/events/${event.id}/cash-accounts/${collaborator.id}`))).heldCents;
}

function countOutcomes(responses) {
  return countBy(responses, ({ error }) => error?.code ?? "sold");
}

describe("POST /events/:id/door-sales", () => {
  test("returns a paid guest who is checked in", async () => {
    const { guest } = await requireData(sellPass(await createRunningFixture()));

    assert.partialDeepStrictEqual(guest, {
      name: "Rosa Vidal",
      roomOptionName: "Party pass",
      status: "paid"
    });
    assert.notEqual(guest.checkedInAt, null);
  });

  test("adds the pass and its extras to the seller's cash", async () => {
    const fixture = await createRunningFixture();

    await requireData(sellPass(fixture, { extras: fixture.shirts, expectedTotalCents: 6_500 }));

    assert.equal(await getHeldCents(fixture), 6_500);
  });

  test("checks in the buyer of a free pass without a receipt", async () => {
    const { guest, receipt } = await requireData(sellPass(await createRunningFixture({ priceCents: 0 })));

    assert.notEqual(guest.checkedInAt, null);
    assert.equal(receipt, null);
  });

  test("sells the last 3 passes to exactly 3 of 10 concurrent buyers", async () => {
    const fixture = await createRunningFixture({ capacity: 4 });

    const responses = await runConcurrently(10, () => sellPass(fixture));

    assert.deepEqual(countOutcomes(responses), { sold: 3, ROOM_FULL: 7 });
    assert.equal(await getHeldCents(fixture), 3 * 4_500);
  });

  test("shares the capacity with concurrent bookings by staff", async () => {
    const fixture = await createRunningFixture({ capacity: 4 });
    const addBooking = () =>
      staff.createBooking({
        roomOptionId: fixture.roomOption.id,
        method: "cash",
        attendee: { name: "DJ Tito" }
      });

    const responses = await runConcurrently(10, (index) => (index % 2 ? sellPass(fixture) : addBooking()));

    assert.deepEqual(countOutcomes(responses), { sold: 3, ROOM_FULL: 7 });
  });

  test("stores one sale for 6 concurrent requests with one id", async () => {
    const fixture = await createRunningFixture({ capacity: 2 });
    const id = randomUUID();

    const responses = await runConcurrently(6, () => sellPass(fixture, { id }));

    assert.deepEqual(countOutcomes(responses), { sold: 6 });
    assert.equal(await getHeldCents(fixture), 4_500);
  });

  test("rejects a reused id with another name", async () => {
    const fixture = await createRunningFixture();
    const { id } = await requireData(sellPass(fixture));

    const { error } = await sellPass(fixture, { id, name: "Pau Roig" });

    assert.equal(error.code, "IDEMPOTENCY_CONFLICT");
  });

  test("rejects a stale expectedTotalCents", async () => {
    const { error } = await sellPass(await createRunningFixture(), { expectedTotalCents: 4_000 });

    assert.equal(error.code, "PRICE_CHANGED");
  });

  test("reserves no pass when an extra is out of stock", async () => {
    const fixture = await createRunningFixture({ stock: 0 });

    const { error } = await sellPass(fixture, { extras: fixture.shirts });

    assert.equal(error.code, "EXTRA_OUT_OF_STOCK");
    assert.equal((await getEvent(fixture.event.id)).roomOptions[0].booked, 1);
  });

  test("rejects another event's option", async () => {
    const { roomOption } = await createEventFixture();

    const { error } = await sellPass(await createRunningFixture(), { roomOptionId: roomOption.id });

    assert.equal(error.code, "NOT_FOUND");
  });

  test("rejects a sale before the event starts", async () => {
    const { error } = await sellPass(await createSellerFixture());

    assert.equal(error.code, "EVENT_NOT_RUNNING");
  });

  test("rejects a collaborator without the door duty", async () => {
    const fixture = await createRunningFixture();
    await requireData(staff.delete(`/events/${fixture.event.id}/crew/door/${fixture.collaborator.id}`));

    assert.equal((await sellPass(fixture)).error.code, "FORBIDDEN");
  });
});

describe("POST /events/:id/door-extra-sales", () => {
  test("takes the price of the extras and leaves the earlier balance", async () => {
    const { guest, receipt } = await requireData(sellShirt(await createRunningFixture()));

    assert.equal(receipt.amountCents, 2_000);
    assert.partialDeepStrictEqual(guest, { outstandingCents: 3_500, extras: [{ size: "M", qty: 1 }] });
  });

  test("stores one sale for 6 concurrent requests with one id", async () => {
    const fixture = await createRunningFixture();
    const id = randomUUID();

    const responses = await runConcurrently(6, () => sellShirt(fixture, { id }));

    assert.deepEqual(countOutcomes(responses), { sold: 6 });
    assert.equal(await getHeldCents(fixture), 2_000);
  });

  test("shares the stock with concurrent sales of passes", async () => {
    const fixture = await createRunningFixture({ stock: 3 });

    const responses = await runConcurrently(10, (index) =>
      index % 2 ? sellShirt(fixture) : sellPass(fixture, { extras: fixture.shirts })
    );

    assert.deepEqual(countOutcomes(responses), { sold: 3, EXTRA_OUT_OF_STOCK: 7 });
  });

  test("adds no extra for a stale expectedTotalCents", async () => {
    const fixture = await createRunningFixture();

    const { error } = await sellShirt(fixture, { expectedTotalCents: 1_500 });

    assert.equal(error.code, "PRICE_CHANGED");
    assert.deepEqual((await staff.getBooking(fixture.booking.id)).extras, []);
  });

  test("succeeds although the guest has left a card checkout open", async () => {
    const fixture = await createRunningFixture();
    await requireData(
      fixture.attendee.createCardPayment(fixture.booking.id, { id: randomUUID(), amountCents: 1_000 })
    );

    await requireData(sellShirt(fixture));

    assert.equal(await getHeldCents(fixture), 2_000);
  });

  test("rejects another event's booking", async () => {
    const { booking } = await createBookingFixture();

    const { error } = await sellShirt(await createRunningFixture(), { bookingId: booking.id });

    assert.equal(error.code, "NOT_FOUND");
  });
});
