import { reportReasons } from "@rueda/shared/schemas/moderation";
import { sql } from "drizzle-orm";
import {
  bigint,
  index,
  integer,
  pgTable,
  primaryKey,
  doublePrecision,
  text,
  uniqueIndex,
  uuid
} from "drizzle-orm/pg-core";

import { identity, instant } from "../../../database/columns.ts";
import { users } from "../../accounts/index.ts";
import { events } from "../../events/index.ts";

const userReference = () =>
  uuid()
    .notNull()
    .references(() => users.id);
const eventReference = () =>
  uuid()
    .notNull()
    .references(() => events.id);

/** Writers queue on their channel's row, so both numbers commit in order and without gaps. */
export const channelCounters = pgTable("channel_counters", {
  channel: text().primaryKey(),
  sequence: integer().notNull(),
  revision: integer().notNull()
});

export const messages = pgTable(
  "messages",
  {
    id: uuid().primaryKey(),
    channel: text().notNull(),
    sequence: integer().notNull(),
    revision: integer().notNull(),
    senderId: userReference(),
    text: text(),
    photoUrl: text(),
    photoAspectRatio: doublePrecision(),
    replyToId: uuid(),
    sentAt: instant().notNull(),
    deletedAt: instant()
  },
  (table) => [
    uniqueIndex().on(table.channel, table.sequence),
    index().on(table.channel, table.revision),
    index().on(table.senderId, table.sentAt),
    index()
      .on(table.photoUrl)
      .where(sql`${table.photoUrl} is not null`)
  ]
);

/** The send limit's state. An account's sends queue on its row, whatever their socket or process. */
export const sendHistories = pgTable("send_histories", {
  userId: userReference().primaryKey(),
  /** The times of the latest `SEND_LIMIT.messageCount` sends, newest first. */
  sendTimes: instant().array().notNull()
});

export const readCursors = pgTable(
  "read_cursors",
  {
    channel: text().notNull(),
    /** Not a foreign key, whose check would make a whole batch wait for one locked user. */
    userId: uuid().notNull(),
    sequence: integer().notNull()
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.channel] }),
    index().on(table.channel, table.sequence)
  ]
);

/** Added to the `inboxRank` of an unread chat. It exceeds every `activityNumber`. */
export const UNREAD_RANK_OFFSET = 10 ** 15;

/** One row per admin channel that has a message. */
export const adminChats = pgTable(
  "admin_chats",
  {
    channel: text().primaryKey(),
    eventId: eventReference(),
    attendeeId: uuid().notNull(),
    lastMessageId: uuid().notNull(),
    /** The sequence of the attendee's latest message that is not deleted. */
    attendeeSequence: integer().notNull(),
    staffReadSequence: integer().notNull().default(0),
    /** Renewed by every message. */
    activityNumber: bigint({ mode: "number" }).generatedByDefaultAsIdentity(),
    /** The staff inbox's order and page cursor: unread chats first, then the most recent. */
    inboxRank: bigint({ mode: "number" })
      .notNull()
      .generatedAlwaysAs(
        sql.raw(
          `activity_number + case when attendee_sequence > staff_read_sequence then ${UNREAD_RANK_OFFSET} else 0 end`
        )
      )
  },
  (table) => [index().on(table.eventId, table.inboxRank), index().on(table.attendeeId)]
);

/** Holds open reports only: reviewing a message deletes its rows. */
export const messageReports = pgTable(
  "message_reports",
  {
    messageId: uuid()
      .notNull()
      .references(() => messages.id),
    reporterId: userReference(),
    eventId: eventReference(),
    serialNumber: identity(),
    reason: text({ enum: reportReasons }).notNull()
  },
  (table) => [
    primaryKey({ columns: [table.messageId, table.reporterId] }),
    index().on(table.eventId, table.serialNumber)
  ]
);

/** The content of a reported message that its sender has deleted. Only staff can read it. */
export const reportCopies = pgTable("report_copies", {
  messageId: uuid()
    .primaryKey()
    .references(() => messages.id),
  text: text(),
  photoUrl: text(),
  photoAspectRatio: doublePrecision(),
  expiresAt: instant().notNull()
});

export const chatMutes = pgTable(
  "chat_mutes",
  { eventId: eventReference(), userId: userReference(), serialNumber: identity() },
  (table) => [
    primaryKey({ columns: [table.userId, table.eventId] }),
    index().on(table.eventId, table.serialNumber)
  ]
);
