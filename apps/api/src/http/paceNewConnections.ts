import type { Server } from "node:http";
import { setImmediate } from "node:timers/promises";

import { limitAsync, once } from "es-toolkit";

export const MAX_FIRST_REQUESTS_PER_TURN = 8;

/**
 * Thousands of clients can connect first and then send together. Node would parse all of their requests
 * in one turn of the event loop, for which a scan must wait.
 */
export function paceNewConnections(server: Server): void {
  const waitForTurn = limitAsync(() => setImmediate(), MAX_FIRST_REQUESTS_PER_TURN);

  server.on("connection", (socket) => {
    // A stream buffers its data for as long as it has a `readable` listener.
    const handleReadable = once(async () => {
      await waitForTurn();
      socket.off("readable", handleReadable);
    });
    socket.on("readable", handleReadable);
  });
}
