import { execFileSync } from "node:child_process";
import { join } from "node:path";

export const APP_DIRECTORY = join(import.meta.dirname, "../../apps/mobile");

/** Runs one of Expo's tools in apps/mobile with `--json`, and parses its output. */
export function runAppCommand(...commandArguments: string[]) {
  const output = execFileSync("npx", [...commandArguments, "--json"], {
    cwd: APP_DIRECTORY,
    encoding: "utf8",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_NO_DOTENV: "1" }
  });
  return JSON.parse(output);
}
