import type { RoomGuest, RoomGuestQuery } from "@rueda/shared/schemas/roomAssignments";
import {
  and,
  desc,
  eq,
  gt,
  inArray,
  isNotNull,
  ne,
  notExists,
  or,
  sql,
  type Column,
  type SQL
} from "drizzle-orm";
import { alias, type SelectedFields } from "drizzle-orm/pg-core";
import { compact, orderBy, uniqBy } from "es-toolkit";

import type { Executor } from "../../../database/connection.ts";
import { containsDigits, matchesPersonQuery } from "../../../database/nameSearch.ts";
import { buildPage, isBeforeCursor, type Page } from "../../../database/paging.ts";
import { users } from "../../accounts/index.ts";
import {
  bookings,
  formatBookingReference,
  isActiveBooking,
  matchesAttendeeQuery
} from "../../bookings/index.ts";
import { roomOptions } from "../../events/index.ts";
import { roomAssignments } from "./tables.ts";

export type StoredGuest = RoomGuest & { roomId: string | null };
type GuestFilter = Pick<RoomGuestQuery, "filter" | "roomOptionId">;

const roommateAssignments = alias(roomAssignments, "roommate_assignments");
const roommateBookings = alias(bookings, "roommate_bookings");
const roommates = alias(users, "roommates");

/** A subquery over the roommates of the outer query's guest. */
function selectRoommates(executor: Executor, fields: SelectedFields, ...conditions: (SQL | undefined)[]) {
  return executor
    .select(fields)
    .from(roommateAssignments)
    .innerJoin(roommateBookings, eq(roommateBookings.id, roommateAssignments.bookingId))
    .innerJoin(roommates, eq(roommates.id, roommateBookings.userId))
    .where(
      and(
        eq(roommateAssignments.roomId, roomAssignments.roomId),
        ne(roommateBookings.id, bookings.id),
        ...conditions
      )
    );
}

const roommateList = sql`coalesce(
  json_agg(
    json_build_object('bookingId', ${roommateBookings.id}, 'name', ${roommates.name}, 'version', ${roommateAssignments.version})
    order by ${roommateBookings.serialNumber}
  ),
  '[]'
)`;

const hasFreeBed = sql`${roomOptions.bedsPerRoom} > (
  select count(*) from ${roomAssignments} as occupants where occupants.room_id = ${roomAssignments.roomId}
)`;

/** An anti-join. With `is null` on the left join, the planner can expect one row and read every booking. */
const hasNoNumber = sql`not exists (
  select from ${roomAssignments}
  where ${roomAssignments.bookingId} = ${bookings.id} and ${roomAssignments.roomNumber} is not null
)`;

const isSingleOrMatched = or(eq(bookings.roomType, "single"), isNotNull(roomAssignments.roomId));

const filterConditions = {
  unmatched: and(eq(bookings.roomType, "shared_double"), hasFreeBed),
  unnumbered: and(isSingleOrMatched, hasNoNumber),
  numbered: and(isSingleOrMatched, isNotNull(roomAssignments.roomNumber))
};

function buildFilterCondition(eventId: string, { filter, roomOptionId }: GuestFilter): SQL | undefined {
  return and(
    eq(bookings.eventId, eventId),
    filter && filterConditions[filter],
    roomOptionId ? eq(bookings.roomOptionId, roomOptionId) : undefined
  );
}

/** Selects a room once: by its newest booking among those that match the search. */
function hasNoNewerRoommate(executor: Executor, roommateMatch?: SQL): SQL {
  const isNewer = gt(roommateBookings.serialNumber, bookings.serialNumber);
  return notExists(selectRoommates(executor, { id: roommateBookings.id }, isNewer, roommateMatch));
}

/** A guest must match one of the conditions. Each can use its own index, which an `or` across tables cannot. */
function listSearchConditions(executor: Executor, query: string | undefined): (SQL | undefined)[] {
  if (!query) return [hasNoNewerRoommate(executor)];

  const matchesRoomNumber = (column: Column) => sql`starts_with(${column}, ${query.toUpperCase()})`;
  const roommateColumns = {
    searchVector: roommates.searchVector,
    serialNumber: roommateBookings.serialNumber,
    matchesPhone: (digits: string) => containsDigits(roommates.phone, digits)
  };
  const isNewestMatch = hasNoNewerRoommate(
    executor,
    or(matchesPersonQuery(roommateColumns, query), matchesRoomNumber(roommateAssignments.roomNumber))
  );
  return [
    and(matchesAttendeeQuery(query, { canSearchPhone: true }), isNewestMatch),
    and(matchesRoomNumber(roomAssignments.roomNumber), isNewestMatch)
  ];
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
      roomOptionId: bookings.roomOptionId,
      roomOptionName: roomOptions.name,
      bedsPerRoom: roomOptions.bedsPerRoom,
      requestedRoommateName: bookings.roommateName,
      roomId: roomAssignments.roomId,
      roomNumber: roomAssignments.roomNumber,
      roommates: sql<RoomGuest["roommates"]>`${selectRoommates(executor, { roommateList })}`,
      version: sql<number>`coalesce(${roomAssignments.version}, 0)`
    })
    .from(bookings)
    .innerJoin(users, eq(users.id, bookings.userId))
    .innerJoin(roomOptions, eq(roomOptions.id, bookings.roomOptionId))
    .leftJoin(roomAssignments, eq(roomAssignments.bookingId, bookings.id))
    .where(and(isActiveBooking, ne(bookings.roomType, "pass"), ...conditions))
    .orderBy(desc(bookings.serialNumber));
}

function addDerivedFields<Row extends Pick<RoomGuest, "roommates"> & { serialNumber: number }>(row: Row) {
  // A deleted account has an empty name.
  const roommateNames = row.roommates.map((roommate) => roommate.name);
  return {
    ...row,
    reference: formatBookingReference(row.serialNumber),
    roommateBookingId: row.roommates[0]?.bookingId ?? null,
    roommateName: roommateNames.length > 0 ? compact(roommateNames).join(", ") : null
  };
}

export async function listGuestsByIds(executor: Executor, bookingIds: string[]): Promise<StoredGuest[]> {
  return (await selectGuests(executor, inArray(bookings.id, bookingIds))).map(addDerivedFields);
}

/** Newest booking first, with every guest of a room. */
export async function listRoomGuests(
  executor: Executor,
  eventId: string,
  guestFilter: GuestFilter = {}
): Promise<StoredGuest[]> {
  return (await selectGuests(executor, buildFilterCondition(eventId, guestFilter))).map(addDerivedFields);
}

export async function searchRoomGuests(
  executor: Executor,
  eventId: string,
  search: RoomGuestQuery
): Promise<Page<RoomGuest>> {
  const pageConditions = [
    buildFilterCondition(eventId, search),
    isBeforeCursor(bookings.serialNumber, search)
  ];
  const rowLists = await Promise.all(
    listSearchConditions(executor, search.query).map((condition) =>
      selectGuests(executor, ...pageConditions, condition).limit(search.limit + 1)
    )
  );
  const rows = orderBy(
    uniqBy(rowLists.flat(), (row) => row.bookingId),
    ["serialNumber"],
    ["desc"]
  );
  return buildPage(rows.map(addDerivedFields), search, (row) => row.serialNumber);
}
