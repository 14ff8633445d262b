import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { TEST_PASSWORD } from "@rueda/dev-api/testLogins";

import {
  cancelBooking,
  createBookingFixture,
  createEventFixture,
  requireData,
  runConcurrently,
  runJob,
  staff
} from "../support/harness.ts";

const text = { title: "Room change", body: "Rumba moves to the terrace." };

function sendAnnouncement(event, overrides = {}) {
  return staff.post(`/events/${event.id}/announcements`, { ...text, ...overrides });
}

async function listReceivedAnnouncements(attendee) {
  const inbox = await requireData(attendee.get("/me/notifications"));
  return inbox.filter((item) => item.kind === "announcement").map(({ title, body }) => ({ title, body }));
}

async function getRecipientCount(event) {
  return (await requireData(staff.get(`/events/${event.id}/announcements/recipient-count`))).recipientCount;
}

for (const [status, paidCents] of Object.entries({ pending: 0, confirmed: 10_000, paid: 30_000 })) {
  test(`delivers an announcement to a ${status} booking`, async () => {
    const { event, attendee } = await createBookingFixture({ totalCents: 30_000, paidCents });

    await sendAnnouncement(event);

    assert.deepEqual(await listReceivedAnnouncements(attendee), [text]);
  });
}

test("keeps text that resembles a PostgreSQL array literal", async () => {
  const { event, attendee } = await createBookingFixture();
  const expected = { title: "NULL", body: "{\"Sala 1\", \\ 'Sala 2'}" };

  await sendAnnouncement(event, expected);

  assert.deepEqual(await listReceivedAnnouncements(attendee), [expected]);
});

test("pushes an announcement", async () => {
  const { event, attendee } = await createBookingFixture();
  const token = randomUUID();
  await attendee.put("/me/push-token", { token, platform: "ios" });

  await sendAnnouncement(event);
  await runJob("deliver-push");

  const push = (await staff.get("/dev/pushes")).data.find((item) => item.token === token);
  assert.partialDeepStrictEqual(push, text);
});

test("skips a cancelled booking", async () => {
  const fixture = await createBookingFixture();
  await cancelBooking(fixture);

  await requireData(sendAnnouncement(fixture.event));

  assert.deepEqual(await listReceivedAnnouncements(fixture.attendee), []);
});

test("skips the bookings of another event", async () => {
  const { attendee } = await createBookingFixture();
  const { event: otherEvent } = await createEventFixture();

  await requireData(sendAnnouncement(otherEvent));

  assert.deepEqual(await listReceivedAnnouncements(attendee), []);
});

test("stores the recipientCount that it previewed", async () => {
  const eventFixture = await createEventFixture();
  await runConcurrently(2, () => createBookingFixture({ eventFixture }));
  const previewedCount = await getRecipientCount(eventFixture.event);

  const { data } = await sendAnnouncement(eventFixture.event);

  assert.deepEqual([previewedCount, data.recipientCount], [2, 2]);
});

test("omits a deleted account from recipientCount", async () => {
  const { event, attendee } = await createBookingFixture({ paidCents: 10_000 });

  await requireData(attendee.delete("/me", { password: TEST_PASSWORD }));

  assert.equal(await getRecipientCount(event), 0);
});

test("notifies once for concurrent requests with one id", async () => {
  const { event, attendee } = await createBookingFixture();
  const id = randomUUID();

  await runConcurrently(4, () => requireData(sendAnnouncement(event, { id })));

  assert.deepEqual(await listReceivedAnnouncements(attendee), [text]);
});

test("rejects a reused id with another body", async () => {
  const { event } = await createEventFixture();
  const { id } = await requireData(sendAnnouncement(event));

  const response = await sendAnnouncement(event, { id, body: "Rumba is cancelled." });

  assert.equal(response.error.code, "IDEMPOTENCY_CONFLICT");
});

test("rejects a blank title", async () => {
  const { event } = await createEventFixture();

  const response = await sendAnnouncement(event, { title: "  " });

  assert.equal(response.error.details.issues[0].field, "title");
});

test("pages announcements, newest first", async () => {
  const { event } = await createEventFixture();
  for (const title of ["First", "Second", "Third"]) await sendAnnouncement(event, { title });
  const path = `/events/${event.id}/announcements?limit=2`;

  const firstPage = await staff.get(path);
  const secondPage = await staff.get(`${path}&cursor=${firstPage.nextCursor}`);

  const titlesByPage = [firstPage, secondPage].map((page) => page.data.map((item) => item.title));
  assert.deepEqual(titlesByPage, [["Third", "Second"], ["First"]]);
});
