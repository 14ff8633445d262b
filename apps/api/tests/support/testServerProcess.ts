// Serves a test API to another process: prints its URL, and stops when stdin closes.
// With --version1, its database starts as that of a version 1 installation.
import { once } from "node:events";

import { startApiOnDatabase, startTestApi } from "./startTestApi.ts";
import { createVersion1Database } from "./testDatabase.ts";

const api = process.argv.includes("--version1")
  ? await startApiOnDatabase(await createVersion1Database())
  : await startTestApi();
console.log(api.url);

await once(process.stdin.resume(), "end");
api.app.server.closeAllConnections();
await api.close();
