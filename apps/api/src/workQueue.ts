import { AsyncLocalStorage } from "node:async_hooks";
import type { Socket } from "node:net";

import { Semaphore } from "es-toolkit";

import { AppError } from "./appError.ts";

/** The socket of the HTTP request that is being handled. A job has none. */
export const clientSocketStorage = new AsyncLocalStorage<Socket>();

interface WorkQueueOptions {
  name: string;
  concurrency: number;
  maxWaitingCount: number;
  /** The default leaves time to answer within the app's request timeout. */
  maxWaitMs?: number;
}

/**
 * Returns a function that runs at most `concurrency` tasks at a time. It rejects with `SERVER_BUSY` when
 * the queue is full or too slow, and skips a task whose client has disconnected. The app repeats a request
 * that got `SERVER_BUSY`, so store nothing before calling it.
 */
export function createWorkQueue({ name, concurrency, maxWaitingCount, maxWaitMs = 5_000 }: WorkQueueOptions) {
  const semaphore = new Semaphore(concurrency);
  let taskCount = 0;

  return async function runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    if (taskCount >= concurrency + maxWaitingCount) {
      throw new AppError("SERVER_BUSY", `the ${name} queue has reached maxWaitingCount ${maxWaitingCount}`);
    }
    const clientSocket = clientSocketStorage.getStore();
    const deadlineMs = performance.now() + maxWaitMs;
    taskCount++;
    await semaphore.acquire();
    try {
      if (performance.now() > deadlineMs) {
        throw new AppError("SERVER_BUSY", `the wait in the ${name} queue exceeded maxWaitMs ${maxWaitMs}`);
      }
      if (clientSocket?.destroyed) {
        throw new AppError("SERVER_BUSY", `the client disconnected while in the ${name} queue`);
      }
      return await task();
    } finally {
      taskCount--;
      semaphore.release();
    }
  };
}
