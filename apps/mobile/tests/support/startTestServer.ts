import { spawn } from "node:child_process";
import { createInterface } from "node:readline";

/** Jest's `globalSetup`. The workers inherit `TEST_SERVER_PORT`. */
export default async function startTestServer() {
  const script = require.resolve("@rueda/api/tests/support/testServerProcess");
  const serverProcess = spawn(process.execPath, [script], { stdio: ["pipe", "pipe", "inherit"] });
  const { value: port } = await createInterface(serverProcess.stdout)[Symbol.asyncIterator]().next();
  if (!port) throw new Error("The test server exited before printing its port");

  process.env.TEST_SERVER_PORT = port;
  // The server stops when its stdin closes, which happens when Jest exits.
  for (const handle of [serverProcess, serverProcess.stdin, serverProcess.stdout]) handle.unref();
}
