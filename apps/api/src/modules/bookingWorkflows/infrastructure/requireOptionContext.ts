import { and, eq, exists, sql } from "drizzle-orm";

import { createNotFoundError } from "../../../appError.ts";
import { prepareQuery, type Executor } from "../../../database/connection.ts";
import { selectJsonObject, selectJsonRow, selectJsonRows } from "../../../database/jsonRows.ts";
import { bookings } from "../../bookings/index.ts";
import {
  events,
  extras,
  roomInventory,
  roomOptionColumns,
  roomOptions,
  selectExtras
} from "../../events/index.ts";
import { waitlistEntries } from "../../waitlist/index.ts";

const selectOptionContext = prepareQuery("select_option_context", (executor) =>
  executor
    .select({
      roomOption: selectJsonObject(roomOptionColumns),
      event: selectJsonRow(events),
      waitlistEntry: {
        id: waitlistEntries.id,
        roomOptionId: waitlistEntries.roomOptionId,
        heldUntil: waitlistEntries.heldUntil
      },
      extras: selectJsonRows(selectExtras(executor, eq(extras.eventId, events.id))),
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
    .where(eq(roomOptions.id, sql.placeholder("roomOptionId")))
);

/** Reads everything that decides one person's booking of an option, in one round trip and without a lock. */
export async function requireOptionContext(
  executor: Executor,
  ids: { roomOptionId: string; userId: string; bookingId: string }
) {
  const [context] = await selectOptionContext(executor).execute(ids);
  if (!context) throw createNotFoundError("room option", ids.roomOptionId);
  return context;
}
