import type { AttendeeQuery, ConnectionListItem, ListedAttendee } from "@rueda/shared/schemas/attendees";
import { and, desc, eq, getTableColumns, inArray, isNull, ne, notInArray, sql, type SQL } from "drizzle-orm";

import type { Executor } from "../../../database/connection.ts";
import { matchesSearchQuery } from "../../../database/nameSearch.ts";
import { buildPage, isBeforeCursor, type Page } from "../../../database/paging.ts";
import { publicProfileColumns, users } from "../../accounts/index.ts";
import { bookings, isConfirmedBooking } from "../../bookings/index.ts";
import { selectHiddenUserIds } from "./blockRepository.ts";
import { involvesUser, selectPeerId } from "./connectionRepository.ts";
import { connections } from "./tables.ts";

interface ViewScope {
  eventId: string;
  viewerId: string;
}

/** Joins `users` to their confirmed `bookings`, except deleted accounts and both sides of a block. */
function isReachableAttendee(executor: Executor, { eventId, viewerId }: ViewScope): SQL | undefined {
  return and(
    eq(bookings.userId, users.id),
    eq(bookings.eventId, eventId),
    isConfirmedBooking,
    isNull(users.deletedAt),
    notInArray(users.id, selectHiddenUserIds(executor, viewerId))
  );
}

/** Joins `users` to their row in `connections` with the viewer. */
function isViewerConnection({ eventId, viewerId }: ViewScope): SQL | undefined {
  return and(eq(connections.eventId, eventId), involvesUser(viewerId), eq(users.id, selectPeerId(viewerId)));
}

/** An unlisted attendee discloses their profile only by sending or accepting a request. */
const isProfileVisible = sql<boolean>`(${users.listed} or ${connections.fromUserId} = ${users.id} or ${connections.state} = 'accepted') is true`;

/** Newest booking first. */
export async function searchListedAttendees(
  executor: Executor,
  search: AttendeeQuery & ViewScope
): Promise<Page<ListedAttendee>> {
  const rows = await executor
    .select({ ...publicProfileColumns, danceRole: bookings.danceRole, serialNumber: bookings.serialNumber })
    .from(users)
    .innerJoin(bookings, isReachableAttendee(executor, search))
    .where(
      and(
        eq(users.listed, true),
        isBeforeCursor(bookings.serialNumber, search),
        search.danceRole && inArray(bookings.danceRole, [search.danceRole, "both"]),
        search.query ? matchesSearchQuery(users.searchVector, search.query) : undefined
      )
    )
    .orderBy(desc(bookings.serialNumber))
    .limit(search.limit + 1);
  return buildPage(rows, search, (row) => row.serialNumber);
}

export async function findReachableAttendee(executor: Executor, scope: ViewScope, userId: string) {
  const [attendee] = await executor
    .select({ ...publicProfileColumns, connection: connections, isProfileVisible })
    .from(users)
    .innerJoin(bookings, isReachableAttendee(executor, scope))
    .leftJoin(connections, isViewerConnection(scope))
    .where(eq(users.id, userId));
  return attendee;
}

/** The viewer's accepted connections, then the requested ones. */
export function listOpenConnections(executor: Executor, scope: ViewScope): Promise<ConnectionListItem[]> {
  return executor
    .select({ ...getTableColumns(connections), peer: publicProfileColumns })
    .from(connections)
    .innerJoin(users, isViewerConnection(scope))
    .innerJoin(bookings, isReachableAttendee(executor, scope))
    .where(and(ne(connections.state, "declined"), isProfileVisible))
    .orderBy(connections.state, users.name);
}
