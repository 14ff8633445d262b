import type { CashAccount } from "@rueda/shared/schemas/cashLedger";
import { and, eq, inArray, isNotNull, isNull, sql } from "drizzle-orm";

import { sumIntegers } from "../../../database/aggregates.ts";
import type { Executor } from "../../../database/connection.ts";
import { publicProfileColumns, users } from "../../accounts/index.ts";
import { bookings } from "../../bookings/index.ts";
import { cashHandovers, payments } from "./tables.ts";

/** A column for a query on `bookings`: the sum of the booking's valid opening balances. */
export const openingBalanceCentsColumn = sql`(
  select coalesce(sum(opening.amount_cents), 0) from ${payments} opening
  where opening.booking_id = ${bookings}.id and opening.method = 'opening_balance' and opening.state = 'succeeded'
)`.mapWith(Number);

/** Everyone who has collected money for the event, whether or not they are still assigned to it. */
export async function listCollectorIds(executor: Executor, eventId: string): Promise<string[]> {
  const rows = await executor
    .selectDistinct({ userId: payments.collectedBy })
    .from(payments)
    .innerJoin(bookings, eq(bookings.id, payments.bookingId))
    .where(eq(bookings.eventId, eventId));
  return rows.flatMap((row) => row.userId ?? []);
}

/** The money that each collaborator's codes have brought in, at the rate that each booking copied from its code. */
export function listCommissions(executor: Executor, eventId: string) {
  const referredCents = sql`greatest(${bookings.paidCents} - ${bookings.refundedCents} - ${openingBalanceCentsColumn}, 0)`;
  return executor
    .select({
      referrerId: sql<string>`${bookings.referrerId}`,
      referredCents: sumIntegers(referredCents),
      commissionCents:
        sql`round(sum(${referredCents} * ${bookings.commissionPercent}::numeric) / 100)`.mapWith(Number)
    })
    .from(bookings)
    .where(and(eq(bookings.eventId, eventId), isNotNull(bookings.referrerId)))
    .groupBy(bookings.referrerId);
}

/** Ordered by name. */
export async function listCashAccounts(
  executor: Executor,
  eventId: string,
  userIds: string[]
): Promise<CashAccount[]> {
  const collections = await executor
    .select({
      userId: payments.collectedBy,
      collectedCents: sumIntegers(payments.amountCents),
      voidedCents: sumIntegers(payments.amountCents, eq(payments.state, "voided"))
    })
    .from(payments)
    .innerJoin(bookings, eq(bookings.id, payments.bookingId))
    .where(and(eq(bookings.eventId, eventId), inArray(payments.collectedBy, userIds)))
    .groupBy(payments.collectedBy);
  const collectionsByUserId = new Map(collections.map((row) => [row.userId, row]));
  const commissions = await listCommissions(executor, eventId);
  const commissionsByUserId = new Map(commissions.map((row) => [row.referrerId, row]));

  const rows = await executor
    .select({
      collaborator: publicProfileColumns,
      handedOverCents: sumIntegers(cashHandovers.amountCents, isNull(cashHandovers.voidedAt))
    })
    .from(users)
    .leftJoin(
      cashHandovers,
      and(eq(cashHandovers.eventId, eventId), eq(cashHandovers.collaboratorId, users.id))
    )
    .where(inArray(users.id, userIds))
    .groupBy(users.id)
    .orderBy(users.name);

  return rows.map((row) => {
    const { collectedCents = 0, voidedCents = 0 } = collectionsByUserId.get(row.collaborator.id) ?? {};
    const { referredCents = 0, commissionCents = 0 } = commissionsByUserId.get(row.collaborator.id) ?? {};
    return {
      ...row,
      referredCents,
      commissionCents,
      collectedCents,
      voidedCents,
      heldCents: collectedCents - voidedCents - row.handedOverCents
    };
  });
}
