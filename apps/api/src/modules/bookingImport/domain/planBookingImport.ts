import { crc32 } from "node:zlib";

import { getRemainingCapacity } from "@rueda/shared/rules/availability";
import type { ImportedBooking, RowDecision, RowState, Shortage } from "@rueda/shared/schemas/bookingImport";
import type { RoomOption } from "@rueda/shared/schemas/events";

import { findKnownBookings, type BookingMatch, type KnownBooking } from "./findKnownBookings.ts";
import type { FileRow } from "./parseBookingRows.ts";

export type PlannedRow = FileRow & ImportedBooking;
export type NewRow = PlannedRow & { roomOptionId: string };

export function isNewRow<Row extends Pick<PlannedRow, "state">>(row: Row): row is Row & NewRow {
  return row.state === "new";
}

function getRowState(
  row: FileRow,
  match: BookingMatch | undefined,
  decision: RowDecision | undefined
): RowState {
  const isExisting = match?.isUncertain && decision ? !decision.isNew : match?.isSamePerson;
  if (isExisting) return "existing";
  return row.roomOptionId ? "new" : "skipped";
}

/** A room has only new rows, because an import changes no existing booking. */
export function listRooms<Row extends Pick<PlannedRow, "state" | "roomKey">>(rows: Row[]): Row[][] {
  const sharingRows = rows.filter((row) => isNewRow(row) && row.roomKey !== undefined);
  return [...Map.groupBy(sharingRows, (row) => row.roomKey).values()].filter((room) => room.length > 1);
}

export function planBookingImport(
  fileRows: FileRow[],
  knownBookings: KnownBooking[],
  rowDecisions: RowDecision[] = []
): PlannedRow[] {
  const matches = findKnownBookings(fileRows, knownBookings);
  const decisionsByIndex = new Map(rowDecisions.map((decision) => [decision.index, decision]));

  const rows = fileRows.map((row, index) => {
    const match = matches.get(row);
    const state = getRowState(row, match, decisionsByIndex.get(index));
    return {
      ...row,
      state,
      bookingId: match && state === "existing" ? match.booking.id : null,
      similarBooking: match?.booking ?? null,
      isUncertain: match?.isUncertain ?? false
    };
  });

  const roomsByRow = new Map(listRooms(rows).flatMap((room) => room.map((row) => [row, room] as const)));
  return rows.map((row) => ({
    ...row,
    roommateNames: (roomsByRow.get(row) ?? []).filter((roommate) => roommate !== row).map(({ name }) => name)
  }));
}

export function listShortages(rows: PlannedRow[], roomOptions: RoomOption[]): Shortage[] {
  const rowsByOptionId = Map.groupBy(rows.filter(isNewRow), (row) => row.roomOptionId);
  return roomOptions
    .map((option) => ({
      roomOptionId: option.id,
      requiredCount: rowsByOptionId.get(option.id)?.length ?? 0,
      freeCount: getRemainingCapacity(option)
    }))
    .filter(({ requiredCount, freeCount }) => requiredCount > freeCount);
}

export function calculatePlanVersion(rows: PlannedRow[]): number {
  const values = rows
    .filter(isNewRow)
    .map((row) => [row.sheet, row.row, row.roomOptionId, row.collaboratorId, row.priceCents]);
  return crc32(JSON.stringify(values));
}
