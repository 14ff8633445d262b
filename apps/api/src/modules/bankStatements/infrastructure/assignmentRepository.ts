import { and, eq, getTableColumns, sql } from "drizzle-orm";

import type { Executor, Transaction } from "../../../database/connection.ts";
import { bookings } from "../../bookings/index.ts";
import { payments } from "../../payments/index.ts";
import { creditAssignments } from "./tables.ts";

export type NewAssignment = typeof creditAssignments.$inferInsert;

export async function insertAssignments(
  transaction: Transaction,
  assignments: NewAssignment[]
): Promise<void> {
  await transaction.insert(creditAssignments).values(assignments);
}

/** Removes the links to payments that existed before the credit. The payments stay. */
export async function deleteRecordedAssignments(transaction: Transaction, creditId: string): Promise<void> {
  await transaction
    .delete(creditAssignments)
    .where(and(eq(creditAssignments.creditId, creditId), eq(creditAssignments.isAlreadyRecorded, true)));
}

/** Includes the assignments of voided payments. */
export function listAssignments(executor: Executor, creditIds: string[]) {
  return executor
    .select({
      ...getTableColumns(creditAssignments),
      state: payments.state,
      serialNumber: bookings.serialNumber
    })
    .from(creditAssignments)
    .innerJoin(payments, eq(payments.id, creditAssignments.paymentId))
    .innerJoin(bookings, eq(bookings.id, payments.bookingId))
    .where(sql`${creditAssignments.creditId} = any(${sql.param(creditIds)})`)
    .orderBy(bookings.serialNumber);
}
