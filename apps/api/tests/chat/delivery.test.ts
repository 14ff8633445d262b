import assert from "node:assert/strict";
import { test } from "node:test";

import { sql } from "drizzle-orm";
import { range } from "es-toolkit";

import {
  cancelBooking,
  database,
  requireData,
  staff,
  startSecondApi,
  waitUntil
} from "../support/harness.ts";
import { ChatClient, createChatFixture, listMessages, sendTexts } from "./chatFixtures.ts";

const getSequences = (messages) => messages.map((message) => message.sequence);

function terminateListenConnections() {
  return database.execute(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'rueda-listener'`);
}

/** The recipient's `remoteChat` is connected to a second API process. */
async function createTwoProcessFixture(context) {
  const [fixture, secondApi] = await Promise.all([createChatFixture(), startSecondApi(context)]);
  const remoteChat = await ChatClient.subscribe(fixture.recipient.attendee, fixture.channel, secondApi.url);
  return { ...fixture, remoteChat };
}

test("catch-up by sequence returns 120 missed messages and 1 sent meanwhile, in order", async () => {
  const { recipient, channel } = await createChatFixture();
  const staffChat = await ChatClient.open(staff, channel);
  await sendTexts(staffChat, range(120).map(String));

  const firstPage = await recipient.attendee.get(`/channels/${channel}/messages?afterSequence=0&limit=100`);
  await staffChat.sendMessage({ text: "during catch-up" });
  const secondPage = await listMessages(recipient.attendee, channel, `cursor=${firstPage.nextCursor}`);

  assert.deepEqual(getSequences([...firstPage.data, ...secondPage]), range(1, 122));
});

test("catch-up by revision includes an earlier message that was deleted", async () => {
  const { sender, channel } = await createChatFixture();
  const [first, second] = await sendTexts(sender.chat, ["first", "second"]);
  await requireData(sender.attendee.delete(`/messages/${first.id}`));

  const changes = await listMessages(staff, channel, `afterRevision=${second.revision}`);

  assert.deepEqual(
    changes.map(({ id, text }) => ({ id, text })),
    [{ id: first.id, text: null }]
  );
});

test("delivers concurrent sends on two processes in sequence order, once each", async (context) => {
  const { sender, remoteChat } = await createTwoProcessFixture(context);
  const chats = [sender.chat, remoteChat];

  await Promise.all(chats.map((chat) => sendTexts(chat, range(20).map(String))));

  for (const chat of chats) {
    await waitUntil(() => chat.listReceivedMessages().length >= 40);
    assert.deepEqual(getSequences(chat.listReceivedMessages()), range(1, 41));
  }
});

test("misses nothing on another process when the LISTEN connection drops", async (context) => {
  const { channel, remoteChat } = await createTwoProcessFixture(context);
  const staffChat = await ChatClient.open(staff, channel);

  await terminateListenConnections();
  const messages = await sendTexts(staffChat, ["1", "2", "3"]);
  await remoteChat.waitForMessage(messages[2].id);

  assert.deepEqual(remoteChat.listReceivedMessages(), messages);
});

test("keeps the order of messages sent before, during and after a LISTEN outage", async (context) => {
  const { channel, remoteChat } = await createTwoProcessFixture(context);
  const staffChat = await ChatClient.open(staff, channel);
  await remoteChat.waitForMessage((await staffChat.sendMessage({ text: "before" })).id);

  await terminateListenConnections();
  await waitUntil(async () => {
    await staffChat.sendMessage({ text: "during" });
    return remoteChat.listReceivedMessages().length > 1;
  });
  const lastMessage = await staffChat.sendMessage({ text: "after" });
  await remoteChat.waitForMessage(lastMessage.id);

  assert.deepEqual(getSequences(remoteChat.listReceivedMessages()), range(1, lastMessage.sequence + 1));
});

test("applies a cancellation from a LISTEN outage before delivering the missed messages", async () => {
  const { sender, recipient } = await createChatFixture();

  await terminateListenConnections();
  await cancelBooking(recipient);
  await sender.chat.sendMessage({ text: "members only" });
  await recipient.chat.flushFrames();

  assert.deepEqual(recipient.chat.listReceivedMessages(), []);
});
