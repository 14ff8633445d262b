import type { User } from "@rueda/shared/schemas/accounts";

import type { Executor } from "../../../database/connection.ts";
import { requireRoute } from "../../busSchedule/index.ts";
import { requireCrewAccess } from "../../events/index.ts";

/** The input of a use case in which `scannerId` boards the passengers of one route. */
export interface BoardingInput {
  scannerId: string;
  eventId: string;
  routeId: string;
}

/** Passes for staff and for the bus crew of the route's event. */
export async function requireBoardingAccess(
  executor: Executor,
  user: User,
  routeId: string
): Promise<BoardingInput> {
  const { eventId } = await requireRoute(executor, routeId);
  await requireCrewAccess(executor, user, eventId, "bus");
  return { scannerId: user.id, eventId, routeId };
}
