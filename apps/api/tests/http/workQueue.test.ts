import assert from "node:assert/strict";
import { Socket } from "node:net";
import { mock, test } from "node:test";
import { setImmediate } from "node:timers/promises";

import { clientSocketStorage, createWorkQueue } from "../../src/workQueue.ts";

/** A queue whose only slot is taken until `finishFirstTask` is called. */
async function createOccupiedQueue() {
  const runTask = createWorkQueue({ name: "test", concurrency: 1, maxWaitingCount: 1, maxWaitMs: 60_000 });
  const { promise, resolve } = Promise.withResolvers();
  void runTask(() => promise);
  await setImmediate();
  return { runTask, finishFirstTask: resolve };
}

test("runs a waiting task when a slot is free", async () => {
  const { runTask, finishFirstTask } = await createOccupiedQueue();
  const result = runTask(async () => "second");

  finishFirstTask();

  assert.equal(await result, "second");
});

test("refuses a task when the queue is full", async () => {
  const { runTask } = await createOccupiedQueue();
  void runTask(mock.fn());

  await assert.rejects(runTask(mock.fn()), { code: "SERVER_BUSY" });
});

test("refuses a task that has waited longer than maxWaitMs", async (testContext) => {
  const { runTask, finishFirstTask } = await createOccupiedQueue();
  const result = runTask(mock.fn());
  const laterMs = performance.now() + 61_000;
  testContext.mock.method(performance, "now", () => laterMs);

  finishFirstTask();

  await assert.rejects(result, { code: "SERVER_BUSY" });
});

test("skips a task whose client has disconnected", async () => {
  const { runTask, finishFirstTask } = await createOccupiedQueue();
  const socket = new Socket();
  const task = mock.fn();
  const result = clientSocketStorage.run(socket, () => runTask(task));

  socket.destroy();
  finishFirstTask();

  await assert.rejects(result);
  assert.equal(task.mock.callCount(), 0);
});
