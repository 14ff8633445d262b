import closeWithGrace from "close-with-grace";
import { once } from "es-toolkit";

import type { Dependencies } from "./dependencies.ts";
import type { App } from "./http/routing.ts";
import { closeDependencies } from "./openDependencies.ts";

const SHUTDOWN_TIMEOUT_MS = 25_000;
/** Leaves time to requeue the unfinished jobs and to close the pools. */
const JOB_STOP_TIMEOUT_MS = SHUTDOWN_TIMEOUT_MS - 3_000;

/** A terminal and systemd signal both npm and Node, and npm forwards its copy, so each arrives twice. */
const repeatedSignals = ["SIGINT", "SIGTERM"] as const;

export function registerShutdown(app: App, dependencies: Dependencies): void {
  const { logger, jobQueue } = dependencies;

  const options = { delay: SHUTDOWN_TIMEOUT_MS, logger, skip: [...repeatedSignals] };
  const { close } = closeWithGrace(options, async ({ err }) => {
    if (err) logger.fatal({ err }, "shutting down after an uncaught error");
    else logger.info("shutting down");
    await Promise.all([app.close(), jobQueue.stop({ timeout: JOB_STOP_TIMEOUT_MS, close: false })]);
    await closeDependencies(dependencies);
  });

  const closeOnce = once(close);
  for (const signal of repeatedSignals) process.on(signal, closeOnce);
}
