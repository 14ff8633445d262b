import { defineWorkerTask } from "../../../worker/workerTask.ts";
import { writeTemplate } from "../infrastructure/writeTemplate.ts";

export default defineWorkerTask({
  moduleUrl: import.meta.url,
  limitErrorCode: "EXPORT_TOO_LARGE",
  run: writeTemplate
});
