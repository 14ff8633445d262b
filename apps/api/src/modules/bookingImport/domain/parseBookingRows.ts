import type { BookingImportOptions, FileValue } from "@rueda/shared/schemas/bookingImport";

import { groupRoommates } from "./groupRoommates.ts";
import {
  findCollaboratorId,
  findOptionId,
  getValueKey,
  mapValues,
  type ImportOption,
  type NamedTarget
} from "./mapValues.ts";
import { parseBookingRow, type BookingTableRow, type RowValues } from "./parseBookingRow.ts";
import { removeTotalRows } from "./removeTotalRows.ts";
import { buildRowIdentity, type RowIdentity } from "./rowIdentity.ts";

export interface ParseOptions extends Pick<BookingImportOptions, "optionMapping" | "collaboratorMapping"> {
  eventId: string;
  roomOptions: ImportOption[];
  collaborators: NamedTarget[];
}

export interface FileRow extends RowValues, RowIdentity {
  row: number;
  sheet?: string;
  /** Null while the row's option value is unmapped, or mapped to nothing. */
  roomOptionId: string | null;
  collaboratorId: string | null;
  priceCents: number;
  /** Equal for the rows that share a room. */
  roomKey?: string;
}

export interface BookingFile {
  items: FileRow[];
  optionValues: FileValue[];
  collaboratorValues: FileValue[];
}

const detailColumns = ["option", "city", "roommate", "collaborator"] as const;

function addRoomKeys(rows: FileRow[], roomOptions: ImportOption[]): FileRow[] {
  const groups = roomOptions
    .filter((option) => option.type === "shared_double")
    .flatMap(({ id, bedsPerRoom }) =>
      groupRoommates(
        rows.filter((row) => row.roomOptionId === id),
        bedsPerRoom
      )
    );
  const roomKeysByRow = new Map(
    groups.flatMap((group, index) => group.map((row) => [row, String(index)] as const))
  );
  return rows.map((row) => ({ ...row, roomKey: roomKeysByRow.get(row) }));
}

export function parseBookingRows(
  tableRows: BookingTableRow[],
  { eventId, roomOptions, collaborators, optionMapping, collaboratorMapping }: ParseOptions
): BookingFile {
  const rows = removeTotalRows(tableRows);
  const listTexts = (column: "option" | "collaborator") => rows.map(({ values }) => values[column] ?? "");
  const optionValues = mapValues(listTexts("option"), roomOptions, findOptionId, optionMapping);
  const collaboratorValues = mapValues(
    listTexts("collaborator"),
    collaborators,
    findCollaboratorId,
    collaboratorMapping
  );

  const fileRows = rows.flatMap((row): FileRow | [] => {
    const { values, location, issues } = row;
    const rowValues = parseBookingRow(row);
    if (!rowValues) return [];

    const roomOptionId = optionValues.get(getValueKey(values.option))?.targetId ?? null;
    const roomOption = roomOptions.find(({ id }) => id === roomOptionId);
    const priceCents = rowValues.agreedPriceCents ?? roomOption?.priceCents ?? 0;
    if (roomOption && rowValues.paidCents > priceCents) {
      issues.push({ code: "PAID_ABOVE_PRICE", column: "paid", value: values.paid });
    }

    const details = detailColumns.map((column) => getValueKey(values[column])).join();
    return {
      ...location,
      ...rowValues,
      ...buildRowIdentity(eventId, rowValues, details),
      roomOptionId,
      collaboratorId: collaboratorValues.get(getValueKey(values.collaborator))?.targetId ?? null,
      priceCents
    };
  });

  return {
    items: addRoomKeys(fileRows, roomOptions),
    optionValues: [...optionValues.values()],
    collaboratorValues: [...collaboratorValues.values()]
  };
}
