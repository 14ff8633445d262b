import type { CashAccount } from "@rueda/shared/schemas/cashLedger";
import { and, eq, inArray, isNull } from "drizzle-orm";

import { sumIntegers } from "../../../database/aggregates.ts";
import type { Executor } from "../../../database/connection.ts";
import { publicProfileColumns, users } from "../../accounts/index.ts";
import { bookings } from "../../bookings/index.ts";
import { cashHandovers, payments } from "./tables.ts";

/** Everyone who has recorded cash for the event, whether or not they are still assigned to it. */
export async function listCollectorIds(executor: Executor, eventId: string): Promise<string[]> {
  const rows = await executor
    .selectDistinct({ userId: payments.collectedBy })
    .from(payments)
    .innerJoin(bookings, eq(bookings.id, payments.bookingId))
    .where(and(eq(bookings.eventId, eventId), eq(payments.method, "cash")));
  return rows.flatMap((row) => row.userId ?? []);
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
    return {
      ...row,
      collectedCents,
      voidedCents,
      heldCents: collectedCents - voidedCents - row.handedOverCents
    };
  });
}
