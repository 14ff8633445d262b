import { eq, sql } from "drizzle-orm";

import type { Executor, Transaction } from "../../../database/connection.ts";
import { getSingleRow } from "../../../database/rows.ts";
import { channelCounters } from "./tables.ts";

/** Omits a channel that has no message. */
export function listChannelRevisions(executor: Executor, channels: string[]) {
  return executor
    .select({ channel: channelCounters.channel, revision: channelCounters.revision })
    .from(channelCounters)
    .where(sql`${channelCounters.channel} = any(${sql.param(channels)})`);
}

/** Locks the channel and returns the last of `revisionCount` new revision numbers. */
export async function reserveRevisions(
  transaction: Transaction,
  channel: string,
  revisionCount: number
): Promise<number> {
  const rows = await transaction
    .update(channelCounters)
    .set({ revision: sql`${channelCounters.revision} + ${revisionCount}` })
    .where(eq(channelCounters.channel, channel))
    .returning();
  return getSingleRow(rows).revision;
}
