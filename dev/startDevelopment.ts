// Starts the dev API in this process and Expo as a child process. Stopping either one stops both.
import { spawn } from "node:child_process";
import { createRequire } from "node:module";
import { networkInterfaces } from "node:os";
import { join } from "node:path";
import { parseArgs } from "node:util";

const { values } = parseArgs({ options: { phone: { type: "boolean" } } });
const { PORT: apiPort = "3000", EXPO_PORT: expoPort = "8081" } = process.env;

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === "IPv4" && !candidate.internal);
  if (!lanInterface)
    throw new Error("No external IPv4 interface found; set HOST to this computer's LAN address");
  return lanInterface.address;
}

const { host, projectPath, expoArguments, instruction } = values.phone
  ? {
      host: process.env.HOST ?? findLanAddress(),
      projectPath: "../apps/mobile",
      expoArguments: ["--dev-client", "--lan"],
      instruction: "scan Expo's QR code with a phone on this network that has the development build"
    }
  : {
      host: "127.0.0.1",
      projectPath: "mobile",
      expoArguments: ["--go", "--localhost"],
      instruction: `http://127.0.0.1:${expoPort} in a browser, or press i or a for a simulator`
    };

Object.assign(process.env, { HOST: host, PORT: apiPort });
await import("./api/server.ts");

console.log(`\nOpen the app: ${instruction}\nTest logins:  dev/api/testLogins.ts\n`);

const projectDirectory = join(import.meta.dirname, projectPath);
const expoScript = createRequire(join(projectDirectory, "package.json")).resolve("expo/bin/cli");
const expoProcess = spawn(process.execPath, [expoScript, "start", "--port", expoPort, ...expoArguments], {
  cwd: projectDirectory,
  stdio: "inherit",
  env: {
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_NO_TYPESCRIPT_SETUP: "1",
    ...process.env,
    EXPO_PUBLIC_API_URL: `http://${host}:${apiPort}`,
    REACT_NATIVE_PACKAGER_HOSTNAME: host
  }
});

expoProcess.on("exit", (exitCode) => process.exit(exitCode));
process.on("exit", () => expoProcess.kill());
