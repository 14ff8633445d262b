import type { ExportSelection } from "@rueda/shared/schemas/exports";

import { defineWorkerTask } from "../../../worker/workerTask.ts";
import { queryInWorker } from "../infrastructure/queryInWorker.ts";
import { writeCsv } from "../infrastructure/writeCsv.ts";
import { writeXlsx } from "../infrastructure/writeXlsx.ts";
import { exportTables, type TableScope } from "./exportTables.ts";

interface ExportInput extends ExportSelection, TableScope {
  databaseUrl: string;
  timeZone: string;
}

async function writeExport({ databaseUrl, table, format, timeZone, ...scope }: ExportInput): Promise<Buffer> {
  const data = await queryInWorker(databaseUrl, (executor) => exportTables[table](executor, scope));
  return format === "csv"
    ? writeCsv(data, timeZone)
    : writeXlsx([{ ...data, sheetName: table }], { language: scope.language, timeZone });
}

export default defineWorkerTask({
  moduleUrl: import.meta.url,
  limitErrorCode: "EXPORT_TOO_LARGE",
  run: writeExport
});
