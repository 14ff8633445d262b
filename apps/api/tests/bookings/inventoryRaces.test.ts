import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { UserClient } from "@rueda/dev-api/client/UserClient";
import { countBy } from "es-toolkit";

import { auditDatabase } from "../../src/audit/auditDatabase.ts";
import {
  api,
  createEventFixture,
  createUser,
  database,
  requireData,
  runConcurrently,
  staff,
  startSecondApi
} from "../support/harness.ts";
import {
  addSeat,
  bookAttendee,
  buildCompanion,
  cancelAsStaff,
  createCode,
  createSeatRoute,
  listBookedBeds
} from "./salesFixtures.ts";

const users = await runConcurrently(12, () => createUser());
const shirt = { name: "T-shirt", priceCents: 2_000, sizes: ["S", "M"], stock: 100 };
const buildSizeStocks = (stock) => shirt.sizes.map((size) => ({ size, stock }));

async function countOutcomes(pendingResponses) {
  return countBy(await Promise.all(pendingResponses), ({ error }) => error?.code ?? "accepted");
}

function bookWithEveryUser(buildRequest) {
  return countOutcomes(users.map((user, index) => user.createBooking(buildRequest(index))));
}

test("gives 7 beds to exactly three of 12 couples", async () => {
  const { roomOption } = await createEventFixture({ capacity: 7 });

  const outcomes = await bookWithEveryUser(() => ({
    roomOptionId: roomOption.id,
    companions: [buildCompanion(roomOption)]
  }));

  assert.deepEqual(outcomes, { accepted: 3, ROOM_FULL: 9 });
});

test("sells 5 beds once between dancers and a collaborator", async () => {
  const { roomOption, collaborator } = await createEventFixture({ capacity: 5 });

  const outcomes = await countOutcomes(
    users.flatMap((user) => [
      user.createBooking({ roomOptionId: roomOption.id }),
      bookAttendee(collaborator, roomOption)
    ])
  );

  assert.deepEqual(outcomes, { accepted: 5, ROOM_FULL: 19 });
});

test("accepts exactly maxUses bookings with a code", async () => {
  const { event, roomOption } = await createEventFixture();
  await createCode(event, { percent: 10, maxUses: 5 });

  const outcomes = await bookWithEveryUser(() => ({ roomOptionId: roomOption.id, discountCode: "SALSA" }));

  assert.deepEqual(outcomes, { accepted: 5, DISCOUNT_CODE_EXHAUSTED: 7 });
});

test("sells exactly the stock of one size", async () => {
  const { roomOption, extra } = await createEventFixture({
    extras: [{ ...shirt, sizeStocks: buildSizeStocks(4) }]
  });

  const outcomes = await bookWithEveryUser(() => ({
    roomOptionId: roomOption.id,
    extras: [{ extraId: extra.id, size: "M", qty: 1 }]
  }));

  assert.deepEqual(outcomes, { accepted: 4, EXTRA_OUT_OF_STOCK: 8 });
});

test("sells exactly seatCount seats between new and existing bookings", async () => {
  const { event, roomOption } = await createEventFixture();
  const [stop] = (await createSeatRoute(event, { seatCount: 5 })).stops;
  const bookings = await runConcurrently(users.length, () => requireData(bookAttendee(staff, roomOption)));

  const outcomes = await countOutcomes(
    users.flatMap((user, index) => [
      user.createBooking({ roomOptionId: roomOption.id, busStopIds: [stop.id] }),
      addSeat(staff, bookings[index], stop)
    ])
  );

  assert.deepEqual(outcomes, { accepted: 5, BUS_FULL: 19 });
});

test("does not deadlock when groups request the same counters in opposite orders, beside cancellations", async () => {
  const option = { type: "shared_double", priceCents: 20_000, capacity: 100 };
  const { event } = await createEventFixture({
    roomOptions: [option, option],
    extras: [shirt, { ...shirt, sizeStocks: buildSizeStocks(50) }]
  });
  const routes = [
    await createSeatRoute(event, { seatCount: 100 }),
    await createSeatRoute(event, { seatCount: 100 })
  ];
  await createCode(event, { maxUses: 100 });
  const buildChoices = (index) => ({
    roomOptionId: event.roomOptions[index].id,
    extras: [{ extraId: event.extras[index].id, size: "M", qty: 1 }],
    busStopIds: [routes[index].stops[0].id]
  });
  const buildRequest = (index) => ({
    ...buildChoices(index % 2),
    discountCode: "SALSA",
    companions: [buildCompanion({}, buildChoices(1 - (index % 2)))]
  });
  const bookings = await runConcurrently(users.length, (index) =>
    requireData(bookAttendee(staff, {}, buildRequest(index)))
  );

  const responses = users.flatMap((user, index) => [
    user.createBooking(buildRequest(index)),
    staff.post(`/bookings/${bookings[index].id}/cancellation`)
  ]);

  assert.deepEqual(await countOutcomes(responses), { accepted: 24 });
});

test("keeps the size counters true when an extra is converted during sales and cancellations", async () => {
  const { roomOption, extra } = await createEventFixture({ extras: [shirt] });
  const request = { roomOptionId: roomOption.id, extras: [{ extraId: extra.id, size: "M", qty: 1 }] };

  await runConcurrently(users.length, async (index) => {
    const booking = await requireData(users[index].createBooking(request));
    if (index === 0)
      await requireData(staff.patch(`/extras/${extra.id}`, { sizeStocks: buildSizeStocks(50) }));
    if (index % 2 === 1) await cancelAsStaff(booking);
  });

  assert.deepEqual(await auditDatabase(database), []);
});

test("books a group once for concurrent repeats of its request", async () => {
  const { event, roomOption } = await createEventFixture();
  const request = { id: randomUUID(), roomOptionId: roomOption.id, companions: [buildCompanion(roomOption)] };

  await runConcurrently(6, () => requireData(users[0].createBooking(request)));

  assert.deepEqual(await listBookedBeds(event), [2]);
});

test("counts companions towards the unpaid bookings of an address", async (testContext) => {
  const settings = { ...api.dependencies.settings, maxUnpaidBookingsPerAddress: 5 };
  const { url } = await startSecondApi(testContext, { settings });
  const { roomOption, collaborator } = await createEventFixture();
  const request = { roomOptionId: roomOption.id, method: "cash", collaboratorId: collaborator.id };

  const outcomes = await countOutcomes(
    users.map((user) =>
      new UserClient(url, user).createBooking({ ...request, companions: [buildCompanion(roomOption)] })
    )
  );

  assert.deepEqual(outcomes, { accepted: 2, TOO_MANY_UNPAID_BOOKINGS: 10 });
});
