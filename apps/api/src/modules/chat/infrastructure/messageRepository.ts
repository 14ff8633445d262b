import { and, eq, exists, isNull, sql } from "drizzle-orm";

import { prepareQuery, type Executor, type Transaction } from "../../../database/connection.ts";
import { getSingleRow } from "../../../database/rows.ts";
import { users } from "../../accounts/index.ts";
import { chatMutes, messages, sendHistories } from "./tables.ts";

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
      isMuted: exists(mute).mapWith(Boolean)
    })
    .from(users)
    .where(eq(users.id, placeholder("senderId")));
});

/** Reads whether a send is a repeat and whether its sender is muted. */
export async function getSendState(
  executor: Executor,
  parameters: Record<"messageId" | "senderId" | "eventId", string>
) {
  return getSingleRow(await selectSendState(executor).execute(parameters));
}

export async function deleteSendHistory(executor: Executor, userId: string): Promise<void> {
  await executor.delete(sendHistories).where(eq(sendHistories.userId, userId));
}

export function listUserMessages(executor: Executor, senderId: string) {
  return executor
    .select({ id: messages.id, channel: messages.channel })
    .from(messages)
    .where(and(eq(messages.senderId, senderId), isNull(messages.deletedAt)))
    .orderBy(messages.channel, messages.sequence);
}

const selectPhotoChannels = prepareQuery("select_photo_channels", (executor) =>
  executor
    .selectDistinct({ channel: messages.channel })
    .from(messages)
    .where(eq(messages.photoUrl, sql.placeholder("photoUrl")))
);

export async function listPhotoChannels(executor: Executor, photoUrl: string): Promise<string[]> {
  const rows = await selectPhotoChannels(executor).execute({ photoUrl });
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

/** Waits for the reports that are being inserted, and blocks new ones until the commit. */
export async function lockMessages(transaction: Transaction, messageIds: string[]): Promise<void> {
  await transaction
    .select({ id: messages.id })
    .from(messages)
    .where(sql`${messages.id} = any(${sql.param(messageIds)})`)
    .for("no key update");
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
