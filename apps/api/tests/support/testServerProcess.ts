// Serves a test API to another process: prints its URL, and stops when stdin closes.
// Each argument names an adapter to leave unconfigured, such as `paymentGateway`.
import { once } from "node:events";

import { startTestApi } from "./startTestApi.ts";

const api = await startTestApi(
  Object.fromEntries(process.argv.slice(2).map((adapterName) => [adapterName, null]))
);
console.log(api.url);

await once(process.stdin.resume(), "end");
api.app.server.closeAllConnections();
await api.close();
