import { summariseAvailability } from "@rueda/shared/rules/availability";
import { getEventStatus, getLocalDate } from "@rueda/shared/rules/eventTime";
import type { User } from "@rueda/shared/schemas/accounts";
import type { Event, EventDetail, EventListItem, EventListQuery } from "@rueda/shared/schemas/events";

import { AppError, createNotFoundError } from "../../../appError.ts";
import type { Executor } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { listCollaborators } from "../infrastructure/dutyRepository.ts";
import {
  listAllEvents,
  listCollaboratorEvents,
  listOpenEvents,
  requireEvent
} from "../infrastructure/eventRepository.ts";
import { listExtras } from "../infrastructure/extraRepository.ts";
import { listRoomOptions } from "../infrastructure/roomOptionRepository.ts";
import type { EventRow } from "../infrastructure/tables.ts";

export function addEventStatus(event: EventRow, now: Date): Event {
  return { ...event, status: getEventStatus(event, now) };
}

export async function loadEventDetail(executor: Executor, event: EventRow, now: Date): Promise<EventDetail> {
  const roomOptions = await listRoomOptions(executor, [event.id]);
  return {
    ...addEventStatus(event, now),
    ...summariseAvailability(roomOptions),
    roomOptions,
    extras: await listExtras(executor, event.id),
    collaborators: await listCollaborators(executor, event.id)
  };
}

export async function getEvent(
  { database, clock }: Dependencies,
  { user, eventId }: { user: User; eventId: string }
): Promise<EventDetail> {
  const event = await requireEvent(database, eventId);
  if (event.publicationStatus === "draft" && user.role !== "staff")
    throw createNotFoundError("event", eventId);
  return loadEventDetail(database, event, clock.now());
}

async function listEventsInScope(
  { database, clock }: Dependencies,
  user: User,
  scope: EventListQuery["scope"]
): Promise<EventRow[]> {
  switch (scope ?? (user.role === "staff" ? "all" : "open")) {
    case "open": {
      // An event that has not started in its own time zone starts on the current UTC date or later.
      const events = await listOpenEvents(database, getLocalDate(clock.now(), "UTC"));
      return events.filter((event) => getEventStatus(event, clock.now()) === "open");
    }
    case "assigned":
      return user.role === "attendee" ? [] : listCollaboratorEvents(database, user.id);
    case "all":
      if (user.role !== "staff") throw new AppError("FORBIDDEN", `role ${user.role} cannot use scope all`);
      return listAllEvents(database);
  }
}

export async function listEvents(
  dependencies: Dependencies,
  { user, scope }: EventListQuery & { user: User }
): Promise<EventListItem[]> {
  const events = await listEventsInScope(dependencies, user, scope);
  const roomOptions = await listRoomOptions(
    dependencies.database,
    events.map((event) => event.id)
  );
  const roomOptionsByEventId = Map.groupBy(roomOptions, (option) => option.eventId);
  return events.map((event) => ({
    ...addEventStatus(event, dependencies.clock.now()),
    ...summariseAvailability(roomOptionsByEventId.get(event.id) ?? [])
  }));
}
