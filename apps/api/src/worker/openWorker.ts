import { fork, type ChildProcess } from "node:child_process";

import { omit } from "es-toolkit";

import { AppError } from "../appError.ts";
import { createWorkQueue } from "../workQueue.ts";
import type { TaskRequest, TaskResponse, WorkerTask } from "./workerTask.ts";

const defaultLimits = {
  heapMegabytes: 160,
  maxWaitingCount: 8,
  taskTimeoutMs: 60_000,
  idleTimeoutMs: 15_000
};

export type Worker = ReturnType<typeof openWorker>;

function startProcess(heapMegabytes: number): ChildProcess {
  return fork(new URL("./workerEntry.ts", import.meta.url), {
    execArgv: [`--max-old-space-size=${heapMegabytes}`, "--optimize-for-size"],
    // With this variable, which `node --watch` sets, the process would send a message for each import.
    env: omit(process.env, ["WATCH_REPORT_DEPENDENCIES"]),
    serialization: "advanced",
    stdio: "ignore"
  });
}

function hasExited({ connected, exitCode, signalCode }: ChildProcess): boolean {
  return !connected || exitCode !== null || signalCode !== null;
}

/** Resolves with undefined when the process exits before it responds. */
function sendRequest<Output>(child: ChildProcess, request: TaskRequest) {
  const { promise, resolve, reject } = Promise.withResolvers<TaskResponse<Output> | undefined>();
  const handleExit = () => resolve(undefined);
  child.on("message", resolve).on("exit", handleExit).on("error", reject);
  child.send(request, (error) => error && reject(error));
  return promise.finally(() => child.off("message", resolve).off("exit", handleExit).off("error", reject));
}

/**
 * Runs imports and exports one at a time, in a child process that starts on demand and ends when it is idle.
 * A worker thread would not isolate them: `--max-old-space-size` overrides its `resourceLimits`
 * (nodejs/node#43991), and one large allocation in it aborts the whole server (nodejs/node#47224).
 */
export function openWorker(limits: Partial<typeof defaultLimits> = {}) {
  const { heapMegabytes, maxWaitingCount, taskTimeoutMs, idleTimeoutMs } = { ...defaultLimits, ...limits };
  const runInQueue = createWorkQueue({ name: "worker", concurrency: 1, maxWaitingCount });
  let child: ChildProcess | undefined;
  let stopTimer: NodeJS.Timeout | undefined;

  function stopProcess(): void {
    child?.kill("SIGKILL");
    child = undefined;
  }

  function scheduleStop(delayMs: number): void {
    clearTimeout(stopTimer);
    stopTimer = setTimeout(stopProcess, delayMs).unref();
  }

  function runInProcess<Output>(request: TaskRequest) {
    if (!child || hasExited(child)) child = startProcess(heapMegabytes);
    scheduleStop(taskTimeoutMs);
    return sendRequest<Output>(child, request).finally(() => scheduleStop(idleTimeoutMs));
  }

  async function runTask<Input, Output>(
    { moduleUrl, limitErrorCode }: WorkerTask<Input, Output>,
    input: NoInfer<Input>
  ): Promise<Output> {
    const response = await runInQueue(() => runInProcess<Output>({ moduleUrl, input }));
    if (!response) {
      throw new AppError(
        limitErrorCode,
        `file exceeds the limit of ${heapMegabytes} MB of memory or ${taskTimeoutMs} ms`
      );
    }
    if ("output" in response) return response.output;
    if ("error" in response) throw response.error;
    throw new AppError(response.appError.code, response.appError.message, response.appError.details);
  }

  return { runTask, stopProcess };
}
