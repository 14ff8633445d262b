import type { Socket } from "node:net";

import type { App } from "./routing.ts";

/**
 * An idle connection holds about 15 KB. Its next request also bypasses `paceNewConnections`, so this bounds
 * the requests that one turn of the event loop can parse.
 */
export const MAX_KEEP_ALIVE_CONNECTIONS = 256;

/** Decides whether a connection stays open after its response. `Connection: close` cannot race the next request. */
export function registerKeepAlive(app: App): void {
  const keepAliveSockets = new Set<Socket>();
  let isClosing = false;

  function reserveKeepAlive(socket: Socket): boolean {
    if (keepAliveSockets.has(socket)) return true;
    if (keepAliveSockets.size >= MAX_KEEP_ALIVE_CONNECTIONS || !socket.writable) return false;
    keepAliveSockets.add(socket);
    socket.once("close", () => keepAliveSockets.delete(socket));
    return true;
  }

  // Otherwise a connection that is busy when shutdown begins stays open until its keep-alive timeout.
  app.addHook("preClose", async () => {
    isClosing = true;
  });

  app.addHook("onSend", (request, reply, _payload, done) => {
    // Closing during an upload resets the connection, and the client may not read why it was refused.
    const isUploading = !request.raw.complete;
    const staysOpen =
      reserveKeepAlive(request.socket) || request.routeOptions.config.hasPriority || isUploading;
    if (isClosing || !staysOpen) reply.header("connection", "close");
    done();
  });
}
