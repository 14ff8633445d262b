import { setImmediate, setTimeout } from "node:timers/promises";

import type { FastifyRequest } from "fastify";

import { AppError } from "../appError.ts";
import type { Dependencies } from "../dependencies.ts";
import { clientSocketStorage, createWorkQueue } from "../workQueue.ts";
import type { App } from "./routing.ts";

declare module "fastify" {
  interface FastifyContextConfig {
    /** The route skips the admission queue. */
    hasPriority?: boolean;
  }
  interface FastifyInstance {
    /** Resolves when the process has capacity for more work, or rejects with `SERVER_BUSY`. */
    waitForAdmission(): Promise<void>;
  }
}

/** With a second queue's wait after it, a request is still answered within the app's timeout of 15 s. */
const MAX_ADMISSION_WAIT_MS = 3_000;
const POOL_CHECK_INTERVAL_MS = 1;
/** Keeps a steady stream of new connections from stopping every admission. */
const MAX_ACCEPT_TURN_COUNT = 16;
/** About one scan. While one is stuck, 400 other requests a second still start. */
const PRIORITY_DELAY_MS = 5;

/**
 * Starts two requests per turn of the event loop, and none while a query waits for a connection. A burst
 * therefore queues here, where it can be refused, and not in front of a priority route's queries.
 */
export function registerAdmission(app: App, { database }: Dependencies): void {
  const runInTurn = createWorkQueue({
    name: "admission",
    concurrency: 2,
    maxWaitingCount: 2_500,
    maxWaitMs: MAX_ADMISSION_WAIT_MS
  });

  const runningPriorityRequests = new Set<FastifyRequest>();
  let connectionCount = 0;
  app.server.on("connection", () => connectionCount++);

  /** Node accepts one connection per turn. Long turns would leave a burst to time out in the kernel's queue. */
  async function acceptPendingConnections(): Promise<void> {
    for (let turnCount = 0; turnCount < MAX_ACCEPT_TURN_COUNT; turnCount++) {
      const previousCount = connectionCount;
      await setImmediate();
      if (connectionCount === previousCount) return;
    }
  }

  app.decorate("waitForAdmission", () => {
    const deadlineMs = performance.now() + MAX_ADMISSION_WAIT_MS;
    return runInTurn(async () => {
      await acceptPendingConnections();
      // A scan takes one turn per query, so it is fast only while the turns are short.
      if (runningPriorityRequests.size > 0) await setTimeout(PRIORITY_DELAY_MS);
      while (database.$client.waitingCount > 0) {
        if (performance.now() > deadlineMs)
          throw new AppError("SERVER_BUSY", "no database connection is free");
        await setTimeout(POOL_CHECK_INTERVAL_MS);
      }
    });
  });

  app.addHook("onRequest", async ({ routeOptions, socket }) => {
    if (routeOptions.config.hasPriority) return;
    await app.waitForAdmission();
    if (socket.destroyed) throw new AppError("SERVER_BUSY", "the client disconnected before its admission");
  });
  app.addHook("preHandler", (request, _reply, done) => {
    if (request.routeOptions.config.hasPriority) runningPriorityRequests.add(request);
    // For the queues that a handler enters later.
    clientSocketStorage.run(request.socket, done);
  });
  app.addHook("onSend", (request, _reply, _payload, done) => {
    runningPriorityRequests.delete(request);
    done();
  });
}
