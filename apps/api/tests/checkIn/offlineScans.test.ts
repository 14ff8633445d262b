import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { hashQrToken } from "@rueda/shared/rules/entry";
import { MAX_UPLOADED_SCANS } from "@rueda/shared/schemas/checkIn";

import { correctScanTime } from "../../src/modules/checkIn/domain/correctScanTime.ts";
import { cancelBooking, createEventFixture, requireData } from "../support/harness.ts";
import {
  buildOfflineScan,
  createCrewMember,
  createGuestFixture,
  getCheckedInAt,
  listConflicts,
  listUndoEntries,
  scanBooking,
  undoCheckIn,
  uploadScans
} from "./doorFixtures.ts";

async function listConflictReasons(eventId) {
  return (await listConflicts(eventId)).map(({ id, reason }) => ({ id, reason }));
}

test("checks in at the time of the scan, not of the upload", async () => {
  const { event, booking } = await createGuestFixture();
  const scan = buildOfflineScan(booking, { ageMinutes: 30 });

  await uploadScans(event.id, [scan]);

  assert.equal(await getCheckedInAt(booking), scan.scannedAt);
});

for (const [order, sortScans] of [
  ["first", (scans) => scans],
  ["last", (scans) => scans.toReversed()]
]) {
  test(`keeps the earlier of two offline scans when it is uploaded ${order}`, async () => {
    const { event, booking } = await createGuestFixture();
    const earlierScan = buildOfflineScan(booking, { ageMinutes: 30 });
    const laterScan = buildOfflineScan(booking, { ageMinutes: 10 });

    for (const scan of sortScans([earlierScan, laterScan])) {
      await uploadScans(event.id, [scan], { scanner: await createCrewMember(event, "door") });
    }

    assert.equal(await getCheckedInAt(booking), earlierScan.scannedAt);
    assert.deepEqual(await listConflictReasons(event.id), [{ id: laterScan.id, reason: "duplicate" }]);
  });
}

test("keeps the earliest of concurrent uploads", async () => {
  const { event, booking } = await createGuestFixture();
  const scans = [10, 20, 30, 40].map((ageMinutes) => buildOfflineScan(booking, { ageMinutes }));

  await Promise.all(scans.map((scan) => uploadScans(event.id, [scan])));

  assert.equal(await getCheckedInAt(booking), scans.at(-1).scannedAt);
});

test("names the guest, the scanner and both times of a duplicate", async () => {
  const { event, booking } = await createGuestFixture();
  const earlierScan = buildOfflineScan(booking, { ageMinutes: 30 });
  const laterScan = buildOfflineScan(booking, { ageMinutes: 10 });
  await uploadScans(event.id, [earlierScan]);

  await uploadScans(event.id, [laterScan], { scanner: await createCrewMember(event, "door") });

  assert.partialDeepStrictEqual(await listConflicts(event.id), [
    {
      scannerName: "Dora Puerta",
      scannedAt: laterScan.scannedAt,
      guest: { name: "Ana García", checkedInAt: earlierScan.scannedAt }
    }
  ]);
});

test("marks an online scan as the duplicate of an earlier offline scan", async () => {
  const { event, booking } = await createGuestFixture();
  const onlineScanId = randomUUID();
  await scanBooking(booking, { id: onlineScanId });

  await uploadScans(event.id, [buildOfflineScan(booking, { ageMinutes: 30 })]);

  assert.deepEqual(await listConflictReasons(event.id), [{ id: onlineScanId, reason: "duplicate" }]);
});

test("reports no conflict for a repeated upload", async () => {
  const { event, booking } = await createGuestFixture();
  const scan = buildOfflineScan(booking);
  await uploadScans(event.id, [scan]);

  const { data } = await uploadScans(event.id, [scan]);

  assert.equal(data.conflictCount, 0);
});

test("reports no conflict when the scan's timed-out online request was valid", async () => {
  const { event, booking } = await createGuestFixture();
  const scan = buildOfflineScan(booking);
  await scanBooking(booking, { id: scan.id });

  const { data } = await uploadScans(event.id, [scan]);

  assert.equal(data.conflictCount, 0);
});

test("reports a duplicate when the scan's timed-out online request was used", async () => {
  const { event, booking } = await createGuestFixture();
  await scanBooking(booking);
  const scan = buildOfflineScan(booking);
  await scanBooking(booking, { id: scan.id });

  await uploadScans(event.id, [scan]);

  assert.deepEqual(await listConflictReasons(event.id), [{ id: scan.id, reason: "duplicate" }]);
});

test("reports an admission with a cancelled booking and does not check it in", async () => {
  const fixture = await createGuestFixture();
  const scan = buildOfflineScan(fixture.booking);
  await cancelBooking(fixture);

  await uploadScans(fixture.event.id, [scan]);

  assert.deepEqual(await listConflictReasons(fixture.event.id), [{ id: scan.id, reason: "cancelled" }]);
  assert.equal(await getCheckedInAt(fixture.booking), null);
});

test("reports an admission with a code that the booking no longer has", async () => {
  const { event, booking } = await createGuestFixture();

  await uploadScans(event.id, [buildOfflineScan(booking, { tokenHash: hashQrToken("replaced") })]);

  assert.partialDeepStrictEqual(await listConflicts(event.id), [
    { reason: "unknown_code", guest: { bookingId: booking.id, checkedInAt: null } }
  ]);
});

test("neither checks in nor returns a booking of another event", async () => {
  const { booking } = await createGuestFixture();
  const { event: otherEvent } = await createEventFixture();

  const { data } = await uploadScans(otherEvent.id, [buildOfflineScan(booking)]);

  assert.deepEqual(data.guests, []);
  assert.equal(await getCheckedInAt(booking), null);
});

test("records a scan that was undone offline in the history, without a check-in", async () => {
  const { event, booking } = await createGuestFixture();

  await uploadScans(event.id, [buildOfflineScan(booking, { isUndone: true })]);

  assert.equal(await getCheckedInAt(booking), null);
  assert.equal((await listUndoEntries(booking)).length, 1);
});

test("clears the check-in when an uploaded scan is uploaded again as undone", async () => {
  const { event, booking } = await createGuestFixture();
  const scan = buildOfflineScan(booking);
  await uploadScans(event.id, [scan]);

  await uploadScans(event.id, [{ ...scan, isUndone: true }]);

  assert.equal(await getCheckedInAt(booking), null);
});

test("keeps another phone's check-in when an undone scan is uploaded", async () => {
  const { event, booking } = await createGuestFixture();
  const { checkedInAt } = await requireData(scanBooking(booking));

  await uploadScans(event.id, [buildOfflineScan(booking, { ageMinutes: 30, isUndone: true })]);

  assert.equal(await getCheckedInAt(booking), checkedInAt);
});

test("does not restore an undone check-in when its upload is repeated", async () => {
  const { event, booking } = await createGuestFixture();
  const scan = buildOfflineScan(booking);
  await uploadScans(event.id, [scan]);
  await undoCheckIn(booking);

  await uploadScans(event.id, [scan]);

  assert.equal(await getCheckedInAt(booking), null);
});

test("rejects an upload above MAX_UPLOADED_SCANS and stores nothing", async () => {
  const { event, booking } = await createGuestFixture();
  const scans = Array.from({ length: MAX_UPLOADED_SCANS + 1 }, () => buildOfflineScan(booking));

  const { error } = await uploadScans(event.id, scans);

  assert.equal(error.code, "VALIDATION_FAILED");
  assert.equal(await getCheckedInAt(booking), null);
});

for (const [title, scannedAt, sentAt, expected] of [
  ["corrects a phone clock that is one hour slow", "20:30:00", "21:00:00", "21:30:00"],
  ["does not treat upload latency as a clock offset", "21:30:00", "21:59:50", "21:30:00"],
  ["never returns a time after now", "23:00:00", "22:00:00", "22:00:00"]
]) {
  test(`correctScanTime ${title}`, () => {
    const toInstant = (time) => `2027-04-02T${time}.000Z`;

    const corrected = correctScanTime(
      toInstant(scannedAt),
      toInstant(sentAt),
      new Date(toInstant("22:00:00"))
    );

    assert.equal(corrected, toInstant(expected));
  });
}
