import { and, eq, isNull } from "drizzle-orm";
import { sortBy } from "es-toolkit";

import type { Executor } from "../../../database/connection.ts";
import { users } from "../../accounts/index.ts";
import { bookings, formatBookingReference } from "../../bookings/index.ts";
import { formatReceiptNo, payments, receipts, refunds } from "../../payments/index.ts";

async function listReceiptRows(executor: Executor, eventId: string) {
  const rows = await executor
    .select({
      recordedAt: receipts.issuedAt,
      receiptNumber: receipts.number,
      reference: receipts.bookingReference,
      name: receipts.payerName,
      state: payments.state,
      method: payments.method,
      collaboratorName: receipts.collectorName,
      amount: payments.amountCents,
      note: payments.voidNote
    })
    .from(receipts)
    .innerJoin(payments, eq(payments.id, receipts.paymentId))
    .innerJoin(bookings, eq(bookings.id, payments.bookingId))
    .where(eq(bookings.eventId, eventId))
    .orderBy(receipts.number);
  return rows.map((row) => ({
    ...row,
    receiptNo: formatReceiptNo(row.receiptNumber),
    netAmount: row.state === "voided" ? 0 : row.amount
  }));
}

async function listRefundRows(executor: Executor, eventId: string) {
  const rows = await executor
    .select({
      recordedAt: refunds.createdAt,
      serialNumber: bookings.serialNumber,
      name: users.name,
      state: refunds.kind,
      amount: refunds.amountCents,
      note: refunds.note
    })
    .from(refunds)
    .innerJoin(bookings, eq(bookings.id, refunds.bookingId))
    .innerJoin(users, eq(users.id, refunds.holderId))
    .where(and(eq(bookings.eventId, eventId), isNull(refunds.voidedAt)));
  return rows.map((row) => ({
    ...row,
    reference: formatBookingReference(row.serialNumber),
    // A retained amount is already counted by the payment that brought it in.
    netAmount: row.state === "refund" ? -row.amount : 0,
    receiptNo: null,
    method: null,
    collaboratorName: null
  }));
}

/** Receipts and refund entries, oldest first. `netAmount` sums to the dashboard's `collectedCents`. */
export async function listPaymentRows(executor: Executor, eventId: string) {
  const rows = [...(await listReceiptRows(executor, eventId)), ...(await listRefundRows(executor, eventId))];
  return sortBy(rows, ["recordedAt"]);
}
