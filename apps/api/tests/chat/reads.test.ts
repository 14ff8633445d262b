import assert from "node:assert/strict";
import { test } from "node:test";

import { MAX_UNREAD_COUNT } from "@rueda/shared/schemas/chat";
import { range } from "es-toolkit";

import { requireData, staff, startSecondApi, waitUntil } from "../support/harness.ts";
import {
  ChatClient,
  createChatFixture,
  createMember,
  getChatSummary,
  listMessages,
  sendTexts
} from "./chatFixtures.ts";

async function createAdminChatFixture() {
  const { sender, event } = await createChatFixture();
  const channel = sender.adminChannel;
  const attendeeChat = await ChatClient.subscribe(sender.attendee, channel);
  return {
    event,
    channel,
    attendee: sender.attendee,
    attendeeChat,
    staffChat: await ChatClient.subscribe(staff, channel)
  };
}

test("tells the sender on another process when staff read an admin message", async (context) => {
  const { channel, attendeeChat } = await createAdminChatFixture();
  const staffChat = await ChatClient.open(staff, channel, (await startSecondApi(context)).url);
  await attendeeChat.sendMessage({ text: "Bonjour" });

  staffChat.sendRead(1);

  assert.deepEqual(await attendeeChat.socket.waitForFrame("read"), {
    type: "read",
    channel,
    userId: staff.id,
    sequence: 1
  });
});

test("derives readBy from the read cursors", async () => {
  const { sender, recipient, channel } = await createChatFixture();
  await sendTexts(sender.chat, ["1", "2", "3"]);

  recipient.chat.sendRead(2);
  await sender.chat.socket.waitForFrame("read");

  const messages = await listMessages(sender.attendee, channel);
  assert.deepEqual(
    messages.map(({ readBy }) => readBy),
    [[recipient.id], [recipient.id], []]
  );
});

test("never moves a read cursor backward", async () => {
  const { event, channel, attendee, attendeeChat, staffChat } = await createAdminChatFixture();
  await sendTexts(staffChat, ["1", "2"]);

  attendeeChat.sendRead(2);
  attendeeChat.sendRead(1);
  await attendeeChat.flushFrames();

  assert.equal((await getChatSummary(attendee, event, channel)).readSequence, 2);
});

test("does not mark future messages as read", async () => {
  const { event, channel, attendee, attendeeChat, staffChat } = await createAdminChatFixture();
  await staffChat.sendMessage({ text: "1" });

  attendeeChat.sendRead(1_000);
  await attendeeChat.flushFrames();
  await staffChat.sendMessage({ text: "2" });

  assert.equal((await getChatSummary(attendee, event, channel)).unreadCount, 1);
});

test("counts neither own nor deleted messages as unread", async () => {
  const { sender, recipient, event, channel } = await createChatFixture();
  const [deleted] = await sendTexts(sender.chat, ["deleted", "unread"]);
  await requireData(sender.attendee.delete(`/messages/${deleted.id}`));
  await recipient.chat.sendMessage({ text: "own" });

  assert.equal((await getChatSummary(recipient.attendee, event, channel)).unreadCount, 1);
});

test("does not count a blocked user's messages as unread", async () => {
  const { sender, recipient, event, channel } = await createChatFixture();
  await sender.chat.sendMessage({ text: "Salut" });

  await requireData(recipient.attendee.put(`/me/blocks/${sender.id}`));

  assert.equal((await getChatSummary(recipient.attendee, event, channel)).unreadCount, 0);
});

test("stops counting at MAX_UNREAD_COUNT", async () => {
  const { recipient, event, channel } = await createChatFixture();

  await sendTexts(await ChatClient.open(staff, channel), range(MAX_UNREAD_COUNT + 5).map(String));

  assert.equal((await getChatSummary(recipient.attendee, event, channel)).unreadCount, MAX_UNREAD_COUNT);
});

test("aggregates a burst of event chat reads and ends at the furthest", async () => {
  const { sender, recipient } = await createChatFixture();
  const messages = await sendTexts(sender.chat, range(25).map(String));
  const listReadFrames = () => sender.chat.socket.frames.filter(({ type }) => type === "read");

  for (const { sequence } of messages) recipient.chat.sendRead(sequence);
  await waitUntil(() => listReadFrames().at(-1)?.sequence === 25);

  assert.ok(listReadFrames().length < 10, `received ${listReadFrames().length} read frames`);
});

test("tells the furthest reader of a batch how far another member has read", async () => {
  const { eventFixture, sender, recipient } = await createChatFixture();
  const firstReader = await createMember(eventFixture);
  await sendTexts(sender.chat, ["1", "2", "3"]);
  firstReader.chat.sendRead(1);
  await firstReader.chat.flushFrames();

  sender.chat.sendRead(3);
  recipient.chat.sendRead(2);

  const frame = await waitUntil(() =>
    sender.chat.socket.frames.find(({ userId }) => userId === recipient.id)
  );
  assert.equal(frame.sequence, 2);
});

test("names the typing user to a subscriber on another process", async (context) => {
  const { sender, recipient, channel } = await createChatFixture();
  const remoteChat = await ChatClient.subscribe(
    recipient.attendee,
    channel,
    (await startSecondApi(context)).url
  );

  sender.chat.sendTyping();

  assert.deepEqual((await remoteChat.socket.waitForFrame("typing")).users, [
    { userId: sender.id, name: "Camille Lefèvre" }
  ]);
});
