import { findCheapestOption, summarizeAvailability } from "@rueda/shared/rules/availability";
import { getEventStatus, getLocalDate } from "@rueda/shared/rules/eventTime";
import { getOptionPrice } from "@rueda/shared/rules/optionPrice";
import type { User } from "@rueda/shared/schemas/accounts";
import type { Event, EventListItem, EventListQuery, RoomOption } from "@rueda/shared/schemas/events";

import { AppError, createNotFoundError } from "../../../appError.ts";
import type { Executor } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import {
  listAllEvents,
  listCollaboratorEvents,
  listOpenEvents,
  requireEvent
} from "../infrastructure/eventRepository.ts";
import { listRoomOptions, type RoomOptionRow } from "../infrastructure/roomOptionRepository.ts";
import type { EventRow } from "../infrastructure/tables.ts";

export function addEventStatus(event: EventRow, now: Date): Event {
  return { ...event, status: getEventStatus(event, now) };
}

export function addCurrentPrice(
  option: RoomOptionRow,
  event: Pick<EventRow, "timeZone">,
  now: Date
): RoomOption {
  return { ...option, priceCents: getOptionPrice(option, getLocalDate(now, event.timeZone)) };
}

/** Anyone, signed in or not, can read a published event. Only staff can read a draft. */
export async function requireVisibleEvent(
  executor: Executor,
  eventId: string,
  user: User | undefined
): Promise<EventRow> {
  const event = await requireEvent(executor, eventId);
  if (event.publicationStatus === "draft" && user?.role !== "staff")
    throw createNotFoundError("event", eventId);
  return event;
}

async function listEventsInScope(
  { database, clock }: Dependencies,
  user: User | undefined,
  scope: EventListQuery["scope"]
): Promise<EventRow[]> {
  switch (scope ?? (user?.role === "staff" ? "all" : "open")) {
    case "open": {
      // An event that has not started in its own time zone starts on the current UTC date or later.
      const events = await listOpenEvents(database, getLocalDate(clock.now(), "UTC"));
      return events.filter((event) => getEventStatus(event, clock.now()) === "open");
    }
    case "assigned":
      return !user || user.role === "attendee" ? [] : listCollaboratorEvents(database, user.id);
    case "all":
      if (!user) throw new AppError("UNAUTHENTICATED", "scope all requires an access token");
      if (user.role !== "staff") throw new AppError("FORBIDDEN", `role ${user.role} cannot use scope all`);
      return listAllEvents(database);
  }
}

export async function listEvents(
  dependencies: Dependencies,
  { user, scope }: EventListQuery & { user: User | undefined }
): Promise<EventListItem[]> {
  const events = await listEventsInScope(dependencies, user, scope);
  const roomOptions = await listRoomOptions(
    dependencies.database,
    events.map((event) => event.id)
  );
  const roomOptionsByEventId = Map.groupBy(roomOptions, (option) => option.eventId);
  const now = dependencies.clock.now();
  return events.map((event) => {
    const options = (roomOptionsByEventId.get(event.id) ?? []).map((option) =>
      addCurrentPrice(option, event, now)
    );
    return {
      ...addEventStatus(event, now),
      ...summarizeAvailability(options),
      cheapestOption: findCheapestOption(options) ?? null
    };
  });
}
