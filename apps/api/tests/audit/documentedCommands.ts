import { execFile } from "node:child_process";
import { mkdir, mkdtempDisposable, readFile, symlink, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import { omit } from "es-toolkit";

const ROOT_DIRECTORY = path.join(import.meta.dirname, "../../../..");
const guide = await readFile(path.join(ROOT_DIRECTORY, "docs/operations.md"), "utf8");

/**
 * Replaces the guide's `compose` function. It runs the database container's commands against the test
 * server, with `DATABASE_PREFIX` in place of `rueda` in database names.
 */
const COMPOSE_STAND_IN = `compose() {
  [ "$1" = exec ] || return 0
  local command=()
  for argument in "\${@:4}"; do
    [ "$argument" = --username=rueda ] || command+=("\${argument//rueda/$DATABASE_PREFIX}")
  done
  "\${command[@]}"
}`;

/** An operator's checkout, with `envFileText` as its apps/api/.env. */
export async function createCheckout(testContext, envFileText = "") {
  const directory = await mkdtempDisposable(path.join(tmpdir(), "rueda-checkout-"));
  testContext.after(directory.remove);
  await mkdir(path.join(directory.path, "apps/api"), { recursive: true });
  await writeFile(path.join(directory.path, "apps/api/.env"), envFileText);
  for (const file of ["package.json", "apps/api/src"]) {
    await symlink(path.join(ROOT_DIRECTORY, file), path.join(directory.path, file));
  }

  /** Runs the code block under `heading` in a shell that has no `DATABASE_URL`. */
  function runDocumentedCommands(heading, environment = {}) {
    const [, commands] = new RegExp(`### ${heading}\\n.*?\`\`\`sh\\n(.*?)\`\`\``, "s").exec(guide);
    return promisify(execFile)("bash", ["-c", `${COMPOSE_STAND_IN}\n${commands}`], {
      cwd: directory.path,
      env: { ...omit(process.env, ["DATABASE_URL"]), ...environment }
    });
  }

  return { runDocumentedCommands };
}

/** The variables with which the `compose` stand-in treats `databaseUrl` as the database `rueda`. */
export function getComposeEnvironment(databaseUrl) {
  const { hostname, port, username, password, pathname } = new URL(databaseUrl);
  return {
    PGHOST: hostname,
    PGPORT: port,
    PGUSER: decodeURIComponent(username),
    PGPASSWORD: decodeURIComponent(password),
    DATABASE_PREFIX: pathname.slice(1)
  };
}
