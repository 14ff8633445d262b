import { isBookingConfirmed } from "@rueda/shared/rules/bookingBalance";
import type { ExportFilter, ExportTableName } from "@rueda/shared/schemas/exports";
import type { Language } from "@rueda/shared/schemas/fields";
import { keyBy } from "es-toolkit";

import type { Executor } from "../../../database/connection.ts";
import { listRoomGuests } from "../../roomAssignments/index.ts";
import type { CellValue, ColumnName, ExportColumn, ExportData, ExportRow } from "../domain/exportColumns.ts";
import { compareText, sortRoomGuests } from "../domain/sortRoomGuests.ts";
import { listBookingRows, listExtraRows } from "../infrastructure/bookingExportQueries.ts";
import { listPaymentRows } from "../infrastructure/paymentExportQueries.ts";
import { listAnswerColumns, listPresetColumns, type ColumnScope } from "./answerColumns.ts";
import { listPassengerRows } from "./listPassengerRows.ts";

export interface TableScope {
  eventId: string;
  filter: ExportFilter;
  language: Language;
  /** The date in the event's time zone. */
  today: string;
}

type TableQuery = (executor: Executor, scope: TableScope) => Promise<ExportData>;

/** Fails to compile when `listRows` omits one of `columnNames`. */
function defineTable<Name extends ColumnName, Row extends ExportRow & Record<Name, CellValue>>(
  columnNames: Name[],
  listRows: (executor: Executor, eventId: string, today: string, filter: ExportFilter) => Promise<Row[]>,
  listCustomColumns?: (executor: Executor, scope: ColumnScope<NoInfer<Row>>) => Promise<ExportColumn[]>
): TableQuery {
  return async (executor, { eventId, filter, language, today }) => {
    const rows = await listRows(executor, eventId, today, filter);
    return {
      columnNames,
      rows,
      customColumns: await listCustomColumns?.(executor, { eventId, language, rows })
    };
  };
}

async function listRoomingRows(executor: Executor, eventId: string, today: string) {
  const bookingRows = keyBy(await listBookingRows(executor, eventId, today), (row) => row.bookingId);
  return sortRoomGuests(await listRoomGuests(executor, eventId)).map((guest) => {
    const { optionName = null, bedExtras = null } = bookingRows[guest.bookingId] ?? {};
    return { ...guest, optionName, bedExtras };
  });
}

/** Only the bookings whose QR code is valid, by name. */
async function listDoorRows(executor: Executor, eventId: string, today: string) {
  const guests = await listRoomGuests(executor, eventId);
  const roomNumbers = new Map(guests.map((guest) => [guest.bookingId, guest.roomNumber]));
  return (await listBookingRows(executor, eventId, today))
    .filter(isBookingConfirmed)
    .map((row) => ({ ...row, roomNumber: roomNumbers.get(row.bookingId) ?? null }))
    .sort((first, second) => compareText(first.name, second.name));
}

/** The rooming and door lists are given to third parties, so they have no contact details. */
export const exportTables: Record<ExportTableName, TableQuery> = {
  bookings: defineTable(
    [
      "reference",
      "name",
      "email",
      "phone",
      "city",
      "status",
      "roomType",
      "requestedRoommateName",
      "extras",
      "method",
      "collaboratorName",
      "discount",
      "total",
      "paid",
      "refunded",
      "outstanding",
      "refundDue",
      "nextDueDate",
      "bookedAt",
      "checkedInAt",
      "retained",
      "overdue",
      "overdueDays",
      "optionName",
      "busSeats",
      "discountCode",
      "codeDiscount",
      "referrerName",
      "bookerName",
      "openingBalance",
      "paymentReference"
    ],
    listBookingRows,
    listAnswerColumns
  ),
  payments: defineTable(
    [
      "recordedAt",
      "receiptNo",
      "reference",
      "name",
      "state",
      "method",
      "collaboratorName",
      "amount",
      "netAmount",
      "note",
      "valueDate",
      "beneficiaryName"
    ],
    listPaymentRows
  ),
  "rooming-list": defineTable(
    ["roomNumber", "roomType", "name", "roommateName", "reference", "status", "optionName", "bedExtras"],
    listRoomingRows,
    listPresetColumns
  ),
  extras: defineTable(["extra", "size", "quantity", "confirmedQuantity"], listExtraRows),
  passengers: defineTable(
    ["routeName", "stopName", "departureAt", "name", "phone", "reference", "status", "boardedAt"],
    (executor, eventId, _today, filter) => listPassengerRows(executor, eventId, filter)
  ),
  "door-list": defineTable(
    ["name", "reference", "roomType", "roomNumber", "extras", "outstanding", "checkedInAt", "optionName"],
    listDoorRows
  )
};
