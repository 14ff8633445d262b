import { AppError } from "../../src/appError.ts";
import { defineWorkerTask } from "../../src/worker/workerTask.ts";

const operations = {
  getProcessId: () => process.pid,
  throwAppError() {
    throw new AppError("IMPORT_TOO_MANY_ROWS", "file exceeds the limit of 1 row", { limitRows: 1 });
  },
  throwTypeError() {
    throw new TypeError("rows is undefined");
  },
  allocateLargeArray: () => Array.from({ length: 10_000_000 }, (_, index) => ({ index })).length,
  blockEventLoop: () => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0)
};

export default defineWorkerTask({
  moduleUrl: import.meta.url,
  limitErrorCode: "EXPORT_TOO_LARGE",
  run: async (operationName) => operations[operationName]()
});
