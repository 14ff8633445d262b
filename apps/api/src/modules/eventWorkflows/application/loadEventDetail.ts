import { isOptionOnSale, summarizeAvailability } from "@rueda/shared/rules/availability";
import type { User } from "@rueda/shared/schemas/accounts";
import type { EventDetail } from "@rueda/shared/schemas/events";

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
  requireVisibleEvent,
  type EventRow
} from "../../events/index.ts";
import { listQuestions } from "../../questions/index.ts";
import { loadRoleAllowance } from "../../waitlist/index.ts";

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
    ...summarizeAvailability(roomOptions),
    roomOptions,
    extras: await listExtras(executor, event.id),
    busRoutes: (await listSeatOffers(executor, event.id)).filter(isRouteBookable),
    hasDiscountCodes: await hasEnabledCodes(executor, event.id),
    questions: event.hasQuestions ? await listQuestions(executor, event.id) : [],
    roleAllowance: await loadRoleAllowance(executor, event),
    collaborators: await listCollaborators(executor, event.id)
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
