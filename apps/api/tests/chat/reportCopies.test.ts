import assert from "node:assert/strict";
import { describe, test } from "node:test";

import { TEST_PASSWORD } from "@rueda/dev-api/testLogins";
import { REPORT_COPY_RETENTION_DAYS } from "@rueda/shared/schemas/moderation";
import { addDays } from "date-fns/addDays";
import { eq } from "drizzle-orm";

import { deleteExpiredReportCopiesJob, reportCopies } from "../../src/modules/chat/index.ts";
import { getPhotoId, photos } from "../../src/modules/photos/index.ts";
import { translations } from "../../src/modules/translations/index.ts";
import { api, database, requireData, staff } from "../support/harness.ts";
import { createChatFixture, listMessages, uploadPhoto } from "./chatFixtures.ts";

const TEXT = "Cheap passes for sale";

const deleteAccount = (user) => requireData(user.delete("/me", { password: TEST_PASSWORD }));
const deleteMessage = (user, message) => requireData(user.delete(`/messages/${message.id}`));
const listReports = (event) => requireData(staff.get(`/events/${event.id}/reported-messages`));
const translateMessage = (user, message) => user.post("/translate", { messageId: message.id, target: "es" });

function runExpiryJobAfter(dayCount) {
  const now = addDays(api.dependencies.clock.now(), dayCount);
  return deleteExpiredReportCopiesJob.run({ ...api.dependencies, clock: { now: () => now } });
}

/** `copy` is what staff see of a reported message with a text and a photo, after its sender deleted it. */
async function createCopyFixture(deleteAsSender = deleteMessage) {
  const fixture = await createChatFixture();
  const { sender, recipient, event } = fixture;
  const message = await sender.chat.sendMessage({ text: TEXT, photoUrl: await uploadPhoto(sender.attendee) });
  await requireData(recipient.attendee.post(`/messages/${message.id}/reports`, { reason: "spam" }));
  await deleteAsSender(sender.attendee, message);
  const [report] = await listReports(event);
  return { ...fixture, copy: report.message };
}

for (const [title, deleteAsSender] of [
  ["after the sender deletes a reported message", deleteMessage],
  ["after the sender of a reported message deletes their account", deleteAccount]
]) {
  describe(title, () => {
    test("staff read its text", async () => {
      const { copy } = await createCopyFixture(deleteAsSender);

      assert.equal(copy.text, TEXT);
    });

    test("staff download its photo", async () => {
      const { copy } = await createCopyFixture(deleteAsSender);

      assert.equal((await staff.fetchResponse("GET", copy.photoUrl)).status, 200);
    });

    test("the history has no content", async () => {
      const { recipient, channel } = await createCopyFixture(deleteAsSender);

      assert.partialDeepStrictEqual(await listMessages(recipient.attendee, channel), [
        { text: null, photoUrl: null }
      ]);
    });
  });
}

for (const role of ["sender", "recipient"]) {
  test(`refuses the copied photo to the ${role}`, async () => {
    const fixture = await createCopyFixture();

    assert.equal((await fixture[role].attendee.fetchResponse("GET", fixture.copy.photoUrl)).status, 404);
  });
}

test("translates the copy for staff only", async () => {
  const { recipient, copy } = await createCopyFixture();

  await requireData(translateMessage(staff, copy));

  assert.equal((await translateMessage(recipient.attendee, copy)).status, 404);
});

test("keeps the copy when the sender repeats the deletion", async () => {
  const { sender, event, copy } = await createCopyFixture();

  await deleteMessage(sender.attendee, copy);

  assert.deepEqual((await listReports(event))[0].message, copy);
});

test("keeps the copy until REPORT_COPY_RETENTION_DAYS have passed", async () => {
  const { event } = await createCopyFixture();

  await runExpiryJobAfter(REPORT_COPY_RETENTION_DAYS - 1);

  assert.equal((await listReports(event)).length, 1);
});

for (const [title, resolveReport] of [
  ["staff dismiss the report", (message) => requireData(staff.delete(`/messages/${message.id}/reports`))],
  ["staff delete the message", (message) => deleteMessage(staff, message)],
  ["the copy expires", () => runExpiryJobAfter(REPORT_COPY_RETENTION_DAYS)]
]) {
  test(`deletes the report, copy, photo and translation when ${title}`, async () => {
    const { event, copy } = await createCopyFixture();
    await requireData(translateMessage(staff, copy));

    await resolveReport(copy);

    const rowCounts = [
      (await listReports(event)).length,
      await database.$count(reportCopies, eq(reportCopies.messageId, copy.id)),
      await database.$count(photos, eq(photos.id, getPhotoId(copy.photoUrl))),
      await database.$count(translations, eq(translations.recordId, copy.id))
    ];
    assert.deepEqual(rowCounts, [0, 0, 0, 0]);
  });
}
