import type { ErrorBody, ErrorCode } from "@rueda/shared/errors";

/** A function that runs in the worker process. It must be the default export of the module at `moduleUrl`. */
export interface WorkerTask<Input, Output> {
  moduleUrl: string;
  /** The error of a run that exceeds the worker's memory limit or timeout. */
  limitErrorCode: ErrorCode;
  /** `input` and the result are sent as structured clones. */
  run(input: Input): Promise<Output>;
}

export interface TaskRequest {
  moduleUrl: string;
  input: unknown;
}

/** An `AppError` is sent as a value, because a cloned `Error` loses its class, `code` and `details`. */
export type TaskResponse<Output> = { output: Output } | { appError: ErrorBody } | { error: unknown };

export function defineWorkerTask<Input, Output>(task: WorkerTask<Input, Output>): WorkerTask<Input, Output> {
  return task;
}
