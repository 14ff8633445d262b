import { and, between, count, eq, exists, isNull, sql } from "drizzle-orm";

import { prepareQuery, type Executor, type Transaction } from "../../../database/connection.ts";
import { getSingleRow } from "../../../database/rows.ts";
import { chatMutes, messages } from "./tables.ts";

const { placeholder } = sql;

const selectSendState = prepareQuery("select_send_state", (executor) => {
  const storedMessage = executor
    .select()
    .from(messages)
    .where(eq(messages.id, placeholder("messageId")));
  const mute = executor
    .select()
    .from(chatMutes)
    .where(and(eq(chatMutes.userId, placeholder("senderId")), eq(chatMutes.eventId, placeholder("eventId"))));
  return executor
    .select({
      isStored: exists(storedMessage).mapWith(Boolean),
      isMuted: exists(mute).mapWith(Boolean),
      recentMessageCount: count()
    })
    .from(messages)
    .where(
      and(
        eq(messages.senderId, placeholder("senderId")),
        between(messages.sentAt, placeholder("windowStart"), placeholder("now"))
      )
    );
});

/** Reads what decides whether a member's send is a repeat, refused or accepted. */
export async function getSendState(
  executor: Executor,
  parameters: Record<"messageId" | "senderId" | "eventId" | "windowStart" | "now", string>
) {
  return getSingleRow(await selectSendState(executor).execute(parameters));
}

export function listUserMessages(executor: Executor, senderId: string) {
  return executor
    .select({ id: messages.id, channel: messages.channel })
    .from(messages)
    .where(and(eq(messages.senderId, senderId), isNull(messages.deletedAt)))
    .orderBy(messages.channel, messages.sequence);
}

export async function listPhotoChannels(executor: Executor, photoUrl: string): Promise<string[]> {
  const rows = await executor
    .selectDistinct({ channel: messages.channel })
    .from(messages)
    .where(eq(messages.photoUrl, photoUrl));
  return rows.map((row) => row.channel);
}

/** Waits for a deletion that is in progress. */
export async function isMessageDeleted(executor: Executor, messageId: string): Promise<boolean> {
  const rows = await executor
    .select({ deletedAt: messages.deletedAt })
    .from(messages)
    .where(eq(messages.id, messageId))
    .for("share");
  return getSingleRow(rows).deletedAt !== null;
}

/** The messages receive consecutive revisions that end at `lastRevision`. */
export async function clearMessages(
  transaction: Transaction,
  { messageIds, lastRevision, now }: { messageIds: string[]; lastRevision: number; now: Date }
): Promise<void> {
  await transaction
    .update(messages)
    .set({
      text: null,
      photoUrl: null,
      photoAspectRatio: null,
      replyToId: null,
      deletedAt: now.toISOString(),
      revision: sql`${lastRevision - messageIds.length} + cleared.ordinality`
    })
    .from(sql`unnest(${sql.param(messageIds)}::uuid[]) with ordinality as cleared (id)`)
    .where(sql`${messages.id} = cleared.id`);
}
