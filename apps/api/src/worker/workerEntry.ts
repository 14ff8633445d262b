import { AppError } from "../appError.ts";
import type { TaskRequest, TaskResponse, WorkerTask } from "./workerTask.ts";

async function handleRequest({ moduleUrl, input }: TaskRequest): Promise<TaskResponse<unknown>> {
  try {
    const task: WorkerTask<unknown, unknown> = (await import(moduleUrl)).default;
    return { output: await task.run(input) };
  } catch (error) {
    if (!(error instanceof AppError)) return { error };
    return { appError: { code: error.code, message: error.message, details: error.details } };
  }
}

process.on("message", async (request: TaskRequest) => process.send?.(await handleRequest(request)));

// Ctrl-C and systemd signal the whole process group. The server ends this process after its last request.
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => {});
