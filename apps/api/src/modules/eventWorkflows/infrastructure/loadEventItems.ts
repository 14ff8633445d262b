import { eq, exists, sql } from "drizzle-orm";

import { createNotFoundError } from "../../../appError.ts";
import { prepareQuery, type Executor } from "../../../database/connection.ts";
import { selectJsonRows } from "../../../database/jsonRows.ts";
import { busStops } from "../../busSchedule/index.ts";
import { selectEnabledCodeIds } from "../../discountCodes/index.ts";
import {
  events,
  extras,
  roomOptions,
  selectCollaborators,
  selectExtras,
  selectRoomOptions
} from "../../events/index.ts";

const selectEventItems = prepareQuery("select_event_items", (executor) =>
  executor
    .select({
      roomOptions: selectJsonRows(selectRoomOptions(executor, eq(roomOptions.eventId, events.id))),
      extras: selectJsonRows(selectExtras(executor, eq(extras.eventId, events.id))),
      collaborators: selectJsonRows(selectCollaborators(executor)),
      hasDiscountCodes: exists(selectEnabledCodeIds(executor)).mapWith(Boolean),
      hasBusStops: exists(executor.select().from(busStops).where(eq(busStops.eventId, events.id))).mapWith(
        Boolean
      )
    })
    .from(events)
    .where(eq(events.id, sql.placeholder("eventId")))
);

/** What the event sells and who collects its cash, in one round trip. */
export async function loadEventItems(executor: Executor, eventId: string) {
  const [items] = await selectEventItems(executor).execute({ eventId });
  if (!items) throw createNotFoundError("event", eventId);
  return items;
}
