import type { ExportSelection } from "@rueda/shared/schemas/exports";
import type { Language } from "@rueda/shared/schemas/fields";

import { defineWorkerTask } from "../../../worker/workerTask.ts";
import { writeCsv } from "../infrastructure/writeCsv.ts";
import { writeXlsx } from "../infrastructure/writeXlsx.ts";
import { exportTables } from "./exportTables.ts";
import { queryInWorker } from "./queryInWorker.ts";

interface ExportInput extends ExportSelection {
  databaseUrl: string;
  eventId: string;
  language: Language;
  timeZone: string;
  /** The date in `timeZone`. */
  today: string;
}

async function writeExport({
  databaseUrl,
  eventId,
  table,
  format,
  language,
  timeZone,
  today
}: ExportInput): Promise<Buffer> {
  const data = await queryInWorker(databaseUrl, (executor) =>
    exportTables[table](executor, eventId, today, language)
  );
  return format === "csv"
    ? writeCsv(data, timeZone)
    : writeXlsx([{ ...data, sheetName: table }], { language, timeZone });
}

export default defineWorkerTask({
  moduleUrl: import.meta.url,
  limitErrorCode: "EXPORT_TOO_LARGE",
  run: writeExport
});
