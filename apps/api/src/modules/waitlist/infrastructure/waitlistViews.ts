import type { PageQuery } from "@rueda/shared/schemas/fields";
import type { OwnWaitlistEntry, WaitlistEntry } from "@rueda/shared/schemas/waitlist";
import { and, eq, getTableColumns, gt, isNull, lte } from "drizzle-orm";

import type { Executor } from "../../../database/connection.ts";
import { buildPage, type Page } from "../../../database/paging.ts";
import { users } from "../../accounts/index.ts";
import { events, roomOptions } from "../../events/index.ts";
import { waitlistEntries, type WaitlistRow } from "./tables.ts";

function selectEntries(executor: Executor) {
  return executor
    .select({
      ...getTableColumns(waitlistEntries),
      name: users.name,
      eventName: events.name,
      timeZone: events.timeZone,
      roomType: roomOptions.type,
      roomOptionName: roomOptions.name
    })
    .from(waitlistEntries)
    .innerJoin(users, eq(users.id, waitlistEntries.userId))
    .innerJoin(events, eq(events.id, waitlistEntries.eventId))
    .innerJoin(roomOptions, eq(roomOptions.id, waitlistEntries.roomOptionId));
}

async function getPosition(executor: Executor, { roomOptionId, serialNumber }: WaitlistRow): Promise<number> {
  return executor.$count(
    waitlistEntries,
    and(
      eq(waitlistEntries.roomOptionId, roomOptionId),
      lte(waitlistEntries.serialNumber, serialNumber),
      isNull(waitlistEntries.heldUntil)
    )
  );
}

export async function listOwnEntries(executor: Executor, userId: string): Promise<OwnWaitlistEntry[]> {
  const entries = await selectEntries(executor).where(eq(waitlistEntries.userId, userId));
  return Promise.all(
    entries.map(async (entry) => ({ ...entry, position: await getPosition(executor, entry) }))
  );
}

/** Oldest first. */
export async function listEventEntries(
  executor: Executor,
  eventId: string,
  pageQuery: PageQuery
): Promise<Page<WaitlistEntry>> {
  const rows = await selectEntries(executor)
    .where(and(eq(waitlistEntries.eventId, eventId), gt(waitlistEntries.serialNumber, pageQuery.cursor ?? 0)))
    .orderBy(waitlistEntries.serialNumber)
    .limit(pageQuery.limit + 1);
  return buildPage(rows, pageQuery, (row) => row.serialNumber);
}
