import assert from "node:assert/strict";
import { test } from "node:test";

import { range } from "es-toolkit";

import { createLogger } from "../../src/logger.ts";
import { startSecondApi } from "../support/harness.ts";

const report = {
  kind: "fatal",
  errorType: "TypeError",
  stackFrames: ["onPress@1:2048"],
  platform: "android",
  appVersion: "1.0.0"
};

async function startLoggingApi(testContext) {
  const entries = [];
  const { url } = await startSecondApi(testContext, {
    settings: { appErrorReportsPerMinute: 2 },
    logger: createLogger("info", { write: (line) => entries.push(JSON.parse(line)) })
  });
  const postReport = (body) =>
    fetch(`${url}/app-errors`, {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify(body)
    });
  return { postReport, listRequestEntries: () => entries.filter(({ reqId }) => reqId) };
}

test("logs a signed-out app's report without its unknown fields", async (testContext) => {
  const { postReport, listRequestEntries } = await startLoggingApi(testContext);

  await postReport({ ...report, message: "No user ana@example.com" });

  assert.deepEqual(
    listRequestEntries().map(({ appError }) => appError),
    [report]
  );
});

test("does not log the address of the client", async (testContext) => {
  const { postReport, listRequestEntries } = await startLoggingApi(testContext);

  await postReport(report);

  assert.deepEqual(
    listRequestEntries().map(({ req }) => req),
    [undefined]
  );
});

test("refuses free text in stackFrames", async (testContext) => {
  const { postReport } = await startLoggingApi(testContext);

  const { status } = await postReport({ ...report, stackFrames: ["ana@example.com"] });

  assert.equal(status, 400);
});

test("refuses a report above appErrorReportsPerMinute", async (testContext) => {
  const { postReport } = await startLoggingApi(testContext);

  const responses = await Promise.all(range(3).map(() => postReport(report)));

  assert.equal(responses.filter(({ status }) => status === 429).length, 1);
});
