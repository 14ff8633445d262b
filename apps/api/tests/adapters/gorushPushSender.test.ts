import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { createGorushPushSender } from "../../src/modules/notifications/infrastructure/gorushPushSender.ts";
import { startGorushSimulator } from "./support/startGorushSimulator.ts";

const data = { kind: "announcement", eventId: randomUUID() };

function buildPush(token, platform = "ios") {
  return { token, platform, title: "Autobús", body: "Sale a las 10:00", data };
}

async function createSender(testContext, { timeoutMs, ...simulatorOptions } = {}) {
  const { url, notifications } = await startGorushSimulator(testContext, simulatorOptions);
  return {
    sender: createGorushPushSender({ url, iosBundleId: "app.rueda.mobile", timeoutMs }),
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

for (const error of ["Unregistered", "BadDeviceToken", "NotRegistered", "Requested entity was not found."]) {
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

test("rejects after timeoutMs without a response", async (testContext) => {
  const { sender } = await createSender(testContext, {
    timeoutMs: 50,
    interceptRequest: (_request, reply) => reply.hijack()
  });

  await assert.rejects(sender.sendPushes([buildPush("iphone")]), { name: "TimeoutError" });
});
