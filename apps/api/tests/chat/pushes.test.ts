import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { cancelBooking, fakes, requireData, runJob, staff } from "../support/harness.ts";
import { ChatClient, createChatFixture, uploadPhoto } from "./chatFixtures.ts";

/** Returns a function that delivers the queued pushes and lists those of this device. */
async function registerDevice(user) {
  const token = randomUUID();
  await requireData(user.put("/me/push-token", { token, platform: "ios" }));
  return async () => {
    await runJob("deliver-push");
    return fakes.pushSender.pushes.filter(
      (push) => push.token === token && push.data.kind === "chat_message"
    );
  };
}

async function createReplyFixture() {
  const { sender, recipient } = await createChatFixture();
  const listPushes = await registerDevice(recipient.attendee);
  const original = await recipient.chat.sendMessage({ text: "¿Bailamos?" });
  const sendReply = (id) => sender.chat.sendMessage({ id, text: "Oui !", replyToId: original.id });
  return { sender, recipient, listPushes, sendReply };
}

const getTexts = (pushes) => pushes.map(({ title, body }) => [title, body]);

test("pushes an attendee's admin message to staff", async () => {
  const { sender } = await createChatFixture();
  const listPushes = await registerDevice(staff);

  await sender.chat.sendMessage({ channel: sender.adminChannel, text: "Bonjour" });

  assert.partialDeepStrictEqual(await listPushes(), [
    { title: "Camille Lefèvre", body: "Bonjour", data: { channel: sender.adminChannel } }
  ]);
});

test("pushes a staff photo to the attendee in the attendee's language", async () => {
  const { recipient } = await createChatFixture();
  const listPushes = await registerDevice(recipient.attendee);
  const chat = await ChatClient.open(staff, recipient.adminChannel);

  await chat.sendMessage({ photoUrl: await uploadPhoto(staff) });

  assert.deepEqual(getTexts(await listPushes()), [["Carmen Ortega", "Foto"]]);
});

test("does not push an event message that is not a reply", async () => {
  const { sender, listPushes } = await createReplyFixture();

  await sender.chat.sendMessage({ text: "Salut" });

  assert.deepEqual(await listPushes(), []);
});

test("pushes a resent event chat reply once to the original's sender", async () => {
  const { sendReply, listPushes } = await createReplyFixture();

  await sendReply((await sendReply()).id);

  assert.deepEqual(getTexts(await listPushes()), [["Camille Lefèvre te ha respondido", "Oui !"]]);
});

test("does not push a blocked user's reply", async () => {
  const { sender, recipient, sendReply, listPushes } = await createReplyFixture();
  await requireData(recipient.attendee.put(`/me/blocks/${sender.id}`));

  await sendReply();

  assert.deepEqual(await listPushes(), []);
});

test("does not push a reply to a user whose booking is cancelled", async () => {
  const { recipient, sendReply, listPushes } = await createReplyFixture();
  await cancelBooking(recipient);

  await sendReply();

  assert.deepEqual(await listPushes(), []);
});
