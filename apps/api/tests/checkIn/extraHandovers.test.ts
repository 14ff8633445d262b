import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";

import { countBy } from "es-toolkit";

import { advanceClock, createEventFixture, requireData, runConcurrently, staff } from "../support/harness.ts";
import {
  buildCheckInRequest,
  buildOfflineScan,
  createGuestFixture,
  getCheckedInAt,
  listConflicts,
  listUndoEntries,
  scanBooking,
  undoCheckIn,
  uploadScans
} from "./doorFixtures.ts";

/** A guest with one T-shirt in size M, and the handover of it. */
async function createShirtFixture() {
  const eventFixture = await createEventFixture();
  const shirt = { extraId: eventFixture.extra.id, size: "M" };
  const fixture = await createGuestFixture({ eventFixture, extras: [{ ...shirt, qty: 1 }] });
  return { ...fixture, handover: { ...shirt, totalQty: 1 } };
}

function recordHandover({ booking, handover }, fields = {}) {
  const body = { ...buildCheckInRequest(booking), handover, ...fields };
  return requireData(staff.post(`/events/${booking.eventId}/extra-handovers`, body));
}

function changeExtras(booking, extras) {
  return requireData(staff.patch(`/bookings/${booking.id}`, { extras }));
}

function undoScan(booking, scanId) {
  return requireData(staff.delete(`/events/${booking.eventId}/scans/${scanId}`));
}

describe("handovers", () => {
  test("accepts one of 8 concurrent handovers", async () => {
    const fixture = await createShirtFixture();

    const outcomes = await runConcurrently(8, () => recordHandover(fixture));

    assert.deepEqual(
      countBy(outcomes, ({ result }) => result),
      { valid: 1, used: 7 }
    );
  });

  test("returns valid again for a repeated id", async () => {
    const fixture = await createShirtFixture();
    const id = randomUUID();
    await recordHandover(fixture, { id });

    assert.equal((await recordHandover(fixture, { id })).result, "valid");
  });

  test("does not check the guest in, online or offline", async () => {
    const { booking, event, handover } = await createShirtFixture();

    await recordHandover({ booking, handover });
    await requireData(uploadScans(event.id, [buildOfflineScan(booking, { handover })]));

    assert.equal(await getCheckedInAt(booking), null);
  });

  test("survives the undo of the check-in", async () => {
    const fixture = await createShirtFixture();
    await scanBooking(fixture.booking);
    await recordHandover(fixture);

    await requireData(undoCheckIn(fixture.booking));

    assert.equal((await recordHandover(fixture)).result, "used");
  });

  test("survives a change of the size", async () => {
    const { booking, extra, handover } = await createShirtFixture();
    await recordHandover({ booking, handover });

    await changeExtras(booking, [{ extraId: extra.id, size: "L", qty: 1 }]);

    assert.equal((await recordHandover({ booking, handover: { ...handover, size: "L" } })).result, "used");
  });

  test("accepts the handover of a unit that was added later", async () => {
    const { booking, extra, handover } = await createShirtFixture();
    await recordHandover({ booking, handover });

    await changeExtras(booking, [{ extraId: extra.id, size: "M", qty: 2 }]);

    assert.equal((await recordHandover({ booking, handover: { ...handover, totalQty: 2 } })).result, "valid");
  });

  test("refuses an extra that was removed from the booking", async () => {
    const fixture = await createShirtFixture();

    await changeExtras(fixture.booking, []);

    assert.equal((await recordHandover(fixture)).reason, "extra_not_booked");
  });

  test("accepts the handover again after its undo", async () => {
    const fixture = await createShirtFixture();
    const { guest } = await recordHandover(fixture);

    await undoScan(fixture.booking, guest.handovers[0].scanId);

    assert.equal((await recordHandover(fixture)).result, "valid");
  });

  test("lists the second handover of two offline phones as a conflict", async () => {
    const { booking, event, handover } = await createShirtFixture();
    const scans = [buildOfflineScan(booking, { handover }), buildOfflineScan(booking, { handover })];

    for (const scan of scans) await requireData(uploadScans(event.id, [scan]));

    const conflicts = await listConflicts(event.id);
    assert.deepEqual(
      conflicts.map((conflict) => [conflict.id, conflict.reason, conflict.handover]),
      [[scans[1].id, "duplicate", handover]]
    );
  });
});

describe("undo preconditions", () => {
  /** A first check-in that was undone, and then another door's. */
  async function checkInTwice() {
    const { booking } = await createGuestFixture();
    const firstScanId = randomUUID();
    const firstOutcome = await requireData(scanBooking(booking, { id: firstScanId }));
    await requireData(undoCheckIn(booking));
    advanceClock({ minutes: 1 });
    const laterOutcome = await requireData(scanBooking(booking));
    return { booking, firstScanId, firstOutcome, laterOutcome };
  }

  test("rejects a stale expectedCheckedInAt", async () => {
    const { booking, firstOutcome } = await checkInTwice();

    const { error } = await staff.delete(
      `/events/${booking.eventId}/check-ins/${booking.id}?expectedCheckedInAt=${firstOutcome.checkedInAt}`
    );

    assert.equal(error.code, "CHECK_IN_CHANGED");
  });

  test("keeps a later check-in when an earlier scan is undone", async () => {
    const { booking, firstScanId, laterOutcome } = await checkInTwice();

    const guest = await undoScan(booking, firstScanId);

    assert.equal(guest.checkedInAt, laterOutcome.checkedInAt);
  });

  test("writes one history entry when the undo of a scan is repeated", async () => {
    const { booking } = await createGuestFixture();
    const id = randomUUID();
    await scanBooking(booking, { id });

    await runConcurrently(3, () => undoScan(booking, id));

    assert.equal((await listUndoEntries(booking)).length, 1);
  });
});
