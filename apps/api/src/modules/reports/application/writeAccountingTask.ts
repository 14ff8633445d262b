import type { AccountingPeriod, ExportFormat } from "@rueda/shared/schemas/exports";
import type { Language } from "@rueda/shared/schemas/fields";
import { groupBy, sortBy, sumBy } from "es-toolkit";

import { getSingleRow } from "../../../database/rows.ts";
import { defineWorkerTask } from "../../../worker/workerTask.ts";
import type { ExportData } from "../domain/exportColumns.ts";
import { listAccountingRows, type AccountingRow } from "../infrastructure/paymentExportQueries.ts";
import { queryInWorker } from "../infrastructure/queryInWorker.ts";
import { writeCsv } from "../infrastructure/writeCsv.ts";
import { writeXlsx } from "../infrastructure/writeXlsx.ts";

/** The export has no `instant` column, so no value depends on it. */
const TIME_ZONE = "UTC";

export interface AccountingSelection {
  period: AccountingPeriod;
  format: ExportFormat;
  language: Language;
}

/** One row per method: first for the payments, then for the refunds, then for the retained amounts. */
function sumByMethod(rows: AccountingRow[]): ExportData {
  const validRows = rows.filter((row) => row.state !== "voided");
  const totals = Object.values(groupBy(validRows, (row) => `${row.state}:${row.method}`)).map((group) => {
    const { state, method } = getSingleRow(group);
    return {
      state,
      method,
      quantity: group.length,
      amount: sumBy(group, (row) => row.amount),
      netAmount: sumBy(group, (row) => row.netAmount),
      vat: sumBy(group, (row) => row.vat ?? 0)
    };
  });
  return {
    columnNames: ["state", "method", "quantity", "amount", "netAmount", "vat"],
    rows: sortBy(totals, [
      (total) => total.state !== "succeeded",
      "state",
      (total) => total.method === null,
      "method"
    ])
  };
}

async function writeAccounting({
  databaseUrl,
  period,
  format,
  language
}: AccountingSelection & { databaseUrl: string }): Promise<Buffer> {
  const rows = await queryInWorker(databaseUrl, (executor) => listAccountingRows(executor, period));
  const entries: ExportData = {
    columnNames: [
      "valueDate",
      "state",
      "method",
      "receiptNo",
      "eventName",
      "reference",
      "name",
      "beneficiaryName",
      "amount",
      "netAmount",
      "vatPercent",
      "vat",
      "collaboratorName",
      "note"
    ],
    rows
  };
  if (format === "csv") return writeCsv(entries, TIME_ZONE);
  return writeXlsx(
    [
      { ...entries, sheetName: "accounting" },
      { ...sumByMethod(rows), sheetName: "totals" }
    ],
    { language, timeZone: TIME_ZONE }
  );
}

export default defineWorkerTask({
  moduleUrl: import.meta.url,
  limitErrorCode: "EXPORT_TOO_LARGE",
  run: writeAccounting
});
