import { sql, type SQL } from "drizzle-orm";
import { z } from "zod";

import type { Executor } from "../database/connection.ts";

export const NOTIFY_CHANNEL = "rueda_signals";

/**
 * A notice to every API process, this one included. Its JSON must fit the 8,000 bytes of NOTIFY. Besides
 * identifiers, a payload can hold user data, such as a short chat message or a bus position.
 */
export interface Signal<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
}

export function defineSignal<Payload>(name: string, payloadSchema: z.ZodType<Payload>): Signal<Payload> {
  return { name, payloadSchema };
}

/** The expression that publishes `signal`, for a statement that computes `payloadJson` itself. */
export function buildNotifyCall({ name }: Signal<unknown>, payloadJson: SQL | string): SQL {
  return sql`pg_notify(${NOTIFY_CHANNEL}, json_build_object('name', ${name}::text, 'payload', (${payloadJson})::json)::text)`;
}

/** Inside a transaction, the signal is delivered on commit, in commit order. */
export async function publishSignal<Payload>(
  executor: Executor,
  signal: Signal<Payload>,
  payload: Payload
): Promise<void> {
  await executor.execute(sql`select ${buildNotifyCall(signal, JSON.stringify(payload))}`);
}

export const accessChangedSignal = defineSignal("access_changed", z.object({ userId: z.string() }));

/** Makes every process authenticate the user's sockets and authorize their subscriptions again. */
export function publishAccessChange(executor: Executor, userId: string): Promise<void> {
  return publishSignal(executor, accessChangedSignal, { userId });
}
