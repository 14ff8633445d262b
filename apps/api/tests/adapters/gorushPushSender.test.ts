import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { createLogger } from "../../src/logger.ts";
import { createGorushPushSender } from "../../src/modules/notifications/infrastructure/gorushPushSender.ts";
import { startGorushSimulator } from "./support/startGorushSimulator.ts";

const data = { kind: "announcement", eventId: randomUUID() };

function buildPush(token, platform = "ios") {
  return { token, platform, title: "Autobús", body: "Sale a las 10:00", data, timeToLiveSeconds: 600 };
}

async function createSender(testContext, { timeoutMs, ...simulatorOptions } = {}) {
  const { url, notifications } = await startGorushSimulator(testContext, simulatorOptions);
  const logLines = [];
  const logger = createLogger("warn", { write: (line) => logLines.push(JSON.parse(line)) });
  return {
    sender: createGorushPushSender({ url, iosBundleId: "app.rueda.mobile", logger, timeoutMs }),
    logLines,
    notifications
  };
}

test("sends an iOS push with the bundle id as its topic", async (testContext) => {
  const { sender, notifications } = await createSender(testContext);

  await sender.sendPushes([buildPush("iphone")]);

  assert.partialDeepStrictEqual(notifications, [
    {
      tokens: ["iphone"],
      platform: 1,
      topic: "app.rueda.mobile",
      title: "Autobús",
      message: "Sale a las 10:00",
      data: { body: data }
    }
  ]);
});

test("sends an Android push without a topic", async (testContext) => {
  const { sender, notifications } = await createSender(testContext);

  await sender.sendPushes([buildPush("pixel", "android")]);

  assert.equal(notifications[0].platform, 2);
  assert.equal(notifications[0].topic, undefined);
});

for (const error of [
  "Unregistered",
  "BadDeviceToken",
  "ExpiredToken",
  "NotRegistered",
  "Requested entity was not found."
]) {
  test(`reports the token as invalid after the error "${error}"`, async (testContext) => {
    const { sender } = await createSender(testContext, { errorsByToken: { stale: error } });

    const result = await sender.sendPushes([buildPush("stale")]);

    assert.deepEqual(result, { failedTokens: [], invalidTokens: ["stale"] });
  });
}

test("matches each failure to its token by notif_id", async (testContext) => {
  const errorsByToken = { second: "ServiceUnavailable", third: "Unregistered" };
  const { sender } = await createSender(testContext, { errorsByToken });

  const result = await sender.sendPushes([buildPush("first"), buildPush("second"), buildPush("third")]);

  assert.deepEqual(result, { failedTokens: ["second"], invalidTokens: ["third"] });
});

test("reports the tokens of a disabled platform as failed", async (testContext) => {
  const { sender } = await createSender(testContext, { enabledPlatforms: [1] });

  const result = await sender.sendPushes([buildPush("iphone"), buildPush("pixel", "android")]);

  assert.deepEqual(result, { failedTokens: ["pixel"], invalidTokens: [] });
});

test("rejects when gorush accepts no push", async (testContext) => {
  const { sender } = await createSender(testContext, { enabledPlatforms: [] });

  await assert.rejects(sender.sendPushes([buildPush("iphone")]), /accepted 0 of 1 pushes/);
});

test("rejects an error status", async (testContext) => {
  const { sender } = await createSender(testContext, {
    interceptRequest: (_request, reply) => reply.status(502).send()
  });

  await assert.rejects(sender.sendPushes([buildPush("iphone")]), /status 502/);
});

test("reports no token for a retry after timeoutMs, because gorush may still deliver", async (testContext) => {
  const { sender } = await createSender(testContext, {
    timeoutMs: 50,
    interceptRequest: (_request, reply) => reply.hijack()
  });

  const result = await sender.sendPushes([buildPush("iphone")]);

  assert.deepEqual(result, { failedTokens: [], invalidTokens: [] });
});

for (const error of ["PayloadTooLarge", "DeviceTokenNotForTopic", "BadTopic", "SenderId mismatch"]) {
  test(`neither retries nor deletes the token after the error "${error}"`, async (testContext) => {
    const { sender } = await createSender(testContext, { errorsByToken: { iphone: error } });

    const result = await sender.sendPushes([buildPush("iphone")]);

    assert.deepEqual(result, { failedTokens: [], invalidTokens: [] });
  });
}

test("logs the reason of each failure", async (testContext) => {
  const errorsByToken = { first: "BadTopic", second: "BadTopic" };
  const { sender, logLines } = await createSender(testContext, { errorsByToken });

  await sender.sendPushes([buildPush("first"), buildPush("second")]);

  assert.deepEqual(logLines[0].reasons, { BadTopic: 2 });
});

test("passes timeToLiveSeconds to both platforms", async (testContext) => {
  const { sender, notifications } = await createSender(testContext);
  testContext.mock.method(Date, "now", () => 1_800_000_000_000);

  await sender.sendPushes([buildPush("iphone"), buildPush("pixel", "android")]);

  assert.partialDeepStrictEqual(notifications, [{ expiration: 1_800_000_600 }, { android: { ttl: "600s" } }]);
});
