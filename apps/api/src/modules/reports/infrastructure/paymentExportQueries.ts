import { addDaysToDate, getLocalDate } from "@rueda/shared/rules/eventTime";
import { calculateIncludedVat } from "@rueda/shared/rules/payments";
import type { AccountingPeriod } from "@rueda/shared/schemas/exports";
import { and, eq, inArray, isNull, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { sortBy } from "es-toolkit";

import type { Executor } from "../../../database/connection.ts";
import { users } from "../../accounts/index.ts";
import { bookings, formatBookingReference } from "../../bookings/index.ts";
import { events } from "../../events/index.ts";
import { formatReceiptNo, payments, receipts, refunds } from "../../payments/index.ts";

const bookingColumns = {
  serialNumber: bookings.serialNumber,
  eventName: events.name,
  timeZone: events.timeZone
};

/** Succeeded and voided payments. An opening balance has no receipt. */
async function listSettledRows(executor: Executor, condition: SQL) {
  const rows = await executor
    .select({
      ...bookingColumns,
      recordedAt: sql`coalesce(${receipts.issuedAt}, ${payments.createdAt})`.mapWith(payments.createdAt),
      receivedDate: payments.receivedDate,
      receiptNumber: receipts.number,
      name: sql<string>`coalesce(${receipts.payerName}, ${users.name})`,
      beneficiaryName: receipts.beneficiaryName,
      state: payments.state,
      method: payments.method,
      collaboratorName: receipts.collectorName,
      amount: payments.amountCents,
      vatPercent: receipts.vatPercent,
      note: sql<string | null>`coalesce(${payments.voidNote}, ${payments.note})`
    })
    .from(payments)
    .innerJoin(bookings, eq(bookings.id, payments.bookingId))
    .innerJoin(events, eq(events.id, bookings.eventId))
    .innerJoin(users, eq(users.id, payments.payerId))
    .leftJoin(receipts, eq(receipts.paymentId, payments.id))
    .where(and(inArray(payments.state, ["succeeded", "voided"]), condition))
    .orderBy(receipts.number, bookings.serialNumber);
  return rows.map((row) => {
    const netAmount = row.state === "voided" ? 0 : row.amount;
    return {
      ...row,
      netAmount,
      receiptNo: row.receiptNumber === null ? null : formatReceiptNo(row.receiptNumber),
      vat: row.vatPercent === null ? null : calculateIncludedVat(netAmount, row.vatPercent)
    };
  });
}

const emptyPaymentCells = {
  receivedDate: null,
  receiptNo: null,
  collaboratorName: null,
  beneficiaryName: null,
  vatPercent: null,
  vat: null
};

async function listRefundRows(executor: Executor, condition: SQL) {
  const rows = await executor
    .select({
      ...bookingColumns,
      recordedAt: refunds.createdAt,
      name: users.name,
      state: refunds.kind,
      method: refunds.method,
      amount: refunds.amountCents,
      note: refunds.note
    })
    .from(refunds)
    .innerJoin(bookings, eq(bookings.id, refunds.bookingId))
    .innerJoin(events, eq(events.id, bookings.eventId))
    .innerJoin(users, eq(users.id, refunds.holderId))
    .where(and(isNull(refunds.voidedAt), condition));
  // A retained amount is already counted by the payment that brought it in.
  return rows.map((row) => ({
    ...row,
    ...emptyPaymentCells,
    netAmount: row.state === "refund" ? -row.amount : 0
  }));
}

async function listEntryRows(executor: Executor, paymentCondition: SQL, refundCondition: SQL) {
  const rows = [
    ...(await listSettledRows(executor, paymentCondition)),
    ...(await listRefundRows(executor, refundCondition))
  ];
  return rows.map((row) => ({
    ...row,
    reference: formatBookingReference(row.serialNumber),
    valueDate: row.receivedDate ?? getLocalDate(new Date(row.recordedAt), row.timeZone)
  }));
}

/** Payments and refund entries, oldest first. `netAmount` sums to the dashboard's `collectedCents`. */
export async function listPaymentRows(executor: Executor, eventId: string) {
  const isOfEvent = eq(bookings.eventId, eventId);
  return sortBy(await listEntryRows(executor, isOfEvent, isOfEvent), ["recordedAt"]);
}

export type AccountingRow = Awaited<ReturnType<typeof listAccountingRows>>[number];

/** The entries of all events whose `valueDate` is in the period, oldest first. */
export async function listAccountingRows(executor: Executor, { startDate, endDate }: AccountingPeriod) {
  // PostgreSQL does not know every zone name that `Intl` accepts, so it selects a wider period.
  const isNearPeriod = (time: SQLWrapper) =>
    sql`${time}::date between ${addDaysToDate(startDate, -2)} and ${addDaysToDate(endDate, 2)}`;
  const paymentTime = sql`coalesce(${payments.receivedDate}, ${receipts.issuedAt}, ${payments.createdAt})`;

  const rows = await listEntryRows(executor, isNearPeriod(paymentTime), isNearPeriod(refunds.createdAt));
  return sortBy(
    rows.filter(({ valueDate }) => startDate <= valueDate && valueDate <= endDate),
    ["valueDate", "recordedAt"]
  );
}
