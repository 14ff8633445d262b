/**
 * How a column's values are written. `money` is in cents, `date` is `YYYY-MM-DD`, `instant` is ISO 8601
 * and `term` is an enum value that XLSX translates.
 */
export type ColumnType = "text" | "integer" | "money" | "date" | "instant" | "term";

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
  overdueDays: "integer",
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
  quantity: "integer",
  confirmedQuantity: "integer"
} satisfies Record<string, ColumnType>;

export type ColumnName = keyof typeof columnTypes;
export type CellValue = string | number | null;

export interface ExportData {
  columnNames: ColumnName[];
  rows: Partial<Record<ColumnName, CellValue>>[];
}

/** Converts each value of `data` with `convertValue`. A null value or an empty string becomes null. */
export function convertCells<Cell>(
  { columnNames, rows }: ExportData,
  convertValue: (value: string | number, type: ColumnType) => Cell
): (Cell | null)[][] {
  return rows.map((row) =>
    columnNames.map((name) => {
      const value = row[name] ?? "";
      return value === "" ? null : convertValue(value, columnTypes[name]);
    })
  );
}
