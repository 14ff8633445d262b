import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { MAX_FRAME_BYTES } from "@rueda/shared/limits";
import { range } from "es-toolkit";

import { ChatClient, createChatFixture } from "../chat/chatFixtures.ts";
import { api, SocketClient, staff, waitUntil } from "../support/harness.ts";

const CLOSE_CODE_TOO_LARGE = 1009;

const buildPaddedPing = (byteCount) => JSON.stringify({ type: "ping" }).padEnd(byteCount);

test("accepts a frame of 32 KB", async () => {
  const client = await SocketClient.open(staff);

  client.socket.send(buildPaddedPing(MAX_FRAME_BYTES));

  assert.deepEqual(await client.waitForFrame("pong", "error"), { type: "pong" });
});

test("closes the socket on a frame of 32 KB plus 1 byte", async () => {
  const client = await SocketClient.open(staff);

  client.socket.send(buildPaddedPing(MAX_FRAME_BYTES + 1));

  assert.equal(await client.closeCode, CLOSE_CODE_TOO_LARGE);
});

const channel = `event:${randomUUID()}`;
const malformedFrames = {
  "truncated JSON": '{"type":',
  "an empty frame": "",
  "binary data": Buffer.from([0xff, 0x00]),
  "JSON null": "null",
  "a JSON array": "[]",
  "a numeric type": '{"type":1}',
  "an unknown type": '{"type":"constructor"}',
  "a malformed channel": '{"type":"subscribe","channel":"event:1"}',
  "a message without id": JSON.stringify({ type: "message", channel, text: "Hola" }),
  "a message to a bus channel": JSON.stringify({
    type: "message",
    id: randomUUID(),
    channel: `bus:${randomUUID()}`,
    text: "Hola"
  }),
  "a sequence beyond the integer range": JSON.stringify({ type: "read", channel, sequence: 2 ** 31 })
};

for (const [description, data] of Object.entries(malformedFrames)) {
  test(`answers ${description} with an error and keeps the socket open`, async () => {
    const client = await SocketClient.open(staff);

    client.socket.send(data);
    client.sendFrame({ type: "ping" });
    await client.waitForFrame("pong");

    assert.equal((await client.waitForFrame("error")).code, "VALIDATION_FAILED");
  });
}

test("repeats the refused frame's id and channel in the error", async () => {
  const client = await SocketClient.open(staff);
  const id = randomUUID();

  client.sendFrame({ type: "message", id, channel });

  assert.partialDeepStrictEqual(await client.waitForFrame("error"), { id, channel });
});

test("handles 100 pipelined frames in order", async () => {
  const fixture = await createChatFixture();
  const chat = await ChatClient.open(staff, fixture.channel);
  const ids = range(100).map(() => randomUUID());

  for (const id of ids)
    chat.socket.sendFrame({ type: "message", id, channel: fixture.channel, text: "Hola" });
  await chat.waitForMessage(ids.at(-1));

  assert.deepEqual(
    chat.listReceivedMessages().map(({ id }) => id),
    ids
  );
});

test("delivers nothing after unsubscribe", async () => {
  const { sender, recipient } = await createChatFixture();

  recipient.chat.socket.sendFrame({ type: "unsubscribe", channel: recipient.chat.channel });
  await recipient.chat.socket.waitForFrame("unsubscribed");
  await sender.chat.sendMessage({ text: "Salut" });
  await recipient.chat.flushFrames();

  assert.deepEqual(recipient.chat.listReceivedMessages(), []);
});

test("disconnects a subscriber that stops reading, and no other", async () => {
  const { sender, recipient } = await createChatFixture();
  const { connections } = api.app.realtime;
  const message = await sender.chat.sendMessage({ text: "💃".repeat(2_000) });
  recipient.chat.socket.socket.pause();

  // Filling the kernel's socket buffers takes megabytes, so the frames bypass the database.
  await waitUntil(async () => {
    for (let index = 0; index < 50; index += 1)
      connections.sendToChannel(message.channel, { type: "message", message });
    await sender.chat.flushFrames();
    return connections.byUserId.get(recipient.id).size === 0;
  });
  recipient.chat.socket.socket.terminate();

  const subscribers = [...connections.byChannel.get(message.channel)];
  assert.deepEqual(
    subscribers.map(({ identity }) => identity.user.id),
    [sender.id]
  );
});
