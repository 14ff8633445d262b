import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import {
  advanceClock,
  createBookingFixture,
  createEventFixture,
  createUser,
  requireData,
  runJob,
  staff,
  startEvent
} from "../support/harness.ts";
import { bookAttendee, createCompanionFixture, listBookedBeds } from "./salesFixtures.ts";

async function createStudentFixture() {
  const fixture = await createEventFixture();
  return { ...fixture, booking: await requireData(bookAttendee(fixture.collaborator, fixture.roomOption)) };
}

async function listDuplicateIds(user, event, query) {
  const path = `/events/${event.id}/bookings/duplicates?${new URLSearchParams(query)}`;
  return (await requireData(user.get(path))).map((booking) => booking.id);
}

test("books an attendee by name, with the calling collaborator as booker and collector", async () => {
  const { booking, collaborator } = await createStudentFixture();

  assert.partialDeepStrictEqual(booking, {
    attendeeName: "Marta Ruiz",
    origin: "assisted",
    bookedBy: collaborator.id,
    collaboratorId: collaborator.id,
    isAttendeeRegistered: false
  });
});

test("books two attendees with one name as two people", async () => {
  const { event, roomOption, collaborator } = await createStudentFixture();

  await requireData(bookAttendee(collaborator, roomOption));

  assert.deepEqual(await listBookedBeds(event), [2]);
});

test("returns the same booking for a repeated request", async () => {
  const { booking, roomOption, collaborator } = await createStudentFixture();

  assert.deepEqual(await requireData(bookAttendee(collaborator, roomOption, { id: booking.id })), booking);
});

test("rejects another user's repeat of the request", async () => {
  const { booking, roomOption } = await createStudentFixture();

  const { error } = await bookAttendee(await createUser(), roomOption, { id: booking.id });

  assert.equal(error.code, "IDEMPOTENCY_CONFLICT");
});

test("makes an unpaid booking overdue instead of expiring it", async () => {
  const { booking } = await createStudentFixture();

  advanceClock({ days: 30 });
  await runJob("expire-bookings");

  assert.partialDeepStrictEqual(await staff.getBooking(booking.id), {
    status: "pending",
    overdueCents: 30_000
  });
});

test("sets no deadline when the only payment is voided", async () => {
  const { booking, collaborator } = await createStudentFixture();
  const payment = await requireData(collaborator.createCashPayment(booking.id, { amountCents: 5_000 }));

  await requireData(staff.post(`/payments/${payment.id}/void`, { note: "Wrong student" }));

  assert.partialDeepStrictEqual(await staff.getBooking(booking.id), { status: "pending", expiresAt: null });
});

const eventStates = {
  closed: [(event) => staff.patch(`/events/${event.id}`, { status: "closed" }), undefined],
  running: [startEvent, undefined],
  draft: [(event) => staff.patch(`/events/${event.id}`, { status: "draft" }), "EVENT_NOT_OPEN"],
  cancelled: [(event) => staff.post(`/events/${event.id}/cancellation`, { note: "Storm" }), "EVENT_NOT_OPEN"],
  finished: [() => advanceClock({ days: 184 }), "EVENT_NOT_OPEN"]
};
for (const [status, [changeStatus, expectedCode]] of Object.entries(eventStates)) {
  test(`${expectedCode ? "rejects" : "accepts"} an attendee for a ${status} event`, async () => {
    const { event, roomOption } = await createEventFixture();
    await changeStatus(event);

    const { data, error } = await bookAttendee(staff, roomOption);

    assert.equal(error?.code ?? data.event.status, expectedCode ?? status);
  });
}

test("makes an artist's booking paid with agreedPriceCents 0", async () => {
  const { roomOption } = await createEventFixture();

  const booking = await requireData(bookAttendee(staff, roomOption, { agreedPriceCents: 0 }));

  assert.partialDeepStrictEqual(booking, { status: "paid", roomPriceCents: 0, collaboratorId: null });
});

for (const request of [{ agreedPriceCents: 0 }, { staffNote: "Artist" }]) {
  test(`rejects ${Object.keys(request)} from a collaborator`, async () => {
    const { roomOption, collaborator } = await createEventFixture();

    assert.equal((await bookAttendee(collaborator, roomOption, request)).error.code, "FORBIDDEN");
  });
}

const dutyLosses = {
  "removed from the event": ({ event, collaborator }) =>
    staff.delete(`/events/${event.id}/collaborators/${collaborator.id}`),
  demoted: ({ collaborator }) => staff.put(`/users/${collaborator.id}/role`, { role: "attendee" })
};
for (const [description, removeDuty] of Object.entries(dutyLosses)) {
  test(`hides a student's booking from a collaborator who is ${description}`, async () => {
    const fixture = await createStudentFixture();

    await requireData(removeDuty(fixture));

    assert.equal((await fixture.collaborator.get(`/bookings/${fixture.booking.id}`)).status, 404);
  });
}

test("leaves a demoted collaborator their own companion", async () => {
  const eventFixture = await createEventFixture();
  const fixture = await createCompanionFixture({ eventFixture, attendee: eventFixture.collaborator });

  await requireData(dutyLosses.demoted(fixture));

  assert.equal((await fixture.collaborator.get(`/bookings/${fixture.companionBooking.id}`)).status, 200);
});

test("stores the staffNote of a new booking", async () => {
  const { roomOption } = await createEventFixture();

  const { id } = await requireData(bookAttendee(staff, roomOption, { staffNote: "DJ on Saturday" }));

  assert.deepEqual(await requireData(staff.get(`/bookings/${id}/note`)), {
    text: "DJ on Saturday",
    version: 1
  });
});

test("keeps a staff note out of the attendee's responses", async () => {
  const { attendee, booking } = await createBookingFixture();

  await requireData(staff.put(`/bookings/${booking.id}/note`, { text: "Paid late last year" }));

  assert.deepEqual(await requireData(attendee.get("/me/bookings")), [booking]);
});

test("rejects a note that would overwrite a newer one", async () => {
  const { booking } = await createBookingFixture();
  const saveNote = (text) => staff.put(`/bookings/${booking.id}/note`, { text, expectedVersion: 0 });
  await requireData(saveNote("First"));

  assert.equal((await saveNote("Second")).error.code, "VERSION_CONFLICT");
});

test("finds a likely duplicate in another spelling and order", async () => {
  const { event, booking, collaborator } = await createBookingFixture();

  assert.deepEqual(await listDuplicateIds(collaborator, event, { name: "GARCIA ana" }), [booking.id]);
});

test("finds a likely duplicate by its contact address", async () => {
  const { event, roomOption } = await createEventFixture();
  const email = `${randomUUID()}@rueda.test`;
  const booking = await requireData(bookAttendee(staff, roomOption, { attendee: { name: "Marta", email } }));

  assert.deepEqual(await listDuplicateIds(staff, event, { name: "Tita", email }), [booking.id]);
});

test("compares phone numbers for staff only", async () => {
  const { event, booking, attendee, collaborator } = await createBookingFixture();
  const query = { name: "Anita", phone: attendee.user.phone };

  const results = [
    await listDuplicateIds(staff, event, query),
    await listDuplicateIds(collaborator, event, query)
  ];

  assert.deepEqual(results, [[booking.id], []]);
});
