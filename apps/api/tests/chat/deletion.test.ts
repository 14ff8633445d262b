import assert from "node:assert/strict";
import { describe, test } from "node:test";

import { TEST_PASSWORD } from "@rueda/dev-api/testLogins";
import { eq } from "drizzle-orm";
import { range } from "es-toolkit";

import { getPhotoId, photos } from "../../src/modules/photos/index.ts";
import { translations } from "../../src/modules/translations/index.ts";
import { createUser, database, fakes, requireData, staff, waitUntil } from "../support/harness.ts";
import { ChatClient, createChatFixture, listMessages, sendTexts, uploadPhoto } from "./chatFixtures.ts";

const TEXT = "Je suis dans la chambre 214";

const deleteAccount = (user) => requireData(user.delete("/me", { password: TEST_PASSWORD }));
const deleteMessage = (user, message) => requireData(user.delete(`/messages/${message.id}`));
const translateMessage = (message) => staff.post("/translate", { messageId: message.id, target: "es" });
const countTranslations = (message) => database.$count(translations, eq(translations.recordId, message.id));

/** `message` has a text, a photo, a cached translation and a reply. */
async function createMessageFixture() {
  const fixture = await createChatFixture();
  const { sender, recipient } = fixture;
  const message = await sender.chat.sendMessage({ text: TEXT, photoUrl: await uploadPhoto(sender.attendee) });
  await recipient.chat.sendMessage({ text: "Vale", replyToId: message.id });
  await requireData(translateMessage(message));
  return { ...fixture, message };
}

for (const [title, deleteAs] of [
  ["a deleted message", deleteMessage],
  ["a deleted account's message", deleteAccount]
]) {
  describe(title, () => {
    async function createDeletedFixture() {
      const fixture = await createMessageFixture();
      await deleteAs(fixture.sender.attendee, fixture.message);
      return fixture;
    }

    test("has no text in the history", async () => {
      const { channel } = await createDeletedFixture();

      const [message] = await listMessages(staff, channel);

      assert.partialDeepStrictEqual(message, { sequence: 1, text: null, photoUrl: null });
    });

    test("has no stored photo", async () => {
      const { message } = await createDeletedFixture();

      assert.equal(await database.$count(photos, eq(photos.id, getPhotoId(message.photoUrl))), 0);
    });

    test("has no content in the quote of a reply", async () => {
      const { channel } = await createDeletedFixture();

      const [, reply] = await listMessages(staff, channel);

      assert.partialDeepStrictEqual(reply, { text: "Vale", replyTo: { text: null, photoUrl: null } });
    });

    test("has no translation", async () => {
      const { message } = await createDeletedFixture();

      assert.equal((await translateMessage(message)).status, 404);
      assert.equal(await countTranslations(message), 0);
    });

    test("is announced to subscribers", async () => {
      const { recipient, message } = await createDeletedFixture();

      const frame = await recipient.chat.socket.waitForFrame("message_deleted");

      assert.partialDeepStrictEqual(frame.message, { id: message.id, text: null, revision: 3 });
    });
  });
}

test("does not restore a deleted message when its id is resent", async () => {
  const { sender, message } = await createMessageFixture();
  await deleteMessage(staff, message);

  const repeat = await sender.chat.sendMessage({ id: message.id, text: TEXT, photoUrl: message.photoUrl });

  assert.equal(repeat.text, null);
});

test("refuses to delete another attendee's message", async () => {
  const { recipient, message } = await createMessageFixture();

  assert.equal((await recipient.attendee.delete(`/messages/${message.id}`)).error.code, "FORBIDDEN");
});

test("keeps a photo that another message still shows", async () => {
  const { sender, recipient, message } = await createMessageFixture();
  await sender.chat.sendMessage({ photoUrl: message.photoUrl });

  await deleteMessage(sender.attendee, message);

  assert.equal((await recipient.attendee.fetchResponse("GET", message.photoUrl)).status, 200);
});

test("stores no translation of a message that is deleted while it is translated", async (context) => {
  const { sender } = await createChatFixture();
  const message = await sender.chat.sendMessage({ text: TEXT });
  context.mock.method(fakes.translator, "translateText", async () => {
    await deleteMessage(sender.attendee, message);
    return { text: "Estoy en la habitación 214", source: "fr" };
  });

  assert.equal((await translateMessage(message)).status, 404);
  assert.equal(await countTranslations(message), 0);
});

test("announces each of a deleted account's 250 messages once, in order", async () => {
  const { recipient, channel } = await createChatFixture();
  const colleague = await createUser({ role: "staff" });
  await sendTexts(await ChatClient.open(colleague, channel), range(250).map(String));
  const listDeletions = () => recipient.chat.socket.frames.filter(({ type }) => type === "message_deleted");

  await deleteAccount(colleague);
  await waitUntil(() => listDeletions().length >= 250);

  assert.deepEqual(
    listDeletions().map(({ message }) => message.sequence),
    range(1, 251)
  );
});

test("removes a deleted account's admin chat from the staff inbox", async () => {
  const { sender, event } = await createChatFixture();
  await sender.chat.sendMessage({ channel: sender.adminChannel, text: TEXT });

  await deleteAccount(sender.attendee);

  assert.deepEqual(await requireData(staff.get(`/events/${event.id}/admin-chats`)), []);
});
