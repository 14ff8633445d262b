import { spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import path from "node:path";

const SOURCE_DIRECTORY = path.join(import.meta.dirname, "../../src");

/** Every required variable except `DATABASE_URL`. */
export const requiredEnvironment = {
  PUBLIC_URL: "https://api.rueda.test",
  TOKEN_SECRET: randomBytes(32).toString("hex"),
  ORGANISER_NAME: "Sabor del Sur Eventos S.L.",
  ORGANISER_TAX_ID: "B12345674",
  TERMS_URL: "https://rueda.test/terms",
  PRIVACY_URL: "https://rueda.test/privacy"
};

/** The child inherits only what its PostgreSQL client reads, so no real adapter is configured by accident. */
const inheritedEnvironment = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => /^(PG.*|USER|HOME)$/.test(name))
);

function spawnEntryPoint(file, environment, commandArguments = []) {
  const child = spawn(process.execPath, [path.join(SOURCE_DIRECTORY, file), ...commandArguments], {
    env: { ...inheritedEnvironment, ...environment }
  });
  const output = { stdout: "", stderr: "" };
  child.stdout.setEncoding("utf8").on("data", (text) => (output.stdout += text));
  child.stderr.setEncoding("utf8").on("data", (text) => (output.stderr += text));
  const result = once(child, "close").then(([exitCode]) => ({ exitCode, ...output }));
  return { child, output, result };
}

/** Runs a production entry point until it exits, and returns its exit code and output. */
export function runEntryPoint(file, { environment, commandArguments, stdin }) {
  const { child, result } = spawnEntryPoint(file, environment, commandArguments);
  child.stdin.end(stdin);
  return result;
}

/** Runs the production server on an ephemeral port, until the test ends at the latest. */
export async function startServerProcess(testContext, environment) {
  const { child, output, result } = spawnEntryPoint("server.ts", {
    ...requiredEnvironment,
    PORT: "0",
    ...environment
  });

  function stopProcess(signal) {
    child.kill(signal);
    return result;
  }
  testContext.after(() => stopProcess("SIGKILL"));

  for (;;) {
    const url = /Server listening at (http:[^"]+)"/.exec(output.stdout)?.[1];
    if (url) return { url, output, stopProcess };
    if (child.stdout.readableEnded) throw new Error(`server exited: ${JSON.stringify(await result)}`);
    await Promise.race([once(child.stdout, "data"), result]);
  }
}
