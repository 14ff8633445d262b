import { buildExportFileName } from "@rueda/shared/rules/exportFileName";
import type { ExportSelection } from "@rueda/shared/schemas/exports";
import type { Language } from "@rueda/shared/schemas/fields";

import type { Dependencies } from "../../../dependencies.ts";
import { requireEvent } from "../../events/index.ts";
import { writeCsv } from "../infrastructure/writeCsv.ts";
import { writeXlsx } from "../infrastructure/writeXlsx.ts";
import { exportTables } from "./exportTables.ts";

export async function buildExportFile(
  { database }: Dependencies,
  { eventId, table, format, language }: ExportSelection & { eventId: string; language: Language }
): Promise<{ fileName: string; content: Buffer }> {
  const { name, timeZone } = await requireEvent(database, eventId);
  const data = await exportTables[table](database, eventId);
  return {
    fileName: buildExportFileName(name, { table, format }),
    content:
      format === "csv" ? writeCsv(data, timeZone) : await writeXlsx(data, { table, language, timeZone })
  };
}
