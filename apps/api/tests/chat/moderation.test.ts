import assert from "node:assert/strict";
import { test } from "node:test";

import { requireData, staff } from "../support/harness.ts";
import { createChatFixture, createMember, getChatSummary, listMessages } from "./chatFixtures.ts";

const reportMessage = (user, message, reason = "spam") =>
  user.post(`/messages/${message.id}/reports`, { reason });
const listReportedMessages = (event) => requireData(staff.get(`/events/${event.id}/reported-messages`));

async function createReportFixture() {
  const fixture = await createChatFixture();
  const message = await fixture.sender.chat.sendMessage({ text: "Cheap passes for sale" });
  await requireData(reportMessage(fixture.recipient.attendee, message));
  return { ...fixture, message };
}

async function createMuteFixture() {
  const fixture = await createReportFixture();
  const mutePath = `/events/${fixture.event.id}/mutes/${fixture.sender.id}`;
  await requireData(staff.put(mutePath));
  return { ...fixture, mutePath };
}

test("groups the reports of one message", async () => {
  const { eventFixture, event, message } = await createReportFixture();

  await requireData(reportMessage((await createMember(eventFixture)).attendee, message, "harassment"));

  assert.deepEqual(await listReportedMessages(event), [
    { message, reportCount: 2, reasons: ["spam", "harassment"], isSenderMuted: false }
  ]);
});

test("counts a user's repeated report once", async () => {
  const { event, recipient, message } = await createReportFixture();

  await requireData(reportMessage(recipient.attendee, message));

  assert.equal((await listReportedMessages(event))[0].reportCount, 1);
});

test("counts the reported messages for staff", async () => {
  const { event } = await createReportFixture();

  assert.equal((await requireData(staff.get(`/events/${event.id}/staff-chat-summary`))).openReportCount, 1);
});

test("refuses a report of the user's own message", async () => {
  const { sender, message } = await createReportFixture();

  assert.equal((await reportMessage(sender.attendee, message)).error.code, "FORBIDDEN");
});

test("keeps the message when staff dismiss its reports", async () => {
  const { event, channel, message } = await createReportFixture();

  await requireData(staff.delete(`/messages/${message.id}/reports`));

  assert.deepEqual(await listReportedMessages(event), []);
  assert.deepEqual(await listMessages(staff, channel), [message]);
});

test("closes the reports when staff delete the message", async () => {
  const { event, message } = await createReportFixture();

  await requireData(staff.delete(`/messages/${message.id}`));

  assert.deepEqual(await listReportedMessages(event), []);
});

test("refuses a muted user's event message", async () => {
  const { sender } = await createMuteFixture();

  await assert.rejects(sender.chat.sendMessage({ text: "Salut" }), { code: "CHAT_MUTED" });
});

test("accepts a muted user's admin message", async () => {
  const { sender } = await createMuteFixture();

  await assert.doesNotReject(sender.chat.sendMessage({ channel: sender.adminChannel, text: "Pourquoi ?" }));
});

test("tells a connected user about the mute", async () => {
  const { sender, event, channel } = await createMuteFixture();

  await sender.chat.socket.waitForFrame("chats_changed");

  assert.equal((await getChatSummary(sender.attendee, event, channel)).isMuted, true);
});

test("lists the muted users", async () => {
  const { event } = await createMuteFixture();

  const mutedUsers = await requireData(staff.get(`/events/${event.id}/mutes`));

  assert.deepEqual(
    mutedUsers.map(({ name }) => name),
    ["Camille Lefèvre"]
  );
});

test("accepts event messages again after unmuting", async () => {
  const { sender, mutePath } = await createMuteFixture();

  await requireData(staff.delete(mutePath));

  await assert.doesNotReject(sender.chat.sendMessage({ text: "Merci" }));
});

test("refuses an attendee's request to unmute", async () => {
  const { sender, mutePath } = await createMuteFixture();

  assert.equal((await sender.attendee.delete(mutePath)).status, 403);
});

test("refuses to mute staff", async () => {
  const { event } = await createChatFixture();

  assert.equal((await staff.put(`/events/${event.id}/mutes/${staff.id}`)).error.code, "FORBIDDEN");
});
