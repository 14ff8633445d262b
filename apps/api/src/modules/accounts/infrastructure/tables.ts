import { pushPlatforms, roles } from "@rueda/shared/schemas/accounts";
import { languages } from "@rueda/shared/schemas/fields";
import { sql } from "drizzle-orm";
import { boolean, check, index, integer, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import { identity, instant, tsvector } from "../../../database/columns.ts";
import { buildPhoneSuffixVector } from "../../../database/nameSearch.ts";

export const users = pgTable(
  "users",
  {
    id: uuid().primaryKey().defaultRandom(),
    serialNumber: identity().unique(),
    email: text().notNull(),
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
    isSubscribedToNewEvents: boolean().notNull().default(false),
    termsAcceptedAt: instant(),
    /**
     * False for an attendee that another user booked for. Such a row belongs to one booking. Its `email`
     * and `passwordHash` are empty, and so is `phone` when unknown.
     */
    isRegistered: boolean().notNull().default(true),
    /** Receives an unregistered attendee's e-mails. It is unverified, so it never identifies a user. */
    contactEmail: text(),
    /**
     * A deleted account keeps its row, because financial records reference it. `name` and `phone` remain
     * until its bookings are settled; the other personal data is erased at once.
     */
    deletedAt: instant()
  },
  (table) => [
    // Updating a column of a full unique index locks the row against foreign key checks, which deadlocks.
    uniqueIndex("users_one_account_per_email")
      .on(table.email)
      .where(sql`${table.deletedAt} is null and ${table.isRegistered}`),
    check(
      "users_unregistered_has_no_access",
      sql`${table.isRegistered} or (${table.email} = '' and ${table.passwordHash} = '' and ${table.role} = 'attendee' and not ${table.listed})`
    ),
    index()
      .on(table.deletedAt)
      .where(sql`${table.deletedAt} is not null`),
    index().using("gin", table.searchVector).with({ fastupdate: false }),
    index("users_phone_suffixes")
      .using("gin", buildPhoneSuffixVector(table.phone))
      .with({ fastupdate: false }),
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
