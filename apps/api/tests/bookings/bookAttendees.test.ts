import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { runTransaction } from "../../src/database/connection.ts";
import { bookAttendees } from "../../src/modules/bookingWorkflows/index.ts";
import { loadBookingOffer } from "../../src/modules/bookingWorkflows/application/loadBookingOffer.ts";
import { buildBookingOrder } from "../../src/modules/bookingWorkflows/domain/bookingOrder.ts";
import { api, createBookingFixture, createEventFixture, database, staff } from "../support/harness.ts";
import { listBookedBeds } from "./salesFixtures.ts";

function buildOrder({ event, roomOption }, rowCount, entryFields = {}) {
  const entries = Array.from({ length: rowCount }, (_, index) => ({
    id: randomUUID(),
    attendee: { name: `Dancer ${index}` },
    roomOptionId: roomOption.id,
    extras: [],
    ...entryFields
  }));
  return {
    booker: staff.user,
    eventId: event.id,
    origin: "import",
    requestHash: "",
    method: "cash",
    instalmentCount: 1,
    entries
  };
}

function placeOrder(order, beforeReservation) {
  return runTransaction(database, (transaction) =>
    bookAttendees(transaction, api.dependencies, order, beforeReservation)
  );
}

function countQueries(testContext, work) {
  return runTransaction(database, async (transaction) => {
    const { mock } = testContext.mock.method(transaction.$client, "query");
    await work(transaction);
    const queryCount = mock.callCount();
    mock.restore();
    return queryCount;
  });
}

test("imports at the agreed price, due on lastDueDate and without a deadline", async () => {
  const fixture = await createEventFixture({ minFirstPaymentCents: 5_000 });

  const [booking] = await placeOrder(buildOrder(fixture, 1, { agreedPriceCents: 35_000 }));

  assert.partialDeepStrictEqual(await staff.getBooking(booking.id), {
    roomPriceCents: 35_000,
    instalments: [{ amountCents: 35_000, dueDate: fixture.event.lastDueDate }],
    minFirstPaymentCents: 0,
    expiresAt: null,
    bookedBy: null
  });
});

test("imports into an option that is off sale", async () => {
  const roomOptions = [{ type: "pass", priceCents: 9_900, capacity: 5, saleStatus: "off_sale" }];
  const fixture = await createEventFixture({ roomOptions });

  await placeOrder(buildOrder(fixture, 2));

  assert.deepEqual(await listBookedBeds(fixture.event), [2]);
});

test("rejects an option of another event", async () => {
  const order = {
    ...buildOrder(await createEventFixture(), 1),
    eventId: (await createEventFixture()).event.id
  };

  await assert.rejects(placeOrder(order), { code: "NOT_FOUND" });
});

test("lets a dancer book while the caller writes its rows", async () => {
  const eventFixture = await createEventFixture();

  await placeOrder(buildOrder(eventFixture, 2), () => createBookingFixture({ eventFixture }));

  assert.deepEqual(await listBookedBeds(eventFixture.event), [3]);
});

test("books no row when a dancer takes one of the beds meanwhile", async () => {
  const eventFixture = await createEventFixture({ capacity: 2 });

  const placement = placeOrder(buildOrder(eventFixture, 2), () => createBookingFixture({ eventFixture }));

  await assert.rejects(placement, { code: "ROOM_FULL" });
});

test("returns the bookings of several batches in the order of their entries", async () => {
  const order = buildOrder(await createEventFixture({ capacity: 300 }), 300);

  const bookings = await placeOrder(order);

  assert.deepEqual(
    bookings.map(({ id }) => id),
    order.entries.map(({ id }) => id)
  );
});

test("runs as many queries for 100 rows as for one", async (testContext) => {
  const fixture = await createEventFixture({ capacity: 101 });
  const countOrderQueries = (rowCount) =>
    countQueries(testContext, (transaction) =>
      bookAttendees(transaction, api.dependencies, buildOrder(fixture, rowCount))
    );

  assert.equal(await countOrderQueries(100), await countOrderQueries(1));
});

test("reads the offer for one dancer who pays by card in one query", async (testContext) => {
  const { roomOption, extra } = await createEventFixture();
  const order = buildBookingOrder(staff.user, {
    id: randomUUID(),
    roomOptionId: roomOption.id,
    extras: [{ extraId: extra.id, size: "M", qty: 1 }],
    method: "card",
    instalmentCount: 1
  });

  assert.equal(await countQueries(testContext, (transaction) => loadBookingOffer(transaction, order)), 1);
});
