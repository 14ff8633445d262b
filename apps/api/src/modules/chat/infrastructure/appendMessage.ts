import type { Message } from "@rueda/shared/schemas/chat";
import { sql } from "drizzle-orm";

import { AppError } from "../../../appError.ts";
import { prepareQuery, type Executor } from "../../../database/connection.ts";
import { NOTIFY_CHANNEL } from "../../../realtime/signals.ts";
import { channelChangedSignal } from "./signals.ts";

/** Leaves room for the envelope within the 8,000 bytes that NOTIFY allows. */
const MAX_INLINE_MESSAGE_BYTES = 7_000;

export type UnnumberedMessage = Omit<Message, "sequence" | "revision">;

const { placeholder } = sql;

const insertAndNotify = prepareQuery("append_message", (executor) => {
  const numberColumns = {
    sequence: sql<number>`sequence`.as("sequence"),
    revision: sql<number>`revision`.as("revision")
  };

  // The sender is locked before the counter, in the same order as in account deletion.
  const counter = executor.$with("counter", numberColumns).as(sql`
    insert into channel_counters (channel, sequence, revision)
    select ${placeholder("channel")}, 1, 1 from users
    where id = ${placeholder("senderId")} and deleted_at is null for key share
    on conflict (channel) do update
    set sequence = channel_counters.sequence + 1, revision = channel_counters.revision + 1
    returning *`);

  const inserted = executor.$with("inserted", numberColumns).as(sql`
    insert into messages (id, channel, sequence, revision, sender_id, text, photo_url, photo_aspect_ratio, reply_to_id, sent_at)
    select ${placeholder("id")}, channel, sequence, revision, ${placeholder("senderId")}, ${placeholder("text")},
      ${placeholder("photoUrl")}, ${placeholder("photoAspectRatio")}, ${placeholder("replyToId")}, ${placeholder("sentAt")}
    from counter
    returning channel, sequence, revision`);

  const signal = sql`jsonb_build_object('name', ${channelChangedSignal.name}::text, 'payload', jsonb_build_object(
    'channel', channel,
    'revision', revision,
    'message', ${placeholder("inlineJson")}::jsonb || jsonb_build_object('sequence', sequence, 'revision', revision)))`;

  return executor
    .with(counter, inserted)
    .select({ ...numberColumns, notification: sql`pg_notify(${NOTIFY_CHANNEL}, ${signal}::text)` })
    .from(inserted);
});

/** Numbers, stores and signals a message in one statement, so no round trip happens under the counter's lock. */
export async function appendMessage(executor: Executor, message: UnnumberedMessage): Promise<Message> {
  const json = JSON.stringify(message);
  const inlineJson = Buffer.byteLength(json) <= MAX_INLINE_MESSAGE_BYTES ? json : null;
  const [row] = await insertAndNotify(executor).execute({ ...message, inlineJson });
  if (!row) throw new AppError("UNAUTHENTICATED", `the account of user ${message.senderId} is deleted`);
  return { ...message, sequence: row.sequence, revision: row.revision };
}
