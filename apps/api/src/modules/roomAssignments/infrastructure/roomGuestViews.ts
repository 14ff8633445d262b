import type { RoomGuest, RoomGuestQuery } from "@rueda/shared/schemas/roomAssignments";
import {
  and,
  desc,
  eq,
  gt,
  inArray,
  isNotNull,
  isNull,
  ne,
  notInArray,
  or,
  sql,
  type SQL
} from "drizzle-orm";
import { alias, unionAll, type PgColumn } from "drizzle-orm/pg-core";

import type { Executor } from "../../../database/connection.ts";
import { matchesPersonQuery } from "../../../database/nameSearch.ts";
import { buildPage, isBeforeCursor, type Page } from "../../../database/paging.ts";
import { users } from "../../accounts/index.ts";
import { bookings, formatBookingReference, isActiveBooking } from "../../bookings/index.ts";
import { roomAssignments } from "./tables.ts";

const roommateBookings = alias(bookings, "roommate_bookings");
const roommates = alias(users, "roommates");

const hasNoRoommate = isNull(roomAssignments.roommateBookingId);
const isCompleteRoom = or(eq(bookings.roomType, "single"), isNotNull(roomAssignments.roommateBookingId));
const isNewestInRoom = or(hasNoRoommate, gt(bookings.serialNumber, roommateBookings.serialNumber));

/** An anti-join. With `is null` on the left join, the planner can expect one row and read every booking. */
function isUnassigned(column: PgColumn): SQL {
  return sql`not exists (
    select from ${roomAssignments} where ${roomAssignments.bookingId} = ${bookings.id} and ${column} is not null
  )`;
}

const filterConditions = {
  unmatched: and(eq(bookings.roomType, "shared_double"), isUnassigned(roomAssignments.roommateBookingId)),
  unnumbered: and(isCompleteRoom, isUnassigned(roomAssignments.roomNumber)),
  numbered: and(isCompleteRoom, isNotNull(roomAssignments.roomNumber))
};

/** Selects a pair once: by the guest who matches `query`, or by the newer booking when both do. */
function buildSearchCondition(executor: Executor, eventId: string, query: string): SQL | undefined {
  const personColumns = {
    searchVector: users.searchVector,
    serialNumber: bookings.serialNumber,
    phone: users.phone
  };
  // Each branch of a union can use its own index, which an `or` across two tables cannot.
  const matchingIds = unionAll(
    executor
      .select({ id: bookings.id })
      .from(bookings)
      .innerJoin(users, eq(users.id, bookings.userId))
      .where(and(eq(bookings.eventId, eventId), matchesPersonQuery(personColumns, query))),
    executor
      .select({ id: roomAssignments.bookingId })
      .from(roomAssignments)
      .where(
        and(
          eq(roomAssignments.eventId, eventId),
          sql`starts_with(${roomAssignments.roomNumber}, ${query.toUpperCase()})`
        )
      )
  );
  return and(
    inArray(bookings.id, matchingIds),
    or(isNewestInRoom, notInArray(roomAssignments.roommateBookingId, matchingIds))
  );
}

function selectGuests(executor: Executor, ...conditions: (SQL | undefined)[]) {
  return executor
    .select({
      bookingId: bookings.id,
      serialNumber: bookings.serialNumber,
      name: users.name,
      city: users.city,
      status: bookings.status,
      roomType: bookings.roomType,
      requestedRoommateName: bookings.roommateName,
      roomNumber: roomAssignments.roomNumber,
      roommateBookingId: roomAssignments.roommateBookingId,
      roommateName: roommates.name,
      version: sql<number>`coalesce(${roomAssignments.version}, 0)`
    })
    .from(bookings)
    .innerJoin(users, eq(users.id, bookings.userId))
    .leftJoin(roomAssignments, eq(roomAssignments.bookingId, bookings.id))
    .leftJoin(roommateBookings, eq(roommateBookings.id, roomAssignments.roommateBookingId))
    .leftJoin(roommates, eq(roommates.id, roommateBookings.userId))
    .where(and(isActiveBooking, ne(bookings.roomType, "pass"), ...conditions))
    .orderBy(desc(bookings.serialNumber));
}

function addReference<Row extends { serialNumber: number }>(row: Row) {
  return { ...row, reference: formatBookingReference(row.serialNumber) };
}

export async function findRoomGuest(executor: Executor, bookingId: string): Promise<RoomGuest | undefined> {
  const [row] = await selectGuests(executor, eq(bookings.id, bookingId));
  return row && addReference(row);
}

export async function listRoomGuests(
  executor: Executor,
  eventId: string,
  filter?: RoomGuestQuery["filter"]
): Promise<RoomGuest[]> {
  const rows = await selectGuests(
    executor,
    eq(bookings.eventId, eventId),
    filter && filterConditions[filter]
  );
  return rows.map(addReference);
}

export async function searchRoomGuests(
  executor: Executor,
  eventId: string,
  search: RoomGuestQuery
): Promise<Page<RoomGuest>> {
  const { filter, query, limit } = search;
  const rows = await selectGuests(
    executor,
    eq(bookings.eventId, eventId),
    isBeforeCursor(bookings.serialNumber, search),
    filter && filterConditions[filter],
    query ? buildSearchCondition(executor, eventId, query) : isNewestInRoom
  ).limit(limit + 1);
  return buildPage(rows.map(addReference), search, (row) => row.serialNumber);
}
