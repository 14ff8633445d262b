import { unzip } from "es-toolkit";

/**
 * How a column's values are written. `money` is in cents, `date` is `YYYY-MM-DD`, `instant` is ISO 8601
 * and `term` is an enum value that XLSX translates.
 */
export type ColumnType = "text" | "number" | "money" | "date" | "instant" | "term";

/** A column's name is its CSV header. */
export const columnTypes = {
  reference: "text",
  name: "text",
  email: "text",
  phone: "text",
  city: "text",
  status: "term",
  roomType: "term",
  roomNumber: "text",
  roommateName: "text",
  requestedRoommateName: "text",
  extras: "text",
  method: "term",
  collaboratorName: "text",
  discount: "money",
  total: "money",
  paid: "money",
  refunded: "money",
  retained: "money",
  outstanding: "money",
  refundDue: "money",
  overdue: "money",
  overdueDays: "number",
  nextDueDate: "date",
  bookedAt: "instant",
  checkedInAt: "instant",
  recordedAt: "instant",
  receiptNo: "text",
  state: "term",
  amount: "money",
  netAmount: "money",
  note: "text",
  extra: "text",
  size: "text",
  quantity: "number",
  confirmedQuantity: "number",
  optionName: "text",
  paymentReference: "text",
  discountCode: "text",
  codeDiscount: "money",
  referrerName: "text",
  bookerName: "text",
  busSeats: "text",
  routeName: "text",
  stopName: "text",
  departureAt: "instant",
  boardedAt: "instant",
  bedExtras: "text",
  openingBalance: "money",
  beneficiaryName: "text",
  valueDate: "date",
  eventName: "text",
  vatPercent: "number",
  vat: "money"
} satisfies Record<string, ColumnType>;

export type ColumnName = keyof typeof columnTypes;
export type CellValue = string | number | null;

export type ExportRow = Partial<Record<ColumnName, CellValue>>;

/** The columns of features that an event may not use. XLSX omits one that has no value; CSV keeps its layout. */
export const optionalColumnNames: ColumnName[] = [
  "optionName",
  "discountCode",
  "codeDiscount",
  "referrerName",
  "bookerName",
  "busSeats",
  "bedExtras",
  "openingBalance",
  "beneficiaryName",
  "vatPercent",
  "vat"
];

export interface ExportColumn {
  header: string;
  type: ColumnType;
  /** One per row. */
  values: CellValue[];
}

export interface ExportData {
  columnNames: ColumnName[];
  rows: ExportRow[];
  /** Columns that the organiser defines, such as the answers to a question. They come last, untranslated. */
  customColumns?: ExportColumn[];
}

export function listColumns(
  { columnNames, rows, customColumns = [] }: ExportData,
  getHeader: (name: ColumnName) => string
): ExportColumn[] {
  const columns = columnNames.map((name) => ({
    header: getHeader(name),
    type: columnTypes[name],
    values: rows.map((row) => row[name] ?? null)
  }));
  return [...columns, ...customColumns];
}

/** Returns the rows, with each value converted by `convertValue`. A null value or an empty string becomes null. */
export function convertCells<Cell>(
  columns: ExportColumn[],
  convertValue: (value: string | number, type: ColumnType) => Cell
): (Cell | null)[][] {
  return unzip(
    columns.map(({ type, values }) =>
      values.map((value) => (value === null || value === "" ? null : convertValue(value, type)))
    )
  );
}
