import { createFixtures } from "@rueda/api/tests/support/fixtures";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";

const SERVER_SCRIPT = require.resolve("@rueda/api/tests/support/testServerProcess");

/** The API tests' fixture builders, bound to this file's API before the first test. */
export const fixtures = {} as Awaited<ReturnType<typeof createFixtures>>;

/** A test file can add to these while it loads. */
export const serverArguments: string[] = [];

let serverProcess;
let serverExit;

beforeAll(async () => {
  serverProcess = spawn(process.execPath, [SERVER_SCRIPT, ...serverArguments], {
    stdio: ["pipe", "pipe", "inherit"]
  });
  serverExit = once(serverProcess, "exit");
  const outputLines = createInterface(serverProcess.stdout)[Symbol.asyncIterator]();
  const { value: apiUrl } = await outputLines.next();
  if (!apiUrl) throw new Error("The test API exited before printing its URL");
  Object.assign(fixtures, await createFixtures(apiUrl));
});

afterAll(async () => {
  serverProcess.stdin.end();
  await serverExit;
});
