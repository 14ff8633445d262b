import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { hashQrToken } from "@rueda/shared/rules/entry";

import {
  advanceClock,
  cancelBooking,
  createEventFixture,
  requireData,
  runConcurrently,
  runJob,
  staff
} from "../support/harness.ts";
import {
  buildCheckInRequest,
  createCrewMember,
  createGuestFixture,
  getCheckedInAt,
  listConflicts,
  listUndoEntries,
  scanBooking,
  undoCheckIn
} from "./doorFixtures.ts";

test("sets checkedInAt on the first scan of a confirmed booking", async () => {
  const { booking } = await createGuestFixture();

  const { data } = await scanBooking(booking);

  assert.partialDeepStrictEqual(data, { result: "valid", checkedInAt: await getCheckedInAt(booking) });
});

test("accepts a paid booking", async () => {
  const { booking } = await createGuestFixture({ paidCents: 30_000 });

  const { data } = await scanBooking(booking);

  assert.partialDeepStrictEqual(data, { result: "valid", guest: { status: "paid" } });
});

test("returns the name, room type, extras and outstanding balance of a valid scan", async () => {
  const eventFixture = await createEventFixture();
  const extras = [{ extraId: eventFixture.extra.id, size: "M", qty: 2 }];
  const { booking } = await createGuestFixture({ eventFixture, extras });

  const { data } = await scanBooking(booking);

  assert.partialDeepStrictEqual(data.guest, {
    name: "Ana García",
    roomType: "single",
    extras: [{ name: "T-shirt", size: "M", qty: 2 }],
    outstandingCents: 24_000
  });
});

test("reports a second scan as used, with the time of the first", async () => {
  const { booking } = await createGuestFixture();
  const { checkedInAt } = await requireData(scanBooking(booking));
  advanceClock({ minutes: 5 });

  const { data } = await scanBooking(booking);

  assert.partialDeepStrictEqual(data, { result: "used", checkedInAt });
});

test("does not list a refused second scan as a conflict", async () => {
  const { event, booking } = await createGuestFixture();
  await scanBooking(booking);
  await scanBooking(booking);

  assert.deepEqual(await listConflicts(event.id), []);
});

test("gives one valid and one used result when two phones scan one code at once", async () => {
  const { event, booking } = await createGuestFixture();
  const scanners = [staff, await createCrewMember(event, "door")];

  const responses = await Promise.all(scanners.map((scanner) => scanBooking(booking, { scanner })));

  assert.deepEqual(responses.map(({ data }) => data.result).sort(), ["used", "valid"]);
});

test("admits exactly one of 20 concurrent scans", async () => {
  const { booking } = await createGuestFixture();

  const responses = await runConcurrently(20, () => scanBooking(booking));

  assert.equal(responses.filter(({ data }) => data.result === "valid").length, 1);
});

test("returns the first result for a retry with the same id", async () => {
  const { booking } = await createGuestFixture();
  const id = randomUUID();
  const { checkedInAt } = await requireData(scanBooking(booking, { id }));

  const { data } = await scanBooking(booking, { id });

  assert.partialDeepStrictEqual(data, { result: "valid", checkedInAt });
});

test("returns valid to every concurrent request with the same id", async () => {
  const { booking } = await createGuestFixture();
  const id = randomUUID();

  const responses = await runConcurrently(3, () => scanBooking(booking, { id }));

  assert.deepEqual(
    responses.map(({ data }) => data.result),
    ["valid", "valid", "valid"]
  );
});

test("rejects a reused id with another qrToken", async () => {
  const eventFixture = await createEventFixture();
  const first = await createGuestFixture({ eventFixture });
  const second = await createGuestFixture({ eventFixture });
  const id = randomUUID();
  await scanBooking(first.booking, { id });

  const { error } = await scanBooking(second.booking, { id });

  assert.equal(error.code, "IDEMPOTENCY_CONFLICT");
  assert.equal(await getCheckedInAt(second.booking), null);
});

test("rejects a reused id from another user", async () => {
  const { event, booking } = await createGuestFixture();
  const id = randomUUID();
  await scanBooking(booking, { id });

  const { error } = await scanBooking(booking, { id, scanner: await createCrewMember(event, "door") });

  assert.equal(error.code, "IDEMPOTENCY_CONFLICT");
});

test("refuses an unknown code", async () => {
  const { booking } = await createGuestFixture();

  const { data } = await scanBooking(booking, { qrToken: "WIFI:S:Hotel;T:WPA;P:salsa;;" });

  assert.deepEqual(data, { result: "invalid", reason: "unknown_code" });
});

test("refuses a code from another event without naming or checking in its holder", async () => {
  const { booking } = await createGuestFixture();
  const { event: otherEvent } = await createEventFixture();

  const { data } = await scanBooking(booking, { eventId: otherEvent.id });

  assert.deepEqual(data, { result: "invalid", reason: "other_event" });
  assert.equal(await getCheckedInAt(booking), null);
});

test("refuses a pending booking as unpaid", async () => {
  const { booking } = await createGuestFixture({ paidCents: 0 });

  const { data } = await scanBooking(booking);

  assert.partialDeepStrictEqual(data, { result: "invalid", reason: "unpaid" });
});

test("refuses an expired booking", async () => {
  const { booking } = await createGuestFixture({ paidCents: 0 });
  advanceClock({ hours: 2 });
  await runJob("expire-bookings");

  const { data } = await scanBooking(booking);

  assert.partialDeepStrictEqual(data, { result: "invalid", reason: "expired" });
});

test("refuses a cancelled booking that was scanned before", async () => {
  const fixture = await createGuestFixture();
  await scanBooking(fixture.booking);
  await cancelBooking(fixture);

  const { data } = await scanBooking(fixture.booking);

  assert.partialDeepStrictEqual(data, { result: "invalid", reason: "cancelled" });
});

test("returns NOT_FOUND for an unknown event", async () => {
  const { booking } = await createGuestFixture();

  const { error } = await scanBooking(booking, { eventId: randomUUID() });

  assert.equal(error.code, "NOT_FOUND");
});

test("marks the QR code as used after a check-in from the guest list", async () => {
  const { event, booking } = await createGuestFixture();
  await requireData(staff.post(`/events/${event.id}/check-ins`, buildCheckInRequest(booking)));

  const { data } = await scanBooking(booking);

  assert.equal(data.result, "used");
});

test("accepts the code again after an undo", async () => {
  const { booking } = await createGuestFixture();
  await scanBooking(booking);
  await undoCheckIn(booking);

  const { data } = await scanBooking(booking);

  assert.equal(data.result, "valid");
});

test("records a repeated undo once in the booking's history, with its actor", async () => {
  const { event, booking } = await createGuestFixture();
  const scanner = await createCrewMember(event, "door");
  await scanBooking(booking);

  await runConcurrently(2, () => undoCheckIn(booking, { scanner }));

  const entries = await listUndoEntries(booking);
  assert.deepEqual(
    entries.map((entry) => entry.actorName),
    ["Dora Puerta"]
  );
});

test("refuses to undo the check-in of another event's booking", async () => {
  const { booking } = await createGuestFixture();
  const { event: otherEvent } = await createEventFixture();
  await scanBooking(booking);

  const { error } = await undoCheckIn(booking, { eventId: otherEvent.id });

  assert.equal(error.code, "NOT_FOUND");
});

test("lists a guest with the hash of qrToken, never the token", async () => {
  const { event, booking, attendee } = await createGuestFixture();

  const { data } = await staff.get(`/events/${event.id}/guests`);

  assert.deepEqual(data, [
    {
      bookingId: booking.id,
      tokenHash: hashQrToken(booking.qrToken),
      reference: booking.reference,
      name: "Ana García",
      phone: attendee.user.phone,
      status: "confirmed",
      roomType: "single",
      roomOptionName: null,
      roomNumber: null,
      extras: [],
      handovers: [],
      outstandingCents: 20_000,
      checkedInAt: null
    }
  ]);
});

test("pages the guest list", async () => {
  const eventFixture = await createEventFixture();
  const { booking: oldestBooking } = await createGuestFixture({ eventFixture });
  await createGuestFixture({ eventFixture });
  const path = `/events/${eventFixture.event.id}/guests?limit=1`;
  const { nextCursor } = await staff.get(path);

  const secondPage = await staff.get(`${path}&cursor=${nextCursor}`);

  assert.partialDeepStrictEqual(secondPage, { data: [{ bookingId: oldestBooking.id }], nextCursor: null });
});

test("reports only scanned guests in the door activity", async () => {
  const eventFixture = await createEventFixture();
  const { booking } = await createGuestFixture({ eventFixture });
  await createGuestFixture({ eventFixture });
  const { guest } = await requireData(scanBooking(booking));

  const { data } = await staff.get(`/events/${booking.eventId}/door-activity`);

  assert.deepEqual(data, { guests: [guest], conflictCount: 0 });
});
