import type { Message } from "@rueda/shared/schemas/chat";
import { and, asc, desc, eq, gt, inArray, lt, sql, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import type { Executor } from "../../../database/connection.ts";
import { users } from "../../accounts/index.ts";
import { buildQuotedMessage } from "../domain/buildQuotedMessage.ts";
import { messages } from "./tables.ts";

const originals = alias(messages, "originals");
const originalSenders = alias(users, "original_senders");

/** A deleted account can retain its name for staff, until its bookings are settled. */
function selectSenderName(sender: typeof users | typeof originalSenders): SQL<string> {
  return sql`case when ${sender.deletedAt} is null then ${sender.name} else '' end`;
}

/** Names and quotes are joined, never copied, so a deletion leaves no trace in other rows. `readBy` is empty. */
async function selectMessages(
  executor: Executor,
  condition: SQL | undefined,
  order: SQL,
  limit: number
): Promise<Message[]> {
  const rows = await executor
    .select({
      message: messages,
      sender: { name: selectSenderName(users), photoUrl: users.photoUrl, role: users.role },
      original: originals,
      originalSenderName: selectSenderName(originalSenders)
    })
    .from(messages)
    .innerJoin(users, eq(users.id, messages.senderId))
    .leftJoin(originals, eq(originals.id, messages.replyToId))
    .leftJoin(originalSenders, eq(originalSenders.id, originals.senderId))
    .where(condition)
    .orderBy(order)
    .limit(limit);

  return rows.map(({ message, sender, original, originalSenderName }) => ({
    ...message,
    senderName: sender.name,
    senderPhotoUrl: sender.photoUrl,
    isFromStaff: sender.role === "staff",
    replyTo: original && buildQuotedMessage({ ...original, senderName: originalSenderName ?? "" }),
    readBy: []
  }));
}

export function listMessagesByIds(executor: Executor, messageIds: string[]): Promise<Message[]> {
  return selectMessages(executor, inArray(messages.id, messageIds), asc(messages.id), messageIds.length);
}

export async function findMessage(executor: Executor, messageId: string): Promise<Message | undefined> {
  const [message] = await listMessagesByIds(executor, [messageId]);
  return message;
}

interface ForwardRange {
  field: "sequence" | "revision";
  after: number;
  limit: number;
}

/** Ascending by `field`. */
export function listMessagesAfter(
  executor: Executor,
  channel: string,
  { field, after, limit }: ForwardRange
): Promise<Message[]> {
  const condition = and(eq(messages.channel, channel), gt(messages[field], after));
  return selectMessages(executor, condition, asc(messages[field]), limit);
}

/** Descending by sequence. Without `sequence`, it starts at the latest message. */
export function listMessagesBefore(
  executor: Executor,
  channel: string,
  { sequence, limit }: { sequence: number | undefined; limit: number }
): Promise<Message[]> {
  const isEarlier = sequence === undefined ? undefined : lt(messages.sequence, sequence);
  return selectMessages(
    executor,
    and(eq(messages.channel, channel), isEarlier),
    desc(messages.sequence),
    limit
  );
}
