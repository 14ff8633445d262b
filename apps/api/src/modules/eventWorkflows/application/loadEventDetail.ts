import { isOptionOnSale, summariseAvailability } from "@rueda/shared/rules/availability";
import type { User } from "@rueda/shared/schemas/accounts";
import type { EventDetail } from "@rueda/shared/schemas/events";

import { createNotFoundError } from "../../../appError.ts";
import type { Executor } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { isRouteBookable, listSeatOffers } from "../../busSchedule/index.ts";
import { hasEnabledCodes } from "../../discountCodes/index.ts";
import {
  addCurrentPrice,
  addEventStatus,
  listCollaborators,
  listExtras,
  listRoomOptions,
  requireEvent,
  type EventRow
} from "../../events/index.ts";

/** Everything that the booking form needs, so that it makes one request. */
export async function loadEventDetail(
  executor: Executor,
  event: EventRow,
  { now, isStaff }: { now: Date; isStaff: boolean }
): Promise<EventDetail> {
  const roomOptions = (await listRoomOptions(executor, [event.id]))
    .filter((option) => isStaff || isOptionOnSale(option))
    .map((option) => addCurrentPrice(option, event, now));
  return {
    ...addEventStatus(event, now),
    ...summariseAvailability(roomOptions),
    roomOptions,
    extras: await listExtras(executor, event.id),
    busRoutes: (await listSeatOffers(executor, event.id)).filter(isRouteBookable),
    hasDiscountCodes: await hasEnabledCodes(executor, event.id),
    collaborators: await listCollaborators(executor, event.id)
  };
}

export async function getEvent(
  { database, clock }: Dependencies,
  { user, eventId }: { user: User; eventId: string }
): Promise<EventDetail> {
  const event = await requireEvent(database, eventId);
  const isStaff = user.role === "staff";
  if (event.publicationStatus === "draft" && !isStaff) throw createNotFoundError("event", eventId);
  return loadEventDetail(database, event, { now: clock.now(), isStaff });
}
