import type { ExportSelection } from "@rueda/shared/schemas/exports";
import type { Language } from "@rueda/shared/schemas/fields";
import { pino } from "pino";

import { openDatabase } from "../../../database/connection.ts";
import { defineWorkerTask } from "../../../worker/workerTask.ts";
import { writeCsv } from "../infrastructure/writeCsv.ts";
import { writeXlsx } from "../infrastructure/writeXlsx.ts";
import { exportTables } from "./exportTables.ts";

interface ExportInput extends ExportSelection {
  databaseUrl: string;
  eventId: string;
  language: Language;
  timeZone: string;
  /** The date in `timeZone`. */
  today: string;
}

/** Queries on its own connection, because decoding and cloning the rows would also block the server. */
async function writeExport({
  databaseUrl,
  eventId,
  table,
  format,
  language,
  timeZone,
  today
}: ExportInput): Promise<Buffer> {
  // A lost connection rejects the query, and the server logs that error.
  const database = openDatabase(databaseUrl, pino({ enabled: false }));
  const data = await exportTables[table](database, eventId, today).finally(() => database.$client.end());
  return format === "csv" ? writeCsv(data, timeZone) : writeXlsx(data, { table, language, timeZone });
}

export default defineWorkerTask({
  moduleUrl: import.meta.url,
  limitErrorCode: "EXPORT_TOO_LARGE",
  run: writeExport
});
