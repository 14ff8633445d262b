import { buildExportFileName } from "@rueda/shared/rules/exportFileName";
import type { ExportSelection } from "@rueda/shared/schemas/exports";
import type { Language } from "@rueda/shared/schemas/fields";

import type { Dependencies } from "../../../dependencies.ts";
import { requireEvent } from "../../events/index.ts";
import writeExportTask from "./writeExportTask.ts";

export async function buildExportFile(
  { database, databaseUrl, worker }: Dependencies,
  input: ExportSelection & { eventId: string; language: Language }
): Promise<{ fileName: string; content: Buffer }> {
  const { name, timeZone } = await requireEvent(database, input.eventId);
  const content = await worker.runTask(writeExportTask, { ...input, databaseUrl, timeZone });
  return { fileName: buildExportFileName(name, input), content };
}
