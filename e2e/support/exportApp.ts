import { execFile } from "node:child_process";
import { mkdtempDisposable } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

/** Runs `expo export` in `workspacePath`. Disposing of the result deletes the output directory. */
export async function exportApp(
  workspacePath: string,
  exportArguments: string[],
  env: NodeJS.ProcessEnv = {}
) {
  const outputDirectory = await mkdtempDisposable(join(tmpdir(), "rueda-export-"));
  await promisify(execFile)(
    "npx",
    ["expo", "export", "--output-dir", outputDirectory.path, ...exportArguments],
    {
      cwd: join(import.meta.dirname, "../..", workspacePath),
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_NO_DOTENV: "1", ...env }
    }
  );
  return outputDirectory;
}
