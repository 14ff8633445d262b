// Serves test APIs to other processes, so that the server's modules load once. It prints its control port,
// and stops when stdin closes. A client sends one line, `empty` or `version1`, which selects the database.
// It receives the URL of its own API, which lasts as long as that connection.
import { once } from "node:events";
import { createServer } from "node:net";
import { createInterface } from "node:readline";

import { startApiOnDatabase, startTestApi } from "./startTestApi.ts";
import { createVersion1Database } from "./testDatabase.ts";

async function serveApi(socket) {
  const lines = createInterface(socket)[Symbol.asyncIterator]();
  const { value: databaseKind } = await lines.next();
  const api =
    databaseKind === "version1"
      ? await startApiOnDatabase(await createVersion1Database())
      : await startTestApi();
  socket.write(`${api.url}\n`);

  await lines.next();
  api.app.server.closeAllConnections();
  await api.close();
}

const controlServer = createServer(serveApi);
await once(controlServer.listen(0, "127.0.0.1"), "listening");
console.log(String(controlServer.address().port));

await once(process.stdin.resume(), "end");
controlServer.close();
