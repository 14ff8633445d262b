import { getLocalDate } from "@rueda/shared/rules/eventTime";
import { buildAccountingFileName, buildExportFileName } from "@rueda/shared/rules/exportFileName";
import type { ExportFilter, ExportSelection } from "@rueda/shared/schemas/exports";
import type { Language } from "@rueda/shared/schemas/fields";

import type { Dependencies } from "../../../dependencies.ts";
import { requireEvent } from "../../events/index.ts";
import writeAccountingTask, { type AccountingSelection } from "./writeAccountingTask.ts";
import writeExportTask from "./writeExportTask.ts";

export interface ExportFile {
  fileName: string;
  content: Buffer;
}

export async function buildExportFile(
  { clock, database, databaseUrl, worker }: Dependencies,
  input: ExportSelection & { eventId: string; filter: ExportFilter; language: Language }
): Promise<ExportFile> {
  const { name, timeZone } = await requireEvent(database, input.eventId);
  const today = getLocalDate(clock.now(), timeZone);
  const content = await worker.runTask(writeExportTask, { ...input, databaseUrl, timeZone, today });
  return { fileName: buildExportFileName(name, input), content };
}

export async function buildAccountingFile(
  { databaseUrl, worker }: Dependencies,
  selection: AccountingSelection
): Promise<ExportFile> {
  const content = await worker.runTask(writeAccountingTask, { ...selection, databaseUrl });
  return { fileName: buildAccountingFileName(selection.period, selection.format), content };
}
