import { eq } from "drizzle-orm";

import type { Executor, Transaction } from "../../../database/connection.ts";
import { accessLinks } from "./tables.ts";

type AccessLinkRow = typeof accessLinks.$inferSelect;

/** Replaces the booking's previous link. */
export async function saveAccessLink(transaction: Transaction, link: AccessLinkRow): Promise<void> {
  await transaction
    .insert(accessLinks)
    .values(link)
    .onConflictDoUpdate({ target: accessLinks.bookingId, set: link });
}

export async function findAccessLink(
  executor: Executor,
  bookingId: string
): Promise<AccessLinkRow | undefined> {
  const [link] = await executor.select().from(accessLinks).where(eq(accessLinks.bookingId, bookingId));
  return link;
}

/** Returns false when the booking had no link. */
export async function deleteAccessLink(transaction: Transaction, bookingId: string): Promise<boolean> {
  const { rowCount } = await transaction.delete(accessLinks).where(eq(accessLinks.bookingId, bookingId));
  return rowCount === 1;
}

export async function findAccessLinkByCodeHash(
  executor: Executor,
  codeHash: string
): Promise<AccessLinkRow | undefined> {
  const [link] = await executor.select().from(accessLinks).where(eq(accessLinks.codeHash, codeHash));
  return link;
}
