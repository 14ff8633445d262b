import type { StatementOptions } from "@rueda/shared/schemas/bankStatements";
import type { TableReport } from "@rueda/shared/schemas/tableImport";

import { defineWorkerTask } from "../../../worker/workerTask.ts";
import { decodeText, parseTable, requireRowLimit } from "../../tableImport/index.ts";
import { MAX_MOVEMENT_COUNT, type Movement } from "../domain/movement.ts";
import { parseMovementRows } from "../domain/parseMovementRows.ts";
import { isNorma43, parseNorma43 } from "../domain/parseNorma43.ts";
import { statementFormat } from "../domain/statementFormat.ts";

type StatementFile = StatementOptions & { content: Buffer; today: string };

const emptyTable: TableReport = {
  columns: [],
  missingColumns: [],
  skippedSheets: [],
  issues: [],
  issueCount: 0
};

async function parseStatement({
  content,
  columnMapping,
  today
}: StatementFile): Promise<{ table: TableReport; items: Movement[] }> {
  if (isNorma43(content)) {
    const items = parseNorma43(await decodeText(content));
    requireRowLimit(items.length, MAX_MOVEMENT_COUNT);
    return { table: emptyTable, items };
  }
  return parseTable({
    content,
    columnMapping,
    format: statementFormat,
    parseRows: (rows, headingLines) => ({ items: parseMovementRows(rows, headingLines, today) })
  });
}

export default defineWorkerTask({
  moduleUrl: import.meta.url,
  limitErrorCode: "IMPORT_WORKBOOK_TOO_LARGE",
  run: parseStatement
});
