import type { ScanOutcome } from "@rueda/shared/schemas/checkIn";
import type { PageQuery } from "@rueda/shared/schemas/fields";
import { and, desc, eq, getTableColumns, isNull, ne, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import { prepareQuery, type Executor, type Transaction } from "../../../database/connection.ts";
import { buildPage, isBeforeCursor } from "../../../database/paging.ts";
import { getSingleRow } from "../../../database/rows.ts";
import { requireSameRequest } from "../../../idempotency.ts";
import { users } from "../../accounts/index.ts";
import { replacedCodes, scans, type ScanRow } from "./tables.ts";

export type ScanIdentity = Pick<ScanRow, "id" | "eventId" | "scannerId" | "tokenHash" | "handover">;
type ScanValues = Pick<ScanRow, "bookingId" | "scannedAt"> & ScanOutcome;

const insertScanQuery = prepareQuery("insert_scan", (executor) =>
  executor
    .insert(scans)
    .values({
      id: sql.placeholder("id"),
      eventId: sql.placeholder("eventId"),
      scannerId: sql.placeholder("scannerId"),
      tokenHash: sql.placeholder("tokenHash"),
      // A bare placeholder would store null as JSON's null.
      handover: sql`${sql.placeholder("handover")}::jsonb`,
      bookingId: sql.placeholder("bookingId"),
      scannedAt: sql.placeholder("scannedAt"),
      result: sql.placeholder("result"),
      reason: sql.placeholder("reason"),
      checkedInAt: sql.placeholder("checkedInAt"),
      admission: sql.placeholder("admission"),
      updatedAt: sql.placeholder("scannedAt")
    })
    .onConflictDoNothing()
);

/** Returns false when `identity.id` is taken. */
export async function insertScan(
  transaction: Transaction,
  identity: ScanIdentity,
  { reason, checkedInAt, ...values }: ScanValues
): Promise<boolean> {
  const { rowCount } = await insertScanQuery(transaction).execute({
    ...identity,
    ...values,
    reason: reason ?? null,
    checkedInAt: checkedInAt ?? null,
    admission: values.result === "valid" ? "admitted" : "refused"
  });
  return rowCount === 1;
}

/** Throws `IDEMPOTENCY_CONFLICT` when the stored scan has another event, scanner, code or handover. */
export async function requireStoredScan(executor: Executor, identity: ScanIdentity): Promise<ScanRow> {
  const scan = getSingleRow(await executor.select().from(scans).where(eq(scans.id, identity.id)));
  requireSameRequest(scan, identity);
  return scan;
}

export async function findScan(executor: Executor, scanId: string): Promise<ScanRow | undefined> {
  const [scan] = await executor.select().from(scans).where(eq(scans.id, scanId));
  return scan;
}

export async function updateScan(
  transaction: Transaction,
  scanId: string,
  changes: Partial<ScanRow>
): Promise<void> {
  await transaction.update(scans).set(changes).where(eq(scans.id, scanId));
}

function isBookingAdmission(bookingId: string) {
  return and(
    eq(scans.bookingId, bookingId),
    isNull(scans.handover),
    eq(scans.admission, "admitted"),
    ne(scans.result, "invalid")
  );
}

/** The scans that admitted someone while the booking granted entry, earliest first. */
export function listAdmissions(executor: Executor, bookingId: string): Promise<ScanRow[]> {
  return executor
    .select()
    .from(scans)
    .where(isBookingAdmission(bookingId))
    .orderBy(scans.scannedAt, scans.serialNumber);
}

/** A duplicate stays in the conflict list. */
export async function undoAdmissions(transaction: Transaction, bookingId: string, now: Date): Promise<void> {
  await transaction
    .update(scans)
    .set({ admission: "undone", updatedAt: now.toISOString() })
    .where(isBookingAdmission(bookingId));
}

export function listLatestScans(executor: Executor, eventId: string, limit: number): Promise<ScanRow[]> {
  return executor
    .select()
    .from(scans)
    .where(eq(scans.eventId, eventId))
    .orderBy(desc(scans.updatedAt))
    .limit(limit);
}

function isEventConflict(eventId: string) {
  return and(eq(scans.eventId, eventId), eq(scans.isConflict, true));
}

export function countConflicts(executor: Executor, eventId: string): Promise<number> {
  return executor.$count(scans, isEventConflict(eventId));
}

const previousHolders = alias(users, "previous_holders");

/** Newest first. */
export async function listConflictingScans(executor: Executor, eventId: string, page: PageQuery) {
  const rows = await executor
    .select({ ...getTableColumns(scans), scannerName: users.name, previousHolderName: previousHolders.name })
    .from(scans)
    .innerJoin(users, eq(users.id, scans.scannerId))
    .leftJoin(replacedCodes, eq(replacedCodes.tokenHash, scans.tokenHash))
    .leftJoin(previousHolders, eq(previousHolders.id, replacedCodes.holderId))
    .where(and(isEventConflict(eventId), isBeforeCursor(scans.serialNumber, page)))
    .orderBy(desc(scans.serialNumber))
    .limit(page.limit + 1);
  return buildPage(rows, page, (row) => row.serialNumber);
}
