import { hash, randomUUID } from "node:crypto";

import type { User } from "@rueda/shared/schemas/accounts";
import type {
  BookingImportOptions,
  BookingImportPreview,
  BookingImportQuery,
  FileValue,
  ImportedBooking
} from "@rueda/shared/schemas/bookingImport";
import { pick } from "es-toolkit";

import { AppError } from "../../../appError.ts";
import { runTransaction, type Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireExpectedVersion } from "../../../preconditions.ts";
import { bookAttendees } from "../../bookingWorkflows/index.ts";
import {
  addCurrentPrice,
  createRoomFullError,
  listCollaborators,
  listRoomOptions,
  requireEvent
} from "../../events/index.ts";
import { recordOpeningBalances } from "../../payments/index.ts";
import { insertRoommateGroups } from "../../roomAssignments/index.ts";
import { requireValidTable } from "../../tableImport/index.ts";
import type { BookingFile } from "../domain/parseBookingRows.ts";
import {
  calculatePlanVersion,
  isNewRow,
  listRooms,
  listShortages,
  planBookingImport,
  type PlannedRow
} from "../domain/planBookingImport.ts";
import {
  insertImportedRows,
  listKnownBookings,
  lockEventImports
} from "../infrastructure/importedRowRepository.ts";
import { findMappings, saveMappings } from "../infrastructure/mappingRepository.ts";
import parseBookingsTask from "./parseBookingsTask.ts";

type PreviewInput = BookingImportOptions & { eventId: string; content: Buffer };
type ImportInput = PreviewInput & BookingImportQuery & { user: User };

async function parseBookingFile({ database, worker, clock }: Dependencies, input: PreviewInput) {
  const event = await requireEvent(database, input.eventId);
  const optionRows = await listRoomOptions(database, [event.id]);
  const roomOptions = optionRows.map((option) => addCurrentPrice(option, event, clock.now()));
  const storedMappings = await findMappings(database, event.id);
  const mappings = {
    eventId: event.id,
    optionMapping: { ...storedMappings?.optionMapping, ...input.optionMapping },
    collaboratorMapping: { ...storedMappings?.collaboratorMapping, ...input.collaboratorMapping }
  };
  const file = await worker.runTask(parseBookingsTask, {
    ...pick(input, ["content", "columnMapping"]),
    ...mappings,
    roomOptions,
    collaborators: await listCollaborators(database, event.id)
  });
  return { file, roomOptions, mappings };
}

export async function previewBookingImport(
  dependencies: Dependencies,
  input: PreviewInput
): Promise<BookingImportPreview> {
  const { file, roomOptions } = await parseBookingFile(dependencies, input);
  const knownBookings = await listKnownBookings(dependencies.database, input.eventId);
  const rows = planBookingImport(file.items, knownBookings, input.rowDecisions);
  return {
    ...pick(file, ["table", "optionValues", "collaboratorValues"]),
    rows,
    shortages: listShortages(rows, roomOptions),
    version: calculatePlanVersion(rows)
  };
}

function requireMappedValues({ optionValues, collaboratorValues }: BookingFile): void {
  const listUnmappedKeys = (values: FileValue[]) =>
    values.filter((value) => !value.isMapped).map((value) => value.key);
  const details = {
    options: listUnmappedKeys(optionValues),
    collaborators: listUnmappedKeys(collaboratorValues)
  };
  if (details.options.length === 0 && details.collaborators.length === 0) return;
  const message = `optionMapping or collaboratorMapping lacks the keys ${JSON.stringify(details)}`;
  throw new AppError("IMPORT_VALUES_UNMAPPED", message, details);
}

/** Books the new rows, and returns every row with its `bookingId`. */
async function storeRows(
  transaction: Transaction,
  dependencies: Dependencies,
  { user, eventId, content }: ImportInput,
  plannedRows: PlannedRow[]
): Promise<PlannedRow[]> {
  const rows = plannedRows.map((row) => ({ ...row, bookingId: row.bookingId ?? randomUUID() }));
  const newRows = rows.filter(isNewRow);
  const importId = randomUUID();

  // This runs before the bed counters are locked, so that buyers do not wait for it.
  async function storeRelatedRecords() {
    const bookedRows = rows.filter((row) => row.state !== "skipped");
    await insertImportedRows(
      transaction,
      bookedRows.map((row) => ({ ...row, importId }))
    );
    await recordOpeningBalances(transaction, dependencies, {
      recordedBy: user.id,
      balances: newRows.map(({ bookingId, paidCents }) => ({ bookingId, amountCents: paidCents }))
    });
    const rooms = listRooms(newRows).map((room) => room.map((row) => row.bookingId));
    await insertRoommateGroups(transaction, eventId, rooms);
  }

  const entries = newRows.map((row) => ({
    id: row.bookingId,
    attendee: pick(row, ["name", "phone", "email", "city"]),
    roomOptionId: row.roomOptionId,
    extras: [],
    roommateName: row.roommateName ?? undefined,
    agreedPriceCents: row.priceCents,
    collaboratorId: row.collaboratorId ?? undefined,
    staffNote: row.note ?? undefined
  }));
  const requestHash = hash("sha256", content, "base64url");
  await bookAttendees(
    transaction,
    dependencies,
    { booker: user, eventId, origin: "import", requestHash, method: "cash", instalmentCount: 1, entries },
    storeRelatedRecords
  );
  return rows.map((row) => (row.state === "skipped" ? { ...row, bookingId: null } : row));
}

/** Books every new row of the file or none. It never changes an existing booking. */
export async function importBookings(
  dependencies: Dependencies,
  input: ImportInput
): Promise<ImportedBooking[]> {
  const { eventId, dryRun, rowDecisions, expectedVersion } = input;
  const { file, roomOptions, mappings } = await parseBookingFile(dependencies, input);
  requireValidTable(file.table);
  requireMappedValues(file);

  return runTransaction(dependencies.database, async (transaction) => {
    await lockEventImports(transaction, eventId);
    const rows = planBookingImport(file.items, await listKnownBookings(transaction, eventId), rowDecisions);
    // The retry after a lost response changes nothing, and succeeds.
    if (!rows.some(isNewRow)) return rows;

    requireExpectedVersion(calculatePlanVersion(rows), expectedVersion);
    const [shortage] = listShortages(rows, roomOptions);
    if (shortage) throw createRoomFullError(shortage.roomOptionId);
    if (dryRun) return rows;

    await saveMappings(transaction, mappings);
    return storeRows(transaction, dependencies, input, rows);
  });
}
