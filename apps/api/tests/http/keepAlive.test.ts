import assert from "node:assert/strict";
import { once } from "node:events";
import { Agent, get, request as sendHttpRequest } from "node:http";
import { test } from "node:test";

import { range } from "es-toolkit";

import { MAX_KEEP_ALIVE_CONNECTIONS } from "../../src/http/keepAlive.ts";
import { api, waitUntil } from "../support/harness.ts";

/** Each agent has its own connection. */
function createAgent(testContext) {
  const agent = new Agent({ keepAlive: true });
  testContext.after(() => agent.destroy());
  return agent;
}

async function fetchConnectionHeader(agent, path = "/config") {
  const [response] = await once(get(`${api.url}${path}`, { agent }), "response");
  await once(response.resume(), "close");
  return response.headers.connection;
}

async function openMaxConnections(testContext) {
  const agents = range(MAX_KEEP_ALIVE_CONNECTIONS).map(() => createAgent(testContext));
  for (const agent of agents) await fetchConnectionHeader(agent);
  return agents;
}

test("keeps a connection open that was opened within the limit", async (testContext) => {
  const [firstAgent] = await openMaxConnections(testContext);

  assert.equal(await fetchConnectionHeader(firstAgent), "keep-alive");
});

test("closes a connection beyond the limit after its response", async (testContext) => {
  await openMaxConnections(testContext);

  assert.equal(await fetchConnectionHeader(createAgent(testContext)), "close");
});

test("keeps the connection of a priority route open beyond the limit", async (testContext) => {
  await openMaxConnections(testContext);

  assert.equal(await fetchConnectionHeader(createAgent(testContext), "/health"), "keep-alive");
});

test("keeps the connection of a refused upload open beyond the limit", async (testContext) => {
  await openMaxConnections(testContext);
  const upload = sendHttpRequest(`${api.url}/photos`, { method: "POST", agent: createAgent(testContext) });

  upload.write("first part");
  const [response] = await once(upload, "response");
  upload.end();

  assert.deepEqual([response.statusCode, response.headers.connection], [401, "keep-alive"]);
});

test("keeps a new connection open once an earlier one has closed", async (testContext) => {
  const agents = await openMaxConnections(testContext);

  for (const agent of agents) agent.destroy();

  await assert.doesNotReject(
    waitUntil(async () => (await fetchConnectionHeader(createAgent(testContext))) === "keep-alive")
  );
});
