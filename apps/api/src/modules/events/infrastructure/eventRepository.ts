import { and, eq, getTableColumns, gte, ne, sql } from "drizzle-orm";

import { createNotFoundError } from "../../../appError.ts";
import { prepareQuery, type Executor, type Transaction } from "../../../database/connection.ts";
import { selectJsonRow } from "../../../database/jsonRows.ts";
import { getSingleRow } from "../../../database/rows.ts";
import { eventDuties, events, type EventRow } from "./tables.ts";

const eventSelection = { event: selectJsonRow(events) };

const selectEvent = prepareQuery("select_event", (executor) =>
  executor
    .select(eventSelection)
    .from(events)
    .where(eq(events.id, sql.placeholder("eventId")))
);

export async function requireEvent(executor: Executor, eventId: string): Promise<EventRow> {
  const [row] = await selectEvent(executor).execute({ eventId });
  if (!row) throw createNotFoundError("event", eventId);
  return row.event;
}

/** Serialises edits to the event and its children without blocking bookings. It precedes every other lock. */
export async function lockEvent(transaction: Transaction, eventId: string): Promise<EventRow> {
  const [event] = await transaction.select().from(events).where(eq(events.id, eventId)).for("no key update");
  if (!event) throw createNotFoundError("event", eventId);
  return event;
}

export function listAllEvents(executor: Executor): Promise<EventRow[]> {
  return executor.select().from(events).orderBy(events.startDate, events.id);
}

const selectOpenEvents = prepareQuery("select_open_events", (executor) =>
  executor
    .select(eventSelection)
    .from(events)
    .where(and(eq(events.publicationStatus, "open"), gte(events.startDate, sql.placeholder("minStartDate"))))
    .orderBy(events.startDate, events.id)
);

export async function listOpenEvents(executor: Executor, minStartDate: string): Promise<EventRow[]> {
  const rows = await selectOpenEvents(executor).execute({ minStartDate });
  return rows.map((row) => row.event);
}

export function listCollaboratorEvents(executor: Executor, userId: string): Promise<EventRow[]> {
  return executor
    .select(getTableColumns(events))
    .from(events)
    .innerJoin(eventDuties, eq(eventDuties.eventId, events.id))
    .where(
      and(eq(eventDuties.userId, userId), eq(eventDuties.duty, "cash"), ne(events.publicationStatus, "draft"))
    )
    .orderBy(events.startDate, events.id);
}

/** Returns undefined when `id` is taken. */
export async function insertEvent(
  executor: Executor,
  values: typeof events.$inferInsert & { id: string }
): Promise<EventRow | undefined> {
  const [event] = await executor.insert(events).values(values).onConflictDoNothing().returning();
  return event;
}

export async function updateEventRow(
  executor: Executor,
  eventId: string,
  changes: Partial<EventRow>
): Promise<EventRow> {
  return getSingleRow(await executor.update(events).set(changes).where(eq(events.id, eventId)).returning());
}

export async function cancelEventRow(
  transaction: Transaction,
  lockedEvent: EventRow,
  cancellationNote: string
): Promise<void> {
  await updateEventRow(transaction, lockedEvent.id, {
    publicationStatus: "cancelled",
    cancellationNote,
    version: lockedEvent.version + 1
  });
}

export async function deleteEventRow(transaction: Transaction, eventId: string): Promise<void> {
  await transaction.delete(events).where(eq(events.id, eventId));
}

/** The questions module reports this, so that an event without questions costs no query or request for them. */
export async function setEventHasQuestions(
  executor: Executor,
  eventId: string,
  hasQuestions: boolean
): Promise<void> {
  await updateEventRow(executor, eventId, { hasQuestions });
}

/** The programme and bus modules report their last time here, which keeps the hub open until then. */
export async function setEventScheduleEnd(
  executor: Executor,
  eventId: string,
  scheduleEnd: Pick<EventRow, "programmeEndsAt"> | Pick<EventRow, "busEndsAt">
): Promise<void> {
  await updateEventRow(executor, eventId, scheduleEnd);
}
