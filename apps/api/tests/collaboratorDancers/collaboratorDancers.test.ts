import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";

import {
  advanceClock,
  cancelBooking,
  createBookingFixture,
  createEventFixture,
  createUser,
  requireData,
  runConcurrently,
  staff,
  startEvent
} from "../support/harness.ts";

/** A €300 booking in three instalments, of which the first is due in 7 days. */
function addStudent({ collaborator, roomOption }, name) {
  return requireData(
    collaborator.createBooking({
      roomOptionId: roomOption.id,
      method: "cash",
      instalmentCount: 3,
      attendee: { name }
    })
  );
}

function listDancers({ collaborator, event }) {
  return requireData(collaborator.get(`/events/${event.id}/my-dancers`));
}

function buildPayment(booking, amountCents = 10_000) {
  return {
    id: randomUUID(),
    bookingId: booking.id,
    amountCents,
    expectedOutstandingCents: booking.outstandingCents
  };
}

function recordBatch({ collaborator, event }, payments) {
  return requireData(collaborator.post(`/events/${event.id}/cash-payment-batches`, { payments }));
}

async function getPaidCents(booking) {
  return (await staff.getBooking(booking.id)).paidCents;
}

describe("GET /events/:id/my-dancers", () => {
  test("lists a dancer who chose the collaborator, with their language and phone number", async () => {
    const eventFixture = await createEventFixture();
    const attendee = await createUser({ language: "fr" });
    await createBookingFixture({
      eventFixture,
      attendee,
      method: "cash",
      collaboratorId: eventFixture.collaborator.id
    });

    const [dancer] = await listDancers(eventFixture);

    assert.partialDeepStrictEqual(dancer, {
      language: "fr",
      phone: attendee.user.phone,
      isControlledByCaller: false
    });
  });

  test("omits a booking of another collaborator", async () => {
    const fixture = await createEventFixture();
    const collaborator = await createUser({ role: "collaborator" });
    await requireData(staff.put(`/events/${fixture.event.id}/collaborators/${collaborator.id}`));

    await addStudent({ ...fixture, collaborator }, "Pau Roig");

    assert.deepEqual(await listDancers(fixture), []);
  });

  test("omits a cancelled booking", async () => {
    const eventFixture = await createEventFixture();

    await cancelBooking(
      await createBookingFixture({
        eventFixture,
        method: "cash",
        collaboratorId: eventFixture.collaborator.id
      })
    );

    assert.deepEqual(await listDancers(eventFixture), []);
  });

  test("omits a door sale", async () => {
    const { event, collaborator, roomOption } = await createEventFixture();
    await requireData(staff.put(`/events/${event.id}/crew/door/${collaborator.id}`));
    await startEvent(event);
    const sale = { id: randomUUID(), name: "Rosa Vidal", roomOptionId: roomOption.id, extras: [] };

    await requireData(collaborator.post(`/events/${event.id}/door-sales`, sale));

    assert.deepEqual(await listDancers({ event, collaborator }), []);
  });

  test("orders overdue, due and paid bookings, each with its next amount", async () => {
    const fixture = await createEventFixture();
    await recordBatch(fixture, [
      buildPayment(await addStudent(fixture, "Alba"), 30_000),
      buildPayment(await addStudent(fixture, "Berta"), 10_000),
      buildPayment(await addStudent(fixture, "Carla"), 4_000)
    ]);
    advanceClock({ days: 12 });

    const dancers = await listDancers(fixture);

    assert.deepEqual(
      dancers.map(({ name, nextPaymentCents, overdueDays }) => [name, nextPaymentCents, overdueDays]),
      [
        ["Carla", 6_000, 5],
        ["Berta", 10_000, 0],
        ["Alba", 0, 0]
      ]
    );
  });
});

describe("POST /events/:id/cash-payment-batches", () => {
  test("records the other payments when one balance has changed", async () => {
    const fixture = await createEventFixture();
    const students = [await addStudent(fixture, "Alba"), await addStudent(fixture, "Berta")];
    await recordBatch(fixture, [buildPayment(students[0])]);

    const outcomes = await recordBatch(
      fixture,
      students.map((student) => buildPayment(student))
    );

    assert.deepEqual(
      outcomes.map(({ error }) => error?.code),
      ["BALANCE_CHANGED", undefined]
    );
    assert.deepEqual(await Promise.all(students.map(getPaidCents)), [10_000, 10_000]);
  });

  test("returns one receipt for 4 concurrent repeats", async () => {
    const fixture = await createEventFixture();
    const student = await addStudent(fixture, "Alba");
    const payments = [buildPayment(student)];

    const outcomes = (await runConcurrently(4, () => recordBatch(fixture, payments))).flat();

    const receipts = await requireData(staff.get(`/bookings/${student.id}/receipts`));
    assert.deepEqual(
      new Set(outcomes.map(({ receiptNo }) => receiptNo)),
      new Set(receipts.map(({ receiptNo }) => receiptNo))
    );
    assert.equal(await getPaidCents(student), 10_000);
  });

  test("refuses a booking of the collaborator's other event", async () => {
    const fixture = await createEventFixture();
    const student = await addStudent(
      await createEventFixture({ collaborator: fixture.collaborator }),
      "Alba"
    );

    const [{ error }] = await recordBatch(fixture, [buildPayment(student)]);

    assert.equal(error.code, "NOT_FOUND");
  });
});
