import assert from "node:assert/strict";
import { mock, test } from "node:test";

import { range, uniq } from "es-toolkit";

import { broadcastGradually } from "../../src/modules/chat/realtime/broadcastGradually.ts";
import { ConnectionRegistry } from "../../src/realtime/connectionRegistry.ts";

const frame = { type: "typing", channel: "event:1", users: [] };

const countFrames = (connection) => connection.sendEncodedFrame.mock.callCount();

function createChannelFixture() {
  const registry = new ConnectionRegistry();
  const connections = range(100).map(() => ({ channels: new Set(), sendEncodedFrame: mock.fn() }));
  for (const connection of connections) registry.addSubscription(connection, frame.channel);
  return { registry, connections };
}

test("sends the frame to each subscriber once", async () => {
  const { registry, connections } = createChannelFixture();

  await broadcastGradually(registry, frame);

  assert.deepEqual(uniq(connections.map(countFrames)), [1]);
});

test("skips a subscriber who loses access during the broadcast", async () => {
  const { registry, connections } = createChannelFixture();
  const broadcast = broadcastGradually(registry, frame);

  registry.removeSubscription(connections.at(-1), frame.channel);
  await broadcast;

  assert.equal(countFrames(connections.at(-1)), 0);
});
