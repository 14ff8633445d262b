import { connectionStates } from "@rueda/shared/schemas/attendees";
import { sql } from "drizzle-orm";
import { index, pgTable, primaryKey, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import { users } from "../../accounts/index.ts";
import { events } from "../../events/index.ts";

const userReference = () =>
  uuid()
    .notNull()
    .references(() => users.id);

export const connections = pgTable(
  "connections",
  {
    id: uuid().primaryKey().defaultRandom(),
    eventId: uuid()
      .notNull()
      .references(() => events.id),
    fromUserId: userReference(),
    toUserId: userReference(),
    state: text({ enum: connectionStates }).notNull()
  },
  (table) => [
    uniqueIndex("connections_one_per_pair").on(
      table.eventId,
      sql`least(${table.fromUserId}, ${table.toUserId})`,
      sql`greatest(${table.fromUserId}, ${table.toUserId})`
    ),
    index().on(table.fromUserId, table.eventId),
    index().on(table.toUserId, table.eventId)
  ]
);

/** A block applies to every event. */
export const blocks = pgTable(
  "blocks",
  {
    blockerId: userReference(),
    blockedId: userReference(),
    /** The name that the blocker sent. It labels a user whose profile the blocker may not see. */
    knownName: text().notNull().default("")
  },
  (table) => [primaryKey({ columns: [table.blockerId, table.blockedId] }), index().on(table.blockedId)]
);
export type Block = typeof blocks.$inferInsert;
