import assert from "node:assert/strict";
import { test } from "node:test";

import { range } from "es-toolkit";

import {
  ChangeNotifier,
  MAX_NOTIFICATIONS_PER_POLL
} from "../../src/modules/changes/realtime/ChangeNotifier.ts";
import { createRoute, createRouteFixture } from "../bus/busFixtures.ts";
import { api, createUser, SocketClient, startSecondApi } from "../support/harness.ts";
import { readChanges } from "./changeFixtures.ts";

/** A notifier that polls only when told to, and watches `connectionCount` sockets of the user. */
async function createNotifierFixture({ user }, connectionCount = 1) {
  const notifier = new ChangeNotifier(api.dependencies);
  const frames = [];
  const watchNewConnection = () =>
    notifier.watchConnection({ identity: { user }, isOpen: true, sendFrame: (frame) => frames.push(frame) });

  async function countFramesOfNextPoll() {
    await notifier.pollChanges();
    return frames.splice(0).length;
  }

  // The first poll has no cursor, so it notifies every socket.
  watchNewConnection();
  await countFramesOfNextPoll();
  range(connectionCount).forEach(watchNewConnection);
  return countFramesOfNextPoll;
}

test("a socket on another process receives the tag of the changed resource", async (testContext) => {
  const { attendee, event } = await createRouteFixture();
  const { url } = await startSecondApi(testContext);
  const socket = await SocketClient.open(attendee, url);
  const { cursor } = await readChanges(attendee);
  socket.sendFrame({ type: "read_changes", cursor });
  await socket.waitForFrame("changes");
  // The process's first poll.
  await socket.waitForFrame("changes_available");
  socket.sendFrame({ type: "read_changes", cursor });
  await socket.waitForFrame("changes");

  await createRoute(event, "From Sevilla");
  await socket.waitForFrame("changes_available");
  socket.sendFrame({ type: "read_changes", cursor });

  assert.deepEqual((await socket.waitForFrame("changes")).tags, ["BusRoutes"]);
});

test("a socket is notified once until it reads its changes", async () => {
  const { attendee, event } = await createRouteFixture();
  const countFramesOfNextPoll = await createNotifierFixture(attendee);

  await createRoute(event, "From Sevilla");
  const firstCount = await countFramesOfNextPoll();
  await createRoute(event, "From Málaga");

  assert.deepEqual([firstCount, await countFramesOfNextPoll()], [1, 0]);
});

test("a socket is not notified of a change outside its user's audiences", async () => {
  const { event } = await createRouteFixture();
  const countFramesOfNextPoll = await createNotifierFixture(await createUser());

  await createRoute(event, "From Sevilla");

  assert.equal(await countFramesOfNextPoll(), 0);
});

test("the notifications of an event-wide change are spread over several polls", async () => {
  const { attendee, event } = await createRouteFixture();
  const countFramesOfNextPoll = await createNotifierFixture(attendee, MAX_NOTIFICATIONS_PER_POLL + 3);

  await createRoute(event, "From Sevilla");

  assert.deepEqual(
    [await countFramesOfNextPoll(), await countFramesOfNextPoll()],
    [MAX_NOTIFICATIONS_PER_POLL, 3]
  );
});
