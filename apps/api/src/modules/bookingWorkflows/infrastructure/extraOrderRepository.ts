import { eq } from "drizzle-orm";

import type { Transaction } from "../../../database/connection.ts";
import { extraOrders } from "./tables.ts";

type ExtraOrder = typeof extraOrders.$inferSelect;

/** Inserts `order`, or returns the earlier order that has its `id`. */
export async function insertOrFindExtraOrder(
  transaction: Transaction,
  order: ExtraOrder
): Promise<ExtraOrder | undefined> {
  const { rowCount } = await transaction.insert(extraOrders).values(order).onConflictDoNothing();
  if (rowCount === 1) return undefined;
  const [earlierOrder] = await transaction.select().from(extraOrders).where(eq(extraOrders.id, order.id));
  return earlierOrder;
}
