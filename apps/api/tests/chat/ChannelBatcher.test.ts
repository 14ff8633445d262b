import assert from "node:assert/strict";
import { test } from "node:test";

import { createLogger } from "../../src/logger.ts";
import { ChannelBatcher } from "../../src/modules/chat/realtime/ChannelBatcher.ts";

const INTERVAL_MS = 1_000;

function createBatcherFixture(context, flushResult) {
  context.mock.timers.enable({ apis: ["setInterval"] });
  const batches = [];
  const batcher = new ChannelBatcher({
    intervalMs: INTERVAL_MS,
    logger: createLogger("silent"),
    flushBatch: (_channel, items) => {
      batches.push(items.map(({ userId }) => userId));
      return flushResult;
    }
  });
  async function addUsers(channel, userIds) {
    for (const userId of userIds) await batcher.addItems(channel, [{ userId }]);
  }
  return { batcher, batches, addUsers };
}

test("flushes the first item at once and the rest, one per user, after the interval", async (context) => {
  const { batches, addUsers } = createBatcherFixture(context);

  await addUsers("event:1", ["a", "b", "c", "b"]);
  context.mock.timers.tick(INTERVAL_MS);

  assert.deepEqual(batches, [["a"], ["b", "c"]]);
});

test("holds an item that follows a flushed batch for another interval", async (context) => {
  const { batches, addUsers } = createBatcherFixture(context);
  await addUsers("event:1", ["a", "b"]);
  context.mock.timers.tick(INTERVAL_MS);

  await addUsers("event:1", ["c"]);

  assert.deepEqual(batches, [["a"], ["b"]]);
});

test("does not batch an admin chat", async (context) => {
  const { batches, addUsers } = createBatcherFixture(context);

  await addUsers("admin:1:2", ["a", "b"]);

  assert.deepEqual(batches, [["a"], ["b"]]);
});

test("flushAll flushes pending items before their interval ends", async (context) => {
  const { batcher, batches, addUsers } = createBatcherFixture(context);
  await addUsers("event:1", ["a", "b"]);

  await batcher.flushAll();

  assert.deepEqual(batches, [["a"], ["b"]]);
});

test("starts no flush while the previous one is pending", async (context) => {
  const { batches, addUsers } = createBatcherFixture(context, Promise.withResolvers().promise);
  void addUsers("event:1", ["a"]);
  await addUsers("event:1", ["b"]);

  context.mock.timers.tick(3 * INTERVAL_MS);

  assert.deepEqual(batches, [["a"]]);
});
