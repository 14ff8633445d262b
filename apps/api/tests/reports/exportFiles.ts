import Papa from "papaparse";
import { readSheet } from "read-excel-file/node";

import { staff } from "../support/harness.ts";

export function fetchExport(event, fileName, client = staff) {
  return client.fetchResponse("GET", `/events/${event.id}/exports/${fileName}`);
}

/** Returns one object per row, keyed by header. */
export async function readCsvExport(event, table) {
  const response = await fetchExport(event, `${table}.csv`);
  return Papa.parse(await response.text(), { header: true }).data;
}

/** Returns one object per row, keyed by header. */
export async function readXlsxExport(event, table, client = staff) {
  const response = await fetchExport(event, `${table}.xlsx`, client);
  const [headers, ...rows] = await readSheet(Buffer.from(await response.arrayBuffer()));
  return rows.map((row) => Object.fromEntries(headers.map((header, index) => [header, row[index]])));
}
