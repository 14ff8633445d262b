import assert from "node:assert/strict";
import { test } from "node:test";

import { cancelAsStaff } from "../bookings/salesFixtures.ts";
import {
  createBookingFixture,
  createEventFixture,
  createUser,
  getEvent,
  requireData,
  staff
} from "../support/harness.ts";

const sizeStocks = [
  { size: "S", stock: 3 },
  { size: "M", stock: 1 }
];

/** A booking with one shirt in size M. */
async function createSaleFixture(extraFields = { sizeStocks }) {
  const extras = [{ name: "T-shirt", priceCents: 2_000, sizes: ["S", "M"], stock: 10, ...extraFields }];
  const eventFixture = await createEventFixture({ extras });
  return createBookingFixture({ eventFixture, extras: selectShirt(eventFixture, "M") });
}

function selectShirt({ extra }, size) {
  return [{ extraId: extra.id, size, qty: 1 }];
}

function updateExtra({ extra }, changes) {
  return staff.patch(`/extras/${extra.id}`, changes);
}

async function getStocks({ event }) {
  const [extra] = (await getEvent(event.id)).extras;
  return {
    total: extra.stock,
    ...Object.fromEntries(extra.sizeStocks?.map(({ size, stock }) => [size, stock]) ?? [])
  };
}

test("takes a sale from its size", async () => {
  assert.deepEqual(await getStocks(await createSaleFixture()), { total: 3, S: 3, M: 0 });
});

test("rejects a sold-out size and names it", async () => {
  const fixture = await createSaleFixture();

  const { error } = await (
    await createUser()
  ).createBooking({ roomOptionId: fixture.roomOption.id, extras: selectShirt(fixture, "M") });

  assert.partialDeepStrictEqual(error, {
    code: "EXTRA_OUT_OF_STOCK",
    details: { name: "T-shirt (M)", stock: 0 }
  });
});

test("moves a unit between sizes when staff change the size", async () => {
  const fixture = await createSaleFixture();

  await requireData(staff.patch(`/bookings/${fixture.booking.id}`, { extras: selectShirt(fixture, "S") }));

  assert.deepEqual(await getStocks(fixture), { total: 3, S: 2, M: 1 });
});

test("lets a changed booking keep its unit of a sold-out size", async () => {
  const fixture = await createSaleFixture();
  const extras = [...selectShirt(fixture, "M"), ...selectShirt(fixture, "S")];

  await requireData(staff.patch(`/bookings/${fixture.booking.id}`, { extras }));

  assert.deepEqual(await getStocks(fixture), { total: 2, S: 2, M: 0 });
});

test("returns a unit that was sold before the conversion to its size", async () => {
  const fixture = await createSaleFixture({ sizeStocks: null });
  await requireData(updateExtra(fixture, { sizeStocks }));

  await cancelAsStaff(fixture.booking);

  assert.deepEqual(await getStocks(fixture), { total: 5, S: 3, M: 2 });
});

test("keeps the stock of a size that an edit omits", async () => {
  const fixture = await createSaleFixture();

  await requireData(updateExtra(fixture, { sizeStocks: [{ size: "M", stock: 5 }] }));

  assert.deepEqual(await getStocks(fixture), { total: 8, S: 3, M: 5 });
});

test("does not offer a returned unit of a size that was removed", async () => {
  const fixture = await createSaleFixture();
  await requireData(updateExtra(fixture, { sizes: ["S", "L"] }));

  await cancelAsStaff(fixture.booking);

  assert.deepEqual(await getStocks(fixture), { total: 3, S: 3, L: 0 });
});

test("shares the sum of the sizes after sizeStocks is set to null", async () => {
  const fixture = await createSaleFixture();

  await requireData(updateExtra(fixture, { sizeStocks: null }));

  assert.deepEqual(await getStocks(fixture), { total: 3 });
});

const invalidChanges = {
  "stock for a size that is not offered": { sizeStocks: [{ size: "XL", stock: 1 }] },
  "a total stock for an extra with stock per size": { stock: 50 }
};
for (const [description, changes] of Object.entries(invalidChanges)) {
  test(`rejects ${description}`, async () => {
    assert.equal((await updateExtra(await createSaleFixture(), changes)).error.code, "VALIDATION_FAILED");
  });
}

test("copies the stock of each size to a duplicate, with nothing sold", async () => {
  const { event } = await createSaleFixture();

  const copy = await requireData(
    staff.post(`/events/${event.id}/duplicate`, { name: "Next", startDate: "2028-07-14" })
  );

  assert.deepEqual(await getStocks({ event: copy }), { total: 4, S: 3, M: 1 });
});
