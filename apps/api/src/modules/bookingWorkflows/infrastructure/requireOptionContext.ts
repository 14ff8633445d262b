import { and, eq, exists, sql } from "drizzle-orm";
import { compact } from "es-toolkit";

import { createNotFoundError } from "../../../appError.ts";
import { prepareQuery, type Executor } from "../../../database/connection.ts";
import { selectJsonRow } from "../../../database/jsonRows.ts";
import { bookings } from "../../bookings/index.ts";
import {
  events,
  extraColumns,
  extraInventory,
  extras,
  roomInventory,
  roomOptionColumns,
  roomOptions
} from "../../events/index.ts";
import { waitlistEntries } from "../../waitlist/index.ts";

const selectOptionContext = prepareQuery("select_option_context", (executor) =>
  executor
    .select({
      roomOption: roomOptionColumns,
      event: selectJsonRow(events),
      waitlistEntry: {
        id: waitlistEntries.id,
        roomOptionId: waitlistEntries.roomOptionId,
        heldUntil: waitlistEntries.heldUntil
      },
      extra: extraColumns,
      isIdTaken: exists(
        executor
          .select()
          .from(bookings)
          .where(eq(bookings.id, sql.placeholder("bookingId")))
      ).mapWith(Boolean)
    })
    .from(roomOptions)
    .innerJoin(roomInventory, eq(roomInventory.roomOptionId, roomOptions.id))
    .innerJoin(events, eq(events.id, roomOptions.eventId))
    .leftJoin(
      waitlistEntries,
      and(eq(waitlistEntries.eventId, events.id), eq(waitlistEntries.userId, sql.placeholder("userId")))
    )
    .leftJoin(extras, eq(extras.eventId, events.id))
    .leftJoin(extraInventory, eq(extraInventory.extraId, extras.id))
    .where(eq(roomOptions.id, sql.placeholder("roomOptionId")))
);

/** Reads everything that decides one person's booking of an option, in one round trip and without a lock. */
export async function requireOptionContext(
  executor: Executor,
  ids: { roomOptionId: string; userId: string; bookingId: string }
) {
  const rows = await selectOptionContext(executor).execute(ids);
  if (!rows[0]) throw createNotFoundError("room option", ids.roomOptionId);

  const { roomOption, event, waitlistEntry, isIdTaken } = rows[0];
  return { roomOption, event, waitlistEntry, isIdTaken, extras: compact(rows.map((row) => row.extra)) };
}
