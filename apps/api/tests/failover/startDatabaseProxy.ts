import { once } from "node:events";
import { connect, createServer } from "node:net";

import { noop } from "es-toolkit";

/** A loopback TCP proxy in front of the test database. */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const upstreamAddress = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = [];

  const server = createServer((socket) => {
    const upstream = connect(upstreamAddress);
    sockets.push(socket.on("error", noop), upstream.on("error", noop));
    socket.pipe(upstream).pipe(socket);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  url.host = `127.0.0.1:${server.address().port}`;

  return {
    databaseUrl: url.href,
    /** The open connections stay open and carry no more data. New connections work. */
    silenceConnections: () => sockets.forEach((socket) => socket.unpipe()),
    close() {
      server.close();
      sockets.forEach((socket) => socket.destroy());
    }
  };
}
