import type { Transfer } from "@rueda/shared/schemas/bookingTransfers";
import type { PageQuery } from "@rueda/shared/schemas/fields";
import { and, desc, eq, getTableColumns, inArray, or, sql, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import { createNotFoundError } from "../../../appError.ts";
import type { Executor, Transaction } from "../../../database/connection.ts";
import { buildPage, isBeforeCursor, type Page } from "../../../database/paging.ts";
import { users } from "../../accounts/index.ts";
import { bookings } from "../../bookings/index.ts";
import { events, roomOptions } from "../../events/index.ts";
import { openTransferStates } from "../domain/transferRules.ts";
import { bookingTransfers } from "./tables.ts";

type TransferRow = typeof bookingTransfers.$inferSelect;
export type StoredTransfer = Transfer & TransferRow;

const senders = alias(users, "senders");
const recipients = alias(users, "recipients");
const isOpen = inArray(bookingTransfers.state, openTransferStates);

function involvesUser(userId: string) {
  return or(eq(bookingTransfers.fromUserId, userId), eq(bookingTransfers.toUserId, userId));
}

function selectTransfers(executor: Executor, condition: SQL | undefined) {
  return executor
    .select({
      ...getTableColumns(bookingTransfers),
      eventId: events.id,
      eventName: events.name,
      conditions: events.conditions,
      roomType: bookings.roomType,
      roomOptionName: roomOptions.name,
      outstandingCents: bookings.outstandingCents,
      refundDueCents: bookings.refundDueCents,
      fromName: senders.name,
      toEmail: recipients.email,
      toName: sql<
        string | null
      >`case when ${bookingTransfers.state} in ('accepted', 'approved') then ${recipients.name} end`
    })
    .from(bookingTransfers)
    .innerJoin(bookings, eq(bookings.id, bookingTransfers.bookingId))
    .innerJoin(events, eq(events.id, bookings.eventId))
    .innerJoin(roomOptions, eq(roomOptions.id, bookings.roomOptionId))
    .innerJoin(senders, eq(senders.id, bookingTransfers.fromUserId))
    .innerJoin(recipients, eq(recipients.id, bookingTransfers.toUserId))
    .where(condition)
    .orderBy(desc(bookingTransfers.serialNumber));
}

export async function findTransfer(
  executor: Executor,
  transferId: string
): Promise<StoredTransfer | undefined> {
  const [transfer] = await selectTransfers(executor, eq(bookingTransfers.id, transferId));
  return transfer;
}

export async function requireTransfer(executor: Executor, transferId: string): Promise<StoredTransfer> {
  const transfer = await findTransfer(executor, transferId);
  if (!transfer) throw createNotFoundError("transfer", transferId);
  return transfer;
}

/** The user's open transfers, and the approved ones that the user sent, whose receipts the user keeps. */
export function listUserTransfers(executor: Executor, userId: string): Promise<Transfer[]> {
  const isSentAndApproved = and(
    eq(bookingTransfers.fromUserId, userId),
    eq(bookingTransfers.state, "approved")
  );
  return selectTransfers(executor, or(and(isOpen, involvesUser(userId)), isSentAndApproved));
}

export async function listOpenEventTransfers(
  executor: Executor,
  eventId: string,
  pageQuery: PageQuery
): Promise<Page<Transfer>> {
  const rows = await selectTransfers(
    executor,
    and(isOpen, eq(bookings.eventId, eventId), isBeforeCursor(bookingTransfers.serialNumber, pageQuery))
  ).limit(pageQuery.limit + 1);
  return buildPage(rows, pageQuery, (row) => row.serialNumber);
}

/** Returns false when the booking already has an open transfer. */
export async function insertTransfer(
  transaction: Transaction,
  values: typeof bookingTransfers.$inferInsert
): Promise<boolean> {
  const { rowCount } = await transaction.insert(bookingTransfers).values(values).onConflictDoNothing();
  return rowCount === 1;
}

/** Returns false when the transfer is no longer open. */
export async function updateOpenTransfer(
  transaction: Transaction,
  transferId: string,
  changes: Pick<TransferRow, "state"> & Partial<TransferRow>
): Promise<boolean> {
  const { rowCount } = await transaction
    .update(bookingTransfers)
    .set(changes)
    .where(and(isOpen, eq(bookingTransfers.id, transferId)));
  return rowCount === 1;
}

export function listOpenBookingTransfers(executor: Executor, bookingId: string): Promise<Transfer[]> {
  return selectTransfers(executor, and(isOpen, eq(bookingTransfers.bookingId, bookingId)));
}

export function listOpenUserTransfers(executor: Executor, userId: string): Promise<Transfer[]> {
  return selectTransfers(executor, and(isOpen, involvesUser(userId)));
}
