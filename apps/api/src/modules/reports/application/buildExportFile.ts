import { getLocalDate } from "@rueda/shared/rules/eventTime";
import { buildExportFileName } from "@rueda/shared/rules/exportFileName";
import type { ExportSelection } from "@rueda/shared/schemas/exports";
import type { Language } from "@rueda/shared/schemas/fields";

import type { Dependencies } from "../../../dependencies.ts";
import { requireEvent } from "../../events/index.ts";
import writeExportTask from "./writeExportTask.ts";

export async function buildExportFile(
  { clock, database, databaseUrl, worker }: Dependencies,
  input: ExportSelection & { eventId: string; language: Language }
): Promise<{ fileName: string; content: Buffer }> {
  const { name, timeZone } = await requireEvent(database, input.eventId);
  const today = getLocalDate(clock.now(), timeZone);
  const content = await worker.runTask(writeExportTask, { ...input, databaseUrl, timeZone, today });
  return { fileName: buildExportFileName(name, input), content };
}
