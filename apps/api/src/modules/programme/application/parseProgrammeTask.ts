import type { ImportOptions } from "@rueda/shared/schemas/programmeImport";

import { defineWorkerTask } from "../../../worker/workerTask.ts";
import { parseTable } from "../../tableImport/index.ts";
import { parseSessions, type ParseOptions } from "../domain/parseSessions.ts";
import { programmeFormat } from "../domain/programmeFormat.ts";

type ProgrammeFile = ParseOptions & Pick<ImportOptions, "columnMapping"> & { content: Buffer };

export default defineWorkerTask({
  moduleUrl: import.meta.url,
  limitErrorCode: "IMPORT_WORKBOOK_TOO_LARGE",
  run: ({ content, columnMapping, ...options }: ProgrammeFile) =>
    parseTable({
      content,
      columnMapping,
      format: programmeFormat,
      parseRows: (rows) => parseSessions(rows, options)
    })
});
