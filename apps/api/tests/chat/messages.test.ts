import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { range } from "es-toolkit";

import { SEND_LIMIT } from "../../src/modules/chat/index.ts";
import { advanceClock, runConcurrently, staff, startSecondApi } from "../support/harness.ts";
import { ChatClient, createChatFixture, listMessages, sendTexts } from "./chatFixtures.ts";

const getTexts = (messages) => messages.map((message) => message.text);

test("delivers a message to a subscriber as the history returns it", async () => {
  const { sender, recipient, channel } = await createChatFixture();

  const { id } = await sender.chat.sendMessage({ text: "Salut" });

  assert.deepEqual(
    [await recipient.chat.waitForMessage(id)],
    await listMessages(recipient.attendee, channel)
  );
});

test("sends a subscribed sender its message once", async () => {
  const { sender } = await createChatFixture();

  await sendTexts(sender.chat, ["first", "second"]);

  assert.deepEqual(getTexts(sender.chat.listReceivedMessages()), ["first", "second"]);
});

test("acknowledges a sender that is not subscribed", async () => {
  const { sender, channel } = await createChatFixture();
  const chat = await ChatClient.open(sender.attendee, channel);

  const message = await chat.sendMessage({ text: "Salut" });

  assert.equal(message.sequence, 1);
});

test("stores and broadcasts a resent id once", async () => {
  const { sender, recipient, channel } = await createChatFixture();
  const original = await sender.chat.sendMessage({ text: "Salut" });

  const repeat = await sender.chat.sendMessage({ id: original.id, text: "Salut" });
  await recipient.chat.sendMessage({ text: "Hola" });

  assert.deepEqual(repeat, original);
  assert.deepEqual(getTexts(await listMessages(staff, channel)), ["Salut", "Hola"]);
  assert.deepEqual(getTexts(recipient.chat.listReceivedMessages()), ["Salut", "Hola"]);
});

test("stores an id sent on five sockets at once without a sequence gap", async () => {
  const { sender, channel } = await createChatFixture();
  const chats = await runConcurrently(5, () => ChatClient.open(sender.attendee, channel));
  const id = randomUUID();

  await Promise.all(chats.map((chat) => chat.sendMessage({ id, text: "Salut" })));

  assert.equal((await sender.chat.sendMessage({ text: "next" })).sequence, 2);
});

test("rejects a reused id with another text", async () => {
  const { sender } = await createChatFixture();
  const { id } = await sender.chat.sendMessage({ text: "Salut" });

  await assert.rejects(sender.chat.sendMessage({ id, text: "Bonjour" }), { code: "IDEMPOTENCY_CONFLICT" });
});

test("rejects another user's id", async () => {
  const { sender, recipient, channel } = await createChatFixture();
  const { id } = await sender.chat.sendMessage({ text: "Salut" });
  const chat = await ChatClient.open(recipient.attendee, channel);

  await assert.rejects(chat.sendMessage({ id, text: "Salut" }), { code: "IDEMPOTENCY_CONFLICT" });
});

test("delivers 2,000 emoji", async () => {
  const { sender, recipient } = await createChatFixture();
  const text = "💃".repeat(2_000);

  const { id } = await sender.chat.sendMessage({ text });

  assert.equal((await recipient.chat.waitForMessage(id)).text, text);
});

test("delivers text lengths on both sides of the NOTIFY payload limit", async () => {
  const { channel } = await createChatFixture();
  const chat = await ChatClient.subscribe(staff, channel);
  const texts = range(1_600, 2_000, 10).map((length) => "💃".repeat(length));

  assert.deepEqual(getTexts(await sendTexts(chat, texts)), texts);
});

test("refuses 2,001 characters and names the limit", async () => {
  const { sender, channel } = await createChatFixture();

  await assert.rejects(sender.chat.sendMessage({ text: "a".repeat(2_001) }), {
    code: "VALIDATION_FAILED",
    message: "text: exceeds the limit of 2000 characters"
  });
  assert.deepEqual(await listMessages(staff, channel), []);
});

for (const [description, text] of [
  ["only whitespace", " \n "],
  ["NUL", "a\0b"],
  ["an unpaired surrogate", "a\ud83d"]
]) {
  test(`refuses a text with ${description}`, async () => {
    const { sender } = await createChatFixture();

    await assert.rejects(sender.chat.sendMessage({ text }), { code: "VALIDATION_FAILED" });
  });
}

test("keeps markup, quotes and backslashes as text", async () => {
  const { sender } = await createChatFixture();
  const text = `<b>"x"</b> \\u0000 D'Angelo; --\n$1`;

  assert.equal((await sender.chat.sendMessage({ text })).text, text);
});

test("quotes the original in a reply", async () => {
  const { sender, recipient } = await createChatFixture();
  const original = await sender.chat.sendMessage({ text: "On danse ?" });

  const reply = await recipient.chat.sendMessage({ text: "¡Sí!", replyToId: original.id });

  assert.partialDeepStrictEqual(reply.replyTo, {
    sequence: 1,
    senderName: "Camille Lefèvre",
    text: "On danse ?"
  });
});

test("pages the history backward from the latest message", async () => {
  const { sender, channel } = await createChatFixture();
  await sendTexts(sender.chat, ["1", "2", "3"]);

  const firstPage = await staff.get(`/channels/${channel}/messages?limit=2`);
  const secondPage = await staff.get(`/channels/${channel}/messages?limit=2&cursor=${firstPage.nextCursor}`);

  assert.deepEqual([getTexts(firstPage.data), getTexts(secondPage.data)], [["2", "3"], ["1"]]);
  assert.equal(secondPage.nextCursor, null);
});

test("refuses an afterSequence beyond the integer range", async () => {
  const { channel } = await createChatFixture();

  const response = await staff.get(`/channels/${channel}/messages?afterSequence=99999999999`);

  assert.equal(response.error.code, "VALIDATION_FAILED");
});

test("applies the send rate limit across processes", async (context) => {
  const { sender, channel } = await createChatFixture();
  const secondApi = await startSecondApi(context);
  const secondChat = await ChatClient.open(sender.attendee, channel, secondApi.url);
  await sendTexts(sender.chat, range(SEND_LIMIT.messageCount).map(String));

  await assert.rejects(secondChat.sendMessage({ text: "over the limit" }), { code: "RATE_LIMITED" });
});

test("does not count one user's messages against another's rate limit", async () => {
  const { sender, recipient } = await createChatFixture();
  await sendTexts(sender.chat, range(SEND_LIMIT.messageCount).map(String));

  await assert.doesNotReject(recipient.chat.sendMessage({ text: "Hola" }));
});

test("accepts messages again after the rate limit window", async () => {
  const { sender } = await createChatFixture();
  await sendTexts(sender.chat, range(SEND_LIMIT.messageCount).map(String));

  advanceClock({ seconds: SEND_LIMIT.windowSeconds });

  await assert.doesNotReject(sender.chat.sendMessage({ text: "later" }));
});

test("applies the send rate limit to simultaneous sends on several sockets and processes", async (context) => {
  const { sender, channel } = await createChatFixture();
  const urls = [staff.baseUrl, (await startSecondApi(context)).url];
  const chats = await Promise.all(
    range(8).map((index) => ChatClient.open(sender.attendee, channel, urls[index % 2]))
  );
  await sendTexts(sender.chat, range(SEND_LIMIT.messageCount - 1).map(String));

  await Promise.allSettled(chats.map((chat) => chat.sendMessage({ text: "Salut" })));

  assert.equal((await listMessages(staff, channel)).length, SEND_LIMIT.messageCount);
});
