import { MIN_PAYMENT_CENTS } from "@rueda/shared/limits";
import {
  crewDuties,
  DEFAULT_CARD_HOLD_MINUTES,
  DEFAULT_CASH_HOLD_DAYS,
  MIN_BEDS_PER_ROOM,
  publicationStatuses,
  roomTypes,
  saleStatuses,
  type PriceStep
} from "@rueda/shared/schemas/events";
import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid
} from "drizzle-orm/pg-core";

import { identity, instant, version } from "../../../database/columns.ts";
import { users } from "../../accounts/index.ts";

export const events = pgTable("events", {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  city: text().notNull(),
  venueAddress: text(),
  description: text().notNull(),
  conditions: text(),
  coverPhotoUrl: text(),
  timeZone: text().notNull(),
  startDate: date().notNull(),
  endDate: date().notNull(),
  publicationStatus: text({ enum: publicationStatuses }).notNull().default("draft"),
  maxInstalments: integer().notNull(),
  lastDueDate: date().notNull(),
  minFirstPaymentCents: integer().notNull().default(MIN_PAYMENT_CENTS),
  cardHoldMinutes: integer().notNull().default(DEFAULT_CARD_HOLD_MINUTES),
  cashHoldDays: integer().notNull().default(DEFAULT_CASH_HOLD_DAYS),
  whatsappNumber: text().notNull(),
  hasQuestions: boolean().notNull().default(false),
  answerLeadDays: integer().notNull().default(0),
  asksDanceRole: boolean().notNull().default(false),
  maxRoleImbalance: integer(),
  programmeEndsAt: instant(),
  busEndsAt: instant(),
  cancellationNote: text(),
  version: version()
});
export type EventRow = typeof events.$inferSelect;

export const roomOptions = pgTable(
  "room_options",
  {
    id: uuid().primaryKey().defaultRandom(),
    serialNumber: identity(),
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: "cascade" }),
    type: text({ enum: roomTypes }).notNull(),
    name: text(),
    description: text(),
    saleStatus: text({ enum: saleStatuses }).notNull().default("on_sale"),
    bedsPerRoom: integer().notNull().default(MIN_BEDS_PER_ROOM),
    basePriceCents: integer("price_cents").notNull(),
    priceSteps: jsonb().$type<PriceStep[]>().notNull().default([]),
    version: version()
  },
  (table) => [index().on(table.eventId)]
);

export const extras = pgTable(
  "extras",
  {
    id: uuid().primaryKey().defaultRandom(),
    serialNumber: identity(),
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: "cascade" }),
    name: text().notNull(),
    priceCents: integer().notNull(),
    sizes: text().array().notNull(),
    requiresBed: boolean().notNull().default(false),
    version: version()
  },
  (table) => [index().on(table.eventId)]
);

// No foreign key may reference a counter table. Under load, updating a row that concurrent
// inserts reference fails with "new multixact has more than one updating member".

export const roomInventory = pgTable(
  "room_inventory",
  {
    roomOptionId: uuid()
      .primaryKey()
      .references(() => roomOptions.id, { onDelete: "cascade" }),
    capacity: integer().notNull(),
    booked: integer().notNull().default(0),
    /** Copied from the event, so that a booking that races the cancellation fails under this row's lock. */
    isCancelled: boolean().notNull().default(false),
    /** A booking that was quoted from an earlier `events.version` fails under this row's lock. */
    minEventVersion: integer().notNull().default(1)
  },
  (table) => [check("booked_within_capacity", sql`${table.booked} between 0 and ${table.capacity}`)]
);

export const extraInventory = pgTable(
  "extra_inventory",
  {
    extraId: uuid()
      .primaryKey()
      .references(() => extras.id, { onDelete: "cascade" }),
    stock: integer().notNull(),
    sold: integer().notNull().default(0),
    /** Stored here, so that a sale that races the conversion reads it under this row's lock. */
    hasSizeStocks: boolean().notNull().default(false)
  },
  (table) => [check("stock_not_negative", sql`${table.stock} >= 0 and ${table.sold} >= 0`)]
);

/** A row for each size that is offered or sold. The lock of the `extra_inventory` row covers these too. */
export const extraSizeInventory = pgTable(
  "extra_size_inventory",
  {
    extraId: uuid()
      .notNull()
      .references(() => extras.id, { onDelete: "cascade" }),
    size: text().notNull(),
    stock: integer().notNull(),
    sold: integer().notNull()
  },
  (table) => [
    primaryKey({ columns: [table.extraId, table.size] }),
    check("size_stock_not_negative", sql`${table.stock} >= 0 and ${table.sold} >= 0`)
  ]
);

/** A user's duties at one event. `cash` marks the event's collaborators. */
export const eventDuties = pgTable(
  "event_duties",
  {
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: "cascade" }),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    duty: text({ enum: ["cash", ...crewDuties] }).notNull()
  },
  (table) => [primaryKey({ columns: [table.eventId, table.userId, table.duty] }), index().on(table.userId)]
);
export type EventDuty = typeof eventDuties.$inferSelect;
