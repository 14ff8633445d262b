import pLimit from "p-limit";
import type { WebSocket } from "ws";

import type { Dependencies } from "../dependencies.ts";
import { Connection } from "./connection.ts";
import { handleFrame } from "./handleFrame.ts";
import type { Realtime } from "./realtime.ts";
import { startHeartbeat } from "./startHeartbeat.ts";

const MAX_QUEUED_FRAMES = 16;

export function acceptSocket(dependencies: Dependencies, realtime: Realtime, socket: WebSocket): void {
  const connection = new Connection(socket);
  const frameQueue = pLimit(1);
  startHeartbeat(dependencies, connection);

  socket.on("message", async (data) => {
    // Pausing applies TCP backpressure to a client that sends faster than its frames are handled.
    if (frameQueue.pendingCount >= MAX_QUEUED_FRAMES) socket.pause();
    await frameQueue(() => handleFrame(dependencies, realtime, connection, String(data)));
    if (frameQueue.pendingCount === 0) socket.resume();
  });

  socket.on("close", () => realtime.connections.removeConnection(connection));
}
