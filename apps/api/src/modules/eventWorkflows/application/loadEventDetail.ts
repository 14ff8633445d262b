import { isOptionOnSale, summarizeAvailability } from "@rueda/shared/rules/availability";
import type { User } from "@rueda/shared/schemas/accounts";
import type { EventDetail } from "@rueda/shared/schemas/events";
import { omit } from "es-toolkit";

import type { Executor } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { isRouteBookable, listSeatOffers } from "../../busSchedule/index.ts";
import { addCurrentPrice, addEventStatus, requireVisibleEvent, type EventRow } from "../../events/index.ts";
import { listQuestions } from "../../questions/index.ts";
import { loadRoleAllowance } from "../../waitlist/index.ts";
import { loadEventItems } from "../infrastructure/loadEventItems.ts";

/** Everything that the booking form needs, so that it makes one request. */
export async function loadEventDetail(
  executor: Executor,
  event: EventRow,
  { now, isStaff }: { now: Date; isStaff: boolean }
): Promise<EventDetail> {
  const items = await loadEventItems(executor, event.id);
  const roomOptions = items.roomOptions
    .filter((option) => isStaff || isOptionOnSale(option))
    .map((option) => addCurrentPrice(option, event, now));
  return {
    ...addEventStatus(event, now),
    ...summarizeAvailability(roomOptions),
    roomOptions,
    extras: items.extras,
    busRoutes: items.hasBusStops ? (await listSeatOffers(executor, event.id)).filter(isRouteBookable) : [],
    hasDiscountCodes: items.hasDiscountCodes,
    questions: event.hasQuestions ? await listQuestions(executor, event.id) : [],
    roleAllowance: await loadRoleAllowance(executor, event),
    collaborators: items.collaborators.map((contact) => omit(contact, ["phone"]))
  };
}

export async function getEvent(
  { database, clock }: Dependencies,
  { user, eventId }: { user: User | undefined; eventId: string }
): Promise<EventDetail> {
  const event = await requireVisibleEvent(database, eventId, user);
  const detail = await loadEventDetail(database, event, {
    now: clock.now(),
    isStaff: user?.role === "staff"
  });
  return user ? detail : { ...detail, collaborators: [] };
}
