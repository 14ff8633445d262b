import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { connect } from "node:net";
import { test } from "node:test";
import { setImmediate } from "node:timers/promises";

import { range } from "es-toolkit";

import { MAX_FIRST_REQUESTS_PER_TURN, paceNewConnections } from "../../src/http/paceNewConnections.ts";

async function startServer(testContext) {
  const server = createServer((_request, response) => response.end());
  paceNewConnections(server);
  await once(server.listen(0, "127.0.0.1"), "listening");
  testContext.after(() => server.close().closeAllConnections());
  return server;
}

async function openConnection(server) {
  const client = connect(server.address().port, "127.0.0.1");
  const [[serverSocket]] = await Promise.all([once(server, "connection"), once(client, "connect")]);
  return { client, serverSocket };
}

test("spreads the requests that new connections send together over several turns", async (testContext) => {
  const server = await startServer(testContext);
  const connections = await Array.fromAsync(range(40), () => openConnection(server));
  let requestCount = 0;
  server.on("request", () => requestCount++);

  for (const { client } of connections) client.write("GET / HTTP/1.1\r\nHost: localhost\r\n\r\n");
  await once(server, "request");
  await setImmediate();
  const earlyRequestCount = requestCount;
  await Promise.all(connections.map(({ client }) => once(client, "data")));

  assert.ok(earlyRequestCount <= 2 * MAX_FIRST_REQUESTS_PER_TURN, `earlyRequestCount ${earlyRequestCount}`);
});

test("closes a connection that ends without a request", async (testContext) => {
  const { client, serverSocket } = await openConnection(await startServer(testContext));

  client.end();

  assert.deepEqual(await once(serverSocket, "close"), [false]);
});
