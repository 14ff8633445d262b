import assert from "node:assert/strict";
import { test } from "node:test";

import { getStaffChannel } from "@rueda/shared/rules/chatChannels";

import { createUser, requireData, SocketClient, staff } from "../support/harness.ts";
import { ChatClient, createChatFixture, sendTexts } from "./chatFixtures.ts";

/** Camille has written two messages, and then Javier one. */
async function createInboxFixture() {
  const fixture = await createChatFixture();
  const { sender, recipient } = fixture;
  await sendTexts(await ChatClient.open(sender.attendee, sender.adminChannel), ["Bonjour", "Une question"]);
  await sendTexts(await ChatClient.open(recipient.attendee, recipient.adminChannel), ["Hola"]);
  return fixture;
}

async function listInbox(event, user = staff) {
  const items = await requireData(user.get(`/events/${event.id}/admin-chats`));
  return items.map(({ lastMessage, unreadCount }) => `${lastMessage.text} (${unreadCount})`);
}

async function readAsStaff(channel, sequence) {
  const chat = await ChatClient.open(staff, channel);
  chat.sendRead(sequence);
  await chat.flushFrames();
}

test("lists the most recent admin chat first, with its last message and unread count", async () => {
  const { event } = await createInboxFixture();

  assert.deepEqual(await listInbox(event), ["Hola (1)", "Une question (2)"]);
});

test("lists an unread chat before a more recent one that a colleague has read", async () => {
  const { event, recipient } = await createInboxFixture();

  await readAsStaff(recipient.adminChannel, 1);

  assert.deepEqual(await listInbox(event, await createUser({ role: "staff" })), [
    "Une question (2)",
    "Hola (0)"
  ]);
});

test("moves a chat up on a staff reply without making it unread", async () => {
  const { event, sender, recipient } = await createInboxFixture();
  await readAsStaff(sender.adminChannel, 2);
  await readAsStaff(recipient.adminChannel, 1);

  await sendTexts(await ChatClient.open(staff, sender.adminChannel), ["Oui ?"]);

  assert.deepEqual(await listInbox(event), ["Oui ? (0)", "Hola (0)"]);
});

test("pages the inbox from unread to read chats", async () => {
  const { event, recipient } = await createInboxFixture();
  await readAsStaff(recipient.adminChannel, 1);

  const { nextCursor } = await staff.get(`/events/${event.id}/admin-chats?limit=1`);
  const secondPage = await staff.get(`/events/${event.id}/admin-chats?limit=1&cursor=${nextCursor}`);

  assert.deepEqual([secondPage.data[0].attendee.id, secondPage.nextCursor], [recipient.id, null]);
});

test("counts the unread conversations", async () => {
  const { event, recipient } = await createInboxFixture();
  await readAsStaff(recipient.adminChannel, 1);

  const summary = await requireData(staff.get(`/events/${event.id}/staff-chat-summary`));

  assert.equal(summary.unreadConversationCount, 1);
});

test("returns the attendee's booking with an admin chat", async () => {
  const { event, sender } = await createInboxFixture();

  const { booking } = await requireData(staff.get(`/events/${event.id}/admin-chats/${sender.id}`));

  assert.deepEqual(booking, { id: sender.booking.id, status: "confirmed" });
});

test("signals a new admin message on the staff channel", async () => {
  const { event, sender } = await createChatFixture();
  const socket = await SocketClient.open(staff);
  await socket.subscribe(getStaffChannel(event.id));

  await sender.chat.sendMessage({ channel: sender.adminChannel, text: "Bonjour" });

  assert.equal((await socket.waitForFrame("chats_changed")).eventId, event.id);
});

test("refuses the inbox to an attendee", async () => {
  const { event, sender } = await createChatFixture();

  assert.equal((await sender.attendee.get(`/events/${event.id}/admin-chats`)).status, 403);
});
