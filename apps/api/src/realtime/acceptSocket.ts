import pLimit from "p-limit";
import type { WebSocket } from "ws";

import type { Dependencies } from "../dependencies.ts";
import { Connection } from "./connection.ts";
import { handleFrame } from "./handleFrame.ts";
import type { Realtime } from "./realtime.ts";

/** A socket must authenticate, and then answer each ping, within this interval. */
const HEARTBEAT_INTERVAL_MS = 30_000;
const MAX_QUEUED_FRAMES = 16;

export function acceptSocket(dependencies: Dependencies, realtime: Realtime, socket: WebSocket): void {
  const connection = new Connection(socket);
  const frameQueue = pLimit(1);
  let isAwaitingPong = false;

  const heartbeatTimer = setInterval(() => {
    if (isAwaitingPong || !connection.identity) return socket.terminate();
    isAwaitingPong = true;
    socket.ping();
  }, HEARTBEAT_INTERVAL_MS);

  socket.on("pong", () => {
    isAwaitingPong = false;
  });

  socket.on("message", async (data) => {
    // Pausing applies TCP backpressure to a client that sends faster than its frames are handled.
    if (frameQueue.pendingCount >= MAX_QUEUED_FRAMES) socket.pause();
    await frameQueue(() => handleFrame(dependencies, realtime, connection, String(data)));
    if (frameQueue.pendingCount === 0) socket.resume();
  });

  socket.on("close", () => {
    clearInterval(heartbeatTimer);
    realtime.connections.removeConnection(connection);
  });
}
