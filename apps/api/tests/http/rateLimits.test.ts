import assert from "node:assert/strict";
import { test } from "node:test";

import { ApiClient } from "@rueda/dev-api/client/ApiClient";
import { devSettings } from "@rueda/dev-api/startDevApi";
import { TEST_PASSWORD } from "@rueda/dev-api/testLogins";
import { countBy } from "es-toolkit";
import sharp from "sharp";

import { loadConfig } from "../../src/config.ts";
import {
  advanceClock,
  anonymous,
  api,
  createUser,
  fakes,
  runConcurrently,
  startSecondApi
} from "../support/harness.ts";
import { requiredEnvironment } from "../support/productionProcess.ts";

/** Starts an API with the production limits, as changed by `environment`, and returns its URL. */
async function startLimitedApi(testContext, environment) {
  const { settings } = loadConfig({ ...requiredEnvironment, DATABASE_URL: api.databaseUrl, ...environment });
  const { url } = await startSecondApi(testContext, {
    settings: { ...settings, tokenSecret: devSettings.tokenSecret }
  });
  return url;
}

async function createClient(url) {
  return new ApiClient(url, (await createUser()).accessToken);
}

async function countStatuses(requestCount, sendRequest) {
  return countBy(await runConcurrently(requestCount, sendRequest), ({ status }) => status);
}

function fetchConfig(url, forwardedFor) {
  return fetch(`${url}/config`, { headers: { "x-forwarded-for": forwardedFor } });
}

test("accepts 200 correct sign-ins from one address", async (testContext) => {
  const client = new ApiClient(await startLimitedApi(testContext));
  const users = await runConcurrently(10, () => createUser());

  const statuses = await countStatuses(200, (index) =>
    client.post("/auth/login", { email: users[index % users.length].user.email, password: TEST_PASSWORD })
  );

  assert.deepEqual(statuses, { 200: 200 });
});

test("throttles wrong passwords for one account across API instances", async (testContext) => {
  const clients = [anonymous, new ApiClient(await startLimitedApi(testContext))];
  const { email } = (await createUser()).user;

  const statuses = await countStatuses(14, (index) =>
    clients[index % 2].post("/auth/login", { email, password: "wrong" })
  );

  assert.deepEqual(statuses, { 401: 10, 429: 4 });
});

test("accepts the password of a throttled account only after 15 minutes", async () => {
  const { email } = (await createUser()).user;
  const signIn = (password) => anonymous.post("/auth/login", { email, password });
  await runConcurrently(10, () => signIn("wrong"));

  assert.equal((await signIn(TEST_PASSWORD)).status, 429);
  advanceClock({ minutes: 15 });
  assert.equal((await signIn(TEST_PASSWORD)).status, 200);
});

test("refuses the correct reset code after five wrong ones", async () => {
  const { email } = (await createUser()).user;
  const submitCode = (code) =>
    anonymous.post("/auth/password-reset/confirmation", { email, code, password: "new password" });
  await anonymous.post("/auth/password-reset/request", { email });
  const [correctCode] = /\d{6}/.exec(fakes.mailer.emails.at(-1).text);
  await runConcurrently(5, () => submitCode("xxxxxx"));

  assert.equal((await submitCode(correctCode)).error.code, "RATE_LIMITED");
});

test("answers a request over the account limit with RATE_LIMITED and Retry-After", async (testContext) => {
  const client = await createClient(await startLimitedApi(testContext, { ACCOUNT_REQUESTS_PER_MINUTE: "1" }));
  await client.get("/events");

  const response = await client.fetchResponse("GET", "/me");

  assert.equal((await response.json()).error.code, "RATE_LIMITED");
  assert.match(response.headers.get("retry-after"), /^\d+$/);
});

test("counts the accounts of one address separately", async (testContext) => {
  const url = await startLimitedApi(testContext, {
    ACCOUNT_REQUESTS_PER_MINUTE: "2",
    ADDRESS_REQUESTS_PER_MINUTE: "1"
  });

  for (const client of [await createClient(url), await createClient(url)]) {
    assert.deepEqual(await countStatuses(3, () => client.get("/me")), { 200: 2, 429: 1 });
  }
});

test("counts each public route separately", async (testContext) => {
  const client = new ApiClient(await startLimitedApi(testContext, { ADDRESS_REQUESTS_PER_MINUTE: "1" }));
  const { refreshToken } = await createUser();
  await client.get("/config");

  assert.equal((await client.post("/auth/refresh", { refreshToken })).status, 200);
});

test("does not limit /health", async (testContext) => {
  const client = new ApiClient(await startLimitedApi(testContext, { ADDRESS_REQUESTS_PER_MINUTE: "1" }));

  assert.deepEqual(await countStatuses(5, () => client.get("/health")), { 200: 5 });
});

test("ignores X-Forwarded-For from an untrusted peer", async (testContext) => {
  const url = await startLimitedApi(testContext, {
    ADDRESS_REQUESTS_PER_MINUTE: "1",
    TRUSTED_PROXIES: "192.0.2.200"
  });

  assert.deepEqual(await countStatuses(3, (index) => fetchConfig(url, `192.0.2.${index}`)), {
    200: 1,
    429: 2
  });
});

test("counts by the address that a trusted proxy appended to X-Forwarded-For", async (testContext) => {
  const url = await startLimitedApi(testContext, {
    ADDRESS_REQUESTS_PER_MINUTE: "1",
    TRUSTED_PROXIES: "127.0.0.1"
  });

  const statuses = await countStatuses(6, (index) =>
    fetchConfig(url, `198.51.100.${index}, 192.0.2.${index % 2}`)
  );

  assert.deepEqual(statuses, { 200: 2, 429: 4 });
});

test("limits photo uploads per account", async (testContext) => {
  const url = await startLimitedApi(testContext, { PHOTO_UPLOADS_PER_HOUR: "2" });
  const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: "red" } })
    .jpeg()
    .toBuffer();

  for (const client of [await createClient(url), await createClient(url)]) {
    assert.deepEqual(await countStatuses(3, () => client.uploadFile("/photos", photo, "photo.jpg")), {
      200: 2,
      429: 1
    });
  }
});
