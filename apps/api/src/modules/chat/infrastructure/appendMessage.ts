import type { Message } from "@rueda/shared/schemas/chat";
import { subSeconds } from "date-fns/subSeconds";
import { and, eq, getTableColumns, isNull, sql } from "drizzle-orm";
import { mapValues } from "es-toolkit";

import { prepareQuery, type Executor } from "../../../database/connection.ts";
import { buildNotifyCall } from "../../../realtime/signals.ts";
import { users } from "../../accounts/index.ts";
import { SEND_LIMIT } from "../domain/sendLimit.ts";
import { channelChangedSignal } from "./signals.ts";
import { channelCounters, messages, sendHistories } from "./tables.ts";

/** Leaves room for the envelope within the 8,000 bytes that NOTIFY allows. */
const MAX_INLINE_MESSAGE_BYTES = 7_000;

/** It includes every column of `messages`, so a new column is a type error until the caller supplies it. */
export type UnnumberedMessage = Omit<Message & typeof messages.$inferSelect, "sequence" | "revision">;

const { placeholder } = sql;

/** Returns no row for a sender who is deleted or at the send limit. It locks the sender before the channel, as account deletion does. */
function buildSendHistoryUpsert(executor: Executor) {
  const { sendTimes } = sendHistories;
  const sentAt = placeholder("sentAt");
  const sender = executor
    .select({ userId: users.id, sendTimes: sql`array[${sentAt}::timestamptz]`.as("send_times") })
    .from(users)
    .where(and(eq(users.id, placeholder("senderId")), isNull(users.deletedAt)))
    .for("share");
  const isAtLimit = sql`${sendTimes}[${SEND_LIMIT.messageCount}] between ${placeholder("windowStart")} and ${sentAt}`;

  return executor
    .insert(sendHistories)
    .select(sender)
    .onConflictDoUpdate({
      target: sendHistories.userId,
      set: { sendTimes: sql`(excluded.send_times || ${sendTimes})[1:${SEND_LIMIT.messageCount}]` },
      setWhere: sql`${placeholder("isFromStaff")} or (${isAtLimit}) is not true`
    })
    .returning();
}

const insertAndNotify = prepareQuery("append_message", (executor) => {
  const acceptedSend = executor.$with("accepted_send").as(buildSendHistoryUpsert(executor));

  const firstNumbers = { sequence: sql`1`.as("sequence"), revision: sql`1`.as("revision") };
  const counter = executor.$with("counter").as(
    executor
      .insert(channelCounters)
      .select(
        executor
          .select({ channel: sql`${placeholder("channel")}`.as("channel"), ...firstNumbers })
          .from(acceptedSend)
      )
      .onConflictDoUpdate({
        target: channelCounters.channel,
        set: {
          sequence: sql`${channelCounters.sequence} + 1`,
          revision: sql`${channelCounters.revision} + 1`
        }
      })
      .returning()
  );

  const values = mapValues(getTableColumns(messages), (_column, name) => sql`${placeholder(name)}`.as(name));
  const inserted = executor.$with("inserted").as(
    executor
      .insert(messages)
      .select(
        executor.select({ ...values, sequence: counter.sequence, revision: counter.revision }).from(counter)
      )
      .returning()
  );

  const { channel, sequence, revision } = inserted;
  const message = sql`${placeholder("inlineJson")}::jsonb || jsonb_build_object('sequence', ${sequence}, 'revision', ${revision})`;
  const payload = sql`jsonb_build_object('channel', ${channel}, 'revision', ${revision}, 'message', ${message})`;

  return executor
    .with(acceptedSend, counter, inserted)
    .select({ sequence, revision, notification: buildNotifyCall(channelChangedSignal, payload) })
    .from(inserted);
});

/**
 * Counts, numbers, stores and signals a message in one statement: a transaction would hold the channel's lock
 * for three more round trips. Returns undefined when the sender is deleted or at the send limit.
 */
export async function appendMessage(
  executor: Executor,
  message: UnnumberedMessage
): Promise<Message | undefined> {
  const json = JSON.stringify(message);
  const [row] = await insertAndNotify(executor).execute({
    ...message,
    inlineJson: Buffer.byteLength(json) <= MAX_INLINE_MESSAGE_BYTES ? json : null,
    windowStart: subSeconds(message.sentAt, SEND_LIMIT.windowSeconds).toISOString()
  });
  return row && { ...message, sequence: row.sequence, revision: row.revision };
}
