import assert from "node:assert/strict";
import { test } from "node:test";

import { createUser, requireData, staff } from "../support/harness.ts";
import { ChatClient, createChatFixture, sendTexts } from "./chatFixtures.ts";

const getSummary = (user, channel) => requireData(user.get(`/channels/${channel}`));

async function findStaffSummary(event) {
  return (await requireData(staff.get("/staff-chat-summaries"))).find(({ eventId }) => eventId === event.id);
}

/** An admin chat with two messages from its attendee. */
async function createAdminChatFixture() {
  const { sender, event } = await createChatFixture();
  const { attendee, adminChannel: channel } = sender;
  const messages = await sendTexts(await ChatClient.open(attendee, channel), ["1", "2"]);

  async function readAsStaff(sequence) {
    const staffChat = await ChatClient.open(staff, channel);
    staffChat.sendRead(sequence);
    await staffChat.flushFrames();
  }
  return { event, attendee, channel, messages, readAsStaff };
}

test("confirms a subscription with the channel's revision", async () => {
  const { sender, channel } = await createChatFixture();
  await sendTexts(sender.chat, ["1", "2"]);
  const { socket } = await ChatClient.open(staff, channel);

  assert.equal((await socket.subscribe(channel)).revision, 2);
});

test("reports how far the other party has read", async () => {
  const { attendee, channel, readAsStaff } = await createAdminChatFixture();

  await readAsStaff(1);

  assert.equal((await getSummary(attendee, channel)).recipientReadSequence, 1);
});

test("gives all staff one cursor in an admin chat", async () => {
  const { channel, readAsStaff } = await createAdminChatFixture();

  await readAsStaff(1);

  assert.partialDeepStrictEqual(await getSummary(await createUser({ role: "staff" }), channel), {
    readSequence: 1,
    unreadCount: 1
  });
});

test("counts unread admin chats and reports per event", async () => {
  await createAdminChatFixture();
  const { event, sender, recipient } = await createChatFixture();
  const { id } = await sender.chat.sendMessage({ text: "Salut" });
  await requireData(recipient.attendee.post(`/messages/${id}/reports`, { reason: "spam" }));
  await sender.chat.sendMessage({ channel: sender.adminChannel, text: "Bonjour" });

  assert.deepEqual(await findStaffSummary(event), {
    eventId: event.id,
    unreadConversationCount: 1,
    openReportCount: 1
  });
});

test("does not count an admin chat whose only unread message is deleted", async () => {
  const { event, attendee, messages, readAsStaff } = await createAdminChatFixture();
  await readAsStaff(1);

  await requireData(attendee.delete(`/messages/${messages[1].id}`));

  assert.equal(await findStaffSummary(event), undefined);
});

test("counts an admin chat that has another unread message after a deletion", async () => {
  const { event, attendee, messages } = await createAdminChatFixture();

  await requireData(attendee.delete(`/messages/${messages[1].id}`));

  assert.equal((await findStaffSummary(event)).unreadConversationCount, 1);
});
