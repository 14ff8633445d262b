import { bookingActions } from "@rueda/shared/schemas/bookingHistory";
import {
  bookingOrigins,
  bookingStatuses,
  paymentMethods,
  type InstalmentPlan
} from "@rueda/shared/schemas/bookings";
import { danceRoles } from "@rueda/shared/schemas/danceRoles";
import type { DiscountTerms } from "@rueda/shared/schemas/discountCodes";
import { roomTypes } from "@rueda/shared/schemas/events";
import { sql } from "drizzle-orm";
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid
} from "drizzle-orm/pg-core";

import { identity, instant, version } from "../../../database/columns.ts";
import { users } from "../../accounts/index.ts";
import { busRoutes, busStops } from "../../busSchedule/index.ts";
import { discountCodes } from "../../discountCodes/index.ts";
import { events, extras, roomOptions } from "../../events/index.ts";
import { questions } from "../../questions/index.ts";
import { reminderKinds } from "../domain/reminderKind.ts";

export const bookings = pgTable(
  "bookings",
  {
    id: uuid().primaryKey(),
    serialNumber: identity(),
    /** Identifies the creating request, to tell its repeat from a reuse of `id`. */
    requestHash: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** Mirrors `users.isRegistered`, so that the access rule needs only this row. */
    isAttendeeRegistered: boolean().notNull().default(true),
    origin: text({ enum: bookingOrigins }).notNull().default("self"),
    bookedBy: uuid().references(() => users.id),
    eventId: uuid()
      .notNull()
      .references(() => events.id),
    roomOptionId: uuid()
      .notNull()
      .references(() => roomOptions.id),
    roomType: text({ enum: roomTypes }).notNull(),
    roomPriceCents: integer().notNull(),
    earlierRoomPrices: jsonb().$type<Record<string, number>>().notNull().default({}),
    roommateName: text(),
    danceRole: text({ enum: danceRoles }),
    discountCodeId: uuid().references(() => discountCodes.id),
    discountCode: jsonb().$type<DiscountTerms>(),
    codeDiscountCents: integer().notNull().default(0),
    /** The code's collaborator and commission at the time of sale. */
    referrerId: uuid().references(() => users.id),
    commissionPercent: integer().notNull().default(0),
    discountCents: integer().notNull().default(0),
    grantedRoomDiscountCents: integer().notNull().default(0),
    grantedExtrasDiscountCents: integer().notNull().default(0),
    totalCents: integer().notNull(),
    paidCents: integer().notNull().default(0),
    refundedCents: integer().notNull().default(0),
    retainedCents: integer().notNull().default(0),
    /** Mirrors the booking's `pending` payment, whose table belongs to a higher tier. */
    pendingPaymentId: uuid(),
    pendingPaymentCents: integer().notNull().default(0),
    /** The event's minimum at the time of sale. With 0, any payment confirms the booking. */
    minFirstPaymentCents: integer().notNull().default(0),
    method: text({ enum: paymentMethods }).notNull(),
    paymentReportedAt: instant(),
    collaboratorId: uuid().references(() => users.id),
    qrToken: text().notNull().unique(),
    checkedInAt: instant(),
    cancellationRequestedAt: instant(),
    acceptedConditions: text(),
    conditionsAcceptedAt: instant(),
    /** Null until the total first changes. */
    instalmentPlan: jsonb().$type<InstalmentPlan>(),
    /** Identifies the client's network while the booking counts towards the limit of unpaid bookings. */
    addressHash: text(),
    version: version(),
    createdAt: instant().notNull(),

    // Derived by `recalculateBooking`, and stored so that lists can filter on an index.
    status: text({ enum: bookingStatuses }).notNull(),
    outstandingCents: integer().notNull(),
    refundDueCents: integer().notNull().default(0),
    /** The due date of the oldest unpaid instalment of an active booking. */
    nextDueDate: date(),
    expiresAt: instant()
  },
  (table) => [
    uniqueIndex("bookings_one_active_per_user")
      .on(table.eventId, table.userId)
      .where(sql`${table.status} in ('pending', 'confirmed', 'paid')`),
    index().on(table.userId),
    index()
      .on(table.bookedBy)
      .where(sql`${table.bookedBy} is not null`),
    index().on(table.eventId, table.serialNumber),
    index().on(table.eventId, table.status, table.serialNumber),
    index().on(table.eventId, table.nextDueDate),
    index().on(table.roomOptionId, table.serialNumber),
    index()
      .on(table.expiresAt)
      .where(sql`${table.expiresAt} is not null`),
    index()
      .on(table.addressHash)
      .where(sql`${table.addressHash} is not null`),
    index("bookings_cancellation_requested")
      .on(table.eventId, table.serialNumber)
      .where(sql`${table.cancellationRequestedAt} is not null`),
    index("bookings_refund_due")
      .on(table.eventId, table.serialNumber)
      .where(sql`${table.refundDueCents} > 0`),
    index("bookings_checked_in")
      .on(table.eventId, table.serialNumber)
      .where(sql`${table.checkedInAt} is not null`)
  ]
);
export type BookingRow = typeof bookings.$inferSelect;

const bookingReference = () =>
  uuid()
    .notNull()
    .references(() => bookings.id);

export const bookingExtras = pgTable(
  "booking_extras",
  {
    bookingId: bookingReference(),
    index: integer().notNull(),
    extraId: uuid()
      .notNull()
      .references(() => extras.id),
    name: text().notNull(),
    size: text(),
    qty: integer().notNull(),
    priceCents: integer().notNull()
  },
  (table) => [primaryKey({ columns: [table.bookingId, table.index] })]
);

/** Closing a booking clears `routeId` and `stopId`, so their foreign keys protect exactly the passengers. */
export const bookingBusSeats = pgTable(
  "booking_bus_seats",
  {
    id: uuid().primaryKey(),
    bookingId: bookingReference(),
    routeId: uuid().references(() => busRoutes.id),
    stopId: uuid().references(() => busStops.id),
    /** The route's name at the time of sale, which is shown once `routeId` is cleared. */
    routeName: text().notNull(),
    priceCents: integer().notNull(),
    /** The day, in the event's time zone, on which the passenger was last reminded of the departure. */
    reminderDate: date()
  },
  (table) => [
    uniqueIndex("booking_bus_seats_one_per_route").on(table.bookingId, table.routeId),
    index().on(table.routeId),
    index().on(table.stopId)
  ]
);

/** Apart from `bookings`, so that no response for an attendee can contain a note. */
export const bookingNotes = pgTable("booking_notes", {
  bookingId: bookingReference().primaryKey(),
  text: text().notNull(),
  version: version()
});

/** Apart from `bookings`, so that only the routes for answers can return them. `value` is never empty. */
export const bookingAnswers = pgTable(
  "booking_answers",
  {
    bookingId: bookingReference(),
    questionId: uuid()
      .notNull()
      .references(() => questions.id, { onDelete: "cascade" }),
    value: text().notNull()
  },
  (table) => [primaryKey({ columns: [table.bookingId, table.questionId] }), index().on(table.questionId)]
);

export const instalments = pgTable(
  "instalments",
  {
    id: uuid().notNull().defaultRandom(),
    bookingId: bookingReference(),
    index: integer().notNull(),
    amountCents: integer().notNull(),
    paidCents: integer().notNull().default(0),
    dueDate: date().notNull(),
    lastReminderKind: text({ enum: reminderKinds })
  },
  (table) => [primaryKey({ columns: [table.bookingId, table.index] })]
);
export type InstalmentRow = typeof instalments.$inferSelect;

export const bookingHistory = pgTable(
  "booking_history",
  {
    id: identity(),
    bookingId: bookingReference(),
    action: text({ enum: bookingActions }).notNull(),
    /** Null for a change made by a job. */
    actorId: uuid().references(() => users.id),
    amountCents: integer(),
    note: text(),
    createdAt: instant().notNull()
  },
  (table) => [primaryKey({ columns: [table.bookingId, table.id] })]
);
