import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import {
  createBookingFixture,
  createEventFixture,
  getEvent,
  requireData,
  runConcurrently,
  staff
} from "../support/harness.ts";

const editsByRecordName = {
  event: { path: "/events", first: { description: "First" }, second: { description: "Second" } },
  roomOption: { path: "/room-options", first: { priceCents: 100 }, second: { priceCents: 200 } },
  extra: { path: "/extras", first: { stock: 1 }, second: { stock: 2 } }
};
for (const [recordName, { path, first, second }] of Object.entries(editsByRecordName)) {
  const editRecord = (record, changes) =>
    staff.patch(`${path}/${record.id}`, { ...changes, expectedVersion: record.version });

  test(`refuses an edit of ${recordName} with a stale expectedVersion`, async () => {
    const fixture = await createEventFixture();
    await requireData(editRecord(fixture[recordName], first));
    const expectedEvent = await getEvent(fixture.event.id);

    const response = await editRecord(fixture[recordName], second);

    assert.equal(response.error.code, "VERSION_CONFLICT");
    assert.deepEqual(await getEvent(fixture.event.id), expectedEvent);
  });

  test(`accepts one of two concurrent edits of ${recordName}`, async () => {
    const record = (await createEventFixture())[recordName];

    const responses = await Promise.all([editRecord(record, first), editRecord(record, second)]);

    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
  });

  test(`keeps the version of ${recordName} after a sale`, async () => {
    const eventFixture = await createEventFixture();
    await createBookingFixture({
      eventFixture,
      extras: [{ extraId: eventFixture.extra.id, size: "M", qty: 1 }]
    });

    assert.equal((await editRecord(eventFixture[recordName], first)).status, 200);
  });
}

const copyFields = { name: "Next edition", startDate: "2028-07-07" };

test("stores one copy with one room option for a repeated duplication id", async () => {
  const { event } = await createEventFixture();
  const id = randomUUID();

  await runConcurrently(2, () =>
    requireData(staff.post(`/events/${event.id}/duplicate`, { ...copyFields, id }))
  );

  assert.equal((await getEvent(id)).roomOptions.length, 1);
});

test("rejects a repeated duplication id with another name", async () => {
  const { event } = await createEventFixture();
  const path = `/events/${event.id}/duplicate`;
  const { id } = await requireData(staff.post(path, copyFields));

  const response = await staff.post(path, { ...copyFields, id, name: "Another" });

  assert.equal(response.error.code, "IDEMPOTENCY_CONFLICT");
});
