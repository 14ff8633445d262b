import assert from "node:assert/strict";
import { test } from "node:test";

import { openWorker } from "../../src/worker/openWorker.ts";
import testTask from "./testTask.ts";

function openTestWorker(context, limits = {}) {
  const worker = openWorker(limits);
  context.after(worker.stopProcess);
  return (operationName) => worker.runTask(testTask, operationName);
}

test("runs consecutive tasks in one child process", async (context) => {
  const runOperation = openTestWorker(context);

  const processId = await runOperation("getProcessId");

  assert.notEqual(processId, process.pid);
  assert.equal(await runOperation("getProcessId"), processId);
});

test("keeps the code and details of a task's AppError", async (context) => {
  await assert.rejects(openTestWorker(context)("throwAppError"), {
    code: "IMPORT_TOO_MANY_ROWS",
    details: { limitRows: 1 }
  });
});

test("rethrows any other error of a task", async (context) => {
  await assert.rejects(openTestWorker(context)("throwTypeError"), new TypeError("rows is undefined"));
});

test("rejects a task above heapMegabytes and runs the task queued behind it", async (context) => {
  const runOperation = openTestWorker(context, { heapMegabytes: 48 });

  const results = await Promise.allSettled([
    runOperation("allocateLargeArray"),
    runOperation("getProcessId")
  ]);

  assert.equal(results[0].reason.code, "EXPORT_TOO_LARGE");
  assert.equal(results[1].status, "fulfilled");
});

test("rejects a task after taskTimeoutMs", async (context) => {
  const runOperation = openTestWorker(context, { taskTimeoutMs: 100 });

  await assert.rejects(runOperation("blockEventLoop"), { code: "EXPORT_TOO_LARGE" });
});

test("rejects a task above maxWaitingCount with SERVER_BUSY", async (context) => {
  const runOperation = openTestWorker(context, { maxWaitingCount: 1 });

  const results = await Promise.allSettled([1, 2, 3].map(() => runOperation("getProcessId")));

  assert.equal(results.at(-1).reason.code, "SERVER_BUSY");
});

test("ends the process after idleTimeoutMs", async (context) => {
  const processId = await openTestWorker(context, { idleTimeoutMs: 0 })("getProcessId");

  // Signal 0 only checks that the process exists.
  await context.waitFor(() => assert.throws(() => process.kill(processId, 0), { code: "ESRCH" }), {
    timeout: 30_000
  });
});
