import { pushPlatforms, roles } from "@rueda/shared/schemas/accounts";
import { languages } from "@rueda/shared/schemas/fields";
import { sql } from "drizzle-orm";
import { boolean, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { identity, instant, tsvector } from "../../../database/columns.ts";

export const users = pgTable(
  "users",
  {
    id: uuid().primaryKey().defaultRandom(),
    serialNumber: identity().unique(),
    email: text().notNull().unique(),
    passwordHash: text().notNull(),
    name: text().notNull(),
    searchVector: tsvector().notNull(),
    phone: text().notNull(),
    city: text(),
    photoUrl: text(),
    role: text({ enum: roles }).notNull().default("attendee"),
    language: text({ enum: languages }).notNull().default("en"),
    listed: boolean().notNull().default(false),
    biometricEnabled: boolean().notNull().default(false),
    termsAcceptedAt: instant().notNull(),
    /** A deleted account keeps its row, without personal data, because financial records reference it. */
    deletedAt: instant()
  },
  (table) => [
    index().using("gin", table.searchVector).with({ fastupdate: false }),
    index()
      .on(table.role)
      .where(sql`${table.role} <> 'attendee'`)
  ]
);

export const authSessions = pgTable(
  "auth_sessions",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    refreshTokenHash: text().notNull().unique(),
    /** Accepted until its successor is used, so that a refresh whose response was lost can be retried. */
    previousRefreshTokenHash: text().unique(),
    pushToken: text().unique(),
    pushPlatform: text({ enum: pushPlatforms }),
    expiresAt: instant().notNull()
  },
  (table) => [index().on(table.userId)]
);

export const passwordResets = pgTable("password_resets", {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  codeHash: text().notNull(),
  expiresAt: instant().notNull()
});

export const attemptCounters = pgTable("attempt_counters", {
  keyHash: text().primaryKey(),
  attemptCount: integer().notNull(),
  expiresAt: instant().notNull()
});
